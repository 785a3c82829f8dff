import type { Library } from '@memory-companion/client/library'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { consumeSourcePhoto } from '../device/photo/consumeSourcePhoto'
import { recoverPendingPhotos } from '../device/photos'
import { convertDraftToBatch } from '../photoBatches/convertDraftToBatch'

interface RecoveredResult {
  photo?: PreparedPhoto
  batchId?: string
}

/**
 * Stores what the user picked for `draftId` after Android destroyed the activity. One photo is
 * attached to the draft, and several become a batch.
 */
export async function recoverPickerResult(
  library: Library,
  draftId: string,
): Promise<RecoveredResult> {
  const sources = await recoverPendingPhotos()
  const [source] = sources
  if (!source) return {}
  if (sources.length > 1) {
    const batchId = await convertDraftToBatch(library, draftId, sources)
    await library.photoBatches.storeSources(batchId)
    return { batchId }
  }
  const photo = await consumeSourcePhoto(source)
  await library.drafts.attachPhoto(draftId, photo)
  return { photo }
}
