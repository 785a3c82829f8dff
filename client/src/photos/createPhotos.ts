import { AppError } from '@memory-companion/domain/appError'
import { hasThumbnailOnly } from '@memory-companion/domain/photo'
import type { LibraryPhotos } from '../library'
import type { CoreContext } from '../libraryContext'
import { createBatchLoader } from './createBatchLoader'
import { recordFullPhotoAccess, type StoredPhoto } from './photoCacheQueries'
import type { PhotoDownloader } from './photoDownloader'
import { selectPhotoLocations, type PhotoLocations } from './selectPhotoLocations'

export function createPhotos(
  { db, platform }: CoreContext,
  downloader: PhotoDownloader,
): LibraryPhotos {
  const { files } = platform
  const loadLocations = createBatchLoader((ids: string[]) =>
    db.runRead((reader) => selectPhotoLocations(reader, ids)),
  )

  async function getCachedUri(
    { variant, storageKey }: StoredPhoto,
    { cachedFullPath, cachedThumbPath }: PhotoLocations,
  ): Promise<string | null> {
    const path = variant === 'full' ? cachedFullPath : cachedThumbPath
    if (!path) return null
    if (variant === 'full') {
      await db.runTransaction((tx) => recordFullPhotoAccess(tx, storageKey)).catch(ignoreAppError)
    }
    return files.getFileUri(path)
  }

  return {
    async getPhotoUri(id, requestedVariant, signal) {
      const locations = await loadLocations(id)
      if (!locations) return null
      const { unsyncedFullPath, unsyncedThumbPath, photoKey, thumbKey, deletedAt } = locations
      const unsyncedPath = requestedVariant === 'full' ? unsyncedFullPath : unsyncedThumbPath
      if (unsyncedPath) return files.getFileUri(unsyncedPath)

      const variant = hasThumbnailOnly(locations) ? 'thumb' : requestedVariant
      const storageKey = variant === 'full' ? photoKey : thumbKey
      if (!storageKey || signal?.aborted) return null
      const photo = { memoryId: id, variant, storageKey }
      const cachedUri = await getCachedUri(photo, locations)
      // The server issues no links for a deleted memory.
      if (cachedUri || deletedAt) return cachedUri

      const path = await downloader.downloadPhoto(photo, signal).catch(ignoreAppError)
      return path && files.getFileUri(path)
    },
  }
}

function ignoreAppError(error: unknown): null {
  if (error instanceof AppError) return null
  throw error
}
