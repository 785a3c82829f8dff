import path from 'node:path/posix'
import type { SourceFile } from './sourceFile'

/**
 * Looks up the files that a note or an export refers to, and adds each match to `usedFiles`.
 * A reference that fits several files equally matches none.
 */
export interface FileIndex {
  /** An exact match takes priority over one that only has the same `getPathKey`. */
  claimByPath(filePath: string): SourceFile | undefined
  /** Matches a file with a unique name, in any directory, whose path ends with `suffix`. */
  claimBySuffix(suffix: string): SourceFile | undefined
}

export function createFileIndex(files: SourceFile[], usedFiles: Set<SourceFile>): FileIndex {
  const findByPath = createLookup(files, (filePath) => filePath)
  const findByPathKey = createLookup(files, getPathKey)
  const findByNameKey = createLookup(files, getNameKey)

  function claimFile(file: SourceFile | undefined): SourceFile | undefined {
    if (file) usedFiles.add(file)
    return file
  }

  return {
    claimByPath: (filePath) => claimFile(findByPath(filePath) ?? findByPathKey(filePath)),
    claimBySuffix(suffix) {
      const file = findByNameKey(suffix)
      const hasSuffix = file && getPathKey(`/${file.path}`).endsWith(getPathKey(`/${suffix}`))
      return hasSuffix ? claimFile(file) : undefined
    },
  }
}

/** Google Keep refers to `.jpeg` files that Takeout stores as `.jpg`. */
export function getPathKey(filePath: string): string {
  return filePath
    .normalize('NFC')
    .toLowerCase()
    .replace(/\.jpeg$/, '.jpg')
}

function getNameKey(filePath: string): string {
  return getPathKey(path.basename(filePath))
}

/** The index is built at the first lookup, because most imports need only the exact paths. */
function createLookup(
  files: SourceFile[],
  getKey: (filePath: string) => string,
): (filePath: string) => SourceFile | undefined {
  let fileByKey: Map<string, SourceFile | undefined> | undefined
  return (filePath) => {
    fileByKey ??= indexByUniqueKey(files, getKey)
    return fileByKey.get(getKey(filePath))
  }
}

function indexByUniqueKey(
  files: SourceFile[],
  getKey: (filePath: string) => string,
): Map<string, SourceFile | undefined> {
  const fileByKey = new Map<string, SourceFile | undefined>()
  for (const file of files) {
    const key = getKey(file.path)
    fileByKey.set(key, fileByKey.has(key) ? undefined : file)
  }
  return fileByKey
}
