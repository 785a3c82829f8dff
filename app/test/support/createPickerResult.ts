import { encodeJpeg, writeCacheFile } from './fakes/imageCodec'

const WHITE_IMAGE = { width: 8, height: 6, data: new Uint8Array(8 * 6 * 4).fill(255) }

/** Writes `content` to the cache directory, as the picker does, and returns the picker's result. */
export function createPickerResult(content: Uint8Array = encodeJpeg(WHITE_IMAGE, 1)) {
  return { canceled: false, assets: [{ uri: writeCacheFile(content) }] }
}
