import { AppError } from '@memory-companion/domain/appError'
import { RETRY_DELAYS_MS } from '@memory-companion/domain/limits'
import { mediaConfirmResponseSchema, PHOTO_VARIANTS } from '@memory-companion/domain/photo'
import { Mutex } from 'async-mutex'
import { hasErrorCode } from '../api/apiErrors'
import { runWithTimeout } from '../api/runWithTimeout'
import type { CoreContext } from '../libraryContext'
import { requestMediaLinks, type MediaLinks } from './requestMediaLinks'
import { selectNextUpload, setUploadState, type Upload, type UploadState } from './uploadQueries'

const UPLOAD_TIMEOUT_MS = 5 * 60_000

interface Uploader {
  /**
   * Attempts every upload that is due. Throws, without counting a failure, if the device is offline,
   * the server is unreachable or a rate limit applies.
   */
  uploadPhotos(signal: AbortSignal): Promise<void>
  /** Restarts the retry schedule. Returns false if the memory has no unconfirmed upload. */
  retryUpload(memoryId: string): Promise<boolean>
}

/** The retry schedule uses timers, so it ignores the wall clock and restarts with the app. */
export function createUploader(context: CoreContext, onRetryDue: () => void): Uploader {
  const { api, db, platform, closeSignal } = context
  const mutex = new Mutex()
  const failureCounts = new Map<string, number>()
  const retryTimerCancellers = new Map<string, () => void>()

  closeSignal.addEventListener('abort', () => {
    for (const cancelTimer of retryTimerCancellers.values()) cancelTimer()
  })

  function updateState(memoryId: string, state: UploadState): Promise<boolean> {
    return db.runTransaction((tx) => setUploadState(tx, memoryId, state))
  }

  function findDueUpload(): Promise<Upload | null> {
    return db.runRead((reader) => selectNextUpload(reader, [...retryTimerCancellers.keys()]))
  }

  async function attemptUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { memoryId } = upload
    const linksByMemoryId = await requestMediaLinks(api, 'upload', [memoryId], signal)
    await updateState(memoryId, 'uploading')
    try {
      await transferPhoto(context, upload, linksByMemoryId.get(memoryId), signal)
    } catch (error) {
      const isInterrupted = signal.aborted || !(await platform.network.isOnline())
      if (isInterrupted || hasErrorCode(error, 'rate_limited')) throw error
      if (!(error instanceof AppError)) platform.reportError(error)
      return recordFailure(memoryId)
    }
    resetRetries(memoryId)
    await updateState(memoryId, 'confirmed')
  }

  async function recordFailure(memoryId: string): Promise<void> {
    const previousFailureCount = failureCounts.get(memoryId) ?? 0
    const delayMs = RETRY_DELAYS_MS[previousFailureCount]
    if (delayMs === undefined) {
      await updateState(memoryId, 'failed')
      return
    }
    failureCounts.set(memoryId, previousFailureCount + 1)
    const cancelTimer = platform.clock.setTimer(() => {
      retryTimerCancellers.delete(memoryId)
      onRetryDue()
    }, delayMs)
    retryTimerCancellers.set(memoryId, cancelTimer)
  }

  function resetRetries(memoryId: string): void {
    retryTimerCancellers.get(memoryId)?.()
    retryTimerCancellers.delete(memoryId)
    failureCounts.delete(memoryId)
  }

  return {
    uploadPhotos: (signal) =>
      mutex.runExclusive(async () => {
        for (let upload = await findDueUpload(); upload; upload = await findDueUpload()) {
          await attemptUpload(upload, signal)
        }
      }),
    retryUpload(memoryId) {
      resetRetries(memoryId)
      return updateState(memoryId, 'pending')
    },
  }
}

async function transferPhoto(
  { api, platform }: CoreContext,
  upload: Upload,
  links: MediaLinks | undefined,
  signal: AbortSignal,
): Promise<void> {
  const { memoryId } = upload
  if (!links) throw new AppError('not_found', `No upload links for memoryId ${memoryId}`)

  const isThumbnailOnly = upload.full === upload.thumb
  for (const variant of PHOTO_VARIANTS) {
    if (isThumbnailOnly && variant === 'full') continue
    const status = await runWithTimeout(platform.clock, UPLOAD_TIMEOUT_MS, signal, (uploadSignal) =>
      platform.files.uploadFile(upload[variant], links[variant], uploadSignal),
    )
    if (status === 429) throw new AppError('rate_limited')
    if (status < 200 || status >= 300) {
      throw new AppError('service_unavailable', `Upload of ${variant} returned status ${status}`)
    }
  }
  await api.sendRequest({
    method: 'POST',
    path: '/v1/media/confirm',
    body: { memoryId, isThumbnailOnly },
    responseSchema: mediaConfirmResponseSchema,
    signal,
  })
}
