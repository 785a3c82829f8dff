import type { Transaction } from '../db/localDatabase'
import { insertCachedPhotos, type CachedPhoto } from './photoCacheQueries'

/** Adds the `photos` of undeleted memories to the cache, and returns their number. */
export async function recordDownloads(tx: Transaction, photos: CachedPhoto[]): Promise<number> {
  const undeletedPhotos = await filterPhotos(
    tx,
    photos,
    'SELECT id FROM memories WHERE id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL',
  )
  await insertCachedPhotos(tx, undeletedPhotos)
  await tx.executeSql(
    `DELETE FROM thumbnail_queue WHERE memory_id IN (SELECT value ->> 'memoryId' FROM json_each(?))`,
    [JSON.stringify(undeletedPhotos.filter(({ variant }) => variant === 'thumb'))],
  )
  return undeletedPhotos.length
}

/** Skips a thumbnail that left the queue during its download, because its file may be on screen. */
export async function recordPrefetchedThumbnails(
  tx: Transaction,
  thumbnails: CachedPhoto[],
): Promise<number> {
  const queuedThumbnails = await filterPhotos(
    tx,
    thumbnails,
    'SELECT memory_id AS id FROM thumbnail_queue WHERE memory_id IN (SELECT value FROM json_each(?))',
  )
  return recordDownloads(tx, queuedThumbnails)
}

/** `sql` receives the memory ids as a JSON array, and selects the `id` of those to keep. */
async function filterPhotos(
  tx: Transaction,
  photos: CachedPhoto[],
  sql: string,
): Promise<CachedPhoto[]> {
  const idsJson = JSON.stringify(photos.map(({ memoryId }) => memoryId))
  const rows = await tx.queryRows<{ id: string }>(sql, [idsJson])
  const selectedIds = new Set(rows.map(({ id }) => id))
  return photos.filter(({ memoryId }) => selectedIds.has(memoryId))
}
