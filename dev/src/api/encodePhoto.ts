import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE,
  type PhotoVariant,
} from '@memory-companion/domain/photo'
import sharp, { type Sharp } from 'sharp'

export type PhotoFiles = Record<PhotoVariant, Buffer>

/** Encodes both JPEG variants at the size and quality that the app uploads. */
export async function encodePhoto(image: Sharp): Promise<PhotoFiles> {
  const full = await encodeVariant(image, 'full')
  return { full, thumb: await encodeVariant(sharp(full), 'thumb') }
}

function encodeVariant(image: Sharp, variant: PhotoVariant): Promise<Buffer> {
  const maxSide = PHOTO_MAX_SIDE[variant]
  return image
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer()
}
