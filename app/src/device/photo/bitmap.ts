// fast-png is not an option: it requires a latin1 TextDecoder, which Expo's runtime lacks.
import UPNG from 'upng-js'

export interface Bitmap {
  width: number
  height: number
  /** RGBA with 8 bits a channel, not premultiplied. */
  pixels: Uint8Array<ArrayBuffer>
}

const BYTES_PER_PIXEL = 4
const ALPHA_OFFSET = 3
const MAX_CHANNEL_VALUE = 255

export function decodePng(png: ArrayBuffer): Bitmap {
  const image = UPNG.decode(png)
  const [firstFrame] = UPNG.toRGBA8(image)
  if (!firstFrame) throw new Error('PNG has no frame')
  return { width: image.width, height: image.height, pixels: new Uint8Array(firstFrame) }
}

export function encodePng({ width, height, pixels }: Bitmap): Uint8Array {
  const losslessColorCount = 0
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, losslessColorCount))
}

export function hasTransparency({ pixels }: Bitmap): boolean {
  return pixels.some(
    (value, index) => index % BYTES_PER_PIXEL === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE,
  )
}

export function compositeOnWhite(bitmap: Bitmap): Bitmap {
  const source = new DataView(bitmap.pixels.buffer)
  const pixels = new Uint8Array(bitmap.pixels.length).fill(MAX_CHANNEL_VALUE)
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const opacity = source.getUint8(offset + ALPHA_OFFSET) / MAX_CHANNEL_VALUE
    const background = MAX_CHANNEL_VALUE * (1 - opacity)
    for (let index = offset; index < offset + ALPHA_OFFSET; index++) {
      pixels[index] = Math.round(source.getUint8(index) * opacity + background)
    }
  }
  return { ...bitmap, pixels }
}
