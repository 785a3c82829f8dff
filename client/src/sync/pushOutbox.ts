import { AppError } from '@memory-companion/domain/appError'
import { MAX_MUTATIONS_PER_PUSH } from '@memory-companion/domain/limits'
import { pushResponseSchema } from '@memory-companion/domain/sync'
import type { SqlReader } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { applyPushResults } from './outbox'
import { selectUnacknowledgedEntries, type OutboxEntry } from './outboxQueries'
import type { SyncStatusStore } from './syncStatusStore'

const PUSH_TIMEOUT_MS = 30_000
// At most 300 kB of UTF-8, so that a batch fits the body limit and the timeout on a slow network.
const MAX_BATCH_JSON_LENGTH = 100_000

/** Sends the unacknowledged mutations in order. Calls must not overlap. */
export async function pushOutbox(
  context: CoreContext,
  statusStore: SyncStatusStore,
  signal: AbortSignal,
): Promise<void> {
  let batch = await context.db.runRead(selectNextBatch)
  while (batch.length > 0) {
    await statusStore.trackActivity(pushBatch(context, statusStore, batch, signal))
    batch = await context.db.runRead(selectNextBatch)
  }
}

async function pushBatch(
  { api, db, platform }: CoreContext,
  statusStore: SyncStatusStore,
  batch: OutboxEntry[],
  signal: AbortSignal,
): Promise<void> {
  const mutations = batch.map(({ mutation }) => mutation)
  const request = api.sendRequest({
    method: 'POST',
    path: '/v1/sync/push',
    body: { mutations },
    responseSchema: pushResponseSchema,
    signal,
    timeoutMs: PUSH_TIMEOUT_MS,
  })
  const { results } = await statusStore.trackReachability(request, signal)
  const now = platform.clock.now().toISOString()
  await db.runTransaction((tx) => applyPushResults(tx, batch, results, now))

  const resultIds = new Set(results.map(({ id }) => id))
  if (mutations.some(({ id }) => !resultIds.has(id))) {
    throw new AppError('service_unavailable', 'The push response lacks the result of a mutation')
  }
}

async function selectNextBatch(reader: SqlReader): Promise<OutboxEntry[]> {
  const batch: OutboxEntry[] = []
  let jsonLength = 0
  for (const entry of await selectUnacknowledgedEntries(reader, MAX_MUTATIONS_PER_PUSH)) {
    jsonLength += JSON.stringify(entry.mutation).length
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break
    batch.push(entry)
  }
  return batch
}
