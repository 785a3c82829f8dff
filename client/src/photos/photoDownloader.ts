import { MAX_MEDIA_LINKS_PER_REQUEST } from '@memory-companion/domain/photo'
import { Semaphore } from 'async-mutex'
import { runWithTimeout } from '../api/runWithTimeout'
import type { CoreContext } from '../libraryContext'
import { createBatchLoader } from './createBatchLoader'
import type { CachedPhoto, StoredPhoto } from './photoCacheQueries'
import type { PhotoFiles } from './photoFiles'
import { recordDownloads, recordPrefetchedThumbnails } from './recordDownloads'
import { requestMediaLinks } from './requestMediaLinks'

const DOWNLOAD_TIMEOUT_MS = 2 * 60_000

interface Download {
  path: Promise<string | null>
  /** One for each caller. */
  signals: AbortSignal[]
}

interface PrefetchResult {
  cachedCount: number
  errors: unknown[]
}

export interface PhotoDownloader {
  /**
   * Caches `photo` and returns its path. Returns null if its memory has been deleted, or if the
   * `signal` of every caller aborts before the transfer starts.
   */
  downloadPhoto(photo: StoredPhoto, signal?: AbortSignal): Promise<string | null>
  /** Caches queued thumbnails with one commit. A failed download does not stop the others. */
  downloadThumbnails(thumbnails: StoredPhoto[]): Promise<PrefetchResult>
}

export function createPhotoDownloader(
  { api, db, platform, closeSignal }: CoreContext,
  photoFiles: PhotoFiles,
): PhotoDownloader {
  const loadLinks = createBatchLoader(
    (memoryIds: string[]) => requestMediaLinks(api, 'download', memoryIds, closeSignal),
    MAX_MEDIA_LINKS_PER_REQUEST,
  )
  // Separate concurrency limits, so that prefetch never delays a displayed photo.
  const displaySemaphore = new Semaphore(3)
  const prefetchSemaphore = new Semaphore(2)
  const downloadsByKey = new Map<string, Download>()

  async function loadUrl({ memoryId, variant }: StoredPhoto): Promise<string | undefined> {
    return (await loadLinks(memoryId))?.[variant]
  }

  function downloadFile(url: string, path: string): Promise<void> {
    return runWithTimeout(platform.clock, DOWNLOAD_TIMEOUT_MS, closeSignal, (signal) =>
      platform.files.downloadFile(url, path, signal),
    )
  }

  function downloadToCache(photo: StoredPhoto, url: string): Promise<string | null> {
    const path = photoFiles.generatePath()
    return photoFiles.writeFiles([path], async () => {
      await downloadFile(url, path)
      const cachedCount = await db.runTransaction((tx) => recordDownloads(tx, [{ ...photo, path }]))
      return cachedCount > 0 ? path : null
    })
  }

  async function runDownload(photo: StoredPhoto, signals: AbortSignal[]): Promise<string | null> {
    const url = await loadUrl(photo)
    if (!url) return null
    return displaySemaphore.runExclusive(() =>
      signals.every(({ aborted }) => aborted) ? null : downloadToCache(photo, url),
    )
  }

  async function prefetchFiles(files: CachedPhoto[]): Promise<PrefetchResult> {
    const downloadedFiles: CachedPhoto[] = []
    const errors: unknown[] = []

    async function prefetchFile(file: CachedPhoto): Promise<void> {
      const url = await loadUrl(file)
      if (!url) return
      await prefetchSemaphore.runExclusive(() => downloadFile(url, file.path))
      downloadedFiles.push(file)
    }

    await Promise.all(files.map((file) => prefetchFile(file).catch((error) => errors.push(error))))
    const cachedCount = await db.runTransaction((tx) =>
      recordPrefetchedThumbnails(tx, downloadedFiles),
    )
    return { cachedCount, errors }
  }

  return {
    downloadPhoto(photo, signal = closeSignal) {
      const { storageKey } = photo
      const runningDownload = downloadsByKey.get(storageKey)
      if (runningDownload) {
        runningDownload.signals.push(signal)
        return runningDownload.path
      }
      const signals = [signal]
      const path = runDownload(photo, signals).finally(() => downloadsByKey.delete(storageKey))
      downloadsByKey.set(storageKey, { path, signals })
      return path
    },

    downloadThumbnails(thumbnails) {
      const files = thumbnails.map((thumbnail) => ({
        ...thumbnail,
        path: photoFiles.generatePath(),
      }))
      const paths = files.map(({ path }) => path)
      return photoFiles.writeFiles(paths, () => prefetchFiles(files))
    },
  }
}
