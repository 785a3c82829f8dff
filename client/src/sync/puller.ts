import { MAX_PULL_WAIT_SECONDS } from '@memory-companion/domain/limits'
import { pullResponseSchema, type PullResponse } from '@memory-companion/domain/sync'
import { Mutex } from 'async-mutex'
import { hasErrorCode } from '../api/apiErrors'
import type { CoreContext } from '../libraryContext'
import { recoverLibrary } from '../recovery/recoverLibrary'
import { storePage } from './storePage'
import { selectSyncState } from './syncState'
import type { SyncStatusStore } from './syncStatusStore'

const PULL_TIMEOUT_MS = 30_000

interface PullResult {
  /** True if the cursor was invalid. The outbox then holds what the server has lost. */
  hasRecovered: boolean
}

interface Puller {
  /** Pulls pages until the device has reached the server's version. */
  pullChanges(signal: AbortSignal): Promise<PullResult>
  /** Runs one long poll if the previous pull completed, and otherwise `pullChanges`. */
  pollChanges(signal: AbortSignal): Promise<void>
}

export function createPuller(context: CoreContext, statusStore: SyncStatusStore): Puller {
  const { api, db } = context
  const mutex = new Mutex()
  let isUpToDate = false

  function requestPage(
    cursor: string | null,
    waitSeconds: number,
    signal: AbortSignal,
  ): Promise<PullResponse> {
    const request = api.sendRequest({
      method: 'GET',
      path: '/v1/sync/pull',
      query: { cursor: cursor ?? undefined, wait: waitSeconds },
      responseSchema: pullResponseSchema,
      signal,
      timeoutMs: PULL_TIMEOUT_MS + waitSeconds * 1000,
    })
    return statusStore.trackReachability(request, signal)
  }

  /** Returns true if the device has reached the server's version. */
  async function pullPage(waitSeconds: number, signal: AbortSignal): Promise<boolean> {
    const { cursor } = await db.runRead(selectSyncState)
    const page = await requestPage(cursor, waitSeconds, signal)
    return db.runTransaction(async (tx) => {
      // A long poll can overlap `pullChanges`. The second response for a cursor may be the older one.
      if ((await selectSyncState(tx)).cursor !== cursor) return false
      await storePage(tx, page)
      return !page.more
    })
  }

  async function pullAllPages(signal: AbortSignal): Promise<PullResult> {
    isUpToDate = false
    let hasRecovered = false
    try {
      let isComplete = false
      while (!isComplete) isComplete = await pullPage(0, signal)
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) throw error
      await recoverLibrary(context, (cursor) => requestPage(cursor, 0, signal))
      hasRecovered = true
    }
    isUpToDate = true
    statusStore.updateInputs({ hasPulled: true })
    return { hasRecovered }
  }

  function pullChanges(signal: AbortSignal): Promise<PullResult> {
    return mutex.runExclusive(() => statusStore.trackActivity(pullAllPages(signal)))
  }

  async function pollChanges(signal: AbortSignal): Promise<void> {
    if (!isUpToDate) {
      await pullChanges(signal)
      return
    }
    // Stays false if the long poll fails, so that the retry detects recovery without waiting.
    isUpToDate = false
    try {
      isUpToDate = await pullPage(MAX_PULL_WAIT_SECONDS, signal)
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) throw error
    }
  }

  return { pullChanges, pollChanges }
}
