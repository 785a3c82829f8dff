import { sql, type RawBuilder } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { buildEnsureJobCall } from './addJobCalls'
import type { MemoryQueue } from './memoryQueue'

/** graphile-worker runs lower numbers first, and ordinary jobs have priority 0. */
const BULK_PRIORITY = 1

export const bulkJobSchema = z.object({ userId: z.uuid() })

type BulkServices = Pick<Services, 'db' | 'clock'>

/**
 * Bulk memories have no jobs of their own. Each user has one job that processes a batch and then
 * enqueues itself again, so users are served round-robin and the job table stays small.
 */
async function enqueueBulkJob(db: Database, queue: MemoryQueue, userId: string): Promise<void> {
  await sql`select ${buildAddBulkJobCall(queue, sql.val(userId))}`.execute(db)
}

export function buildAddBulkJobCall(
  { bulkTaskName }: MemoryQueue,
  userId: RawBuilder<string>,
): RawBuilder<unknown> {
  return buildEnsureJobCall({
    taskName: bulkTaskName,
    payload: sql`json_build_object('userId', ${userId}::text)`,
    key: sql`concat_ws(':', ${sql.lit(bulkTaskName)}, ${userId}::text)`,
    priority: BULK_PRIORITY,
  })
}

/** If `processMemory` throws, the sweep enqueues the next batch. */
export async function runBulkJob(
  { db, clock }: BulkServices,
  queue: MemoryQueue,
  userId: string,
  processMemory: (memoryId: string) => Promise<void>,
): Promise<void> {
  const { rows } = await buildDueBatchQuery(queue, sql.val(userId), clock.now()).execute(db)
  if (rows.length === 0) return
  const results = await Promise.allSettled(rows.map(({ id }) => processMemory(id)))
  const failure = results.find((result) => result.status === 'rejected')
  if (failure) throw failure.reason
  await enqueueBulkJob(db, queue, userId)
}

/** Enqueues each user who has a due bulk memory. The cost depends on users, not on memories. */
export async function sweepBulkJobs(
  { db, clock }: BulkServices,
  queue: MemoryQueue,
): Promise<void> {
  // PostgreSQL 15 has no skip scan, so the recursion reads one index entry for each user.
  const { rows } = await sql<{ userId: string }>`
    with recursive bulk_users (user_id) as (
      (select user_id from memories where is_bulk and ${queue.isPending}
       order by user_id, ${queue.dueAt} limit 1)
      union all
      select (
        select user_id from memories
        where is_bulk and ${queue.isPending} and user_id > bulk_users.user_id
        order by user_id, ${queue.dueAt} limit 1
      )
      from bulk_users where user_id is not null
    )
    select distinct user_id from bulk_users,
      lateral (${buildDueBatchQuery(queue, sql`bulk_users.user_id`, clock.now())}) as due_batch
  `.execute(db)
  for (const { userId } of rows) await enqueueBulkJob(db, queue, userId)
}

function buildDueBatchQuery(
  { isPending, dueAt, bulkBatchSize }: MemoryQueue,
  userId: RawBuilder<string>,
  now: Date,
): RawBuilder<{ id: string }> {
  return sql`
    select id from memories
    where is_bulk and user_id = ${userId} and ${isPending} and ${dueAt} <= ${now.toISOString()}
    order by ${dueAt} limit ${bulkBatchSize}`
}
