import { sql, type RawBuilder } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import {
  createOpaqueId,
  defineStatement,
  type Expressions,
  type Statement,
} from '../db/preparedStatements'
import type { Services } from '../services'
import { buildAddBulkJobCall, sweepBulkJobs } from './bulkJobs'
import type { MemoryQueue } from './memoryQueue'

const SWEEP_BATCH_SIZE = 1000
/** Below a worker's concurrency, so that one user cannot occupy all of its job slots. */
const MAX_ORDINARY_JOBS_PER_USER = 3

export const memoryJobSchema = z.object({ userId: z.uuid(), memoryId: z.uuid() })
export type MemoryJob = z.infer<typeof memoryJobSchema>

type ScheduledJob = MemoryJob & { runAt: string | null }

const enqueueStatementsByQueue = new Map<MemoryQueue, Statement<ScheduledJob, unknown>>()

/**
 * Adds or replaces the job that processes the memory. A null `runAt` means immediately. The memory
 * becomes bulk if its user already has the maximum of ordinary memories in the queue.
 */
export async function enqueueMemoryJob(
  db: Database,
  queue: MemoryQueue,
  job: MemoryJob,
  runAt: string | null = null,
): Promise<void> {
  const enqueueJob = enqueueStatementsByQueue.get(queue) ?? defineEnqueueStatement(queue)
  enqueueStatementsByQueue.set(queue, enqueueJob)
  await enqueueJob(db, { ...job, runAt })
}

function defineEnqueueStatement(queue: MemoryQueue): Statement<ScheduledJob, unknown> {
  return defineStatement((job: Expressions<ScheduledJob>) => {
    const isOrdinaryMemory = sql`
      user_id = ${createOpaqueId(job.userId)} and id = ${job.memoryId} and not is_bulk`
    const isBulk = sql<boolean>`
      (exists (select from marked) or not exists (select from memories where ${isOrdinaryMemory}))`
    return sql`
      with marked as (
        update memories set is_bulk = true
        where ${isOrdinaryMemory} and ${buildIsQueueFull(queue, job)} returning id
      )
      select ${buildAddJobCall(queue, job, isBulk)}`
  })
}

/** True if the user has the maximum of ordinary memories in the queue, besides this one. */
export function buildIsQueueFull(
  { isPending, dueAt }: MemoryQueue,
  { userId, memoryId }: Expressions<MemoryJob>,
): RawBuilder<boolean> {
  // The `order by` makes the planner use the queue's partial index.
  return sql`(
    select id from memories
    where not is_bulk and user_id = ${createOpaqueId(userId)} and id <> ${memoryId} and ${isPending}
    order by ${dueAt} limit 1 offset ${sql.lit(MAX_ORDINARY_JOBS_PER_USER - 1)}
  ) is not null`
}

export function buildAddJobCall(
  queue: MemoryQueue,
  { userId, memoryId, runAt }: Expressions<ScheduledJob>,
  isBulk: RawBuilder<boolean>,
): RawBuilder<unknown> {
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  const addOrdinaryJob = sql`graphile_worker.add_job(
    ${sql.lit(queue.taskName)},
    json_build_object('userId', ${userId}::text, 'memoryId', ${memoryId}::text),
    job_key => concat_ws(':', ${sql.lit(queue.taskName)}, ${userId}::text, ${memoryId}::text),
    run_at => ${runAt},
    max_attempts => 1
  )`
  // The sweep starts the delayed retry of a bulk memory.
  return sql`case
    when not ${isBulk} then (${addOrdinaryJob}).id
    when ${runAt}::timestamptz is null then (${buildAddBulkJobCall(queue, userId)}).id
  end`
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
