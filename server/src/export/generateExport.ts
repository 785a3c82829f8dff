import type { Account } from '@memory-companion/domain/account'
import {
  EXPORT_CSV_PATH,
  EXPORT_FORMAT,
  EXPORT_MANIFEST_PATH,
  EXPORT_RECORD_SCHEMAS,
  EXPORT_VERSION,
  exportManifestSchema,
  getExportPartPath,
  getExportPhotoPath,
  type ExportRecord,
  type ExportSection,
  type SectionSummary,
} from '@memory-companion/domain/exportFormat'
import type { Memory } from '@memory-companion/domain/memory'
import { convertToWallClock } from '@memory-companion/domain/wallClock'
import { getLocalDate } from '@memory-companion/recall/dates/timeZone'
import { z } from 'zod'
import { getAccount } from '../account/getAccount'
import type { Services } from '../services'
import { generateMemoryCsv } from './generateMemoryCsv'
import { generateZip, type ZipEntry } from './generateZip'
import { readExportPages } from './readExportPages'

export type ExportServices = Pick<Services, 'db' | 'clock' | 'config' | 'ai' | 'media' | 'logger'>

/** Yields the account's archive. It holds one page of rows and one photo at a time. */
export function generateExport(
  services: ExportServices,
  account: Account,
): AsyncGenerator<Uint8Array> {
  const now = services.clock.now()
  return generateZip(
    generateEntries(services, account, now),
    convertToWallClock(now, account.timeZone),
  )
}

export function getExportFileName({ timeZone }: Account, now: Date): string {
  return `memory-companion-${getLocalDate(now, timeZone)}.zip`
}

async function* generateEntries(
  services: ExportServices,
  account: Account,
  now: Date,
): AsyncGenerator<ZipEntry> {
  yield { path: EXPORT_CSV_PATH, textChunks: generateMemoryCsv(services.db, account) }
  const sections = {
    collections: yield* generateSection(services, account.id, 'collections'),
    memories: yield* generateSection(services, account.id, 'memories'),
    reminders: yield* generateSection(services, account.id, 'reminders'),
    questions: yield* generateSection(services, account.id, 'questions'),
  }
  const manifest = exportManifestSchema.parse({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    // This throws if the account was deleted meanwhile, so a partial archive is never completed.
    account: await getAccount(services, account.id),
    sections,
  })
  yield createJsonEntry(EXPORT_MANIFEST_PATH, manifest)
}

async function* generateSection(
  services: ExportServices,
  userId: string,
  section: ExportSection,
): AsyncGenerator<ZipEntry, SectionSummary> {
  const recordSchema = z.compile(EXPORT_RECORD_SCHEMAS[section])
  const summary = { recordCount: 0, partCount: 0 }
  for await (const rows of readExportPages(services.db, userId, section)) {
    const records: ExportRecord<ExportSection>[] = []
    for (const row of rows) {
      const photo = 'photoKey' in row ? await readPhotoEntry(services, row) : null
      if (photo) yield photo
      // Parsing drops every field that is not part of the section's format.
      records.push(recordSchema.parse({ ...row, photoPath: photo?.path ?? null }))
    }
    summary.recordCount += records.length
    summary.partCount++
    yield createJsonEntry(getExportPartPath(section, summary.partCount), records)
  }
  return summary
}

/** A missing file is logged and skipped, so that it cannot prevent exporting everything else. */
async function readPhotoEntry(
  { media, logger }: ExportServices,
  { id: memoryId, photoKey }: Memory,
): Promise<ZipEntry | null> {
  if (!photoKey) return null
  const bytes = await media.readFile(photoKey)
  if (bytes) return { path: getExportPhotoPath(memoryId), bytes }
  logger.warn({ memoryId }, 'Export skipped a photo that is missing from the media store')
  return null
}

function createJsonEntry(path: string, value: unknown): ZipEntry {
  return { path, textChunks: [`${JSON.stringify(value, null, 2)}\n`] }
}
