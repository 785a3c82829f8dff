import { isUtf8 } from 'node:buffer'
import path from 'node:path/posix'
import { Readable } from 'node:stream'
import { crc32 } from 'node:zlib'
import yauzl, { type Entry, type ZipFile } from 'yauzl'
import { formatTimestamp } from '../formats/parseDate'
import { ImportFailedError, SkipError } from '../importErrors'
import type { SourceFile } from './sourceFile'
import type { RangeReader } from './uploadReader'

/** The allowance for the names, comments and extra fields of the entries, which stay in memory. */
export const MAX_DIRECTORY_BYTES = 32_000_000

/** What the archives of one import may still use. */
export interface ArchiveBudget {
  entryCount: number
  directoryBytes: number
  uncompressedBytes: number
}

/** Reads only the central directory, and subtracts what it declares from `budget`. */
export async function listZipEntries(
  readRange: RangeReader,
  size: number,
  budget: ArchiveBudget,
): Promise<SourceFile[]> {
  const options = { decodeStrings: false, autoClose: false }
  const zip = await yauzl.fromRandomAccessReaderPromise(
    new ZipRangeReader(readRange),
    size,
    options,
  )
  budget.entryCount -= zip.entryCount
  if (budget.entryCount < 0) throw new ImportFailedError('too_many_entries')

  const files: SourceFile[] = []
  for await (const entry of zip.eachEntry()) {
    budget.directoryBytes -= entry.fileNameLength + entry.extraFieldLength + entry.fileCommentLength
    if (budget.directoryBytes < 0) throw new ImportFailedError('too_many_entries')
    // Entries can overlap, so the compressed size also needs a bound.
    budget.uncompressedBytes -= Math.max(entry.uncompressedSize, entry.compressedSize)
    if (budget.uncompressedBytes < 0) throw new ImportFailedError('archive_too_large')

    const entryPath = path.normalize(decodeEntryName(entry).replaceAll('\\', '/'))
    if (entryPath.endsWith('/')) continue
    files.push({
      path: entryPath.normalize('NFC'),
      size: entry.uncompressedSize,
      modifiedAt: formatTimestamp(entry.getLastModDate({ timezone: 'UTC' }).getTime()),
      readChunks: () => readEntry(zip, entry),
    })
  }
  return files
}

/** macOS writes UTF-8 names without the flag that says so, and yauzl would decode them as CP437. */
function decodeEntryName({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  if (isUtf8(fileNameRaw)) return fileNameRaw.toString()
  return yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false)
}

/** yauzl fails the stream if the data exceeds the declared size, but verifies no checksum. */
async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Uint8Array> {
  if (entry.isEncrypted()) throw new SkipError('encrypted')
  const chunks: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry)
  let checksum = 0
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum)
    yield chunk
  }
  if (checksum !== entry.crc32) throw new SkipError('corrupt')
}

class ZipRangeReader extends yauzl.RandomAccessReader {
  readonly #readRange: RangeReader

  constructor(readRange: RangeReader) {
    super()
    this.#readRange = readRange
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.#readRange(start, end), { objectMode: false })
  }

  /** The inherited method creates four streams for each header. */
  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null, byteCount?: number) => void,
  ): void {
    this.#fillBuffer(buffer.subarray(offset, offset + length), position).then(
      (byteCount) => callback(null, byteCount),
      (error: Error) => callback(error),
    )
  }

  async #fillBuffer(buffer: Buffer, position: number): Promise<number> {
    let byteCount = 0
    for await (const chunk of this.#readRange(position, position + buffer.length)) {
      buffer.set(chunk, byteCount)
      byteCount += chunk.length
    }
    return byteCount
  }
}
