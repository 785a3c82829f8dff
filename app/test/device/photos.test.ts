import { Buffer } from 'node:buffer'
import { Directory, File, Paths } from 'expo-file-system'
import sharp from 'sharp'
import { recoverPendingPhotos } from '../../src/device/photos'
import { createPickerResult } from '../support/createPickerResult'
import { Image as compressor } from '../support/fakes/compressor'
import * as picker from '../support/fakes/expoImagePicker'
import { pickPhoto } from '../support/pickPhoto'

const SAN_FRANCISCO_GPS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '37/1 45/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '122/1 30/1 0/1',
}

function createImage(width: number, height: number, background = '#3366ccff') {
  return sharp({ create: { width, height, channels: 4, background } })
}

function createJpegWithExif(exif: Record<string, Record<string, string>>) {
  return createImage(40, 30).withExif(exif).jpeg().toBuffer()
}

async function pickFromGallery(content: Uint8Array) {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(content))
  const photo = await pickPhoto('gallery')
  if (!photo) throw new Error('pickPhoto returned null')
  return photo
}

function openImage(uri: string) {
  return sharp(Buffer.from(new File(uri).bytesSync()))
}

describe('sources', () => {
  test('the camera returns a prepared photo', async () => {
    picker.launchCameraAsync.mockResolvedValue(createPickerResult())

    expect(await pickPhoto('camera')).toHaveProperty('fullUri')
  })

  test('a denied camera permission throws camera_denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'camera_denied' })
  })

  test("Android 9's denied storage permission throws camera_denied", async () => {
    picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' })

    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'camera_denied' })
  })

  test('the gallery works while the camera permission is denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult())

    expect(await pickPhoto('gallery')).toHaveProperty('fullUri')
  })

  test.each(['camera', 'gallery'] as const)('canceling the %s returns null', async (source) => {
    expect(await pickPhoto(source)).toBeNull()
  })

  test('a photo picked after Android destroyed the activity is recovered', async () => {
    picker.getPendingResultAsync.mockResolvedValue(createPickerResult())

    expect(await recoverPendingPhotos()).toHaveLength(1)
  })

  test('recovery returns no photo without a pending result', async () => {
    expect(await recoverPendingPhotos()).toEqual([])
  })

  test('recovery of a failed pending result throws invalid_image', async () => {
    picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE' })

    await expect(recoverPendingPhotos()).rejects.toMatchObject({ code: 'invalid_image' })
  })
})

describe('output', () => {
  test.each([
    { source: [2560, 160], full: [2048, 128], thumb: [400, 25] },
    { source: [160, 2560], full: [128, 2048], thumb: [25, 400] },
    { source: [120, 90], full: [120, 90], thumb: [120, 90] },
  ] as const)('$source pixels become $full and $thumb', async ({ source, full, thumb }) => {
    const photo = await pickFromGallery(await createImage(source[0], source[1]).jpeg().toBuffer())

    const fullMetadata = await openImage(photo.fullUri).metadata()
    const thumbMetadata = await openImage(photo.thumbUri).metadata()
    expect([fullMetadata.width, fullMetadata.height]).toEqual(full)
    expect([thumbMetadata.width, thumbMetadata.height]).toEqual(thumb)
  })

  test.each([
    { background: '#00000000', expected: 255 },
    { background: '#00000080', expected: 127 },
    { background: '#000000ff', expected: 0 },
  ])('a $background PNG becomes a JPEG of gray level $expected', async (example) => {
    const png = await createImage(200, 100, example.background).png().toBuffer()

    const image = openImage((await pickFromGallery(png)).fullUri)

    expect((await image.metadata()).format).toBe('jpeg')
    expect((await image.stats()).channels[0]?.mean).toBeCloseTo(example.expected, -1)
  })

  test('both variants are compressed at quality 0.8', async () => {
    const compress = jest.spyOn(compressor, 'compress').mockClear()

    await pickFromGallery(await createImage(40, 30).jpeg().toBuffer())

    expect(compress.mock.calls.map(([, options]) => options.quality)).toEqual([0.8, 0.8])
  })

  test('neither variant contains EXIF', async () => {
    const photo = await pickFromGallery(await createJpegWithExif({ IFD3: SAN_FRANCISCO_GPS }))

    expect((await openImage(photo.fullUri).metadata()).exif).toBeUndefined()
    expect((await openImage(photo.thumbUri).metadata()).exif).toBeUndefined()
  })

  test('only the two variants remain in the cache directory', async () => {
    const photo = await pickFromGallery(await createImage(200, 100, '#00000000').png().toBuffer())

    const cachedUris = Paths.cache
      .list()
      .flatMap((entry) => (entry instanceof Directory ? entry.list() : entry))
      .map((entry) => entry.uri)
    expect(cachedUris.sort()).toEqual([photo.fullUri, photo.thumbUri].sort())
  })

  test('the variant survives cleanup when the compressor returns its input', async () => {
    jest.spyOn(compressor, 'compress').mockImplementationOnce((uri) => Promise.resolve(uri))

    const photo = await pickFromGallery(await createImage(40, 30).png().toBuffer())

    expect((await openImage(photo.fullUri).metadata()).format).toBe('jpeg')
  })
})

describe('metadata', () => {
  test('takenAt is the wall-clock time of the camera, whatever its offset', async () => {
    const IFD2 = { DateTimeOriginal: '2026:07:14 22:40:00', OffsetTimeOriginal: '-07:00' }

    const photo = await pickFromGallery(await createJpegWithExif({ IFD2 }))

    expect(photo.takenAt).toBe('2026-07-14T22:40:00')
  })

  test.each(['0000:00:00 00:00:00', '2026:02:30 10:00:00', '    :  :     :  :  '])(
    'the invalid date "%s" is ignored',
    async (DateTimeOriginal) => {
      const photo = await pickFromGallery(await createJpegWithExif({ IFD2: { DateTimeOriginal } }))

      expect(photo.takenAt).toBeNull()
    },
  )

  test('the position is signed by its hemisphere', async () => {
    const photo = await pickFromGallery(await createJpegWithExif({ IFD3: SAN_FRANCISCO_GPS }))

    expect(photo.position).toEqual({ lat: 37.75, lng: -122.5 })
  })

  test('a zeroed position is ignored', async () => {
    const IFD3 = { ...SAN_FRANCISCO_GPS, GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' }

    const photo = await pickFromGallery(await createJpegWithExif({ IFD3 }))

    expect(photo.position).toBeNull()
  })
})

describe('invalid input', () => {
  test.each([
    ['an empty file', ''],
    ['a text file', 'not an image'],
  ])('%s throws invalid_image', async (_name, content) => {
    await expect(pickFromGallery(Buffer.from(content))).rejects.toMatchObject({
      code: 'invalid_image',
    })
  })

  test('a file over 50 MiB throws image_too_large', async () => {
    await expect(pickFromGallery(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'image_too_large',
    })
  })

  test('a header that declares 400 megapixels throws image_too_large', async () => {
    const png = await createImage(8, 8).png().toBuffer()
    const [widthOffset, heightOffset] = [16, 20]
    png.writeUInt32BE(20_000, widthOffset)
    png.writeUInt32BE(20_000, heightOffset)

    await expect(pickFromGallery(png)).rejects.toMatchObject({ code: 'image_too_large' })
  })
})
