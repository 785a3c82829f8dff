import { AppError } from '@memory-companion/domain/appError'
import type { SqlReader, Transaction } from '../db/localDatabase'
import { selectEntriesOfRows, type OutboxEntry } from './outboxQueries'
import type { SyncedEntity, SyncedRow } from './syncedEntity'
import { removeVisibleRows, storeVisibleRows } from './visibleRows'

/** Does nothing if the copy exists. Without one, the visible row is still the server's. */
export async function insertServerCopy(
  tx: Transaction,
  { tableName }: SyncedEntity,
  rowId: string,
): Promise<void> {
  await tx.executeSql(
    `INSERT OR IGNORE INTO server_copies (table_name, row_id, data)
     VALUES (?, ?, (SELECT data FROM ${tableName} WHERE id = ?))`,
    [tableName, rowId, rowId],
  )
}

/** Maps each of `rowIds` that has a copy to it, or to null if the server has not sent the row. */
export async function selectServerCopies(
  reader: SqlReader,
  { tableName }: SyncedEntity,
  rowIds: string[],
): Promise<Map<string, SyncedRow | null>> {
  const copies = await reader.queryRows<{ rowId: string; data: string | null }>(
    `SELECT row_id AS rowId, data FROM server_copies
     WHERE table_name = ? AND row_id IN (SELECT value FROM json_each(?))`,
    [tableName, JSON.stringify(rowIds)],
  )
  return new Map(
    copies.map(({ rowId, data }) => [rowId, data ? (JSON.parse(data) as SyncedRow) : null]),
  )
}

/** A pulled row replaces the server's copy if there is one, and otherwise the visible row. */
export async function storePulledRows(
  tx: Transaction,
  entity: SyncedEntity,
  rows: SyncedRow[],
): Promise<void> {
  if (rows.length === 0) return

  const rowIds = rows.map(({ id }) => id)
  const serverCopies = await selectServerCopies(tx, entity, rowIds)
  const unmutatedRows = rows.filter(({ id }) => !serverCopies.has(id))
  await storeVisibleRows(tx, entity, unmutatedRows)
  if (serverCopies.size === 0) return

  await tx.executeSql(
    `INSERT OR REPLACE INTO server_copies (table_name, row_id, data)
     SELECT ?, value ->> 'id', value FROM json_each(?)`,
    [entity.tableName, JSON.stringify(rows.filter(({ id }) => serverCopies.has(id)))],
  )
  await recomputeRows(tx, entity, [...serverCopies.keys()])
}

/** Sets each visible row to the server's copy with the row's outbox entries applied. */
export async function recomputeRows(
  tx: Transaction,
  entity: SyncedEntity,
  rowIds: string[],
): Promise<void> {
  const rowsById = await selectServerCopies(tx, entity, rowIds)
  for (const entry of await selectEntriesOfRows(tx, entity.tableName, rowIds)) {
    rowsById.set(entry.rowId, replayEntry(entity, rowsById.get(entry.rowId) ?? null, entry))
  }
  const rows = [...rowsById.values()].filter((row) => row !== null)
  const removedIds = rowIds.filter((id) => rowsById.get(id) === null)
  await storeVisibleRows(tx, entity, rows)
  await removeVisibleRows(tx, entity, removedIds)

  await tx.executeSql(
    `DELETE FROM server_copies AS copy
     WHERE table_name = ? AND row_id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (
         SELECT 1 FROM outbox WHERE table_name = copy.table_name AND row_id = copy.row_id
       )`,
    [entity.tableName, JSON.stringify(rowIds)],
  )
}

/** Skips a mutation that no longer applies. It stays in the outbox until the server rejects it. */
export function replayEntry(
  entity: SyncedEntity,
  row: SyncedRow | null,
  { mutation, createdAt }: OutboxEntry,
): SyncedRow | null {
  try {
    return entity.applyMutation(row, mutation, createdAt)
  } catch (error) {
    if (error instanceof AppError) return row
    throw error
  }
}
