import { AppError } from '@memory-companion/domain/appError'
import { Mutex } from 'async-mutex'
import { reportTimeZone } from '../account/reportTimeZone'
import type { AlertScheduler } from '../alerts/alertScheduler'
import { hasErrorCode, isTransientError } from '../api/apiErrors'
import type { ChangeTopic } from '../changeTopic'
import { createEmitter, type Emitter } from '../emitter'
import type { LibrarySync, SyncStatus } from '../library'
import type { CoreContext } from '../libraryContext'
import type { PhotoDownloader } from '../photos/photoDownloader'
import type { PhotoFiles } from '../photos/photoFiles'
import { prefetchThumbnails } from '../photos/prefetchThumbnails'
import { createUploader } from '../photos/uploader'
import { countUnsyncedItems } from './countUnsyncedItems'
import { createPuller } from './puller'
import { pushOutbox } from './pushOutbox'
import { createRetryLoop } from './retryLoop'
import type { RevertedChange } from './syncedEntity'
import { selectSyncState } from './syncState'
import { createSyncStatusStore } from './syncStatusStore'

interface SyncDependencies {
  changes: Emitter<ChangeTopic[]>
  photoFiles: PhotoFiles
  downloader: PhotoDownloader
  alertScheduler: AlertScheduler
}

interface SyncEngine {
  sync: LibrarySync
  /** Restarts the memory's upload. Returns false if it has none. */
  retryUpload(memoryId: string): Promise<boolean>
}

/**
 * Runs push, upload, pull, prefetch, file cleanup and alert scheduling as independent loops, so that
 * a slow or failing one never delays another. Everything stops when `context.closeSignal` aborts.
 */
export async function createSyncEngine(
  context: CoreContext,
  { changes, photoFiles, downloader, alertScheduler }: SyncDependencies,
): Promise<SyncEngine> {
  const { db, platform, closeSignal } = context
  const { clock, network } = platform
  const hasPulled = (await db.runRead(selectSyncState)).pulledVersion !== null
  const initialInputs = { hasPulled, hasNetwork: await network.isOnline() }
  const statusStore = createSyncStatusStore(initialInputs, handleStatusChange)
  const puller = createPuller(context, statusStore)
  const uploader = createUploader(context, () => uploadLoop.requestRun())
  const pushMutex = new Mutex()
  const revertedChanges = createEmitter<RevertedChange>(handleError)
  const pushObservers = { statusStore, onChangeReverted: revertedChanges.emit }

  const pushLoop = createRetryLoop(clock, pushChanges, handleError)
  const uploadLoop = createRetryLoop(clock, uploader.uploadPhotos, handleError)
  const pullLoop = createRetryLoop(clock, pollContinuously, handleError)
  const prefetchLoop = createRetryLoop(clock, prefetchPhotos, handleError)
  const cleanupLoop = createRetryLoop(clock, photoFiles.deleteReleasedFiles, handleError)
  const alertLoop = createRetryLoop(clock, alertScheduler.updateAlerts, handleError)
  const localLoops = [cleanupLoop, alertLoop]
  const sendLoops = [pushLoop, uploadLoop]
  const downloadLoops = [pullLoop, prefetchLoop]
  const networkLoops = [...sendLoops, ...downloadLoops]
  let isBackgroundSyncEnabled = false
  let areDownloadsPaused = false
  let networkEventCount = 0

  async function pushChanges(signal: AbortSignal): Promise<void> {
    if (!statusStore.hasNetwork())
      throw new AppError('network_unavailable', 'The device is offline')
    try {
      await reportTimeZone(context)
      await pushMutex.runExclusive(() => pushWithRecovery(signal))
    } finally {
      uploadLoop.requestRun()
    }
  }

  async function pushWithRecovery(signal: AbortSignal): Promise<void> {
    try {
      await pushOutbox(context, pushObservers, signal)
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) throw error
      await puller.pullChanges(signal)
      await pushOutbox(context, pushObservers, signal)
    }
  }

  /** The snapshots of a recovery would otherwise stay in the outbox until the next sync. */
  async function pullWithRecovery(signal: AbortSignal): Promise<void> {
    const { hasRecovered } = await puller.pullChanges(signal)
    if (hasRecovered) await pushChanges(signal)
  }

  async function pollContinuously(signal: AbortSignal): Promise<void> {
    await puller.pollChanges(signal)
    pullLoop.requestRun()
  }

  /** Waits for the first pull, which it would slow down, and which delivers the newest photos last. */
  async function prefetchPhotos(signal: AbortSignal): Promise<void> {
    if (!statusStore.getStatus().hasPulled) return
    await prefetchThumbnails(db, downloader, () => changes.emit(['photos']), signal)
  }

  function handleError(error: unknown): void {
    const isExpected =
      isTransientError(error) ||
      hasErrorCode(error, 'unauthorized', 'account_deleted', 'storage_full')
    if (!isExpected && !closeSignal.aborted) platform.reportError(error)
  }

  function handleStatusChange(status: SyncStatus, previousStatus: SyncStatus): void {
    changes.emit(['sync'])
    if (status.hasPulled && !previousStatus.hasPulled) prefetchLoop.requestRun()
    if (status.isOnline && !previousStatus.isOnline) {
      for (const loop of networkLoops) loop.skipBackoff()
      // Photos that were unavailable offline can be downloaded now.
      changes.emit(['photos'])
    }
  }

  function handleDataChange(topics: ChangeTopic[]): void {
    if (topics.every((topic) => topic === 'sync' || topic === 'drafts')) return
    for (const loop of [pushLoop, uploadLoop, prefetchLoop, cleanupLoop]) loop.requestRun()
    if (topics.includes('reminders') || topics.includes('account')) alertLoop.requestRun()
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    networkEventCount += 1
    if (hasNetwork === statusStore.hasNetwork()) return
    statusStore.updateInputs({ hasNetwork })
    if (!hasNetwork) abortNetworkLoops()
    else if (isBackgroundSyncEnabled) startNetworkLoops()
  }

  /** A suspended app may have missed the monitor's events. */
  async function refreshNetworkState(): Promise<void> {
    const previousEventCount = networkEventCount
    try {
      const hasNetwork = await network.isOnline()
      // An event during the query is newer than its result.
      if (networkEventCount === previousEventCount) handleNetworkChange(hasNetwork)
    } catch (error) {
      handleError(error)
    }
  }

  function startNetworkLoops(): void {
    for (const loop of areDownloadsPaused ? sendLoops : networkLoops) loop.start()
  }

  function abortNetworkLoops(): void {
    for (const loop of networkLoops) {
      loop.stop()
      loop.abortRun()
    }
  }

  function startBackgroundSync(): void {
    if (closeSignal.aborted) return
    isBackgroundSyncEnabled = true
    areDownloadsPaused = false
    for (const loop of localLoops) loop.start()
    if (statusStore.hasNetwork()) startNetworkLoops()
    void refreshNetworkState()
  }

  /** A push or upload in progress continues, because users often leave the app right after Save. */
  function stopBackgroundSync(): void {
    isBackgroundSyncEnabled = false
    for (const loop of [...sendLoops, ...localLoops]) loop.stop()
    pauseDownloads()
  }

  function pauseDownloads(): void {
    areDownloadsPaused = true
    for (const loop of downloadLoops) {
      loop.stop()
      loop.abortRun()
    }
  }

  async function syncNow(): Promise<void> {
    await refreshNetworkState()
    for (const task of [pushChanges, uploader.uploadPhotos, pullWithRecovery, prefetchPhotos]) {
      if (statusStore.hasNetwork()) await task(closeSignal).catch(handleError)
    }
    await photoFiles.deleteReleasedFiles().catch(handleError)
    await alertScheduler.updateAlerts().catch(handleError)
  }

  changes.subscribe(handleDataChange)
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange)
  closeSignal.addEventListener('abort', () => {
    unsubscribeFromNetwork()
    stopBackgroundSync()
    abortNetworkLoops()
  })

  return {
    sync: {
      getStatus: statusStore.getStatus,
      syncNow,
      refreshNetworkState,
      pushPending: () => pushChanges(closeSignal),
      async uploadPendingPhotos() {
        await uploader.uploadPhotos(closeSignal).catch(handleError)
      },
      countUnsyncedItems: () => db.runRead(countUnsyncedItems),
      subscribeToRevertedChanges: revertedChanges.subscribe,
      startBackgroundSync,
      stopBackgroundSync,
      pauseDownloads,
    },
    retryUpload: uploader.retryUpload,
  }
}
