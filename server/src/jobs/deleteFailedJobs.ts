import { sql } from 'kysely'
import type { Services } from '../services'

/** Deletes the jobs that have no attempt left, which graphile-worker keeps indefinitely. */
export async function deleteFailedJobs({ db }: Pick<Services, 'db'>): Promise<void> {
  await sql`
    select 1 from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null)
    )`.execute(db)
}
