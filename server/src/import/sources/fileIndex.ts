import path from 'node:path/posix'
import type { SourceFile } from './sourceFile'

/** Looks up the files that a note or an export refers to, and adds each match to `usedFiles`. */
export interface FileIndex {
  claimByPath(filePath: string): SourceFile | undefined
  /** Matches in any directory, unless several files have the name. */
  claimByName(fileName: string): SourceFile | undefined
}

export function createFileIndex(files: SourceFile[], usedFiles: Set<SourceFile>): FileIndex {
  const fileByPath = new Map<string, SourceFile>()
  const fileByName = new Map<string, SourceFile | undefined>()
  for (const file of files) {
    const pathKey = getPathKey(file.path)
    const nameKey = path.basename(pathKey)
    fileByPath.set(pathKey, file)
    fileByName.set(nameKey, fileByName.has(nameKey) ? undefined : file)
  }

  function claimFile(file: SourceFile | undefined): SourceFile | undefined {
    if (file) usedFiles.add(file)
    return file
  }

  return {
    claimByPath: (filePath) => claimFile(fileByPath.get(getPathKey(filePath))),
    claimByName: (fileName) => claimFile(fileByName.get(getPathKey(fileName))),
  }
}

/** Google Keep refers to `.jpeg` files that Takeout stores as `.jpg`. */
export function getPathKey(filePath: string): string {
  return filePath
    .normalize('NFC')
    .toLowerCase()
    .replace(/\.jpeg$/, '.jpg')
}
