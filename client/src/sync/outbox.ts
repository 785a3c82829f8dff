import type { Mutation, MutationArgs, MutationType } from '@memory-companion/domain/mutation'
import type { PushResponse } from '@memory-companion/domain/sync'
import { isApiErrorCode } from '../api/apiErrors'
import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { getMutatedEntity } from './entities'
import { selectEntriesOfRows, selectPulledEntries, type OutboxEntry } from './outboxQueries'
import { parseMutationArgs } from './parseMutationArgs'
import { insertServerCopy, recomputeRows, replayEntry, selectServerCopies } from './serverCopies'
import type { RevertedChange } from './syncedEntity'
import { selectVisibleRows, storeVisibleRows } from './visibleRows'

/** Runs `enqueueMutation` in a transaction of its own. */
export function commitMutation<Type extends MutationType>(
  context: CoreContext,
  type: Type,
  args: MutationArgs<Type>,
): Promise<void> {
  return context.db.runTransaction((tx) => enqueueMutation(tx, context, type, args))
}

/**
 * Applies a mutation to its visible row and appends it to the outbox.
 * Throws an `AppError` if `args` are invalid or the domain rules reject the mutation.
 */
export async function enqueueMutation<Type extends MutationType>(
  tx: Transaction,
  { platform, userId }: CoreContext,
  type: Type,
  args: MutationArgs<Type>,
): Promise<void> {
  const id = platform.generateUuid()
  const mutation = { id, type, args: parseMutationArgs(type, args) } as Mutation
  const entity = getMutatedEntity(mutation)
  const rowId = 'id' in mutation.args ? mutation.args.id : userId
  const now = platform.clock.now().toISOString()

  const [row = null] = await selectVisibleRows(tx, entity, [rowId])
  const mutatedRow = entity.applyMutation(row, mutation, now)

  await insertServerCopy(tx, entity, rowId)
  await tx.executeSql(
    'INSERT INTO outbox (id, table_name, row_id, created_at, mutation) VALUES (?, ?, ?, ?, ?)',
    [id, entity.tableName, rowId, now, JSON.stringify(mutation)],
  )
  if (mutatedRow) await storeVisibleRows(tx, entity, [mutatedRow])
  // The notification also starts the push, so it is sent even if the visible row is unchanged.
  tx.markChanged(...entity.topics)
}

/** Records the outcomes of `sentEntries`. An entry without a result remains unacknowledged. */
export async function applyPushResults(
  tx: Transaction,
  sentEntries: OutboxEntry[],
  results: PushResponse['results'],
  now: string,
): Promise<RevertedChange[]> {
  await tx.executeSql(
    `UPDATE outbox SET acknowledged_version = value ->> 'version'
     FROM json_each(?) WHERE outbox.id = value ->> 'id'`,
    [JSON.stringify(results.filter(({ error }) => !error))],
  )
  const revertedChanges: RevertedChange[] = []
  for (const entry of sentEntries) {
    const error = results.find(({ id }) => id === entry.mutation.id)?.error
    const revertedChange = error ? await rejectEntry(tx, entry, error, now) : null
    if (revertedChange) revertedChanges.push(revertedChange)
  }
  // A long poll can deliver the outcome before the push response arrives.
  await deletePulledEntries(tx)
  return revertedChanges
}

/** Deletes the acknowledged entries whose effects the server's copies now include. */
export async function deletePulledEntries(tx: Transaction): Promise<void> {
  await deleteEntries(tx, await selectPulledEntries(tx))
}

/** Returns null if the rejection needs no report. */
async function rejectEntry(
  tx: Transaction,
  rejectedEntry: OutboxEntry,
  error: string,
  now: string,
): Promise<RevertedChange | null> {
  const { mutation, rowId } = rejectedEntry
  const entity = getMutatedEntity(mutation)
  const rowEntries = await selectEntriesOfRows(tx, entity.tableName, [rowId])
  const index = rowEntries.findIndex((entry) => entry.mutation.id === mutation.id)
  // The entry was deleted together with its row's rejected create.
  if (index === -1) return null

  const serverCopy = (await selectServerCopies(tx, entity, [rowId])).get(rowId) ?? null
  const earlierEntries = rowEntries.slice(0, index)
  const code = isApiErrorCode(error) ? error : 'invalid_input'
  const isHandled = await entity.onMutationRejected?.(tx, {
    mutation,
    code,
    previousRow: earlierEntries.reduce((row, entry) => replayEntry(entity, row, entry), serverCopy),
    laterMutations: rowEntries.slice(index + 1).map((entry) => entry.mutation),
    now,
  })
  const isInsertion =
    mutation.type.endsWith('.create') || (mutation.type.endsWith('.recover') && !serverCopy)
  await deleteEntries(tx, isInsertion ? rowEntries : [rejectedEntry])
  return isHandled ? null : { type: mutation.type, code }
}

async function deleteEntries(tx: Transaction, entries: OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return
  await tx.executeSql('DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map(({ mutation }) => mutation.id)),
  ])
  for (const entity of new Set(entries.map(({ mutation }) => getMutatedEntity(mutation)))) {
    const rowIds = entries
      .filter(({ mutation }) => getMutatedEntity(mutation) === entity)
      .map(({ rowId }) => rowId)
    await recomputeRows(tx, entity, rowIds)
  }
}
