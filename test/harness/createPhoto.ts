import { createHash } from 'node:crypto'
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { encodePhoto, type PhotoFiles } from '@memory-companion/dev/api/encodePhoto'
import sharp from 'sharp'

export interface PhotoOptions extends Partial<Pick<PreparedPhoto, 'takenAt' | 'position'>> {
  /** The path or the bytes of an image. Default: a rectangle of `color`. */
  image?: string | Uint8Array
  color?: string
}

export function createPhotoFiles({
  image,
  color = 'teal',
}: PhotoOptions = {}): Promise<PhotoFiles> {
  if (image) return encodePhoto(sharp(image))
  return encodePhoto(sharp({ create: { width: 640, height: 480, channels: 3, background: color } }))
}

/** Writes the temporary files that the app's compressor would produce. */
export async function createPhoto(
  cacheDirectory: string,
  options: PhotoOptions = {},
): Promise<PreparedPhoto> {
  const files = await createPhotoFiles(options)
  await mkdir(cacheDirectory, { recursive: true })
  const directory = await mkdtemp(join(cacheDirectory, 'photo-'))
  const fullUrl = pathToFileURL(join(directory, 'full.jpg'))
  const thumbUrl = pathToFileURL(join(directory, 'thumb.jpg'))
  await writeFile(fullUrl, files.full)
  await writeFile(thumbUrl, files.thumb)
  const { takenAt = null, position = null } = options
  const sourceHash = createHash('sha256').update(files.full).digest('hex')
  return { fullUri: fullUrl.href, thumbUri: thumbUrl.href, sourceHash, takenAt, position }
}
