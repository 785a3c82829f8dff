import { hasErrorCode } from '../api/apiErrors'
import type { LocalDatabase, SqlReader } from '../db/localDatabase'
import type { StoredPhoto } from './photoCacheQueries'
import type { PhotoDownloader } from './photoDownloader'

const BATCH_SIZE = 50

interface QueuedThumbnail extends StoredPhoto {
  sequence: number
}

/**
 * Downloads the queued thumbnails, newest first. One that the server fails to deliver stays queued
 * without blocking the others, and its error is thrown at the end.
 */
export async function prefetchThumbnails(
  db: LocalDatabase,
  downloader: PhotoDownloader,
  onBatchCached: () => void,
  signal: AbortSignal,
): Promise<void> {
  const errors: unknown[] = []
  let beforeSequence = Number.MAX_SAFE_INTEGER
  while (!signal.aborted && !errors.some(affectsAllDownloads)) {
    const batch = await db.runRead((reader) => selectBatch(reader, beforeSequence))
    if (batch.length === 0) break
    beforeSequence = Math.min(...batch.map(({ sequence }) => sequence))

    const result = await downloader.downloadThumbnails(batch)
    errors.push(...result.errors)
    if (result.cachedCount > 0) onBatchCached()
  }
  if (errors.length > 0) throw errors[0]
}

function affectsAllDownloads(error: unknown): boolean {
  return hasErrorCode(error, 'network_unavailable', 'unauthorized', 'rate_limited', 'storage_full')
}

function selectBatch(reader: SqlReader, beforeSequence: number): Promise<QueuedThumbnail[]> {
  return reader.queryRows(
    `SELECT sequence, memory_id AS memoryId, 'thumb' AS variant, storage_key AS storageKey
     FROM thumbnail_queue
     WHERE sequence < ?
       AND EXISTS (SELECT 1 FROM memories WHERE id = memory_id AND deleted_at IS NULL)
     ORDER BY sequence DESC LIMIT ?`,
    [beforeSequence, BATCH_SIZE],
  )
}
