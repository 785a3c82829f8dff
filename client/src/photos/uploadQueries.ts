import type { SqlReader, Transaction } from '../db/localDatabase'
import type { PhotoPaths } from './photoFiles'

/** `confirmed` lasts until a pull delivers the storage keys, which ends the upload. */
export type UploadState = 'pending' | 'uploading' | 'confirmed' | 'failed'

/** `full` equals `thumb` if the device has only the thumbnail. */
export interface Upload extends PhotoPaths {
  memoryId: string
}

export async function insertUpload(
  tx: Transaction,
  memoryId: string,
  paths: PhotoPaths,
  isBulk = false,
): Promise<void> {
  await tx.executeSql(
    `INSERT INTO uploads (memory_id, full_path, thumb_path, is_bulk, state)
     VALUES (?, ?, ?, ?, 'pending')`,
    [memoryId, paths.full, paths.thumb, Number(isBulk)],
  )
  tx.markChanged('photos')
}

export async function selectUploadPaths(
  reader: SqlReader,
  memoryId: string,
): Promise<PhotoPaths | null> {
  const [paths] = await reader.queryRows<PhotoPaths>(
    'SELECT full_path AS "full", thumb_path AS thumb FROM uploads WHERE memory_id = ?',
    [memoryId],
  )
  return paths ?? null
}

/** Returns the newest upload whose memory exists, undeleted, on the server. Bulk ones are last. */
export async function selectNextUpload(
  reader: SqlReader,
  excludedMemoryIds: string[],
): Promise<Upload | null> {
  const [upload] = await reader.queryRows<Upload>(
    `SELECT memory_id AS memoryId, full_path AS "full", thumb_path AS thumb FROM uploads
     WHERE state IN ('pending', 'uploading')
       AND memory_id NOT IN (SELECT value FROM json_each(?))
       AND EXISTS (SELECT 1 FROM memories WHERE id = memory_id AND deleted_at IS NULL)
       AND NOT EXISTS (
         SELECT 1 FROM outbox
         WHERE table_name = 'memories' AND row_id = memory_id AND acknowledged_version IS NULL
           AND mutation ->> 'type' IN ('memory.create', 'memory.restore', 'memory.recover')
       )
     ORDER BY is_bulk, rowid DESC LIMIT 1`,
    [JSON.stringify(excludedMemoryIds)],
  )
  return upload ?? null
}

/** Returns false if the memory has no unconfirmed upload. */
export async function setUploadState(
  tx: Transaction,
  memoryId: string,
  state: UploadState,
): Promise<boolean> {
  const updatedRows = await tx.queryRows(
    `UPDATE uploads SET state = ? WHERE memory_id = ? AND state <> 'confirmed' RETURNING memory_id`,
    [state, memoryId],
  )
  tx.markChanged('memories')
  return updatedRows.length > 0
}

export function resumeFailedUploads(tx: Transaction): Promise<void> {
  return tx.executeSql(`UPDATE uploads SET state = 'pending' WHERE state = 'failed'`)
}
