import type { Memory } from '@memory-companion/domain/memory'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import { sql } from 'kysely'
import { defineStatement, type Expressions } from '../db/preparedStatements'
import { buildAddJobCall, buildIsQueueFull, type MemoryJob } from '../jobs/memoryJobs'
import { ORGANIZE_QUEUE } from '../organize/organizeQueue'
import { buildIndexInsert, serializeNewEntry, type IndexInsertValues } from '../search/indexMemory'
import type { UserWrite } from '../sync/userWrite'
import { buildMemoryInsert, serializeMemories, type MemoryInsertValues } from './memoryRows'

type CaptureValues = MemoryInsertValues & IndexInsertValues & MemoryJob & { needsJob: boolean }

const insertCaptureRows = defineStatement((values: Expressions<CaptureValues>) => {
  const { userId, memoryId, version, memoriesJson, needsJob } = values
  const job = { userId, memoryId }
  const isQueueFull = buildIsQueueFull(ORGANIZE_QUEUE, job)
  const isBulk = sql<boolean>`${values.isBulk} or (${needsJob} and ${isQueueFull})`
  return sql`
    with inserted as (${buildMemoryInsert({ userId, version, isBulk, memoriesJson })}),
    ${buildIndexInsert(values, sql`exists (select from inserted)`)}
    select case when ${needsJob} then ${buildAddJobCall(ORGANIZE_QUEUE, job, sql`is_bulk`)} end
    from inserted`
})

/**
 * Inserts and indexes `memory` and enqueues its organize job, in one statement.
 * Returns false, with no change, if its id exists.
 */
export async function insertCapture(
  { tx, userId, version }: UserWrite,
  memory: Memory,
  { isBulk = false },
): Promise<boolean> {
  const rows = await insertCaptureRows(tx, {
    ...serializeNewEntry(userId, memory),
    version,
    isBulk,
    memoriesJson: serializeMemories([memory]),
    memoryId: memory.id,
    needsJob: needsOrganizing(memory),
  })
  return rows.length > 0
}
