import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import type { Library } from '@memory-companion/client/library'
import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { router } from 'expo-router'
import { consumeSourcePhoto } from '../device/photo/consumeSourcePhoto'
import { getErrorMessage } from '../locales/getErrorMessage'
import { getPhotoBatchHref } from '../photoBatches/getPhotoBatchHref'
import { showToast } from '../ui/toast'

/** What the user shared, pasted or dropped into the app. */
export interface IncomingContent {
  text?: string | null
  photos: SourcePhoto[]
}

/** Opens `content` as a new draft or photo batch. Resolves once all of it is in durable storage. */
export async function openIncomingContent(
  { drafts, photoBatches }: Library,
  content: IncomingContent,
): Promise<void> {
  const text = removeUnstorableCharacters(content.text ?? '').trim() || null
  if (content.photos.length > 1) {
    const batchId = await photoBatches.createBatch(content.photos, { text })
    router.push(getPhotoBatchHref(batchId))
    return photoBatches.storeSources(batchId)
  }

  const [source] = content.photos
  const photo = source && (await consumeSourcePhoto(source).catch(showInvalidPhotoToast))
  if (!photo && !text) return
  const draftId = drafts.generateDraftId()
  if (photo) await drafts.attachPhoto(draftId, photo)
  if (text) await drafts.saveDraft(draftId, { text })
  router.push({ pathname: '/capture', params: { draftId } })
}

function showInvalidPhotoToast(error: unknown): null {
  if (!hasErrorCode(error, 'invalid_image', 'image_too_large')) throw error
  showToast(getErrorMessage(error))
  return null
}
