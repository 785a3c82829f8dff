import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import { MAX_UPLOAD_BYTES, PHOTO_MAX_SIDE, type PhotoVariant } from '@memory-companion/domain/photo'
import sharp, { type Metadata } from 'sharp'
import { encodeVariant } from '../media/encodeVariant'
import { SkipError } from './importErrors'

/** JPEG, PNG, GIF and WebP, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250)/
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9])
const DECODER_OPTIONS = { failOn: 'error' } as const

/** Returns both variants as upright JPEGs without metadata. Throws a `SkipError`. */
export async function convertPicture(bytes: Buffer): Promise<Record<PhotoVariant, Buffer>> {
  // This check keeps untrusted input away from sharp's other decoders.
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, 12))) throw new SkipError('invalid_picture')
  try {
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata()
    if (metadata.width * metadata.height > IMPORT_LIMITS.picturePixels)
      throw new SkipError('too_large')
    const full = isStorableJpeg(bytes, metadata)
      ? bytes
      : await encodeVariant(sharp(bytes, DECODER_OPTIONS), 'full')
    return { full, thumb: await encodeVariant(sharp(full, DECODER_OPTIONS), 'thumb') }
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
