import type { Transaction } from '../db/localDatabase'
import { deleteDraft, selectDraft, upsertDraft } from '../drafts/draftQueries'
import type { Capture, SaveResult } from '../library'
import type { CoreContext } from '../libraryContext'
import { selectDraftPhoto, setDraftPhoto } from '../photos/draftPhotoQueries'
import type { PhotoPaths } from '../photos/photoFiles'
import type { PhotoMetadata } from '../photos/preparedPhoto'
import { insertUpload } from '../photos/uploadQueries'
import { moveCancelledReminders } from '../reminders/draftReminders'
import { enqueueMutation } from '../sync/outbox'
import { parseMutationArgs } from '../sync/parseMutationArgs'
import { hasFreeCapacity } from './hasFreeCapacity'
import { isMemoryIdUsed } from './memoryQueries'

/** Stores `capture` as a memory, or as a draft at the plan's limit. `importedPaths` is its photo. */
export async function saveCapture(
  tx: Transaction,
  context: CoreContext,
  capture: Omit<Capture, 'photo'> & { photo?: PhotoMetadata },
  importedPaths: PhotoPaths | null,
): Promise<SaveResult> {
  const { platform } = context
  const now = platform.clock.now().toISOString()
  const captureId = capture.id?.toLowerCase() ?? platform.generateUuid()
  const draft = await selectDraft(tx, captureId)
  const isIdUsed = await isMemoryIdUsed(tx, captureId)
  if (isIdUsed && !draft) return { status: 'saved', id: captureId }

  const { tags = draft?.tags, replacesId = draft?.replacesId } = capture
  const photoPaths = importedPaths ?? (await selectDraftPhoto(tx, captureId))
  const newMemory = parseMutationArgs('memory.create', {
    ...capture,
    tags,
    replacesId,
    // A draft recovered from a rejected edit has the id of the edited memory.
    id: isIdUsed ? platform.generateUuid() : captureId,
    createdAt: draft?.savedAt ?? now,
    hasPhoto: photoPaths !== null,
    photoHash: capture.photo ? capture.photo.sourceHash : draft?.photoHash,
    takenAt: capture.photo ? capture.photo.takenAt : draft?.takenAt,
  })

  if (!(await hasFreeCapacity(tx))) {
    // Deleting first discards the draft's fields that `capture` omits.
    await deleteDraft(tx, captureId)
    await upsertDraft(tx, captureId, {
      ...newMemory,
      savedAt: newMemory.createdAt,
      updatedAt: now,
      rejectionCode: 'memory_limit_reached',
    })
    await setDraftPhoto(tx, captureId, photoPaths)
    return { status: 'limitReached', id: captureId }
  }

  await enqueueMutation(tx, context, 'memory.create', newMemory)
  if (photoPaths) await insertUpload(tx, newMemory.id, photoPaths, newMemory.isBulk)
  if (draft) await deleteDraft(tx, captureId)
  if (isIdUsed) {
    await moveCancelledReminders(tx, context, { draftId: captureId, memoryId: newMemory.id })
  }
  return { status: 'saved', id: newMemory.id }
}
