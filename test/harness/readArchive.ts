import {
  EXPORT_MANIFEST_PATH,
  EXPORT_RECORD_SCHEMAS,
  exportManifestSchema,
  getExportPartPath,
  type ExportSection,
} from '@memory-companion/domain/exportFormat'
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'

/** Returns the content of each entry by path. Throws if a checksum is incorrect. */
export async function readZipEntries(archive: Uint8Array) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(archive)), {
    checkSignature: true,
  })
  const files = new Map<string, Buffer>()
  for (const entry of await reader.getEntries()) {
    if (entry.directory) continue
    files.set(entry.filename, Buffer.from(await entry.getData(new Uint8ArrayWriter())))
  }
  return files
}

/** Reads an export as an importer does. Throws if a record has a field outside the format. */
export async function readArchive(archive: Uint8Array) {
  const files = await readZipEntries(archive)
  const readJson = (path: string) => JSON.parse(String(files.get(path)))
  const manifest = exportManifestSchema.parse(readJson(EXPORT_MANIFEST_PATH))

  function readSection(section: ExportSection) {
    const partSchema = EXPORT_RECORD_SCHEMAS[section].strict().array()
    const records: any[] = []
    for (let partNumber = 1; partNumber <= manifest.sections[section].partCount; partNumber++) {
      records.push(...partSchema.parse(readJson(getExportPartPath(section, partNumber))))
    }
    return records
  }

  return {
    files,
    manifest,
    collections: readSection('collections'),
    memories: readSection('memories'),
    reminders: readSection('reminders'),
    questions: readSection('questions'),
  }
}
