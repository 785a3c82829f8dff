import { hasErrorCode } from '../api/apiErrors'
import type { SqlReader } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import type { PhotoFiles } from '../photos/photoFiles'
import type { SkipReason } from './photoBatch'
import { finishPhoto } from './photoBatchQueries'

interface UnstoredPhoto {
  id: string
  sourceUri: string
}

/**
 * Each source is deleted right after its copy, so the batch never takes twice its size.
 * `readFailureReason` is recorded for a source that cannot be read.
 */
export async function storeSources(
  context: CoreContext,
  photoFiles: PhotoFiles,
  batchId: string,
  readFailureReason: SkipReason,
): Promise<void> {
  const { db, platform } = context
  const photos = await db.runRead((reader) => selectUnstoredPhotos(reader, batchId))
  for (const photo of photos) {
    const isInBatch = await db.runRead((reader) => hasPhotoRow(reader, photo.id))
    if (isInBatch) await storeSource(context, photoFiles, photo, readFailureReason)
    await platform.files.deleteTemporaryFile(photo.sourceUri).catch(platform.reportError)
  }
}

async function storeSource(
  { db, platform }: CoreContext,
  photoFiles: PhotoFiles,
  { id, sourceUri }: UnstoredPhoto,
  readFailureReason: SkipReason,
): Promise<void> {
  const path = photoFiles.generatePath()
  try {
    await photoFiles.writeFiles([path], async () => {
      await platform.files.importFile(sourceUri, path)
      await db.runTransaction(async (tx) => {
        await tx.executeSql(`UPDATE batch_photos SET state = 'pending', path = ? WHERE id = ?`, [
          path,
          id,
        ])
        tx.markChanged('photoBatches')
      })
    })
  } catch (error) {
    const reason = hasErrorCode(error, 'storage_full') ? 'storageFull' : readFailureReason
    await db.runTransaction((tx) => finishPhoto(tx, id, reason))
  }
}

function selectUnstoredPhotos(reader: SqlReader, batchId: string): Promise<UnstoredPhoto[]> {
  return reader.queryRows(
    `SELECT id, source_uri AS sourceUri FROM batch_photos
     WHERE batch_id = ? AND state = 'unstored' ORDER BY rowid`,
    [batchId],
  )
}

async function hasPhotoRow(reader: SqlReader, id: string): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM batch_photos WHERE id = ?', [id])
  return rows.length > 0
}
