import { MAX_PULL_WAIT_SECONDS } from '@memory-companion/domain/limits'
import { pullResponseSchema, type PullResponse } from '@memory-companion/domain/sync'
import { Mutex } from 'async-mutex'
import { hasErrorCode } from '../api/apiErrors'
import type { CoreContext } from '../libraryContext'
import { countMemories } from '../memories/memoryQueries'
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

  /** Returns false, and stores nothing, if `requestCursor` is no longer the device's cursor. */
  function commitPage(requestCursor: string | null, page: PullResponse): Promise<boolean> {
    return db.runTransaction(async (tx) => {
      // A long poll can overlap `pullChanges`. The second response for a cursor may be the older one.
      if ((await selectSyncState(tx)).cursor !== requestCursor) return false
      await storePage(tx, page)
      return true
    })
  }

  async function updateFirstPullProgress({ memoryCount: totalCount }: PullResponse): Promise<void> {
    if (statusStore.getStatus().hasPulled || totalCount === undefined) return
    const pulledCount = Math.min(await db.runRead(countMemories), totalCount)
    statusStore.updateInputs({ firstPullProgress: { pulledCount, totalCount } })
  }

  /** Downloads each page while it stores the previous one. Returns true after the last page. */
  async function pullPages(signal: AbortSignal): Promise<boolean> {
    let { cursor } = await db.runRead(selectSyncState)
    let page = await requestPage(cursor, 0, signal)
    while (page.more) {
      const [isStored, nextPage] = await Promise.all([
        commitPage(cursor, page),
        requestPage(page.cursor, 0, signal),
        updateFirstPullProgress(page),
      ])
      if (!isStored) return false
      cursor = page.cursor
      page = nextPage
    }
    return commitPage(cursor, page)
  }

  async function pullAllPages(signal: AbortSignal): Promise<PullResult> {
    isUpToDate = false
    let hasRecovered = false
    try {
      let isComplete = false
      while (!isComplete) isComplete = await pullPages(signal)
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
      const { cursor } = await db.runRead(selectSyncState)
      const page = await requestPage(cursor, MAX_PULL_WAIT_SECONDS, signal)
      isUpToDate = (await commitPage(cursor, page)) && !page.more
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) throw error
    }
  }

  return { pullChanges, pollChanges }
}
