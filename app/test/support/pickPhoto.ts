import { consumeSourcePhoto } from '../../src/device/photo/consumeSourcePhoto'
import { pickPhotos, type PhotoSource } from '../../src/device/photos'

/** Picks one photo and prepares it, as Capture does. Returns null if the picker is canceled. */
export async function pickPhoto(source: PhotoSource) {
  const [photo] = await pickPhotos(source, { allowsMultiple: false })
  return photo ? consumeSourcePhoto(photo) : null
}
