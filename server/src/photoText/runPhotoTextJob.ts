import type { Language } from '@memory-companion/domain/account'
import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import { addMilliseconds } from 'date-fns/addMilliseconds'
import { callWithTimeout } from '../ai/callWithTimeout'
import type { MemoryJob } from '../jobs/memoryJobs'
import { describeError } from '../logging/describeError'
import { getMemory, updateMemory } from '../memories/memoryRows'
import { enqueueOrganizeJob } from '../organize/organizeQueue'
import type { Services } from '../services'
import { withUserWrite, type UserWrite, type UserWriteServices } from '../sync/userWrite'

const READ_TIMEOUT_MS = 50_000
// Longer than the timeout, so the lease needs no renewal.
const LEASE_DURATION_MS = 60_000
const MAX_ATTEMPT_COUNT = 3
const MAX_PHOTO_TEXT_LENGTH = 8000

type PhotoTextServices = UserWriteServices & Pick<Services, 'media' | 'photoTextReader'>

interface ReadAttempt {
  memoryId: string
  photoKey: string | null
  language: Language
  attemptCount: number
}

/**
 * Reads a photo's text and then starts organizing, without text if the reader fails. If the worker
 * dies or the media store fails, the sweep starts another attempt when the lease expires.
 */
export async function runPhotoTextJob(services: PhotoTextServices, job: MemoryJob): Promise<void> {
  const attempt = await acquireLease(services, job)
  if (!attempt) return
  const hasAttemptsLeft = attempt.attemptCount <= MAX_ATTEMPT_COUNT
  const lines = hasAttemptsLeft ? await readPhotoLines(services, attempt) : []
  await withUserWrite(services, job.userId, (write) => storePhotoText(write, attempt, lines))
}

/** Changes no synced column, so it needs neither the user's lock nor a new version. */
function acquireLease(
  { db, clock }: PhotoTextServices,
  { userId, memoryId }: MemoryJob,
): Promise<ReadAttempt | undefined> {
  return db
    .updateTable('memories')
    .from('users')
    .set((eb) => ({
      photoTextAttemptCount: eb('photoTextAttemptCount', '+', 1),
      photoTextDueAt: addMilliseconds(clock.now(), LEASE_DURATION_MS).toISOString(),
    }))
    .where('users.id', '=', userId)
    .where('memories.userId', '=', userId)
    .where('memories.id', '=', memoryId)
    .where('photoTextDueAt', '<=', clock.now().toISOString())
    .returning([
      'memories.id as memoryId',
      'photoKey',
      'language',
      'photoTextAttemptCount as attemptCount',
    ])
    .executeTakeFirst()
}

async function readPhotoLines(
  { clock, logger, media, photoTextReader }: PhotoTextServices,
  { memoryId, photoKey, language }: ReadAttempt,
): Promise<string[]> {
  const image = photoKey && (await media.readFile(photoKey))
  if (!image) return []

  try {
    return await callWithTimeout(
      clock,
      (signal) => photoTextReader.readLines(image, language, signal),
      READ_TIMEOUT_MS,
    )
  } catch (error) {
    logger.warn({ memoryId, error: describeError(error) }, 'Reading photo text failed')
    return []
  }
}

async function storePhotoText(
  write: UserWrite,
  { memoryId, photoKey }: ReadAttempt,
  lines: string[],
): Promise<void> {
  const previous = await getMemory(write, memoryId)
  // The full photo has replaced the thumbnail that was read, and has its own attempt.
  if (previous.photoKey && previous.photoKey !== photoKey) return

  const photoText = removeUnstorableCharacters(lines.join('\n').slice(0, MAX_PHOTO_TEXT_LENGTH))
  const shouldStoreText = photoText !== '' && !previous.isPurged
  const memory = shouldStoreText ? { ...previous, photoText, updatedAt: write.now } : previous
  await updateMemory(write, previous, memory, { photoTextDueAt: null })
  if (needsOrganizing(memory))
    await enqueueOrganizeJob(write.tx, { userId: write.userId, memoryId })
}
