import { AppError } from '@memory-companion/domain/appError'

const MAX_SOURCE_BYTES = 50 * 1024 * 1024

/** Admits a 108-megapixel camera. Decoding allocates 4 bytes for each pixel. */
const MAX_SOURCE_PIXELS = 120_000_000

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_SOURCE_BYTES) {
    throw new AppError('image_too_large', `byteCount ${byteCount} exceeds ${MAX_SOURCE_BYTES}`)
  }
}

export function checkPixelCount(pixelCount: number | null): void {
  if (pixelCount !== null && pixelCount > MAX_SOURCE_PIXELS) {
    throw new AppError('image_too_large', `pixelCount ${pixelCount} exceeds ${MAX_SOURCE_PIXELS}`)
  }
}
