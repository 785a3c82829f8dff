import type { Library } from '@memory-companion/client/library'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import type { Position } from '../../device/location'

export interface DraftPhoto {
  uri: string
  /** Known only while the screen is open: the stored files contain no GPS position. */
  position: Position | null
}

/** Returns the draft's stored photo. `pickedPhoto` is its source, if it was attached just now. */
export async function loadDraftPhoto(
  library: Library,
  draftId: string,
  pickedPhoto: PreparedPhoto | null,
): Promise<DraftPhoto | null> {
  const uri = await library.photos.getPhotoUri(draftId, 'full')
  if (!uri) return null
  return { uri, position: pickedPhoto?.position ?? null }
}
