import { AppError } from '@memory-companion/domain/appError'
import { PHOTO_MAX_SIDE } from '@memory-companion/domain/photo'
import { File } from 'expo-file-system'
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator'
import { deleteFile } from '../deleteFile'
import { generateTemporaryUri } from '../generateTemporaryUri'
import { fitSize } from './fitSize'
import { compositeOnWhite, decodePng, encodePng, hasTransparency, type Bitmap } from './bitmap'

/** Pixel loops are slow on Hermes, so transparency is detected on a sample of this size. */
const ALPHA_SAMPLE_SIDE = 96

/** Re-encodes an image as an upright, opaque JPEG without metadata, and returns its URI. */
export async function convertToJpeg(
  sourceUri: string,
  { canHaveAlpha }: { canHaveAlpha: boolean },
): Promise<string> {
  const image = await decodeImage(sourceUri)
  try {
    if (canHaveAlpha && hasTransparency(await readBitmap(image, ALPHA_SAMPLE_SIDE))) {
      return await convertTransparentImage(image)
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 })
    return uri
  } finally {
    image.release()
  }
}

async function decodeImage(uri: string): Promise<ImageRef> {
  try {
    return await renderImage(ImageManipulator.manipulate(uri))
  } catch {
    // The cause is omitted because it contains the user's file name.
    throw new AppError('invalid_image', 'Source is not a decodable image')
  }
}

// Neither native image module can fill a background, so the pixels are composited in JavaScript.
async function convertTransparentImage(image: ImageRef): Promise<string> {
  const bitmap = compositeOnWhite(await readBitmap(image, PHOTO_MAX_SIDE.full))
  const opaqueUri = generateTemporaryUri('png')
  try {
    new File(opaqueUri).write(encodePng(bitmap))
    return await convertToJpeg(opaqueUri, { canHaveAlpha: false })
  } finally {
    deleteFile(opaqueUri)
  }
}

// `ImageRef` does not expose its pixels, so they are read from a temporary PNG.
async function readBitmap(image: ImageRef, maxSide: number): Promise<Bitmap> {
  const context = ImageManipulator.manipulate(image).resize(fitSize(image, maxSide))
  const resizedImage = await renderImage(context)
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.PNG })
    const png = await new File(uri).arrayBuffer()
    deleteFile(uri)
    return decodePng(png)
  } finally {
    resizedImage.release()
  }
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync()
  } finally {
    context.release()
  }
}
