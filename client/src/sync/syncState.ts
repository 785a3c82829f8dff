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
