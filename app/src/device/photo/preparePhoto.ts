import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { AppError } from '@memory-companion/domain/appError'
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE,
  type PhotoVariant,
} from '@memory-companion/domain/photo'
import { File } from 'expo-file-system'
import { Image as ImageCompressor } from 'react-native-compressor'
import { deleteFile } from '../deleteFile'
import { generateTemporaryUri } from '../generateTemporaryUri'
import { mapWriteError } from '../mapWriteError'
import { convertToJpeg } from './convertToJpeg'
import { hashContent } from './hashContent'
import { readPhotoMetadata } from './readPhotoMetadata'
import { checkByteCount, checkPixelCount } from './sourceLimits'

/**
 * Makes both JPEG variants of the image at `sourceUri`: upright, opaque and without its metadata.
 * The source is not modified. Throws `invalid_image`, `image_too_large` or `storage_full`.
 */
export async function preparePhoto(sourceUri: string): Promise<PreparedPhoto> {
  const source = new File(sourceUri)
  if (!source.exists) throw new AppError('invalid_image', 'No file exists at sourceUri')
  checkByteCount(source.size)
  const content = await source.arrayBuffer()
  const { takenAt, position, pixelCount, isJpeg } = readPhotoMetadata(content)
  checkPixelCount(pixelCount)
  const sourceHash = await hashContent(content)

  let jpegUri: string | undefined
  try {
    // The compressor must not receive the source. It copies EXIF and GPS tags, turns transparency
    // black on Android, and raises a native exception on iOS for a file that it cannot decode.
    jpegUri = await convertToJpeg(sourceUri, { canHaveAlpha: !isJpeg })
    const fullUri = await compressJpeg(jpegUri, 'full')
    const thumbUri = await compressJpeg(jpegUri, 'thumb')
    return { fullUri, thumbUri, sourceHash, takenAt, position }
  } catch (error) {
    throw mapWriteError(error)
  } finally {
    if (jpegUri) deleteFile(jpegUri)
  }
}

/** Returns the URI of a new file in the temporary directory. */
async function compressJpeg(inputUri: string, variant: PhotoVariant): Promise<string> {
  const outputUri = await ImageCompressor.compress(inputUri, {
    // The `manual` method enlarges small images.
    compressionMethod: 'auto',
    maxWidth: PHOTO_MAX_SIDE[variant],
    maxHeight: PHOTO_MAX_SIDE[variant],
    quality: PHOTO_JPEG_QUALITY,
    output: 'jpg',
  })
  const output = new File(outputUri)
  const result = new File(generateTemporaryUri('jpg'))
  // The compressor returns its input when the result would be larger.
  if (output.name === new File(inputUri).name) await output.copy(result)
  else await output.move(result)
  return result.uri
}
