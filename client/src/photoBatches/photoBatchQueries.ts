import type { MemoryFields } from '@memory-companion/domain/createMemory'
import { TEXT_FIELDS } from '@memory-companion/domain/memory'
import type { SqlReader, Transaction } from '../db/localDatabase'
import { upsertDraft } from '../drafts/draftQueries'
import type { PauseReason, PhotoBatch, SkipReason } from './photoBatch'

export const PHOTO_BATCH_SCHEMA_SQL = `
  -- state: draft, saving, closed, or a PauseReason.
  CREATE TABLE photo_batches (id TEXT PRIMARY KEY, state TEXT NOT NULL, fields TEXT NOT NULL);

  -- state: unstored, pending, saved or skipped. id becomes the memory's id. thumb_path, source_hash
  -- and taken_at are set only if the server rejected that memory. path is then its full variant.
  CREATE TABLE batch_photos (
    id TEXT PRIMARY KEY,
    batch_id TEXT NOT NULL,
    name TEXT NOT NULL,
    source_uri TEXT NOT NULL,
    state TEXT NOT NULL,
    skip_reason TEXT,
    path TEXT,
    thumb_path TEXT,
    source_hash TEXT,
    taken_at TEXT
  );
  CREATE INDEX batch_photos_by_state ON batch_photos (batch_id, state);

  -- OR IGNORE also skips a NULL path.
  CREATE TRIGGER release_deleted_batch_photo AFTER DELETE ON batch_photos BEGIN
    INSERT OR IGNORE INTO released_files VALUES (old.path), (old.thumb_path);
  END;
  CREATE TRIGGER release_finished_batch_photo AFTER UPDATE OF path ON batch_photos BEGIN
    INSERT OR IGNORE INTO released_files VALUES (old.path), (old.thumb_path);
  END;
`

export interface PendingPhoto {
  id: string
  batchId: string
  fields: MemoryFields
  path: string
  thumbPath: string | null
  sourceHash: string | null
  takenAt: string | null
}

type WithJsonFields<Row> = Omit<Row, 'fields'> & { fields: string }

const PENDING_PHOTOS_SQL = `
  FROM photo_batches AS batch JOIN batch_photos AS photo ON batch_id = batch.id
  WHERE batch.state = 'saving' AND photo.state = 'pending'`

export async function selectBatches(reader: SqlReader): Promise<PhotoBatch[]> {
  const rows = await reader.queryRows<WithJsonFields<PhotoBatch>>(
    `SELECT batch.id, batch.state AS status, fields, count(*) AS totalCount,
       sum(photo.state = 'unstored') AS unstoredCount,
       sum(photo.state = 'saved') AS savedCount,
       sum(photo.state = 'skipped') AS skippedCount
     FROM photo_batches AS batch JOIN batch_photos AS photo ON batch_id = batch.id
     WHERE batch.state <> 'closed' GROUP BY batch.rowid ORDER BY batch.rowid`,
  )
  return rows.map((row) => {
    const isFinished = row.savedCount + row.skippedCount === row.totalCount
    const fields = JSON.parse(row.fields) as MemoryFields
    return { ...row, fields, status: isFinished ? 'finished' : row.status }
  })
}

/** The newest batch is first, so that a few photos do not wait for an earlier, larger batch. */
export async function selectNextPendingPhoto(
  reader: SqlReader,
  excludedIds: string[],
): Promise<PendingPhoto | null> {
  const [row] = await reader.queryRows<WithJsonFields<PendingPhoto>>(
    `SELECT photo.id, batch_id AS batchId, fields, path, thumb_path AS thumbPath,
       source_hash AS sourceHash, taken_at AS takenAt
     ${PENDING_PHOTOS_SQL} AND photo.id NOT IN (SELECT value FROM json_each(?))
     ORDER BY batch.rowid DESC, photo.rowid LIMIT 1`,
    [JSON.stringify(excludedIds)],
  )
  return row ? { ...row, fields: JSON.parse(row.fields) as MemoryFields } : null
}

/** False once the photo's batch is closed or paused. */
export async function isPhotoPending(reader: SqlReader, id: string): Promise<boolean> {
  const rows = await reader.queryRows(`SELECT 1 ${PENDING_PHOTOS_SQL} AND photo.id = ?`, [id])
  return rows.length > 0
}

/** Records the outcome and releases the photo's files. A null `skipReason` means saved. */
export async function finishPhoto(
  tx: Transaction,
  id: string,
  skipReason: SkipReason | null,
): Promise<void> {
  await tx.executeSql(
    'UPDATE batch_photos SET state = ?, skip_reason = ?, path = NULL, thumb_path = NULL WHERE id = ?',
    [skipReason ? 'skipped' : 'saved', skipReason, id],
  )
  tx.markChanged('photoBatches')
}

export async function pauseBatch(tx: Transaction, id: string, reason: PauseReason): Promise<void> {
  await tx.executeSql('UPDATE photo_batches SET state = ? WHERE id = ?', [reason, id])
  tx.markChanged('photoBatches')
}

/** If every photo was skipped, no memory has the batch's text, so it becomes a draft. */
export async function closeBatch(tx: Transaction, id: string, now: string): Promise<void> {
  const batch = (await selectBatches(tx)).find((openBatch) => openBatch.id === id)
  if (!batch) return
  const { fields, skippedCount, totalCount } = batch
  if (skippedCount === totalCount && TEXT_FIELDS.some((field) => fields[field])) {
    await upsertDraft(tx, id, { ...fields, updatedAt: now })
  }
  await tx.executeSql(`UPDATE photo_batches SET state = 'closed' WHERE id = ?`, [id])
  await deleteClosedBatches(tx)
  tx.markChanged('photoBatches')
}

/** Returns the id of the open batch that has all of `sourceUris`, if there is one. */
export async function selectBatchIdBySources(
  reader: SqlReader,
  sourceUris: string[],
): Promise<string | null> {
  const [row] = await reader.queryRows<{ id: string }>(
    `SELECT batch.id FROM photo_batches AS batch JOIN batch_photos ON batch_id = batch.id
     WHERE batch.state <> 'closed' AND source_uri IN (SELECT value FROM json_each(?))
     GROUP BY batch.id HAVING count(*) = ?`,
    [JSON.stringify(sourceUris), sourceUris.length],
  )
  return row?.id ?? null
}

/** Keeps each photo that the server can still reject. See `returnPhotoToBatch`. */
export async function deleteClosedBatches(tx: Transaction): Promise<void> {
  await tx.executeSql(
    `DELETE FROM batch_photos
     WHERE batch_id IN (SELECT id FROM photo_batches WHERE state = 'closed')
       AND id NOT IN (SELECT row_id FROM outbox WHERE acknowledged_version IS NULL)`,
  )
  await tx.executeSql(
    'DELETE FROM photo_batches WHERE id NOT IN (SELECT batch_id FROM batch_photos)',
  )
}
