import type { Mutation } from '@memory-companion/domain/mutation'
import type { SqlReader } from '../db/localDatabase'
import type { SqlValue } from '../platform'

export interface OutboxEntry {
  rowId: string
  createdAt: string
  mutation: Mutation
}

export function selectUnacknowledgedEntries(
  reader: SqlReader,
  limit: number,
): Promise<OutboxEntry[]> {
  return selectEntries(reader, 'WHERE acknowledged_version IS NULL ORDER BY sequence LIMIT ?', [
    limit,
  ])
}

/** Omits bulk creates. */
export function selectUnacknowledgedOrdinaryEntries(
  reader: SqlReader,
  limit: number,
): Promise<OutboxEntry[]> {
  return selectEntries(
    reader,
    `WHERE acknowledged_version IS NULL AND mutation ->> '$.args.isBulk' IS NOT TRUE
     ORDER BY sequence LIMIT ?`,
    [limit],
  )
}

/** Returns the acknowledged entries whose version pull has reached. */
export function selectPulledEntries(reader: SqlReader): Promise<OutboxEntry[]> {
  return selectEntries(
    reader,
    'WHERE acknowledged_version <= (SELECT pulled_version FROM sync_state)',
  )
}

export function selectEntriesOfRows(
  reader: SqlReader,
  tableName: string,
  rowIds: string[],
): Promise<OutboxEntry[]> {
  return selectEntries(
    reader,
    'WHERE table_name = ? AND row_id IN (SELECT value FROM json_each(?)) ORDER BY sequence',
    [tableName, JSON.stringify(rowIds)],
  )
}

async function selectEntries(
  reader: SqlReader,
  clausesSql: string,
  parameters?: SqlValue[],
): Promise<OutboxEntry[]> {
  const rows = await reader.queryRows<Record<keyof OutboxEntry, string>>(
    `SELECT row_id AS rowId, created_at AS createdAt, mutation FROM outbox ${clausesSql}`,
    parameters,
  )
  return rows.map((row) => ({ ...row, mutation: JSON.parse(row.mutation) as Mutation }))
}
