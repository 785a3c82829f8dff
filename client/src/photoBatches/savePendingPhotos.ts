import { AppError } from '@memory-companion/domain/appError'
import { hasErrorCode } from '../api/apiErrors'
import type { SqlReader, Transaction } from '../db/localDatabase'
import type { CaptureQueue } from '../drafts/captureQueue'
import type { CoreContext } from '../libraryContext'
import { hasFreeCapacity } from '../memories/hasFreeCapacity'
import { saveCapture } from '../memories/saveCapture'
import type { PhotoPaths } from '../photos/photoFiles'
import type { PhotoMetadata } from '../photos/preparedPhoto'
import { selectSyncState } from '../sync/syncState'
import type { PreparePhoto } from './photoBatch'
import {
  finishPhoto,
  isPhotoPending,
  pauseBatch,
  selectNextPendingPhoto,
  type PendingPhoto,
} from './photoBatchQueries'

interface BatchContext extends CoreContext {
  captureQueue: CaptureQueue
  preparePhoto: PreparePhoto
}

/** Each photo is a transaction of its own, so a new capture waits for one photo at most. */
export async function savePendingPhotos(context: BatchContext): Promise<void> {
  const { db } = context
  // Before the first pull, neither the plan nor the account's photos are known.
  if ((await db.runRead(selectSyncState)).pulledVersion === null) return

  const deferredIds: string[] = []
  const findNextPhoto = (): Promise<PendingPhoto | null> =>
    db.runRead((reader) => selectNextPendingPhoto(reader, deferredIds))

  for (let photo = await findNextPhoto(); photo; photo = await findNextPhoto()) {
    try {
      await savePhoto(context, photo)
    } catch (error) {
      // A browser downloads its HEIC decoder on first use.
      if (hasErrorCode(error, 'network_unavailable')) deferredIds.push(photo.id)
      else await recordFailure(context, photo, error)
    }
  }
}

async function savePhoto(context: BatchContext, photo: PendingPhoto): Promise<void> {
  const { db, platform, captureQueue, preparePhoto } = context
  const { path, thumbPath, sourceHash, takenAt } = photo
  if (thumbPath && sourceHash) {
    const paths = { full: path, thumb: thumbPath }
    return db.runTransaction((tx) =>
      commitPhoto(tx, context, photo, { sourceHash, takenAt }, paths),
    )
  }

  const sourceUri = await platform.files.getFileUri(path)
  if (!sourceUri) throw new AppError('not_found', `No file exists at path ${path}`)
  const preparedPhoto = await preparePhoto(sourceUri)
  try {
    await captureQueue.runTransaction(
      (tx, paths) => commitPhoto(tx, context, photo, preparedPhoto, paths),
      preparedPhoto,
    )
  } catch (error) {
    await platform.files.deleteTemporaryFile(preparedPhoto.fullUri)
    await platform.files.deleteTemporaryFile(preparedPhoto.thumbUri)
    throw error
  }
}

/** The memory and the batch's progress commit together, so a restart never saves a photo twice. */
async function commitPhoto(
  tx: Transaction,
  context: CoreContext,
  { id, batchId, fields }: PendingPhoto,
  metadata: PhotoMetadata,
  paths: PhotoPaths | null,
): Promise<void> {
  if (!(await isPhotoPending(tx, id))) return
  if (await isPhotoSaved(tx, metadata.sourceHash)) return finishPhoto(tx, id, 'duplicate')
  if (!(await hasFreeCapacity(tx))) return pauseBatch(tx, batchId, 'limitReached')
  await saveCapture(tx, context, { ...fields, id, isBulk: true, photo: metadata }, paths)
  await finishPhoto(tx, id, null)
}

function recordFailure(
  { db, platform }: CoreContext,
  { id, batchId }: PendingPhoto,
  error: unknown,
): Promise<void> {
  return db.runTransaction(async (tx) => {
    // Closing the batch deletes the source file, possibly while it is being read.
    if (!(await isPhotoPending(tx, id))) return
    if (hasErrorCode(error, 'storage_full')) return pauseBatch(tx, batchId, 'storageFull')
    if (!(error instanceof AppError)) platform.reportError(error)
    await finishPhoto(tx, id, hasErrorCode(error, 'image_too_large') ? 'tooLarge' : 'unreadable')
  })
}

async function isPhotoSaved(reader: SqlReader, photoHash: string): Promise<boolean> {
  const rows = await reader.queryRows(
    'SELECT 1 FROM memories WHERE photo_hash = ? AND deleted_at IS NULL LIMIT 1',
    [photoHash],
  )
  return rows.length > 0
}
