import type { Reminder } from '@memory-companion/domain/reminder'
import type { SqlReader } from '../db/localDatabase'
import type { SqlValue } from '../platform'

export const REMINDERS_SCHEMA_SQL = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    memory_id TEXT AS (data ->> 'memoryId') STORED,
    due_at TEXT AS (data ->> 'dueAt') STORED,
    done_at TEXT AS (data ->> 'doneAt') STORED,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    deleted_at TEXT AS (data ->> 'deletedAt') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX reminders_by_state ON reminders (done_at) WHERE deleted_at IS NULL;
  CREATE INDEX reminders_by_memory ON reminders (memory_id) WHERE memory_id IS NOT NULL;
`

// Cancellation is computed on read, so deleting and restoring a memory both take effect offline.
const IS_ACTIVE_SQL = `deleted_at IS NULL AND NOT EXISTS (
  SELECT 1 FROM memories WHERE memories.id = memory_id AND memories.deleted_at IS NOT NULL
)`

export interface ReminderFilter {
  id?: string
  memoryId?: string
  done?: boolean
}

/** Open reminders come first, by due time. Done ones follow, the most recently done first. */
export async function selectReminders(
  reader: SqlReader,
  { id, memoryId, done }: ReminderFilter,
): Promise<Reminder[]> {
  const conditions = [IS_ACTIVE_SQL]
  const parameters: SqlValue[] = []
  if (id !== undefined) {
    conditions.push('id = ?')
    parameters.push(id)
  }
  if (memoryId !== undefined) {
    conditions.push('memory_id = ?')
    parameters.push(memoryId)
  }
  if (done !== undefined) conditions.push(done ? 'done_at IS NOT NULL' : 'done_at IS NULL')

  const rows = await reader.queryRows<{ data: string }>(
    `SELECT data FROM reminders WHERE ${conditions.join(' AND ')}
     ORDER BY done_at DESC NULLS FIRST, due_at NULLS LAST, created_at, id`,
    parameters,
  )
  return rows.map(({ data }) => JSON.parse(data) as Reminder)
}
