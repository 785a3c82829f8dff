import { Mutex } from 'async-mutex'
import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'
import type { PhotoFiles, PhotoPaths } from '../photos/photoFiles'
import type { PreparedPhoto } from '../photos/preparedPhoto'

type CaptureTask<Result> = (tx: Transaction, importedPaths: PhotoPaths | null) => Promise<Result>

/** Runs draft writes and saves in call order, so that a save includes a photo still being copied. */
export interface CaptureQueue {
  /** Moves `photo` to durable storage, where its files are deleted unless `task` references them. */
  runTransaction<Result>(task: CaptureTask<Result>, photo?: PreparedPhoto): Promise<Result>
  waitUntilIdle(): Promise<void>
}

export function createCaptureQueue(
  { db, platform }: CoreContext,
  photoFiles: PhotoFiles,
): CaptureQueue {
  const mutex = new Mutex()

  function runTask<Result>(task: CaptureTask<Result>, photo?: PreparedPhoto): Promise<Result> {
    if (!photo) return db.runTransaction((tx) => task(tx, null))

    const paths = { full: photoFiles.generatePath(), thumb: photoFiles.generatePath() }
    return photoFiles.writeFiles([paths.full, paths.thumb], async () => {
      await platform.files.importFile(photo.fullUri, paths.full)
      await platform.files.importFile(photo.thumbUri, paths.thumb)
      const result = await db.runTransaction((tx) => task(tx, paths))
      for (const uri of [photo.fullUri, photo.thumbUri]) {
        // The transaction has committed, so a failed deletion must not fail the save.
        await platform.files.deleteTemporaryFile(uri).catch(platform.reportError)
      }
      return result
    })
  }

  return {
    runTransaction: (task, photo) => mutex.runExclusive(() => runTask(task, photo)),
    waitUntilIdle: () => mutex.waitForUnlock(),
  }
}
