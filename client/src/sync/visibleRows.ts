import type { SqlReader, Transaction } from '../db/localDatabase'
import type { SyncedEntity, SyncedRow } from './syncedEntity'

export async function selectVisibleRows(
  reader: SqlReader,
  { tableName }: SyncedEntity,
  ids: string[],
): Promise<SyncedRow[]> {
  const rows = await reader.queryRows<{ data: string }>(
    `SELECT data FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  )
  return rows.map(({ data }) => JSON.parse(data) as SyncedRow)
}

export async function storeVisibleRows(
  tx: Transaction,
  entity: SyncedEntity,
  rows: SyncedRow[],
): Promise<void> {
  if (rows.length === 0) return
  // SQLite needs `WHERE true` to parse ON CONFLICT after a SELECT.
  const upsertedRows = await tx.queryRows<SyncedRow>(
    `INSERT INTO ${entity.tableName} (id, data)
     SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE data <> excluded.data
     RETURNING id`,
    [JSON.stringify(rows)],
  )
  if (upsertedRows.length === 0) return

  const changedIds = new Set(upsertedRows.map(({ id }) => id))
  const changedRows = rows.filter(({ id }) => changedIds.has(id))
  await entity.onRowsStored?.(tx, changedRows)
  tx.markChanged(...entity.topics)
}

export async function removeVisibleRows(
  tx: Transaction,
  entity: SyncedEntity,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return
  await entity.onRowsRemoved?.(tx, await selectVisibleRows(tx, entity, ids))
  await tx.executeSql(
    `DELETE FROM ${entity.tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  )
  tx.markChanged(...entity.topics)
}
