import type { Library } from '@memory-companion/client/library'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { consumeSourcePhoto } from '../device/photo/consumeSourcePhoto'
import { recoverPendingPhotos } from '../device/photos'
import { convertDraftToBatch } from '../photoBatches/convertDraftToBatch'

/**
 * Stores what the user picked for `draftId` after Android destroyed the activity. One photo is
 * attached to the draft and returned. Several become a batch, which Home lists.
 */
export async function recoverPickerResult(
  library: Library,
  draftId: string,
): Promise<PreparedPhoto | null> {
  const sources = await recoverPendingPhotos()
  const [source] = sources
  if (!source) return null
  if (sources.length > 1) {
    await library.photoBatches.storeSources(await convertDraftToBatch(library, draftId, sources))
    return null
  }
  const photo = await consumeSourcePhoto(source)
  await library.drafts.attachPhoto(draftId, photo)
  return photo
}
