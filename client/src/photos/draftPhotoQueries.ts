import type { SqlReader, Transaction } from '../db/localDatabase'
import { selectCachedPath } from './photoCacheQueries'
import type { PhotoPaths } from './photoFiles'
import { selectUploadPaths } from './uploadQueries'

export async function selectDraftPhoto(
  reader: SqlReader,
  draftId: string,
): Promise<PhotoPaths | null> {
  const [paths] = await reader.queryRows<PhotoPaths>(
    'SELECT full_path AS "full", thumb_path AS thumb FROM draft_photos WHERE draft_id = ?',
    [draftId],
  )
  return paths ?? null
}

/** Releases the draft's previous files. A null `paths` removes the photo. */
export async function setDraftPhoto(
  tx: Transaction,
  draftId: string,
  paths: PhotoPaths | null,
): Promise<void> {
  const deletedRows = await tx.queryRows(
    'DELETE FROM draft_photos WHERE draft_id = ? RETURNING draft_id',
    [draftId],
  )
  if (paths) {
    await tx.executeSql(
      'INSERT INTO draft_photos (draft_id, full_path, thumb_path) VALUES (?, ?, ?)',
      [draftId, paths.full, paths.thumb],
    )
  }
  if (paths || deletedRows.length > 0) tx.markChanged('photos')
}

/** Gives the draft `id` the files that this device has of the memory `id`. */
export async function copyMemoryPhotoToDraft(tx: Transaction, id: string): Promise<void> {
  const uploadPaths = await selectUploadPaths(tx, id)
  const thumb = uploadPaths?.thumb ?? (await selectCachedPath(tx, id, 'thumb'))
  if (!thumb) return
  // The server does not serve a deleted memory's photo, so the thumbnail may be the only copy.
  const full = uploadPaths?.full ?? (await selectCachedPath(tx, id, 'full')) ?? thumb
  await setDraftPhoto(tx, id, { full, thumb })
}
