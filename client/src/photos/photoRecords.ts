import type { Memory } from '@memory-companion/domain/memory'
import type { Transaction } from '../db/localDatabase'
import { insertCachedPhotos, type CachedPhoto } from './photoCacheQueries'

/** For the `memories` that have storage keys, ends their uploads and queues missing thumbnails. */
export async function updatePhotoRecords(tx: Transaction, memories: Memory[]): Promise<void> {
  const ids = memories.filter(({ photoKey }) => photoKey).map(({ id }) => id)
  if (ids.length === 0) return
  await moveUploadsToCache(tx, ids)
  await tx.executeSql(
    `INSERT OR IGNORE INTO thumbnail_queue (memory_id, storage_key)
     SELECT id, data ->> 'thumbKey' FROM memories
     WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM photo_cache WHERE storage_key = data ->> 'thumbKey')
     ORDER BY created_at`,
    [JSON.stringify(ids)],
  )
}

/** Removes every reference that the memories hold to photo files. */
export async function releasePhotos(tx: Transaction, memoryIds: string[]): Promise<void> {
  if (memoryIds.length === 0) return
  for (const tableName of ['uploads', 'photo_cache', 'thumbnail_queue']) {
    await deleteByMemoryIds(tx, tableName, memoryIds)
  }
  tx.markChanged('photos')
}

async function moveUploadsToCache(tx: Transaction, memoryIds: string[]): Promise<void> {
  const photos = await tx.queryRows<CachedPhoto>(
    `WITH uploaded AS (
       SELECT memory_id, full_path, thumb_path, created_at, data
       FROM uploads JOIN memories ON id = memory_id
       WHERE memory_id IN (SELECT value FROM json_each(?))
     )
     SELECT memory_id AS memoryId, 'full' AS variant, data ->> 'photoKey' AS storageKey,
       full_path AS path, created_at FROM uploaded
     UNION ALL SELECT memory_id, 'thumb', data ->> 'thumbKey', thumb_path, created_at FROM uploaded
     ORDER BY created_at`,
    [JSON.stringify(memoryIds)],
  )
  await insertCachedPhotos(tx, photos)
  await deleteByMemoryIds(tx, 'uploads', memoryIds)
}

function deleteByMemoryIds(tx: Transaction, tableName: string, memoryIds: string[]): Promise<void> {
  return tx.executeSql(
    `DELETE FROM ${tableName} WHERE memory_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(memoryIds)],
  )
}
