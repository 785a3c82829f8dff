import { AppError } from '@memory-companion/domain/appError'
import type { Memory } from '@memory-companion/domain/memory'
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
  if (memory.photoKey) return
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
  await getPhotoMemory(db, file.userId, file.memoryId)
  const bytes = await media.readFile(getPhotoKey(file))
  if (!bytes) throw new AppError('not_found', `Memory ${file.memoryId} has no ${file.variant} file`)
  return bytes
}

/** Stores the keys of both uploaded files on the memory and starts processing it. Idempotent. */
export async function confirmUpload(
  services: MediaServices,
  userId: string,
  memoryId: string,
): Promise<{ photoKey: string; thumbKey: string }> {
  const { media } = services
  const keys = {
    photoKey: getPhotoKey({ userId, memoryId, variant: 'full' }),
    thumbKey: getPhotoKey({ userId, memoryId, variant: 'thumb' }),
  }
  const hasBothFiles = (await media.hasFile(keys.photoKey)) && (await media.hasFile(keys.thumbKey))

  await withUserWrite(services, userId, async (write) => {
    const previous = await getPhotoMemory(write.tx, userId, memoryId)
    if (previous.photoKey) return
    if (!hasBothFiles) {
      throw new AppError('upload_incomplete', `Memory ${memoryId} lacks its full or thumb file`)
    }
    const memory: Memory = { ...previous, ...keys, aiState: 'processing', updatedAt: write.now }
    await updateMemory(write, previous, memory)
    await requestPhotoText(write, memoryId)
  })
  return keys
}

async function getPhotoMemory(db: Database, userId: string, memoryId: string): Promise<Memory> {
  const memory = await findMemory(db, userId, memoryId)
  if (memory?.deletedAt) throw new AppError('memory_deleted', `Memory ${memoryId} is deleted`)
  if (!memory?.hasPhoto) throw new AppError('not_found', `No photo memory has the id ${memoryId}`)
  return memory
}
