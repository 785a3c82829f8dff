import type { Collection } from '@memory-companion/domain/collection'
import type { MutationArgs } from '@memory-companion/domain/mutation'
import { createMemorySnapshot } from '@memory-companion/domain/recovery'
import type { Reminder } from '@memory-companion/domain/reminder'
import type { PullResponse } from '@memory-companion/domain/sync'
import type { SqlReader } from '../db/localDatabase'
import type { SyncedRow } from '../sync/syncedEntity'

type RecoverType = `${'collection' | 'memory' | 'reminder'}.recover`

type PulledRow = SyncedRow & { updatedAt?: string }

interface SnapshotMutation {
  type: RecoverType
  args: MutationArgs<RecoverType>
}

interface RecoverableTable {
  tableName: 'collections' | 'memories' | 'reminders'
  type: RecoverType
  createSnapshot(row: SyncedRow, snapshotVersion: number): SnapshotMutation['args']
}

/** A row refers only to rows of its own or an earlier table. */
export const RECOVERABLE_TABLES: RecoverableTable[] = [
  {
    tableName: 'collections',
    type: 'collection.recover',
    createSnapshot: (row: Collection, snapshotVersion) => ({ ...row, snapshotVersion }),
  },
  { tableName: 'memories', type: 'memory.recover', createSnapshot: createMemorySnapshot },
  {
    tableName: 'reminders',
    type: 'reminder.recover',
    createSnapshot: ({ pushScheduled, ...row }: Reminder, snapshotVersion) => ({
      ...row,
      snapshotVersion,
    }),
  },
]

/** The whole library on the restored server. */
export interface RestoredLibrary {
  /** The pulled pages, without the rows of `unchangedIds`. */
  pages: PullResponse[]
  /** The rows that equal the device's last pulled state. */
  unchangedIds: string[]
}

/** Returns a snapshot of each pulled row that `restored` lacks or has in another state. */
export async function selectSnapshots(
  reader: SqlReader,
  restored: RestoredLibrary,
  snapshotVersion: number,
): Promise<SnapshotMutation[]> {
  const snapshots: SnapshotMutation[] = []
  for (const { tableName, type, createSnapshot } of RECOVERABLE_TABLES) {
    const restoredRows = restored.pages.flatMap<PulledRow>((page) => page[tableName])
    const restoredRowsById = new Map(restoredRows.map((row) => [row.id, row]))
    // A snapshot that is still pending from an earlier restore is newer than the pulled row.
    const pulledRows = await reader.queryRows<{ id: string; data: string }>(
      `SELECT id, data FROM (${buildPulledRowsSql(tableName)})
       WHERE data IS NOT NULL AND id NOT IN (SELECT value FROM json_each(?))
         AND id NOT IN (SELECT row_id FROM outbox WHERE mutation ->> 'type' = ?)`,
      [JSON.stringify(restored.unchangedIds), type],
    )
    for (const { id, data } of pulledRows) {
      const row = JSON.parse(data) as PulledRow
      const args = createSnapshot(row, snapshotVersion)
      const restoredRow = restoredRowsById.get(id)
      const restoredArgs = restoredRow && createSnapshot(restoredRow, snapshotVersion)
      // A deletion that was undone changes only `updatedAt`, and another device may still send it.
      const isEqual =
        JSON.stringify(args) === JSON.stringify(restoredArgs) &&
        row.updatedAt === restoredRow?.updatedAt
      if (!isEqual) snapshots.push({ type, args })
    }
  }
  return snapshots
}

/** Returns the ids of the `rows` that equal the device's last pulled state. */
export async function selectUnchangedIds(
  reader: SqlReader,
  tableName: string,
  rows: SyncedRow[],
): Promise<string[]> {
  const unchangedRows = await reader.queryRows<SyncedRow>(
    `SELECT pulled.id FROM json_each(?) AS restored
     CROSS JOIN (${buildPulledRowsSql(tableName)}) AS pulled
     WHERE pulled.id = restored.value ->> 'id' AND pulled.data = restored.value`,
    [JSON.stringify(rows)],
  )
  return unchangedRows.map(({ id }) => id)
}

/** Each row without the effects of the outbox. `data` is NULL if the server has never sent it. */
function buildPulledRowsSql(tableName: string): string {
  return `
    SELECT visible.id, iif(copy.row_id IS NULL, visible.data, copy.data) AS data
    FROM ${tableName} AS visible
    LEFT JOIN server_copies AS copy ON table_name = '${tableName}' AND row_id = visible.id`
}
