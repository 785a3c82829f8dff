import type { Library } from '@memory-companion/client/library'
import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { getFormValues } from '../memories/form/getFormValues'

/** Creates a batch of `sources` with the draft's fields as its shared context, and returns its id. */
export async function convertDraftToBatch(
  { drafts, photoBatches, reminders }: Library,
  draftId: string,
  sources: SourcePhoto[],
): Promise<string> {
  const draft = await drafts.getDraft(draftId)
  const batchId = await photoBatches.createBatch(sources, getFormValues(draft ?? {}))
  // A reminder belongs to one memory, so a draft that has one is kept.
  const draftReminders = await reminders.listReminders({ memoryId: draftId })
  if (draftReminders.length === 0) await drafts.deleteDraft(draftId)
  return batchId
}
