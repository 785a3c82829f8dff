import { isRejectedEdit } from '../expectations'
import { prepareNumberedPhoto, identifyNumberedPhoto } from '../numberedPhotos'
import { pickItem, type StepContext, type StepDefinitions } from './stepContext'

export const CAPTURE_STEPS: StepDefinitions = {
  saveCapture: { weight: 16, run: saveCapture },
  startDraft: { weight: 2, run: startDraft },
  saveDraft: { weight: 3, run: saveDraft },
  deleteDraft: { weight: 1, run: deleteDraft },
  saveHeldDrafts: { weight: 2, run: ({ library }) => library.drafts.saveHeldDrafts() },
  savePhotoBatch: { weight: 2, run: savePhotoBatch },
}

async function saveCapture({ library, expected, target, variant }: StepContext) {
  const collection = pickItem(await library.collections.listCollections(), target)
  const capture = { ...expected.addCapture(variant % 4 === 1), collectionId: collection?.id }
  const { id } = await library.memories.saveMemory(capture)
  const isDoubleTap = variant % 7 === 1
  if (isDoubleTap) await library.memories.saveMemory({ ...capture, id })
}

async function startDraft({ library: { drafts }, expected, variant }: StepContext) {
  const { text, photo } = expected.addCapture(variant % 2 === 1)
  const id = drafts.generateDraftId()
  await drafts.saveDraft(id, { text })
  if (photo) await drafts.attachPhoto(id, photo)
}

async function saveDraft({ library, expected, target }: StepContext) {
  const draft = pickItem(await library.drafts.listDrafts(), target)
  if (!draft) return
  const { text } = isRejectedEdit(draft) ? expected.addCapture(false) : draft
  await library.memories.saveMemory({ ...draft, text })
}

async function deleteDraft({ library, expected, target, deviceIndex }: StepContext) {
  const draft = pickItem(await library.drafts.listDrafts(), target)
  if (!draft) return
  await library.drafts.deleteDraft(draft.id)
  if (isRejectedEdit(draft)) return
  expected.getCapture(draft).deletionEvents.push({ type: 'delete', deviceIndex })
}

/** Adds a batch of one photo, and resumes the paused batches. */
async function savePhotoBatch({ library: { photoBatches }, expected, device }: StepContext) {
  const { text, photo } = expected.addCapture(true)
  const id = await photoBatches.createBatch([{ uri: photo!.fullUri, name: text }], { text })
  await photoBatches.storeSources(id)
  for (const batch of await photoBatches.listBatches()) {
    if (batch.status !== 'finished') await photoBatches.startBatch(batch.id, batch.fields)
  }
  await photoBatches.savePendingPhotos(async (path) => {
    const sourceUri = await identifyNumberedPhoto(device.files.get(path))
    return prepareNumberedPhoto(Number(sourceUri?.match(/\d+/)))
  })
}
