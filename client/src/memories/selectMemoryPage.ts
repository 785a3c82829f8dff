import type { Memory } from '@memory-companion/domain/memory'
import type { SqlReader } from '../db/localDatabase'
import type { MemoryListOptions } from '../library'
import type { SqlValue } from '../platform'
import { selectMemories } from './memoryQueries'

/** With `ids`, only those memories are candidates. */
export function selectMemoryPage(
  reader: SqlReader,
  options: MemoryListOptions & { ids?: string[] },
): Promise<Memory[]> {
  // SQLite treats a negative LIMIT as no limit.
  const { ids, kind, collectionId, hasPhoto, before, limit = -1 } = options
  // A unary plus excludes the partial indexes, so that SQLite looks up `ids` instead of scanning.
  const conditions = [ids ? '+deleted_at IS NULL' : 'deleted_at IS NULL']
  const parameters: SqlValue[] = []

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql)
    parameters.push(...values)
  }

  if (ids) addCondition('id IN (SELECT value FROM json_each(?))', JSON.stringify(ids))
  if (kind) addCondition('kind = ?', kind)
  if (collectionId) addCondition('collection_id = ?', collectionId)
  if (hasPhoto !== undefined) addCondition('has_photo = ?', Number(hasPhoto))
  if (before) addCondition('(created_at, id) < (?, ?)', before.createdAt, before.id)
  return selectMemories(
    reader,
    `WHERE ${conditions.join(' AND ')} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  )
}
