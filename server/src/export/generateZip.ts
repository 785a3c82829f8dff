import { pipeline, Readable } from 'node:stream'
import { crc32, createDeflateRaw } from 'node:zlib'
import {
  encodeDataDescriptor,
  encodeDirectoryHeader,
  encodeEndRecords,
  encodeLocalHeader,
  type EntryMetadata,
} from './zipRecords'

const HEADERS_PER_BLOCK = 1000

type TextChunks = Iterable<string> | AsyncIterable<string>
type EntryPosition = Pick<EntryMetadata, 'path' | 'modifiedAt' | 'offset'>

/** `bytes` are stored unchanged and `textChunks` are deflated. An entry is smaller than 4 GiB. */
export type ZipEntry = { path: string } & ({ bytes: Uint8Array } | { textChunks: TextChunks })

/**
 * Yields a ZIP archive, and reads each entry only when the consumer reaches it. Only the encoded
 * central directory is retained, at about 100 bytes an entry. docs/export.md says why this is not
 * a library.
 */
export async function* generateZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  modifiedAt: Date,
): AsyncGenerator<Uint8Array> {
  // A Buffer's overhead exceeds the size of one header, so headers are merged into blocks.
  const headerBlocks: Buffer[] = []
  const pendingHeaders: Buffer[] = []
  let entryCount = 0
  let offset = 0

  for await (const entry of entries) {
    const position = { path: entry.path, modifiedAt, offset }
    const { metadata, byteCount } =
      'bytes' in entry
        ? yield* generateStoredEntry(position, entry.bytes)
        : yield* generateDeflatedEntry(position, entry.textChunks)
    offset += byteCount
    entryCount++
    pendingHeaders.push(encodeDirectoryHeader(metadata))
    if (pendingHeaders.length === HEADERS_PER_BLOCK) {
      headerBlocks.push(Buffer.concat(pendingHeaders.splice(0)))
    }
  }

  headerBlocks.push(Buffer.concat(pendingHeaders))
  yield* headerBlocks
  const size = headerBlocks.reduce((total, block) => total + block.length, 0)
  yield encodeEndRecords({ entryCount, offset, size })
}

interface WrittenEntry {
  metadata: EntryMetadata
  /** Includes the local header and the data descriptor. */
  byteCount: number
}

function* generateStoredEntry(
  position: EntryPosition,
  bytes: Uint8Array,
): Generator<Uint8Array, WrittenEntry> {
  const size = bytes.length
  const checksum = crc32(bytes)
  const metadata = { ...position, isStreamed: false, checksum, size, compressedSize: size }
  const header = encodeLocalHeader(metadata)
  yield header
  yield bytes
  return { metadata, byteCount: header.length + size }
}

async function* generateDeflatedEntry(
  position: EntryPosition,
  textChunks: TextChunks,
): AsyncGenerator<Uint8Array, WrittenEntry> {
  const metadata = { ...position, isStreamed: true, checksum: 0, size: 0, compressedSize: 0 }
  const header = encodeLocalHeader(metadata)
  yield header

  async function* encodeAndMeasureText(): AsyncGenerator<Buffer> {
    for await (const text of textChunks) {
      const bytes = Buffer.from(text)
      metadata.checksum = crc32(bytes, metadata.checksum)
      metadata.size += bytes.length
      yield bytes
    }
  }

  // A failure destroys the deflate stream, so the loop throws it and the callback can ignore it.
  const source = Readable.from(encodeAndMeasureText())
  const deflatedChunks: AsyncIterable<Buffer> = pipeline(source, createDeflateRaw(), () => {})
  for await (const chunk of deflatedChunks) {
    metadata.compressedSize += chunk.length
    yield chunk
  }

  const descriptor = encodeDataDescriptor(metadata)
  yield descriptor
  return { metadata, byteCount: header.length + metadata.compressedSize + descriptor.length }
}
