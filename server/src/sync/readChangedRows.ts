import { questionSchema } from '@memory-companion/domain/question'
import type { PullResponse } from '@memory-companion/domain/sync'
import { sql, type RawBuilder } from 'kysely'
import { COLLECTION_COLUMNS } from '../collections/collectionRows'
import type { Database } from '../db/connectDatabase'
import { MEMORY_COLUMNS } from '../memories/memoryRows'
import { REMINDER_COLUMNS } from '../reminders/reminderRows'
import type { Cursor } from './cursor'

// Cursors store an index into this list, so a new table is appended.
const SYNCED_TABLES = [
  { name: 'collections', columns: COLLECTION_COLUMNS },
  { name: 'memories', columns: MEMORY_COLUMNS },
  { name: 'questions', columns: questionSchema.keyof().options },
  { name: 'reminders', columns: REMINDER_COLUMNS },
] as const

type RowsByTable = Pick<PullResponse, (typeof SYNCED_TABLES)[number]['name']>

export interface ChangedRow {
  version: number
  tableIndex: number
  fields: { id: string }
}

/** Reads the first `limit` rows after `cursor`, ordered by version, table index and id. */
export async function readChangedRows(
  db: Database,
  userId: string,
  cursor: Cursor | null,
  limit: number,
): Promise<ChangedRow[]> {
  const changedRows: ChangedRow[] = []
  for (const [tableIndex, { name, columns }] of SYNCED_TABLES.entries()) {
    const { rows } = await sql<{ version: number; id: string }>`
      select version, ${sql.join(columns.map((column) => sql.ref(column)))}
      from ${sql.table(name)}
      where user_id = ${userId} and ${buildCursorCondition(cursor, tableIndex)}
      order by version, id
      limit ${limit}`.execute(db)
    changedRows.push(...rows.map(({ version, ...fields }) => ({ version, tableIndex, fields })))
  }
  // The sort is stable, so the rows of one version stay ordered by table index and id.
  return changedRows.sort((left, right) => left.version - right.version).slice(0, limit)
}

export function groupRowsByTable(rows: ChangedRow[]): RowsByTable {
  const entries = SYNCED_TABLES.map(({ name }, tableIndex) => [
    name,
    rows.filter((row) => row.tableIndex === tableIndex).map((row) => row.fields),
  ])
  return Object.fromEntries(entries) as RowsByTable
}

function buildCursorCondition(cursor: Cursor | null, tableIndex: number): RawBuilder<boolean> {
  if (!cursor) return sql`true`
  const { version, lastRow } = cursor
  if (!lastRow || tableIndex < lastRow.tableIndex) return sql`version > ${version}`
  if (tableIndex > lastRow.tableIndex) return sql`version >= ${version}`
  return sql`(version, id) > (${version}, ${lastRow.id})`
}
