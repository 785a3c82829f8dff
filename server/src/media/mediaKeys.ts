import type { PhotoVariant } from '@memory-companion/domain/photo'

export interface PhotoFile {
  userId: string
  memoryId: string
  variant: PhotoVariant
}

export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`
}

export function getMemoryDirectoryKey(userId: string, memoryId: string): string {
  return `${getUserDirectoryKey(userId)}/${memoryId}`
}

export function getPhotoKey({ userId, memoryId, variant }: PhotoFile): string {
  return `${getMemoryDirectoryKey(userId, memoryId)}/${variant}.jpg`
}
