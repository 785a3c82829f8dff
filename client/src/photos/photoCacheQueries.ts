import type { PhotoVariant } from '@memory-companion/domain/photo'
import type { SqlReader, Transaction } from '../db/localDatabase'

/** Thumbnails are never evicted. */
export const MAX_CACHED_FULL_PHOTO_COUNT = 100

/** One file in the server's media store. */
export interface StoredPhoto {
  memoryId: string
  variant: PhotoVariant
  storageKey: string
}

export interface CachedPhoto extends StoredPhoto {
  path: string
}

// A counter orders the accesses, because the device's clock can move backwards.
const NEXT_ACCESS_SEQUENCE_SQL = `
  (SELECT coalesce(max(access_sequence), 0) + 1 FROM photo_cache WHERE variant = 'full')`

export async function selectCachedPath(
  reader: SqlReader,
  memoryId: string,
  variant: PhotoVariant,
): Promise<string | null> {
  const [row] = await reader.queryRows<{ path: string }>(
    'SELECT path FROM photo_cache WHERE memory_id = ? AND variant = ?',
    [memoryId, variant],
  )
  return row?.path ?? null
}

/** Replaces entries with the same storage keys, and evicts the least recently used full photos. */
export async function insertCachedPhotos(tx: Transaction, photos: CachedPhoto[]): Promise<void> {
  if (photos.length === 0) return
  const photosJson = JSON.stringify(photos)
  // REPLACE would not fire the trigger that releases the previous file.
  await tx.executeSql(
    `DELETE FROM photo_cache WHERE storage_key IN (SELECT value ->> 'storageKey' FROM json_each(?))`,
    [photosJson],
  )
  await tx.executeSql(
    `INSERT INTO photo_cache (storage_key, memory_id, variant, path, access_sequence)
     SELECT value ->> 'storageKey', value ->> 'memoryId', value ->> 'variant', value ->> 'path',
       ${NEXT_ACCESS_SEQUENCE_SQL}
     FROM json_each(?)`,
    [photosJson],
  )
  if (photos.some(({ variant }) => variant === 'full')) await evictFullPhotos(tx)
}

export function recordFullPhotoAccess(tx: Transaction, storageKey: string): Promise<void> {
  return tx.executeSql(
    `UPDATE photo_cache SET access_sequence = ${NEXT_ACCESS_SEQUENCE_SQL} WHERE storage_key = ?`,
    [storageKey],
  )
}

async function evictFullPhotos(tx: Transaction): Promise<void> {
  const evictedRows = await tx.queryRows(
    `DELETE FROM photo_cache WHERE rowid IN (
       SELECT rowid FROM photo_cache WHERE variant = 'full'
       ORDER BY access_sequence DESC, rowid DESC LIMIT -1 OFFSET ?
     ) RETURNING storage_key`,
    [MAX_CACHED_FULL_PHOTO_COUNT],
  )
  if (evictedRows.length > 0) tx.markChanged('photos')
}
