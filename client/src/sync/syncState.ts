import type { SqlReader } from '../db/localDatabase'

interface SyncState {
  cursor: string | null
  /** The version that the last complete pull reached. */
  pulledVersion: number | null
  reportedTimeZone: string | null
}

export async function selectSyncState(reader: SqlReader): Promise<SyncState> {
  const [state] = await reader.queryRows<SyncState>(
    `SELECT cursor, pulled_version AS pulledVersion, reported_time_zone AS reportedTimeZone
     FROM sync_state`,
  )
  if (!state) throw new Error('Table sync_state has no row')
  return state
}

/** Of the account settings only AI consent counts, because losing a withdrawal exposes content. */
export async function countUnsyncedItems(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ itemCount: number }>(
    `SELECT count(*) AS itemCount FROM (
       SELECT row_id FROM outbox WHERE acknowledged_version IS NULL
         AND (table_name <> 'account' OR mutation ->> '$.args.aiConsent' IS NOT NULL)
       UNION SELECT id FROM drafts
       UNION SELECT id FROM batch_photos WHERE state IN ('unstored', 'pending')
       UNION SELECT memory_id FROM uploads JOIN memories ON id = memory_id
         WHERE state <> 'confirmed' AND deleted_at IS NULL
     )`,
  )
  return row?.itemCount ?? 0
}
