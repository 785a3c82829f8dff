import { MAX_PULL_WAIT_SECONDS } from '@memory-companion/domain/limits'
import { pullResponseSchema, type PullResponse } from '@memory-companion/domain/sync'
import { Mutex } from 'async-mutex'
import { hasErrorCode } from '../api/apiErrors'
import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { SYNCED_ENTITIES } from './entities'
import { deletePulledEntries } from './outbox'
import { storePulledRows } from './serverCopies'
import { selectSyncState } from './syncState'
import type { SyncStatusStore } from './syncStatusStore'

const PULL_TIMEOUT_MS = 30_000

interface Puller {
  /** Pulls pages until the device has reached the server's version. */
  pullChanges(signal: AbortSignal): Promise<void>
  /** Runs one long poll if the previous pull completed, and otherwise `pullChanges`. */
  pollChanges(signal: AbortSignal): Promise<void>
}

export function createPuller({ api, db }: CoreContext, statusStore: SyncStatusStore): Puller {
  const mutex = new Mutex()
  let isUpToDate = false

  async function requestPage(
    cursor: string | null,
    waitSeconds: number,
    signal: AbortSignal,
  ): Promise<PullResponse> {
    try {
      return await api.sendRequest({
        method: 'GET',
        path: '/v1/sync/pull',
        query: { cursor: cursor ?? undefined, wait: waitSeconds },
        responseSchema: pullResponseSchema,
        signal,
        timeoutMs: PULL_TIMEOUT_MS + waitSeconds * 1000,
      })
    } catch (error) {
      if (cursor && hasErrorCode(error, 'invalid_cursor')) return requestPage(null, 0, signal)
      throw error
    }
  }

  /** Returns true if the device has reached the server's version. */
  async function pullPage(waitSeconds: number, signal: AbortSignal): Promise<boolean> {
    const { cursor } = await db.runRead(selectSyncState)
    const request = requestPage(cursor, waitSeconds, signal)
    const page = await statusStore.trackReachability(request, signal)
    return db.runTransaction(async (tx) => {
      // A long poll can overlap `pullChanges`. The second response for a cursor may be the older one.
      if ((await selectSyncState(tx)).cursor !== cursor) return false
      await storePage(tx, page)
      return !page.more
    })
  }

  async function pullAllPages(signal: AbortSignal): Promise<void> {
    isUpToDate = false
    let isComplete = false
    while (!isComplete) isComplete = await pullPage(0, signal)
    isUpToDate = true
    statusStore.updateInputs({ hasPulled: true })
  }

  function pullChanges(signal: AbortSignal): Promise<void> {
    return mutex.runExclusive(() => statusStore.trackActivity(pullAllPages(signal)))
  }

  async function pollChanges(signal: AbortSignal): Promise<void> {
    if (!isUpToDate) return pullChanges(signal)
    // Stays false if the long poll fails, so that the retry detects recovery without waiting.
    isUpToDate = false
    isUpToDate = await pullPage(MAX_PULL_WAIT_SECONDS, signal)
  }

  return { pullChanges, pollChanges }
}

async function storePage(tx: Transaction, page: PullResponse): Promise<void> {
  for (const entity of SYNCED_ENTITIES) {
    await storePulledRows(tx, entity, entity.getPulledRows(page))
  }
  await tx.executeSql('UPDATE sync_state SET cursor = ?', [page.cursor])
  if (page.more) return
  await tx.executeSql('UPDATE sync_state SET pulled_version = ?', [page.version])
  await deletePulledEntries(tx)
}
