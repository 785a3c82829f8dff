import { sql, type RawBuilder } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'

const SWEEP_BATCH_SIZE = 1000

export const memoryJobSchema = z.object({ userId: z.uuid(), memoryId: z.uuid() })
export type MemoryJob = z.infer<typeof memoryJobSchema>

/** Adds or replaces the memory's job of `taskName`. A null `runAt` means immediately. */
export async function enqueueMemoryJob(
  db: Database,
  taskName: string,
  { userId, memoryId }: MemoryJob,
  runAt: string | null = null,
): Promise<void> {
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  await sql`
    select 1 from graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify({ userId, memoryId })},
      job_key => ${`${taskName}:${userId}:${memoryId}`},
      run_at => ${runAt},
      max_attempts => 1
    )`.execute(db)
}

/**
 * Enqueues each memory that matches `isDue` and has no runnable job of `taskName`. The job of a
 * killed worker would otherwise stay locked for four hours.
 */
export async function sweepMemoryJobs(
  db: Database,
  taskName: string,
  isDue: RawBuilder<boolean>,
): Promise<void> {
  const { rows: jobs } = await sql<MemoryJob>`
    select user_id, id as memory_id from memories
    where (${isDue})
      and not exists (
        select from graphile_worker.jobs
        where key = ${taskName} || ':' || memories.user_id || ':' || memories.id
          and locked_at is null and attempts < max_attempts and run_at <= now()
      )
    limit ${SWEEP_BATCH_SIZE}`.execute(db)
  for (const job of jobs) await enqueueMemoryJob(db, taskName, job)
}

/** A running job is not deleted. It ends by itself when it finds the account deleted. */
export async function deleteUserJobs(db: Database, userId: string): Promise<void> {
  await sql`
    select 1 from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where split_part(key, ':', 2) = ${userId})
    )`.execute(db)
}
