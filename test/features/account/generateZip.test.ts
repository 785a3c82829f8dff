import { generateZip, type ZipEntry } from '@memory-companion/server/export/generateZip'
import { encodeDirectoryHeader, encodeEndRecords } from '@memory-companion/server/export/zipRecords'
import { Reader, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js'
import { expect, test } from 'vitest'
import { readZipEntries } from '../../harness/readArchive'

const MODIFIED_AT = new Date('2027-01-07T12:34:56Z')

async function createZip(entries: Iterable<ZipEntry>) {
  const chunks: Uint8Array[] = []
  for await (const chunk of generateZip(entries, MODIFIED_AT)) chunks.push(chunk)
  return new Uint8Array(Buffer.concat(chunks))
}

test('stored, deflated and empty entries are read back unchanged', async () => {
  const archive = await createZip([
    { path: 'photos/a.jpg', bytes: Buffer.from([1, 2, 3]) },
    { path: 'écharpe.txt', textChunks: ['护照', '', ' in the drawer'] },
    { path: 'empty.txt', textChunks: [] },
  ])

  expect(Object.fromEntries(await readZipEntries(archive))).toEqual({
    'photos/a.jpg': Buffer.from([1, 2, 3]),
    'écharpe.txt': Buffer.from('护照 in the drawer'),
    'empty.txt': Buffer.alloc(0),
  })
})

test('an entry has the given wall-clock time', async () => {
  const archive = await createZip([{ path: 'a', textChunks: ['a'] }])

  const [entry] = await new ZipReader(new Uint8ArrayReader(archive)).getEntries()

  expect(entry?.lastModDate).toEqual(new Date(2027, 0, 7, 12, 34, 56))
})

test('an entry is not read before the consumer reaches it', async () => {
  let readCount = 0
  function* generateEntries() {
    while (true) yield { path: String(++readCount), bytes: Buffer.alloc(1) }
  }

  await generateZip(generateEntries(), MODIFIED_AT).next()

  expect(readCount).toBe(1)
})

test('an error in a text source fails the archive', async () => {
  function* generateChunks() {
    yield 'first'
    throw new Error('The query failed')
  }

  await expect(createZip([{ path: 'a', textChunks: generateChunks() }])).rejects.toThrow(
    'The query failed',
  )
})

test('an archive lists more than 65,535 entries', async () => {
  const bytes = Buffer.alloc(1)
  const archive = await createZip(
    Array.from({ length: 66_000 }, (_, index) => ({ path: String(index), bytes })),
  )

  const entries = await new ZipReader(new Uint8ArrayReader(archive)).getEntries()

  expect(entries.at(-1)?.filename).toBe('65999')
})

test('an entry beyond 4 GiB keeps its offset', async () => {
  const entryOffset = 5 * 2 ** 30
  const directoryOffset = entryOffset + 100
  const header = encodeDirectoryHeader({
    path: 'a',
    modifiedAt: MODIFIED_AT,
    isStreamed: false,
    checksum: 0,
    size: 0,
    compressedSize: 0,
    offset: entryOffset,
  })
  const endRecords = encodeEndRecords({
    entryCount: 1,
    offset: directoryOffset,
    size: header.length,
  })
  const reader = createSparseReader(directoryOffset, Buffer.concat([header, endRecords]))

  const [entry] = await new ZipReader(reader).getEntries()

  expect(entry?.offset).toBe(entryOffset)
})

/** Reads a file that consists of `zeroCount` zero bytes followed by `suffix`. */
function createSparseReader(zeroCount: number, suffix: Buffer) {
  const reader = new Reader(null)
  reader.size = zeroCount + suffix.length
  reader.readUint8Array = async (offset, length) =>
    Uint8Array.from({ length }, (_, index) => suffix[offset + index - zeroCount] ?? 0)
  return reader
}
