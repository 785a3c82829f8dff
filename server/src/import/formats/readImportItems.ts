import path from 'node:path/posix'
import { EXPORT_MANIFEST_PATH } from '@memory-companion/domain/exportFormat'
import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import { getSkipReason, SkipError } from '../importErrors'
import { createSkippedItem, type ImportItem } from '../importItem'
import { createFileIndex, getPathKey, type FileIndex } from '../sources/fileIndex'
import type { SourceGroups } from '../sources/listSourceGroups'
import { getExtension, readText, readTextChunks, type SourceFile } from '../sources/sourceFile'
import { convertNote } from './convertNote'
import type { DateContext, FileResolver } from './note'
import { getEnexNoteName, parseEnexNote } from './parseEnexNote'
import { isKeepNote, parseKeepNote } from './parseKeepNote'
import { parseTextNote } from './parseTextNote'
import { readEnexElements } from './readEnexElements'
import { isExportManifest, readExportItems } from './readExportItems'

/** Obsidian's trash directory. */
const TRASH_PATH_PATTERN = /(^|\/)\.trash\//i

interface ReadContext extends DateContext {
  /** The files of the same archive. */
  groupIndex: FileIndex
  /** All files. Takeout can put a note and its picture in different archives. */
  uploadIndex: FileIndex
  /** The path keys of the files that only repeat the content of Keep notes. */
  redundantPaths: Set<string>
}

type FileReader = (file: SourceFile, context: ReadContext) => AsyncIterable<ImportItem>

const READER_BY_EXTENSION: Record<string, FileReader> = {
  '.json': readJsonFile,
  '.enex': readEnexFile,
  '.md': readTextFile,
  '.markdown': readTextFile,
  '.txt': readTextFile,
  '.text': readTextFile,
}

/** Yields everything in the upload, one note at a time. An unreadable file is a skipped item. */
export async function* readImportItems(
  { fileLists, unreadableArchives }: SourceGroups,
  dateContext: DateContext,
): AsyncGenerator<ImportItem> {
  yield* unreadableArchives
  const allFiles = fileLists.flat()
  const usedFiles = new Set<SourceFile>()
  const redundantPaths = new Set<string>()
  const uploadIndex = createFileIndex(allFiles, usedFiles)
  const isHandled = (file: SourceFile): boolean =>
    usedFiles.has(file) || redundantPaths.has(getPathKey(file.path))

  for (const files of fileLists) {
    const groupIndex = createFileIndex(files, usedFiles)
    const context = { ...dateContext, groupIndex, uploadIndex, redundantPaths }
    for (const file of files.toSorted((left, right) => getReadOrder(left) - getReadOrder(right))) {
      const readFile = READER_BY_EXTENSION[getExtension(file.path)]
      if (!readFile || isHandled(file)) continue
      usedFiles.add(file)
      try {
        if (TRASH_PATH_PATTERN.test(file.path)) throw new SkipError('trashed')
        if (file.size === 0) throw new SkipError('empty')
        yield* readFile(file, context)
      } catch (error) {
        yield createSkippedItem(path.basename(file.path), getSkipReason(error))
      }
    }
  }

  for (const file of allFiles) {
    if (isHandled(file)) continue
    const reason = getExtension(file.path) === '.zip' ? 'nested_archive' : 'unsupported_file'
    yield createSkippedItem(path.basename(file.path), reason)
  }
}

/** A manifest claims its parts, and a Keep note its `Labels.txt`, before they are read as notes. */
function getReadOrder(file: SourceFile): number {
  if (path.basename(file.path).toLowerCase() === EXPORT_MANIFEST_PATH) return 0
  return getExtension(file.path) === '.json' ? 1 : 2
}

async function* readJsonFile(file: SourceFile, context: ReadContext): AsyncGenerator<ImportItem> {
  const { dir: directory, base: fileName, name: stem } = path.parse(file.path)
  const json: unknown = JSON.parse(await readText(file, IMPORT_LIMITS.noteBytes))
  if (isExportManifest(json)) {
    yield* readExportItems(json, createFileResolver(file, [context.groupIndex]))
    return
  }
  if (!isKeepNote(json)) throw new SkipError('unsupported_file')

  for (const reference of [`${stem}.html`, 'Labels.txt', '../archive_browser.html']) {
    context.redundantPaths.add(getPathKey(path.join(directory, reference)))
  }
  const resolveFile = createFileResolver(file, [context.groupIndex, context.uploadIndex])
  yield* convertNote(parseKeepNote(fileName, json, resolveFile), context)
}

async function* readEnexFile(file: SourceFile, context: ReadContext): AsyncGenerator<ImportItem> {
  let hasNotes = false
  for await (const element of readEnexElements(readTextChunks(file))) {
    hasNotes = true
    const name = getEnexNoteName(element, path.basename(file.path))
    try {
      yield* convertNote(parseEnexNote(element, name), context)
    } catch (error) {
      yield createSkippedItem(name, getSkipReason(error))
    }
  }
  if (!hasNotes) throw new SkipError('empty')
}

async function* readTextFile(file: SourceFile, context: ReadContext): AsyncGenerator<ImportItem> {
  const text = await readText(file, IMPORT_LIMITS.noteBytes)
  const resolvePath = createFileResolver(file, [context.groupIndex])
  const resolveObsidianLink: FileResolver = (reference) =>
    resolvePath(reference) ?? context.groupIndex.claimBySuffix(reference)
  const resolvers = {
    image: file.isInVault ? resolveObsidianLink : resolvePath,
    wikiEmbed: resolveObsidianLink,
  }
  yield* convertNote(parseTextNote(file, text, resolvers, context.timeZone), context)
}

function createFileResolver(file: SourceFile, indexes: FileIndex[]): FileResolver {
  return (reference) => {
    const filePath = path.join(path.dirname(file.path), reference)
    for (const index of indexes) {
      const match = index.claimByPath(filePath)
      if (match) return match
    }
    return undefined
  }
}
