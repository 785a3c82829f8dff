import { Mutex } from 'async-mutex'
import type { CaptureQueue } from '../drafts/captureQueue'
import type { CoreContext } from '../libraryContext'
import type { PhotoFiles } from '../photos/photoFiles'
import { parseMutationArgs } from '../sync/parseMutationArgs'
import type { LibraryPhotoBatches, SkipReason } from './photoBatch'
import { closeBatch, selectBatches, selectBatchIdBySources } from './photoBatchQueries'
import { savePendingPhotos } from './savePendingPhotos'
import { storeSources } from './storeSources'

export function createPhotoBatches(
  context: CoreContext,
  captureQueue: CaptureQueue,
  photoFiles: PhotoFiles,
): LibraryPhotoBatches {
  const { db, platform } = context
  const saveMutex = new Mutex()
  const storeRunsByBatchId = new Map<string, Promise<void>>()

  /** Concurrent calls share one run, because a run deletes each source that it has copied. */
  function storeBatchSources(id: string, readFailureReason: SkipReason): Promise<void> {
    const run =
      storeRunsByBatchId.get(id) ??
      storeSources(context, photoFiles, id, readFailureReason).finally(() =>
        storeRunsByBatchId.delete(id),
      )
    storeRunsByBatchId.set(id, run)
    return run
  }

  return {
    createBatch: (photos, fields) =>
      db.runTransaction(async (tx) => {
        const sourceUris = photos.map(({ uri }) => uri)
        const existingId = await selectBatchIdBySources(tx, sourceUris)
        if (existingId) return existingId

        const id = platform.generateUuid()
        const rows = photos.map((photo) => ({ ...photo, id: platform.generateUuid() }))
        await tx.executeSql(
          `INSERT INTO photo_batches (id, state, fields) VALUES (?, 'draft', ?)`,
          [id, JSON.stringify(fields)],
        )
        await tx.executeSql(
          `INSERT INTO batch_photos (id, batch_id, name, source_uri, state)
           SELECT value ->> 'id', ?, value ->> 'name', value ->> 'uri', 'unstored' FROM json_each(?)`,
          [id, JSON.stringify(rows)],
        )
        tx.markChanged('photoBatches')
        return id
      }),

    storeSources: (id) => storeBatchSources(id, 'unreadable'),

    async storeRemainingSources() {
      for (const { id, unstoredCount } of await db.runRead(selectBatches)) {
        if (unstoredCount > 0) await storeBatchSources(id, 'interrupted')
      }
    },

    listBatches: () => db.runRead(selectBatches),

    listSkippedPhotos: (id) =>
      db.runRead((reader) =>
        reader.queryRows(
          `SELECT name, skip_reason AS reason FROM batch_photos
           WHERE batch_id = ? AND state = 'skipped' ORDER BY rowid`,
          [id],
        ),
      ),

    async listPreviewUris(id, limit) {
      const rows = await db.runRead((reader) =>
        reader.queryRows<{ path: string }>(
          `SELECT path FROM batch_photos
           WHERE batch_id = ? AND state = 'pending' ORDER BY rowid LIMIT ?`,
          [id, limit],
        ),
      )
      const uris = await Promise.all(rows.map(({ path }) => platform.files.getFileUri(path)))
      return uris.filter((uri) => uri !== null)
    },

    saveBatchDraft: (id, fields) =>
      db.runTransaction(async (tx) => {
        await tx.executeSql(
          `UPDATE photo_batches SET fields = ? WHERE id = ? AND state = 'draft'`,
          [JSON.stringify(fields), id],
        )
        tx.markChanged('photoBatches')
      }),

    startBatch: (id, fields) =>
      db.runTransaction(async (tx) => {
        const createdAt = platform.clock.now().toISOString()
        // Throws now for `fields` with which every photo would fail.
        parseMutationArgs('memory.create', { ...fields, id, createdAt, hasPhoto: true })
        await tx.executeSql(
          `UPDATE photo_batches SET state = 'saving', fields = ? WHERE id = ? AND state <> 'closed'`,
          [JSON.stringify(fields), id],
        )
        tx.markChanged('photoBatches')
      }),

    closeBatch: (id) =>
      db.runTransaction((tx) => closeBatch(tx, id, platform.clock.now().toISOString())),

    savePendingPhotos: (preparePhoto) =>
      saveMutex.runExclusive(() => savePendingPhotos({ ...context, captureQueue, preparePhoto })),
  }
}
