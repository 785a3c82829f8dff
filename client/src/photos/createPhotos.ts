import { AppError } from '@memory-companion/domain/appError'
import { hasThumbnailOnly } from '@memory-companion/domain/photo'
import type { SqlReader } from '../db/localDatabase'
import type { LibraryPhotos } from '../library'
import type { CoreContext } from '../libraryContext'
import { selectMemories } from '../memories/memoryQueries'
import { selectDraftPhoto } from './draftPhotoQueries'
import { recordFullPhotoAccess, selectCachedPath, type StoredPhoto } from './photoCacheQueries'
import type { PhotoDownloader } from './photoDownloader'
import type { PhotoPaths } from './photoFiles'
import { selectUploadPaths } from './uploadQueries'

export function createPhotos(
  { db, platform }: CoreContext,
  downloader: PhotoDownloader,
): LibraryPhotos {
  const { files } = platform

  async function getCachedUri({
    memoryId,
    variant,
    storageKey,
  }: StoredPhoto): Promise<string | null> {
    const path = await db.runRead((reader) => selectCachedPath(reader, memoryId, variant))
    if (!path) return null
    if (variant === 'full') {
      await db.runTransaction((tx) => recordFullPhotoAccess(tx, storageKey)).catch(ignoreAppError)
    }
    return files.getFileUri(path)
  }

  async function getDownloadedUri(photo: StoredPhoto): Promise<string | null> {
    const path = await downloader.downloadPhoto(photo, 'display').catch(ignoreAppError)
    return path && files.getFileUri(path)
  }

  return {
    async getPhotoUri(id, requestedVariant) {
      const localPaths = await db.runRead((reader) => selectUnsyncedPaths(reader, id))
      if (localPaths) return files.getFileUri(localPaths[requestedVariant])

      const [memory] = await db.runRead((reader) => selectMemories(reader, 'WHERE id = ?', [id]))
      const variant = memory && hasThumbnailOnly(memory) ? 'thumb' : requestedVariant
      const storageKey = variant === 'full' ? memory?.photoKey : memory?.thumbKey
      if (!storageKey) return null
      const photo = { memoryId: id, variant, storageKey }
      // The server issues no links for a deleted memory.
      if (memory?.deletedAt) return getCachedUri(photo)
      return (await getCachedUri(photo)) ?? getDownloadedUri(photo)
    },
  }
}

async function selectUnsyncedPaths(reader: SqlReader, id: string): Promise<PhotoPaths | null> {
  return (await selectDraftPhoto(reader, id)) ?? selectUploadPaths(reader, id)
}

function ignoreAppError(error: unknown): null {
  if (error instanceof AppError) return null
  throw error
}
