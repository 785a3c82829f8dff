import {
  encodeJpeg,
  encodePng,
  readImage,
  resizeImage,
  writeCacheFile,
  type RgbaImage,
} from './imageCodec'

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

export const ImageManipulator = {
  manipulate: (source: string | RgbaImage) =>
    createContext(() => (typeof source === 'string' ? readImage(source) : source)),
}

function createContext(loadImage: () => RgbaImage) {
  return {
    resize: ({ width, height }: { width: number; height: number }): object =>
      createContext(() => resizeImage(loadImage(), width, height)),
    renderAsync: async () => createImageRef(loadImage()),
    release: () => undefined,
  }
}

/** Holds only pixels, as the native `ImageRef` does: a saved image has no EXIF. */
function createImageRef({ width, height, data }: RgbaImage) {
  const image = { width, height, data }
  return {
    ...image,
    async saveAsync({ format, compress = 1 }: { format: string; compress?: number }) {
      const content = format === SaveFormat.PNG ? encodePng(image) : encodeJpeg(image, compress)
      return { uri: writeCacheFile(content), width, height }
    },
    release: () => undefined,
  }
}
