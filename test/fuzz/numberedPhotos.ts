import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import sharp from 'sharp'

// A photo's width is its number and its height is its variant, so both survive re-encoding.
const FULL_HEIGHT = 16
const THUMB_HEIGHT = 8

const jpegsByUri = new Map<string, Promise<Buffer>>()

export function prepareNumberedPhoto(photoNumber: number): PreparedPhoto {
  return {
    fullUri: `photo:${photoNumber}x${FULL_HEIGHT}`,
    thumbUri: `photo:${photoNumber}x${THUMB_HEIGHT}`,
    sourceHash: String(photoNumber).padStart(64, '0'),
    takenAt: null,
    position: null,
  }
}

export function encodeNumberedPhoto(uri: string): Promise<Buffer> {
  const [width = 0, height = 0] = uri.replace('photo:', '').split('x').map(Number)
  const create = { width, height, channels: 3 as const, background: 'teal' }
  const jpeg = jpegsByUri.get(uri) ?? sharp({ create }).jpeg().toBuffer()
  jpegsByUri.set(uri, jpeg)
  return jpeg
}

/** Returns the URI that `jpeg` was encoded from. */
export async function identifyNumberedPhoto(jpeg: Uint8Array | undefined) {
  if (!jpeg) return null
  const { width, height } = await sharp(jpeg).metadata()
  return `photo:${width}x${height}`
}
