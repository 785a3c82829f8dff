import type { SqlReader } from '../db/localDatabase'
import type { LibraryDrafts } from '../library'
import type { CoreContext } from '../libraryContext'
import { isMemoryIdUsed } from '../memories/memoryQueries'
import { setDraftPhoto } from '../photos/draftPhotoQueries'
import { deleteOrphanedReminders } from '../reminders/draftReminders'
import type { CaptureQueue } from './captureQueue'
import { deleteDraft, selectDraft, selectDrafts, upsertDraft } from './draftQueries'
import { saveHeldDrafts } from './saveHeldDrafts'

export function createDrafts(context: CoreContext, captureQueue: CaptureQueue): LibraryDrafts {
  const { db, platform } = context
  const lockedIds = new Set<string>()
  const getTimestamp = (): string => platform.clock.now().toISOString()

  return {
    generateDraftId: () => platform.generateUuid(),
    listDrafts: () => db.runRead(selectDrafts),
    getDraft: (id) => db.runRead((reader) => selectDraft(reader, id)),

    saveDraft: (id, fields) =>
      captureQueue.runTransaction(async (tx) => {
        if (await isAlreadySaved(tx, id)) return
        await upsertDraft(tx, id, { ...fields, updatedAt: getTimestamp() })
      }),

    attachPhoto: (id, photo) =>
      captureQueue.runTransaction(async (tx, importedPaths) => {
        if (await isAlreadySaved(tx, id)) return
        await upsertDraft(tx, id, {
          photoHash: photo.sourceHash,
          takenAt: photo.takenAt,
          updatedAt: getTimestamp(),
        })
        await setDraftPhoto(tx, id, importedPaths)
      }, photo),

    removePhoto: (id) =>
      captureQueue.runTransaction(async (tx) => {
        if (!(await selectDraft(tx, id))) return
        await upsertDraft(tx, id, { photoHash: null, takenAt: null, updatedAt: getTimestamp() })
        await setDraftPhoto(tx, id, null)
      }),

    deleteDraft: (id) =>
      captureQueue.runTransaction(async (tx) => {
        await deleteDraft(tx, id)
        await deleteOrphanedReminders(tx, context, [id])
      }),

    saveHeldDrafts: () => saveHeldDrafts(context, captureQueue, lockedIds),

    lockDraft(id) {
      lockedIds.add(id)
      return () => void lockedIds.delete(id)
    },
  }
}

/** An autosave that runs after Save must not recreate the draft. */
async function isAlreadySaved(reader: SqlReader, id: string): Promise<boolean> {
  return (await isMemoryIdUsed(reader, id)) && !(await selectDraft(reader, id))
}
