import { AppError } from '@memory-companion/domain/appError'
import type { Memory } from '@memory-companion/domain/memory'
import { hasThumbnailOnly, isVariantConfirmed } from '@memory-companion/domain/photo'
import type { Database } from '../db/connectDatabase'
import { findMemory, updateMemory } from '../memories/memoryRows'
import { requestPhotoText } from '../photoText/photoTextQueue'
import type { Services } from '../services'
import { withUserWrite, type UserWriteServices } from '../sync/userWrite'
import {
  getMemoryDirectoryKey,
  getPhotoKey,
  getUserDirectoryKey,
  type PhotoFile,
} from './mediaKeys'
import { sanitizeJpeg } from './sanitizeJpeg'

export type MediaServices = UserWriteServices & Pick<Services, 'media'>

export async function storePhotoFile(
  { db, media }: MediaServices,
  file: PhotoFile,
  bytes: Buffer,
): Promise<void> {
  const { userId, memoryId, variant } = file
  const memory = await getPhotoMemory(db, userId, memoryId)
  // Devices cache a photo by its key, so a confirmed file never changes.
  if (isVariantConfirmed(memory, variant)) return
  await media.writeFile(getPhotoKey(file), await sanitizeJpeg(bytes, variant))

  // A purge that ran during the write has missed this file.
  const currentMemory = await findMemory(db, userId, memoryId)
  if (!currentMemory) {
    // Only the purge of an account deletes a memory's row.
    await media.deleteDirectory(getUserDirectoryKey(userId))
    throw new AppError('memory_deleted', `The account of memory ${memoryId} is deleted`)
  }
  if (currentMemory.isPurged) {
    await media.deleteDirectory(getMemoryDirectoryKey(userId, memoryId))
    throw new AppError('memory_deleted', `Memory ${memoryId} is deleted`)
  }
}

export async function readPhotoFile(
  { db, media }: MediaServices,
  file: PhotoFile,
): Promise<Uint8Array> {
  const memory = await getPhotoMemory(db, file.userId, file.memoryId)
  const variant = hasThumbnailOnly(memory) ? 'thumb' : file.variant
  const bytes = await media.readFile(getPhotoKey({ ...file, variant }))
  if (!bytes) throw new AppError('not_found', `Memory ${file.memoryId} has no ${file.variant} file`)
  return bytes
}

/**
 * Stores the keys of both uploaded files on the memory and starts processing it. Idempotent.
 * With `isThumbnailOnly`, the thumbnail replaces a missing full file until a later upload has one.
 */
export async function confirmUpload(
  services: MediaServices,
  userId: string,
  { memoryId, isThumbnailOnly }: { memoryId: string; isThumbnailOnly?: boolean },
): Promise<{ photoKey: string; thumbKey: string }> {
  const fullKey = getPhotoKey({ userId, memoryId, variant: 'full' })
  const thumbKey = getPhotoKey({ userId, memoryId, variant: 'thumb' })
  const hasFull = await services.media.hasFile(fullKey)
  const hasThumb = await services.media.hasFile(thumbKey)
  const keys = { photoKey: hasFull ? fullKey : thumbKey, thumbKey }

  return withUserWrite(services, userId, async (write) => {
    const previous = await getPhotoMemory(write.tx, userId, memoryId)
    if (isVariantConfirmed(previous, 'full')) return { photoKey: fullKey, thumbKey }
    if (!hasThumb || !(hasFull || isThumbnailOnly)) {
      throw new AppError('upload_incomplete', `Memory ${memoryId} lacks its full or thumb file`)
    }
    if (previous.photoKey === keys.photoKey) return keys

    const memory: Memory = { ...previous, ...keys, aiState: 'processing', updatedAt: write.now }
    await updateMemory(write, previous, memory)
    await requestPhotoText(write, memoryId)
    return keys
  })
}

async function getPhotoMemory(db: Database, userId: string, memoryId: string): Promise<Memory> {
  const memory = await findMemory(db, userId, memoryId)
  if (memory?.deletedAt) throw new AppError('memory_deleted', `Memory ${memoryId} is deleted`)
  if (!memory?.hasPhoto) throw new AppError('not_found', `No photo memory has the id ${memoryId}`)
  return memory
}
