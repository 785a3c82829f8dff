import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE,
  type PhotoVariant,
} from '@memory-companion/domain/photo'
import sharp, { type Sharp } from 'sharp'

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false)

/** Encodes `image` as an upright JPEG without metadata, within the size of `variant`. */
export function encodeVariant(image: Sharp, variant: PhotoVariant): Promise<Buffer> {
  const maxSide = PHOTO_MAX_SIDE[variant]
  return image
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer()
}
