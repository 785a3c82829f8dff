import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import {
  MAX_UPLOAD_BYTES,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE,
  type PhotoVariant,
} from '@memory-companion/domain/photo'
import sharp, { type Metadata } from 'sharp'
import { SkipError } from './importErrors'

/** JPEG, PNG, GIF and WebP, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250)/
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9])

/** Returns both variants as upright JPEGs without metadata. Throws a `SkipError`. */
export async function convertPicture(bytes: Buffer): Promise<Record<PhotoVariant, Buffer>> {
  // This check keeps untrusted input away from sharp's other decoders.
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, 12))) throw new SkipError('invalid_picture')
  try {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata()
    if (metadata.width * metadata.height > IMPORT_LIMITS.picturePixels)
      throw new SkipError('too_large')
    const full = isStorableJpeg(bytes, metadata) ? bytes : await encodeJpeg(bytes, 'full')
    return { full, thumb: await encodeJpeg(full, 'thumb') }
  } catch (error) {
    throw error instanceof SkipError ? error : new SkipError('invalid_picture')
  }
}

/** True for a photo of our own export, which would lose quality if it were encoded again. */
function isStorableJpeg(bytes: Buffer, metadata: Metadata): boolean {
  const { format, space, width, height, exif, xmp, iptc, icc } = metadata
  return (
    format === 'jpeg' &&
    space === 'srgb' &&
    Math.max(width, height) <= PHOTO_MAX_SIDE.full &&
    !(exif ?? xmp ?? iptc ?? icc) &&
    bytes.length <= MAX_UPLOAD_BYTES &&
    bytes.indexOf(JPEG_END_MARKER) === bytes.length - JPEG_END_MARKER.length
  )
}

function encodeJpeg(bytes: Buffer, variant: PhotoVariant): Promise<Buffer> {
  const maxSide = PHOTO_MAX_SIDE[variant]
  return sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer()
}
