import type { AiState, Memory } from '@memory-companion/domain/memory'
import type { SqlReader } from '../db/localDatabase'
import type { UploadState } from '../photos/uploadQueries'
import type { SqlValue } from '../platform'

const AI_STATE_BY_UPLOAD_STATE: Record<UploadState, AiState> = {
  pending: 'pending',
  uploading: 'uploading',
  confirmed: 'processing',
  failed: 'failed',
}

interface MemoryRow {
  data: string
  uploadState: UploadState | null
  collectionDeletedAt: string | null
}

/** Returns null for an unknown or deleted memory. */
export async function selectMemory(reader: SqlReader, id: string): Promise<Memory | null> {
  const [memory] = await selectMemories(reader, 'WHERE id = ? AND deleted_at IS NULL', [id])
  return memory ?? null
}

/** Returns the undeleted memories among `ids`, in the order of `ids`. */
export async function selectMemoriesByIds(reader: SqlReader, ids: string[]): Promise<Memory[]> {
  const memories = await selectMemories(
    reader,
    'WHERE id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL',
    [JSON.stringify(ids)],
  )
  const memoriesById = new Map(memories.map((memory) => [memory.id, memory]))
  return ids.flatMap((id) => memoriesById.get(id) ?? [])
}

/**
 * Returns memories as the app displays them: with this device's upload state, and without a
 * collection whose deletion is not synced yet. `clausesSql` follows `FROM memories`.
 */
export async function selectMemories(
  reader: SqlReader,
  clausesSql: string,
  parameters: SqlValue[],
): Promise<Memory[]> {
  const rows = await reader.queryRows<MemoryRow>(
    `SELECT data,
       (SELECT state FROM uploads WHERE memory_id = memories.id) AS uploadState,
       (SELECT deleted_at FROM collections WHERE id = memories.collection_id) AS collectionDeletedAt
     FROM memories ${clausesSql}`,
    parameters,
  )
  return rows.map(({ data, uploadState, collectionDeletedAt }) => {
    const memory = JSON.parse(data) as Memory
    if (uploadState && !memory.deletedAt) memory.aiState = AI_STATE_BY_UPLOAD_STATE[uploadState]
    if (collectionDeletedAt) memory.collectionId = null
    return memory
  })
}

export async function countMemories(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ memoryCount: number }>(
    'SELECT count(*) AS memoryCount FROM memories WHERE deleted_at IS NULL',
  )
  return row?.memoryCount ?? 0
}

/** True if a memory or its tombstone has `id`. */
export async function isMemoryIdUsed(reader: SqlReader, id: string): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM memories WHERE id = ?', [id])
  return rows.length > 0
}
