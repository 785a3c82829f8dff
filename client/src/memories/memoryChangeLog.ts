import type { SqlReader } from '../db/localDatabase'

export const MAX_LOGGED_CHANGE_COUNT = 200

function createTriggersSql(tableName: string, memoryIdColumn: string): string {
  const rowByEvent = { INSERT: 'new', UPDATE: 'new', DELETE: 'old' }
  return Object.entries(rowByEvent)
    .map(
      ([event, row]) => `
        CREATE TEMP TRIGGER IF NOT EXISTS log_${tableName}_${event}
        AFTER ${event} ON main.${tableName} BEGIN
          INSERT INTO memory_changes (memory_id) VALUES (${row}.${memoryIdColumn});
        END;`,
    )
    .join('')
}

/** Logs the latest writes that affect a result of `selectMemories`. It lasts for one connection. */
export const MEMORY_CHANGE_LOG_SQL = `
  CREATE TEMP TABLE IF NOT EXISTS memory_changes (
    sequence INTEGER PRIMARY KEY,
    memory_id TEXT NOT NULL
  );
  CREATE TEMP TRIGGER IF NOT EXISTS truncate_memory_changes AFTER INSERT ON memory_changes BEGIN
    DELETE FROM memory_changes WHERE sequence <= new.sequence - ${MAX_LOGGED_CHANGE_COUNT};
  END;
  ${createTriggersSql('memories', 'id')}
  ${createTriggersSql('uploads', 'memory_id')}
  CREATE TEMP TRIGGER IF NOT EXISTS log_collection_deletion AFTER UPDATE ON main.collections
  WHEN new.deleted_at IS NOT old.deleted_at BEGIN
    INSERT INTO memory_changes (memory_id)
      SELECT id FROM memories WHERE collection_id = new.id AND deleted_at IS NULL;
  END;
`

interface MemoryChanges {
  lastSequence: number
  /** Null if the log no longer has all of the changes. */
  memoryIds: string[] | null
}

export async function selectMemoryChanges(
  reader: SqlReader,
  afterSequence: number,
): Promise<MemoryChanges> {
  const rows = await reader.queryRows<{ sequence: number; memoryId: string }>(
    'SELECT sequence, memory_id AS memoryId FROM memory_changes WHERE sequence > ? ORDER BY sequence',
    [afterSequence],
  )
  const lastSequence = rows.at(-1)?.sequence ?? afterSequence
  const isComplete = rows.length === lastSequence - afterSequence
  return { lastSequence, memoryIds: isComplete ? rows.map(({ memoryId }) => memoryId) : null }
}
