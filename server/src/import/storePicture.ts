import { getDefaultKind, type Memory } from '@memory-companion/domain/memory'
import { PHOTO_VARIANTS, type PhotoVariant } from '@memory-companion/domain/photo'
import type { MediaStore } from '../interfaces/mediaStore'
import { getPhotoKey } from '../media/mediaKeys'
import { convertPicture } from './convertPicture'
import { getSkipReason } from './importErrors'
import { createSkippedItem, type ImportItem, type MemoryItem, type Picture } from './importItem'

/** Writes both files of `picture`, and returns the items that replace `item`. */
export async function storePicture(
  media: MediaStore,
  userId: string,
  item: MemoryItem,
  picture: Picture,
): Promise<ImportItem[]> {
  let files: Record<PhotoVariant, Buffer>
  try {
    files = await convertPicture(await picture.readBytes())
  } catch (error) {
    return [createSkippedItem(picture.name, getSkipReason(error)), ...removePicture(item)]
  }
  const getKey = (variant: PhotoVariant): string =>
    getPhotoKey({ userId, memoryId: item.record.id, variant })
  for (const variant of PHOTO_VARIANTS) await media.writeFile(getKey(variant), files[variant])
  const record = { ...item.record, photoKey: getKey('full'), thumbKey: getKey('thumb') }
  return [{ ...item, record }]
}

/** Returns `item` as a text memory, or nothing if it has no text in any field. */
export function removePicture({ record, name }: MemoryItem): MemoryItem[] {
  const text = record.text ?? record.note ?? record.detail ?? record.placeName ?? record.personName
  if (!text) return []
  const kind = record.kind === 'photo' ? getDefaultKind(false) : record.kind
  const memory: Memory = { ...record, text, kind, hasPhoto: false, photoHash: null }
  return [{ type: 'memory', name, record: memory }]
}
