import type { NewMemory } from '@memory-companion/domain/createMemory'
import type { Transaction } from '../db/localDatabase'
import { selectUploadPaths } from '../photos/uploadQueries'
import { pauseBatch } from './photoBatchQueries'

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
