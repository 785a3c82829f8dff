import type { DeviceReport } from '@memory-companion/domain/alert'
import { AppError } from '@memory-companion/domain/appError'
import { pushResponseSchema } from '@memory-companion/domain/sync'
import { markReportSent, selectUnsentReport } from '../alerts/deviceReportQueries'
import type { SqlReader } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { deleteOrphanedReminders } from '../reminders/draftReminders'
import { applyPushResults } from './outbox'
import type { OutboxEntry } from './outboxQueries'
import { selectEntriesToPush } from './selectEntriesToPush'
import type { RevertedChange } from './syncedEntity'
import { selectSyncState } from './syncState'
import type { SyncStatusStore } from './syncStatusStore'

const PUSH_TIMEOUT_MS = 30_000
// At most 300 kB of UTF-8, so that a batch fits the body limit and the timeout on a slow network.
const MAX_BATCH_JSON_LENGTH = 100_000

interface PushObservers {
  statusStore: SyncStatusStore
  onChangeReverted: (change: RevertedChange) => void
}

interface PushPayload {
  batch: OutboxEntry[]
  report: DeviceReport | null
  /** Makes a restored server reject the batch until `recoverLibrary` has run. */
  cursor: string | null
}

/** Sends the unacknowledged mutations in order, and the device report. Calls must not overlap. */
export async function pushOutbox(
  context: CoreContext,
  observers: PushObservers,
  signal: AbortSignal,
): Promise<void> {
  let payload = await context.db.runRead(selectNextPayload)
  while (payload.batch.length > 0 || payload.report) {
    await observers.statusStore.trackActivity(pushBatch(context, observers, payload, signal))
    payload = await context.db.runRead(selectNextPayload)
  }
}

async function pushBatch(
  context: CoreContext,
  { statusStore, onChangeReverted }: PushObservers,
  { batch, report, cursor }: PushPayload,
  signal: AbortSignal,
): Promise<void> {
  const { api, db, platform } = context
  const mutations = batch.map(({ mutation }) => mutation)
  const request = api.sendRequest({
    method: 'POST',
    path: '/v1/sync/push',
    body: { mutations, device: report ?? undefined, cursor: cursor ?? undefined },
    responseSchema: pushResponseSchema,
    signal,
    timeoutMs: PUSH_TIMEOUT_MS,
  })
  const { results } = await statusStore.trackReachability(request, signal)
  const now = platform.clock.now().toISOString()
  const rowIds = batch.map(({ rowId }) => rowId)
  const revertedChanges = await db.runTransaction(async (tx) => {
    const changes = await applyPushResults(tx, batch, results, now)
    // A rejected capture that the user had already deleted leaves no draft for its reminders.
    await deleteOrphanedReminders(tx, context, rowIds)
    if (report) await markReportSent(tx, report)
    return changes
  })
  for (const change of revertedChanges) onChangeReverted(change)

  const resultIds = new Set(results.map(({ id }) => id))
  if (mutations.some(({ id }) => !resultIds.has(id))) {
    throw new AppError('service_unavailable', 'The push response lacks the result of a mutation')
  }
}

async function selectNextPayload(reader: SqlReader): Promise<PushPayload> {
  const { cursor } = await selectSyncState(reader)
  return { batch: await selectNextBatch(reader), report: await selectUnsentReport(reader), cursor }
}

async function selectNextBatch(reader: SqlReader): Promise<OutboxEntry[]> {
  const batch: OutboxEntry[] = []
  let jsonLength = 0
  for (const entry of await selectEntriesToPush(reader)) {
    jsonLength += JSON.stringify(entry.mutation).length
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break
    batch.push(entry)
  }
  return batch
}
