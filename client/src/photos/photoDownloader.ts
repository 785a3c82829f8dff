import { Semaphore } from 'async-mutex'
import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import { selectMemory } from '../memories/memoryQueries'
import { createDownloadLinkLoader } from './downloadLinkLoader'
import { insertCachedPhotos, type CachedPhoto, type StoredPhoto } from './photoCacheQueries'
import type { PhotoFiles } from './photoFiles'
import { runWithTimeout } from './runWithTimeout'

const DOWNLOAD_TIMEOUT_MS = 2 * 60_000

/** Each purpose has its own concurrency limit, so that prefetch never delays a displayed photo. */
type DownloadPurpose = 'display' | 'prefetch'

export interface PhotoDownloader {
  /** Caches `photo` and returns its path, or null if its memory has been deleted. */
  downloadPhoto(photo: StoredPhoto, purpose: DownloadPurpose): Promise<string | null>
}

export function createPhotoDownloader(
  context: CoreContext,
  photoFiles: PhotoFiles,
): PhotoDownloader {
  const { db, platform, closeSignal } = context
  const loadLinks = createDownloadLinkLoader(context)
  const semaphores = { display: new Semaphore(3), prefetch: new Semaphore(2) }
  const downloadsByKey = new Map<string, Promise<string | null>>()

  async function runDownload(photo: StoredPhoto, purpose: DownloadPurpose): Promise<string | null> {
    const links = await loadLinks(photo.memoryId)
    if (!links) return null
    return semaphores[purpose].runExclusive(() => downloadToCache(photo, links[photo.variant]))
  }

  function downloadToCache(photo: StoredPhoto, url: string): Promise<string | null> {
    const path = photoFiles.generatePath()
    return photoFiles.writeFiles([path], async () => {
      await runWithTimeout(platform.clock, DOWNLOAD_TIMEOUT_MS, closeSignal, (signal) =>
        platform.files.downloadFile(url, path, signal),
      )
      return db.runTransaction((tx) => recordDownload(tx, { ...photo, path }))
    })
  }

  return {
    downloadPhoto(photo, purpose) {
      const { storageKey } = photo
      let download = downloadsByKey.get(storageKey)
      if (!download) {
        download = runDownload(photo, purpose).finally(() => downloadsByKey.delete(storageKey))
        downloadsByKey.set(storageKey, download)
      }
      return download
    },
  }
}

async function recordDownload(tx: Transaction, photo: CachedPhoto): Promise<string | null> {
  if (!(await selectMemory(tx, photo.memoryId))) return null
  await insertCachedPhotos(tx, [photo])
  if (photo.variant === 'thumb') {
    await tx.executeSql('DELETE FROM thumbnail_queue WHERE memory_id = ?', [photo.memoryId])
  }
  return photo.path
}
