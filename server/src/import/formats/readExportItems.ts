import path from 'node:path/posix'
import { newCollectionSchema } from '@memory-companion/domain/collection'
import {
  EXPORT_CSV_PATH,
  EXPORT_FORMAT,
  EXPORT_RECORD_SCHEMAS,
  EXPORT_VERSION,
  exportManifestSchema,
  getExportPartPath,
  getExportPhotoPath,
  type ExportSection,
} from '@memory-companion/domain/exportFormat'
import { z } from 'zod'
import { getSkipReason, SkipError } from '../importErrors'
import { createSkippedItem, type ImportItem, type MemoryItem } from '../importItem'
import { readText } from '../sources/sourceFile'
import { removePicture } from '../storePicture'
import { truncateName } from '../truncateName'
import {
  exportedQuestionSchema,
  exportedReminderSchema,
  parseExportedMemory,
} from './exportRecordSchemas'
import { resolveAttachment, type FileResolver } from './note'

const MAX_PART_BYTES = 32_000_000
const SECTIONS = Object.keys(EXPORT_RECORD_SCHEMAS) as ExportSection[]

const manifestHeaderSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() })

export function isExportManifest(json: unknown): boolean {
  return manifestHeaderSchema.safeParse(json).success
}

/** Yields the records of our own export. An invalid record or part does not affect the others. */
export async function* readExportItems(
  manifest: unknown,
  resolveFile: FileResolver,
): AsyncGenerator<ImportItem> {
  if (manifestHeaderSchema.parse(manifest).version > EXPORT_VERSION)
    throw new SkipError('newer_export')
  const { sections } = exportManifestSchema.pick({ sections: true }).parse(manifest)
  // The CSV repeats the memories. Resolving it keeps it out of the report.
  resolveFile(EXPORT_CSV_PATH)

  for (const section of SECTIONS) {
    for (let partNumber = 1; partNumber <= sections[section].partCount; partNumber++) {
      yield* readPart(section, getExportPartPath(section, partNumber), resolveFile)
    }
  }
}

async function* readPart(
  section: ExportSection,
  partPath: string,
  resolveFile: FileResolver,
): AsyncGenerator<ImportItem> {
  const partName = path.basename(partPath)
  let records: unknown[] = []
  try {
    const file = resolveFile(partPath)
    if (!file) throw new SkipError('corrupt')
    records = z.array(z.unknown()).parse(JSON.parse(await readText(file, MAX_PART_BYTES)))
  } catch (error) {
    yield createSkippedItem(partName, getSkipReason(error))
  }
  for (const [index, record] of records.entries()) {
    try {
      yield* parseRecord(section, record, resolveFile)
    } catch (error) {
      yield createSkippedItem(`${partName} #${index + 1}`, getSkipReason(error))
    }
  }
}

function parseRecord(
  section: ExportSection,
  record: unknown,
  resolveFile: FileResolver,
): ImportItem[] {
  switch (section) {
    case 'collections':
      return [{ type: 'collection', record: newCollectionSchema.parse(record) }]
    case 'memories':
      return parseMemoryRecord(record, resolveFile)
    case 'reminders':
      return [{ type: 'reminder', record: exportedReminderSchema.parse(record) }]
    case 'questions':
      return [{ type: 'question', record: exportedQuestionSchema.parse(record) }]
  }
}

function parseMemoryRecord(record: unknown, resolveFile: FileResolver): ImportItem[] {
  const { memory, photoPath } = parseExportedMemory(record)
  const name = truncateName(memory.text ?? memory.aiSummary ?? memory.createdAt)
  const item: MemoryItem = { type: 'memory', name, record: memory }
  if (!memory.hasPhoto) return [item]
  const attachment = resolveAttachment(
    name,
    photoPath ?? getExportPhotoPath(memory.id),
    resolveFile,
  )
  return attachment.type === 'picture'
    ? [{ ...item, picture: attachment }]
    : [attachment, ...removePicture(item)]
}
