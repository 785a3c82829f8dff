import { canUseAi } from '@memory-companion/domain/aiConsent'
import type { Memory } from '@memory-companion/domain/memory'
import { applyOrganizeResult, organizeResultSchema } from '@memory-companion/domain/organizeMemory'
import { isAccountDeletedError } from '../account/isAccountDeletedError'
import { callWithTimeout } from '../ai/callWithTimeout'
import { getRetryAfterMs } from '../ai/getRetryAfterMs'
import { getUserLocale } from '../ai/getUserLocale'
import type { OrganizeContext } from '../interfaces/aiProvider'
import type { MediaStore } from '../interfaces/mediaStore'
import type { MemoryJob } from '../jobs/memoryJobs'
import { scheduleTask } from '../jobs/scheduleTask'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { withUserWrite, type UserWriteServices } from '../sync/userWrite'
import { listLibraryTags } from './listLibraryTags'
import {
  completeAttempt,
  failAttempt,
  getFailureTransition,
  LEASE_RENEWAL_INTERVAL_MS,
  renewLease,
  startAttempt,
  type OrganizeAttempt,
} from './organizeAttempt'

const MAX_PROMPT_TAG_COUNT = 50

type OrganizeServices = UserWriteServices & Pick<Services, 'media'>

/** Runs one attempt. The provider call holds neither the user's lock nor a database connection. */
export async function runOrganizeJob(
  services: OrganizeServices,
  { userId, memoryId }: MemoryJob,
): Promise<void> {
  const attempt = await withUserWrite(services, userId, (write) => startAttempt(write, memoryId))
  if (!attempt) return

  const leaseRenewal = scheduleTask(services, {
    name: 'renewLease',
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    run: () => renewLease(services, attempt),
  })
  try {
    const applyResult = await requestResult(services, attempt)
    await withUserWrite(services, userId, (write) => completeAttempt(write, attempt, applyResult))
  } catch (error) {
    if (isAccountDeletedError(error)) return
    services.logger.warn(
      {
        memoryId,
        attemptIndex: attempt.index,
        aiStateTransition: getFailureTransition(attempt),
        error: describeError(error),
      },
      'Organize attempt failed',
    )
    await withUserWrite(services, userId, (write) =>
      failAttempt(write, attempt, getRetryAfterMs(error)),
    )
  } finally {
    await leaseRenewal.stop()
  }
}

/** Resolves to a function, because the user may edit the tags or the kind during the call. */
async function requestResult(
  { db, clock, ai, media }: OrganizeServices,
  { account, memory }: OrganizeAttempt,
): Promise<(current: Memory) => Memory> {
  if (memory.keepFromAi || !canUseAi(account)) return (current) => ({ ...current, aiState: 'done' })

  const image = memory.photoKey ? await readPhoto(media, memory.photoKey) : null
  const libraryTags = await listLibraryTags(db, account.id)
  const context: OrganizeContext = {
    ...getUserLocale(account, clock.now()),
    text: memory.text,
    note: memory.note,
    placeName: memory.placeName,
    personName: memory.personName,
    detail: memory.detail,
    photoText: memory.photoText,
    existingTags: libraryTags.slice(0, MAX_PROMPT_TAG_COUNT),
  }
  const reply = await callWithTimeout(clock, (signal) => ai.organize(image, context, signal))
  const result = organizeResultSchema.parse(reply)
  return (current) => applyOrganizeResult(current, result, libraryTags)
}

async function readPhoto(media: MediaStore, photoKey: string): Promise<Uint8Array> {
  const image = await media.readFile(photoKey)
  if (!image) throw new Error(`The media store has no file for photoKey ${photoKey}`)
  return image
}
