import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { load, type ExpandedTags } from 'exifreader'
import { z } from 'zod'

interface PhotoMetadata extends Pick<PreparedPhoto, 'takenAt' | 'position'> {
  /** From the file's header, so that it is known before the image is decoded. */
  pixelCount: number | null
  isJpeg: boolean
}

const EXIF_DATE_PATTERN = /^([12]\d{3}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/
const localTimeSchema = z.iso.datetime({ local: true })
const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
})

/** Never throws: a value that is missing or malformed is null. */
export function readPhotoMetadata(fileContent: ArrayBuffer): PhotoMetadata {
  const tags = readTags(fileContent)
  return {
    takenAt: getTakenAt(tags),
    position: getPosition(tags),
    pixelCount: getPixelCount(tags),
    isJpeg: tags.file?.FileType?.value === 'jpeg',
  }
}

function readTags(fileContent: ArrayBuffer): ExpandedTags {
  try {
    // Parsing XMP requires a DOMParser, which React Native lacks.
    return load(fileContent, { expanded: true, excludeTags: { xmp: true } })
  } catch {
    // The decoder, not the metadata parser, determines whether the file is an image.
    return {}
  }
}

/** Keeps the camera's wall-clock time, so that the day does not depend on the viewer's zone. */
function getTakenAt(tags: ExpandedTags): string | null {
  const match = EXIF_DATE_PATTERN.exec(tags.exif?.DateTimeOriginal?.description ?? '')
  if (!match) return null
  const [, year, month, day, time] = match
  return localTimeSchema.safeParse(`${year}-${month}-${day}T${time}`).data ?? null
}

function getPosition({ gps }: ExpandedTags): PhotoMetadata['position'] {
  const position = positionSchema.safeParse({ lat: gps?.Latitude, lng: gps?.Longitude }).data
  // A camera without a GPS fix writes zeros, and so does Android when it redacts the position.
  if (!position || (position.lat === 0 && position.lng === 0)) return null
  return position
}

function getPixelCount(tags: ExpandedTags): number | null {
  const header = tags.pngFile ?? tags.gif ?? tags.file
  const width = header?.['Image Width'] ?? tags.riff?.ImageWidth ?? tags.exif?.PixelXDimension
  const height = header?.['Image Height'] ?? tags.riff?.ImageHeight ?? tags.exif?.PixelYDimension
  return width && height ? Number(width.value) * Number(height.value) : null
}
