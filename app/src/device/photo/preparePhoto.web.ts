import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { AppError } from '@memory-companion/domain/appError'
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE,
  type PhotoVariant,
} from '@memory-companion/domain/photo'
import { runTransfer } from '../transfers'
import { fitSize } from './fitSize'
import { hashContent } from './hashContent'
import { readPhotoMetadata } from './readPhotoMetadata'
import { checkByteCount, checkPixelCount } from './sourceLimits'

/** Bytes 4 to 11 of a HEIF file: the `ftyp` box and its major brand. */
const HEIF_SIGNATURE_PATTERN = /^ftyp(heic|heix|hevc|hevx|mif1|msf1)$/

/**
 * Makes both JPEG variants of the image at `sourceUri`, as object URLs: upright, opaque and
 * without its metadata. Throws `invalid_image` or `image_too_large`, and `network_unavailable`
 * if the HEIC decoder is required and cannot be downloaded.
 */
export async function preparePhoto(sourceUri: string): Promise<PreparedPhoto> {
  const response = await fetch(sourceUri)
  const source = await response.blob()
  checkByteCount(source.size)
  const content = await source.arrayBuffer()
  const { takenAt, position, pixelCount } = readPhotoMetadata(content)
  checkPixelCount(pixelCount)
  const sourceHash = await hashContent(content)

  const bitmap = await decodeImage(source)
  try {
    const fullUri = URL.createObjectURL(await encodeJpeg(bitmap, 'full'))
    const thumbUri = URL.createObjectURL(await encodeJpeg(bitmap, 'thumb'))
    return { fullUri, thumbUri, sourceHash, takenAt, position }
  } finally {
    bitmap.close()
  }
}

/** Both decoders apply the image's orientation. */
async function decodeImage(source: Blob): Promise<ImageBitmap> {
  const bitmap = (await createImageBitmap(source).catch(() => null)) ?? (await decodeHeif(source))
  if (!bitmap) throw new AppError('invalid_image', 'Source is not a decodable image')
  return bitmap
}

async function decodeHeif(source: Blob): Promise<ImageBitmap | null> {
  if (!HEIF_SIGNATURE_PATTERN.test(await source.slice(4, 12).text())) return null
  // The decoder is 3 MB, so it is a separate chunk. Its `csp` build does not use eval.
  const { heicTo } = await runTransfer(() => import('heic-to/csp'))
  return heicTo({ blob: source, type: 'bitmap' }).catch(() => null)
}

function encodeJpeg(bitmap: ImageBitmap, variant: PhotoVariant): Promise<Blob> {
  const { width, height } = fitSize(bitmap, PHOTO_MAX_SIDE[variant])
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  if (!context) throw new Error('OffscreenCanvas has no 2d context')
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(bitmap, 0, 0, width, height)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY })
}
