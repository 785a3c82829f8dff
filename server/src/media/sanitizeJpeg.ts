import { AppError } from '@memory-companion/domain/appError'
import type { PhotoVariant } from '@memory-companion/domain/photo'
import sharp from 'sharp'
import { encodeVariant } from './encodeVariant'

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff])
const MAX_INPUT_PIXELS = 4096 * 4096

/**
 * Decodes `bytes` and encodes the pixels again, upright and within the variant's size. The result
 * has no metadata and no trailing data. Throws `invalid_image` unless `bytes` is a complete JPEG.
 */
export async function sanitizeJpeg(bytes: Buffer, variant: PhotoVariant): Promise<Buffer> {
  // This check keeps untrusted input away from sharp's other decoders.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('invalid_image', 'The body is not a JPEG')
  }
  try {
    return await encodeVariant(sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS }), variant)
  } catch (cause) {
    const message = `The JPEG is corrupt or exceeds ${MAX_INPUT_PIXELS} pixels`
    throw new AppError('invalid_image', message, { cause })
  }
}
