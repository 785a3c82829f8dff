import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { RUNNING_STATES, type ImportKey } from './importRows'

export const IMPORT_TASK = 'import'

export async function enqueueImportJob(db: Database, { userId, id }: ImportKey): Promise<void> {
  // The queue never retries: the attempt count and the lease are stored on the import.
  await sql`
    select 1 from graphile_worker.add_job(
      ${IMPORT_TASK},
      ${JSON.stringify({ userId, id })},
      job_key => ${`${IMPORT_TASK}:${userId}:${id}`},
      job_key_mode => 'preserve_run_at',
      max_attempts => 1
    )`.execute(db)
}

/** Enqueues each unfinished import that no worker holds a lease on. */
export async function sweepImportJobs({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock.now().toISOString()
  const keys = await db
    .selectFrom('imports')
    .select(['userId', 'id'])
    .where('isDiscarded', '=', false)
    .where('state', 'in', RUNNING_STATES)
    .where((eb) => eb('leaseExpiresAt', 'is', null).or('leaseExpiresAt', '<=', now))
    .execute()
  for (const key of keys) await enqueueImportJob(db, key)
}
