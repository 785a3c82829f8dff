import type { Memory } from '@memory-companion/domain/memory'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import { updateMemory } from '../memories/memoryRows'
import type { Services } from '../services'
import type { UserWrite } from '../sync/userWrite'

export const ORGANIZE_TASK = 'organize'
const SWEEP_BATCH_SIZE = 1000

export const organizeJobSchema = z.object({ userId: z.uuid(), memoryId: z.uuid() })
export type OrganizeJob = z.infer<typeof organizeJobSchema>

/** Adds or replaces the memory's job. A null `runAt` means immediately. */
export async function enqueueOrganizeJob(
  db: Database,
  { userId, memoryId }: OrganizeJob,
  runAt: string | null = null,
): Promise<void> {
  // The queue never retries: the attempt count and the retry time are stored on the memory.
  await sql`
    select 1 from graphile_worker.add_job(
      ${ORGANIZE_TASK},
      ${JSON.stringify({ userId, memoryId })},
      job_key => ${`${ORGANIZE_TASK}:${userId}:${memoryId}`},
      run_at => ${runAt},
      max_attempts => 1
    )`.execute(db)
}

/** Stores `memory`, invalidates any running attempt, and starts again from the first attempt. */
export async function updateAndReorganizeMemory(
  write: UserWrite,
  previous: Memory,
  memory: Memory,
): Promise<void> {
  await updateMemory(write, previous, memory, {
    organizeAttemptCount: 0,
    organizeLeaseId: null,
    organizeDueAt: null,
  })
  if (needsOrganizing(memory)) {
    await enqueueOrganizeJob(write.tx, { userId: write.userId, memoryId: memory.id })
  }
}

/**
 * Enqueues each memory that is due and has no runnable job. The job of a killed worker would
 * otherwise stay locked for four hours. The first conditions match the `memories_to_organize` index.
 */
export async function sweepOrganizeJobs({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const { rows: jobs } = await sql<OrganizeJob>`
    select user_id, id as memory_id from memories
    where ai_state in ('pending', 'processing') and deleted_at is null
      and (not has_photo or photo_key is not null)
      and (organize_due_at is null or organize_due_at <= ${clock.now().toISOString()})
      and not exists (
        select from graphile_worker.jobs
        where key = ${ORGANIZE_TASK} || ':' || memories.user_id || ':' || memories.id
          and locked_at is null and attempts < max_attempts and run_at <= now()
      )
    limit ${SWEEP_BATCH_SIZE}`.execute(db)
  for (const job of jobs) await enqueueOrganizeJob(db, job)
}
