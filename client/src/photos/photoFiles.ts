import type { Transaction } from '../db/localDatabase'
import type { CoreContext } from '../libraryContext'

export interface PhotoPaths {
  full: string
  thumb: string
}

/**
 * Photo files are immutable and have unique paths. A draft, an upload and the cache pass a file on
 * by referencing its path in a transaction, so a crash can neither lose nor leak one.
 */
export interface PhotoFiles {
  generatePath(): string
  /** Runs `task`, which writes the files at `paths` and then commits references to them. */
  writeFiles<Result>(paths: string[], task: () => Promise<Result>): Promise<Result>
  /** Deletes the files that nothing references any more. */
  deleteReleasedFiles(): Promise<void>
  waitForWrites(): Promise<void>
}

export function createPhotoFiles({ db, platform, libraryId }: CoreContext): PhotoFiles {
  const writesByPath = new Map<string, Promise<unknown>>()

  return {
    generatePath: () => `${libraryId}/${platform.generateUuid()}.jpg`,

    async writeFiles(paths, task) {
      const write = db.runTransaction((tx) => insertReleasedPaths(tx, paths)).then(task)
      for (const path of paths) writesByPath.set(path, write)
      try {
        return await write
      } finally {
        for (const path of paths) writesByPath.delete(path)
      }
    },

    async deleteReleasedFiles() {
      const paths = await db.runTransaction(async (tx) => {
        const unreferencedPaths = await pruneReleasedPaths(tx)
        return unreferencedPaths.filter((path) => !writesByPath.has(path))
      })
      if (paths.length === 0) return
      for (const path of paths) await platform.files.deletePath(path)
      await db.runTransaction((tx) => deleteReleasedPaths(tx, paths))
    },

    async waitForWrites() {
      await Promise.allSettled([...writesByPath.values()])
    },
  }
}

function insertReleasedPaths(tx: Transaction, paths: string[]): Promise<void> {
  return tx.executeSql('INSERT INTO released_files SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ])
}

function deleteReleasedPaths(tx: Transaction, paths: string[]): Promise<void> {
  return tx.executeSql(
    'DELETE FROM released_files WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  )
}

/** Removes the referenced paths from `released_files`, and returns the remaining ones. */
async function pruneReleasedPaths(tx: Transaction): Promise<string[]> {
  await tx.executeSql(
    `DELETE FROM released_files AS file
     WHERE EXISTS (SELECT 1 FROM photo_cache WHERE path = file.path)
       OR EXISTS (SELECT 1 FROM uploads WHERE file.path IN (full_path, thumb_path))
       OR EXISTS (SELECT 1 FROM draft_photos WHERE file.path IN (full_path, thumb_path))
       OR EXISTS (SELECT 1 FROM batch_photos WHERE file.path IN (batch_photos.path, thumb_path))`,
  )
  const rows = await tx.queryRows<{ path: string }>('SELECT path FROM released_files')
  return rows.map(({ path }) => path)
}
