import { hasErrorCode } from '../api/apiErrors'
import type { CoreContext } from '../libraryContext'
import { hasFreeCapacity } from '../memories/hasFreeCapacity'
import { saveCapture } from '../memories/saveCapture'
import type { CaptureQueue } from './captureQueue'
import { selectDraft, selectDrafts } from './draftQueries'

/** Saves the drafts that the memory limit rejected, except `lockedIds`, and returns their number. */
export async function saveHeldDrafts(
  context: CoreContext,
  captureQueue: CaptureQueue,
  lockedIds: ReadonlySet<string>,
): Promise<number> {
  function saveIfPossible(draftId: string): Promise<boolean> {
    return captureQueue.runTransaction(async (tx) => {
      const draft = await selectDraft(tx, draftId)
      if (!draft || lockedIds.has(draftId) || !(await hasFreeCapacity(tx))) return false
      await saveCapture(tx, context, draft, null)
      return true
    })
  }

  const drafts = await context.db.runRead(selectDrafts)
  const heldDrafts = drafts.filter((draft) => draft.rejectionCode === 'memory_limit_reached')
  let savedCount = 0
  for (const { id } of heldDrafts.reverse()) {
    try {
      if (await saveIfPossible(id)) savedCount += 1
    } catch (error) {
      // A later edit has made this draft invalid. It stays for the user to correct.
      if (!hasErrorCode(error, 'invalid_input', 'photo_or_text_required', 'too_many_tags'))
        throw error
    }
  }
  return savedCount
}
