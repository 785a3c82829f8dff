import type { Memory } from '@memory-companion/domain/memory'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { enqueueMemoryJob, sweepMemoryJobs, type MemoryJob } from '../jobs/memoryJobs'
import type { MemoryQueue } from '../jobs/memoryQueue'
import { updateMemory } from '../memories/memoryRows'
import type { Services } from '../services'
import type { UserWrite } from '../sync/userWrite'

export const ORGANIZE_QUEUE: MemoryQueue = {
  taskName: 'organize',
  bulkTaskName: 'organizeBulk',
  bulkBatchSize: 2,
  // Both match the `memories_to_organize` index.
  isPending: sql`
    ai_state in ('pending', 'processing') and deleted_at is null
    and (not has_photo or photo_key is not null) and photo_text_due_at is null`,
  dueAt: sql`coalesce(organize_due_at, '-infinity')`,
}

export function enqueueOrganizeJob(db: Database, job: MemoryJob, runAt?: string): Promise<void> {
  return enqueueMemoryJob(db, ORGANIZE_QUEUE, job, runAt)
}

/** Stores `memory`, invalidates any running attempt, and starts again from the first attempt. */
export async function updateAndReorganizeMemory(
  write: UserWrite,
  previous: Memory,
  memory: Memory,
  { isBulk = false } = {},
): Promise<void> {
  await updateMemory(write, previous, memory, {
    isBulk,
    organizeAttemptCount: 0,
    organizeLeaseId: null,
    organizeDueAt: null,
  })
  if (needsOrganizing(memory)) {
    await enqueueOrganizeJob(write.tx, { userId: write.userId, memoryId: memory.id })
  }
}

export function sweepOrganizeJobs(services: Pick<Services, 'db' | 'clock'>): Promise<void> {
  return sweepMemoryJobs(services, ORGANIZE_QUEUE)
}
