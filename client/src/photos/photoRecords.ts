import type { Memory } from '@memory-companion/domain/memory'
import { isVariantConfirmed } from '@memory-companion/domain/photo'
import type { Transaction } from '../db/localDatabase'
import { insertCachedPhotos, type CachedPhoto } from './photoCacheQueries'

/** Makes the uploads and the thumbnail downloads of `memories` match the files on the server. */
export async function updatePhotoRecords(tx: Transaction, memories: Memory[]): Promise<void> {
  const incomplete = memories.filter(
    (memory) => memory.hasPhoto && !isVariantConfirmed(memory, 'full'),
  )
  await moveCacheToUploads(
    tx,
    incomplete.map(({ id }) => id),
  )

  const ids = memories.filter(({ photoKey }) => photoKey).map(({ id }) => id)
  if (ids.length === 0) return
  await moveUploadsToCache(tx, ids)
  await tx.executeSql(
    `INSERT INTO thumbnail_queue (memory_id, storage_key)
     SELECT id, data ->> 'thumbKey' FROM memories
     WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM photo_cache WHERE storage_key = data ->> 'thumbKey')
       AND NOT EXISTS (SELECT 1 FROM uploads WHERE memory_id = memories.id)
     ORDER BY created_at
     ON CONFLICT (memory_id) DO UPDATE SET storage_key = excluded.storage_key`,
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

/** Uploads the cached files that the server has lost in a restore. An upload is never evicted. */
async function moveCacheToUploads(tx: Transaction, memoryIds: string[]): Promise<void> {
  if (memoryIds.length === 0) return
  const uploads = await tx.queryRows<{ memoryId: string }>(
    `WITH cached AS (
       SELECT memory_id, max(path) FILTER (WHERE variant = 'full') AS full_path,
         max(path) FILTER (WHERE variant = 'thumb') AS thumb_path
       FROM photo_cache WHERE memory_id IN (SELECT value FROM json_each(?)) GROUP BY memory_id
     )
     INSERT OR IGNORE INTO uploads (memory_id, full_path, thumb_path, is_bulk, state)
     SELECT memory_id, coalesce(full_path, thumb_path), coalesce(thumb_path, full_path), 1, 'pending'
     FROM cached JOIN memories ON id = memory_id
     WHERE data ->> 'photoKey' IS NULL OR (full_path IS NOT NULL AND thumb_path IS NOT NULL)
     RETURNING memory_id AS memoryId`,
    [JSON.stringify(memoryIds)],
  )
  if (uploads.length === 0) return
  await deleteByMemoryIds(
    tx,
    'photo_cache',
    uploads.map(({ memoryId }) => memoryId),
  )
}

/** An upload continues if it has the full photo, and the server has only the thumbnail. */
async function moveUploadsToCache(tx: Transaction, memoryIds: string[]): Promise<void> {
  const photos = await tx.queryRows<CachedPhoto>(
    `WITH uploaded AS (
       SELECT memory_id, full_path, thumb_path, created_at, data
       FROM uploads JOIN memories ON id = memory_id
       WHERE memory_id IN (SELECT value FROM json_each(?))
         AND (data ->> 'photoKey' <> data ->> 'thumbKey' OR full_path = thumb_path)
     )
     SELECT memory_id AS memoryId, 'full' AS variant, data ->> 'photoKey' AS storageKey,
       full_path AS path, created_at FROM uploaded WHERE full_path <> thumb_path
     UNION ALL SELECT memory_id, 'thumb', data ->> 'thumbKey', thumb_path, created_at FROM uploaded
     ORDER BY created_at`,
    [JSON.stringify(memoryIds)],
  )
  await insertCachedPhotos(tx, photos)
  await deleteByMemoryIds(
    tx,
    'uploads',
    photos.map(({ memoryId }) => memoryId),
  )
}

function deleteByMemoryIds(tx: Transaction, tableName: string, memoryIds: string[]): Promise<void> {
  return tx.executeSql(
    `DELETE FROM ${tableName} WHERE memory_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(memoryIds)],
  )
}
