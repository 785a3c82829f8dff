import type { NewMemory } from '@memory-companion/domain/createMemory'
import type { Transaction } from '../db/localDatabase'
import { upsertDraft } from '../drafts/draftQueries'
import { setDraftPhoto } from '../photos/draftPhotoQueries'
import type { PhotoPaths } from '../photos/photoFiles'
import { selectUploadPaths } from '../photos/uploadQueries'
import { finishPhoto, pauseBatch } from './photoBatchQueries'

/**
 * Makes a photo that the memory limit rejected pending again, and pauses its batch. Returns false if
 * `capture` has no batch, or has a reminder, which only a draft can keep.
 */
export async function returnPhotoToBatch(tx: Transaction, capture: NewMemory): Promise<boolean> {
  const paths = await selectUploadPaths(tx, capture.id)
  if (!paths || !capture.isBulk) return false
  const [photo] = await tx.queryRows<{ batchId: string }>(
    `UPDATE batch_photos
     SET state = 'pending', path = ?, thumb_path = ?, source_hash = ?, taken_at = ?
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM reminders WHERE memory_id = batch_photos.id)
     RETURNING batch_id AS batchId`,
    [paths.full, paths.thumb, capture.photoHash ?? null, capture.takenAt ?? null, capture.id],
  )
  if (!photo) return false
  await pauseBatch(tx, photo.batchId, 'limitReached')
  return true
}

/**
 * Moves a returned photo from its batch to the draft with its `id`, if there is such a photo. Both
 * would be saved under that id, and the second save would be dropped as a repetition.
 */
export async function moveReturnedPhotoToDraft(
  tx: Transaction,
  id: string,
  now: string,
): Promise<void> {
  const [photo] = await tx.queryRows<PhotoPaths & Pick<NewMemory, 'photoHash' | 'takenAt'>>(
    `SELECT path AS "full", thumb_path AS thumb, source_hash AS photoHash, taken_at AS takenAt
     FROM batch_photos WHERE id = ? AND thumb_path IS NOT NULL`,
    [id],
  )
  if (!photo) return
  await upsertDraft(tx, id, { photoHash: photo.photoHash, takenAt: photo.takenAt, updatedAt: now })
  await setDraftPhoto(tx, id, photo)
  await finishPhoto(tx, id, null)
}
