import type { Memory } from '@memory-companion/domain/memory'
import type { SqlReader } from '../db/localDatabase'

/** Where the files of a memory or a draft are, on this device and on the server. */
export interface PhotoLocations extends Pick<Memory, 'id' | 'photoKey' | 'thumbKey' | 'deletedAt'> {
  unsyncedFullPath: string | null
  unsyncedThumbPath: string | null
  cachedFullPath: string | null
  cachedThumbPath: string | null
}

export async function selectPhotoLocations(
  reader: SqlReader,
  ids: string[],
): Promise<Map<string, PhotoLocations>> {
  const rows = await reader.queryRows<PhotoLocations>(
    `SELECT value AS id, deleted_at AS deletedAt,
       data ->> 'photoKey' AS photoKey, data ->> 'thumbKey' AS thumbKey,
       coalesce(draft_photos.full_path, uploads.full_path) AS unsyncedFullPath,
       coalesce(draft_photos.thumb_path, uploads.thumb_path) AS unsyncedThumbPath,
       (SELECT path FROM photo_cache WHERE memory_id = value AND variant = 'full') AS cachedFullPath,
       (SELECT path FROM photo_cache WHERE memory_id = value AND variant = 'thumb') AS cachedThumbPath
     FROM json_each(?)
       LEFT JOIN draft_photos ON draft_id = value
       LEFT JOIN uploads ON uploads.memory_id = value
       LEFT JOIN memories ON memories.id = value`,
    [JSON.stringify(ids)],
  )
  return new Map(rows.map((row) => [row.id, row]))
}
