import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import jpeg from 'jpeg-js'
import UPNG from 'upng-js'

// These codecs are synchronous, so the image fakes also complete under Jest's fake timers.

export interface RgbaImage {
  width: number
  height: number
  data: Uint8Array
  exifBuffer?: Uint8Array
}

export function readImage(uri: string): RgbaImage {
  const bytes = new Uint8Array(new File(uri).bytesSync())
  const isPng = bytes[0] === 0x89
  if (!isPng) return jpeg.decode(bytes, { useTArray: true })
  const png = UPNG.decode(bytes.buffer)
  const [frame = new ArrayBuffer(0)] = UPNG.toRGBA8(png)
  return { width: png.width, height: png.height, data: new Uint8Array(frame) }
}

/** Nearest-neighbour resampling. */
export function resizeImage(image: RgbaImage, width: number, height: number): RgbaImage {
  const sourcePixels = new Uint32Array(image.data.buffer)
  const pixels = Uint32Array.from({ length: width * height }, (_, index) => {
    const x = Math.floor(((index % width) * image.width) / width)
    const y = Math.floor((Math.floor(index / width) * image.height) / height)
    return sourcePixels[y * image.width + x] ?? 0
  })
  return { ...image, width, height, data: new Uint8Array(pixels.buffer) }
}

/** Composites transparent pixels on black, as Android's encoder does. */
export function encodeJpeg(image: RgbaImage, quality: number): Uint8Array {
  const data = image.data.map((value, index) => {
    const alpha = image.data[index - (index % 4) + 3] ?? 0
    return (value * alpha) / 255
  })
  return jpeg.encode({ ...image, data: Buffer.from(data) }, quality * 100).data
}

export function encodePng({ width, height, data }: RgbaImage): Uint8Array {
  return new Uint8Array(UPNG.encode([new Uint8Array(data).buffer], width, height, 0))
}

export function writeCacheFile(content: Uint8Array): string {
  const file = new File(Paths.cache, randomUUID())
  file.write(content)
  return file.uri
}
