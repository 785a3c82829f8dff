import { IMPORT_LIMITS, sumFileSizes, type ImportFile } from '@memory-companion/domain/import'
import { getSkipReason } from '../importErrors'
import { createSkippedItem, type SkippedItem } from '../importItem'
import { listZipEntries, MAX_DIRECTORY_BYTES, type ArchiveBudget } from './listZipEntries'
import { getExtension, type SourceFile } from './sourceFile'
import type { RangeReader } from './uploadReader'

/** Files that an operating system or an editor adds, such as `._note.md` and `.obsidian/`. */
const METADATA_PATH_PATTERN =
  /(^|\/)((__MACOSX|\.obsidian|\.git)\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i
const VAULT_SETTINGS_PATTERN = /(^|\/)\.obsidian\//

export interface SourceGroups {
  /** One list for each archive, and one for the files that are not archives. */
  fileLists: SourceFile[][]
  unreadableArchives: SkippedItem[]
}

/** Checks the limits of all archives before any content is read. Throws an `ImportFailedError`. */
export async function listSourceGroups(
  files: ImportFile[],
  readUpload: RangeReader,
): Promise<SourceGroups> {
  const budget: ArchiveBudget = {
    entryCount: IMPORT_LIMITS.entryCount,
    uncompressedBytes: sumFileSizes(files) + IMPORT_LIMITS.uncompressedBytes,
    directoryBytes: MAX_DIRECTORY_BYTES,
  }
  const standaloneFiles: SourceFile[] = []
  const fileLists = [standaloneFiles]
  const unreadableArchives: SkippedItem[] = []

  let offset = 0
  for (const { name, size, modifiedAt } of files) {
    const readRange = createFileReader(readUpload, offset, size)
    offset += size
    if (getExtension(name) !== '.zip') {
      const path = name.normalize('NFC')
      standaloneFiles.push({ path, size, modifiedAt, readChunks: () => readRange(0, size) })
      continue
    }
    try {
      fileLists.push(markVaultFiles(await listZipEntries(readRange, size, budget)))
    } catch (error) {
      unreadableArchives.push(createSkippedItem(name, getSkipReason(error)))
    }
  }
  return { fileLists: fileLists.map(removeMetadataFiles), unreadableArchives }
}

function createFileReader(readUpload: RangeReader, offset: number, size: number): RangeReader {
  return (start, end) => readUpload(offset + start, offset + Math.min(end, size))
}

function markVaultFiles(files: SourceFile[]): SourceFile[] {
  const isVault = files.some((file) => VAULT_SETTINGS_PATTERN.test(file.path))
  return isVault ? files.map((file) => ({ ...file, isInVault: true })) : files
}

function removeMetadataFiles(files: SourceFile[]): SourceFile[] {
  return files.filter((file) => !METADATA_PATH_PATTERN.test(file.path))
}
