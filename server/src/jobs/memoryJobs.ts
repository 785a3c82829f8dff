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
import { buildEnsureJobCall, buildReplaceJobCall, type JobExpressions } from './addJobCalls'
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
    // The sweep starts the delayed retry of a bulk memory.
    return sql`
      with marked as (
        update memories set is_bulk = true
        where ${isOrdinaryMemory} and ${buildIsQueueFull(queue, job)} returning id
      )
      select case
        when ${job.runAt}::timestamptz is null then ${buildAddJobCall(queue, job, isBulk)}
        when not ${isBulk} then ${buildReplaceJobCall(buildOrdinaryJob(queue, job), job.runAt)}
      end`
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

/** Ensures that the job that processes the memory is due. */
export function buildAddJobCall(
  queue: MemoryQueue,
  job: Expressions<MemoryJob>,
  isBulk: RawBuilder<boolean>,
): RawBuilder<unknown> {
  return sql`case
    when ${isBulk} then ${buildAddBulkJobCall(queue, job.userId)}
    else ${buildEnsureJobCall(buildOrdinaryJob(queue, job))}
  end`
}

function buildOrdinaryJob(
  { taskName }: MemoryQueue,
  { userId, memoryId }: Expressions<MemoryJob>,
): JobExpressions {
  return {
    taskName,
    payload: sql`json_build_object('userId', ${userId}::text, 'memoryId', ${memoryId}::text)`,
    key: sql`concat_ws(':', ${sql.lit(taskName)}, ${userId}::text, ${memoryId}::text)`,
  }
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
