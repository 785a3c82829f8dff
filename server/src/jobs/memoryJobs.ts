import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { enqueueBulkJob, sweepBulkJobs } from './bulkJobs'
import type { MemoryQueue } from './memoryQueue'

const SWEEP_BATCH_SIZE = 1000
/** Below a worker's concurrency, so that one user cannot occupy all of its job slots. */
const MAX_ORDINARY_JOBS_PER_USER = 3

export const memoryJobSchema = z.object({ userId: z.uuid(), memoryId: z.uuid() })
export type MemoryJob = z.infer<typeof memoryJobSchema>

/** Adds or replaces the job that processes the memory. A null `runAt` means immediately. */
export async function enqueueMemoryJob(
  db: Database,
  queue: MemoryQueue,
  { userId, memoryId }: MemoryJob,
  runAt: string | null = null,
): Promise<void> {
  await markExcessAsBulk(db, queue, { userId, memoryId })
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  const { rows } = await sql`
    select graphile_worker.add_job(
      ${queue.taskName},
      ${JSON.stringify({ userId, memoryId })},
      job_key => ${`${queue.taskName}:${userId}:${memoryId}`},
      run_at => ${runAt},
      max_attempts => 1
    )
    from memories where user_id = ${userId} and id = ${memoryId} and not is_bulk`.execute(db)

  const isBulk = rows.length === 0
  // The sweep starts the delayed retry of a bulk memory.
  if (isBulk && runAt === null) await enqueueBulkJob(db, queue, userId)
}

/** Makes the memory bulk if its user already has the maximum of ordinary memories in the queue. */
async function markExcessAsBulk(
  db: Database,
  { isPending, dueAt }: MemoryQueue,
  { userId, memoryId }: MemoryJob,
): Promise<void> {
  // The `order by` makes the planner use the queue's partial index.
  await sql`
    update memories set is_bulk = true
    where user_id = ${userId} and id = ${memoryId} and not is_bulk and (
      select id from memories
      where not is_bulk and user_id = ${userId} and id <> ${memoryId} and ${isPending}
      order by ${dueAt} limit 1 offset ${MAX_ORDINARY_JOBS_PER_USER - 1}
    ) is not null`.execute(db)
}

/**
 * Enqueues each due memory that has no runnable job. The job of a killed worker would otherwise
 * stay locked for four hours.
 */
export async function sweepMemoryJobs(
  services: Pick<Services, 'db' | 'clock'>,
  queue: MemoryQueue,
): Promise<void> {
  const { db, clock } = services
  const { rows: jobs } = await sql<MemoryJob>`
    select user_id, id as memory_id from memories
    where not is_bulk and ${queue.isPending} and ${queue.dueAt} <= ${clock.now().toISOString()}
      and not exists (
        select from graphile_worker.jobs
        where key = ${queue.taskName} || ':' || memories.user_id || ':' || memories.id
          and locked_at is null and attempts < max_attempts and run_at <= now()
      )
    order by user_id, ${queue.dueAt}
    limit ${SWEEP_BATCH_SIZE}`.execute(db)
  for (const job of jobs) await enqueueMemoryJob(db, queue, job)
  await sweepBulkJobs(services, queue)
}

/** A running job is not deleted. It ends by itself when it finds the account deleted. */
export async function deleteUserJobs(db: Database, userId: string): Promise<void> {
  await sql`
    select 1 from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where split_part(key, ':', 2) = ${userId})
    )`.execute(db)
}
