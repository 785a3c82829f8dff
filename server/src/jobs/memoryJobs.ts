import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, executePrepared } from '../db/preparedStatements'
import type { Services } from '../services'
import { buildAddBulkJobCall, sweepBulkJobs } from './bulkJobs'
import type { MemoryQueue } from './memoryQueue'

const SWEEP_BATCH_SIZE = 1000
/** Below a worker's concurrency, so that one user cannot occupy all of its job slots. */
const MAX_ORDINARY_JOBS_PER_USER = 3

export const memoryJobSchema = z.object({ userId: z.uuid(), memoryId: z.uuid() })
export type MemoryJob = z.infer<typeof memoryJobSchema>

/**
 * Adds or replaces the job that processes the memory. A null `runAt` means immediately. The memory
 * becomes bulk if its user already has the maximum of ordinary memories in the queue.
 */
export async function enqueueMemoryJob(
  db: Database,
  queue: MemoryQueue,
  { userId, memoryId }: MemoryJob,
  runAt: string | null = null,
): Promise<void> {
  const isUser = sql`user_id = ${createOpaqueId(userId)}`
  const isOrdinaryMemory = sql`${isUser} and id = ${memoryId} and not is_bulk`
  // The `order by` makes the planner use the queue's partial index.
  const isQueueFull = sql`(
    select id from memories
    where not is_bulk and ${isUser} and id <> ${memoryId} and ${queue.isPending}
    order by ${queue.dueAt} limit 1 offset ${sql.lit(MAX_ORDINARY_JOBS_PER_USER - 1)}
  ) is not null`
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  const addOrdinaryJob = sql`graphile_worker.add_job(
    ${queue.taskName},
    ${JSON.stringify({ userId, memoryId })},
    job_key => ${`${queue.taskName}:${userId}:${memoryId}`},
    run_at => ${runAt},
    max_attempts => 1
  )`
  // The sweep starts the delayed retry of a bulk memory.
  const query = sql`
    with marked as (
      update memories set is_bulk = true where ${isOrdinaryMemory} and ${isQueueFull} returning id
    )
    select case
      when not exists (select from marked) and exists (select from memories where ${isOrdinaryMemory})
        then (${addOrdinaryJob}).id
      when ${runAt === null} then (${buildAddBulkJobCall(queue, userId)}).id
    end`
  await executePrepared(db, query)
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
