import type { PhotoVariant } from '@memory-companion/domain/photo'
import { encodeVariant } from '@memory-companion/server/media/encodeVariant'
import sharp, { type Sharp } from 'sharp'

export type PhotoFiles = Record<PhotoVariant, Buffer>

/** Encodes both JPEG variants at the size and quality that the app uploads. */
export async function encodePhoto(image: Sharp): Promise<PhotoFiles> {
  const full = await encodeVariant(image, 'full')
  return { full, thumb: await encodeVariant(sharp(full), 'thumb') }
}
