import { File } from 'expo-file-system'
import { encodeJpeg, readImage, resizeImage, writeCacheFile } from './imageCodec'

/**
 * Follows `ImageCompressor.kt` of react-native-compressor 1.16: the bounds default to 1280,
 * `manual` enlarges, EXIF is copied, and the input is returned if the output would be larger.
 */
export const Image = {
  async compress(
    inputUri: string,
    { compressionMethod = 'auto', maxWidth = 1280, maxHeight = 1280, quality = 0.8 },
  ) {
    const image = readImage(inputUri)
    const fitScale = Math.min(maxWidth / image.width, maxHeight / image.height)
    const scale = compressionMethod === 'manual' ? fitScale : Math.min(1, fitScale)
    const width = Math.round(image.width * scale)
    const height = Math.round(image.height * scale)
    const output = encodeJpeg(resizeImage(image, width, height), quality)
    return output.length > new File(inputUri).size ? inputUri : writeCacheFile(output)
  },
}
