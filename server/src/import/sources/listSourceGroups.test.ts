import { crc32 } from 'node:zlib'
import { exceedsUploadLimits } from '@memory-companion/domain/import'
import { expect, test } from 'vitest'
import { encodeDirectoryHeader, encodeEndRecords, encodeLocalHeader } from '../../export/zipRecords'
import { listSourceGroups } from './listSourceGroups'
import { readText } from './sourceFile'

const GIGABYTE = 1_000_000_000

/** Returns an archive of `gigabyteCount` stored entries of 1 GB, which are never read, and `text`. */
function createSparseArchive(gigabyteCount: number, text: string) {
  const entries = Array.from({ length: gigabyteCount + 1 }, (_, index) => {
    const size = index < gigabyteCount ? GIGABYTE : text.length
    const content = { isStreamed: false, checksum: crc32(text), size, compressedSize: size }
    return {
      ...content,
      path: `${index}.txt`,
      modifiedAt: new Date('2027-01-07'),
      offset: index * GIGABYTE,
    }
  })
  const tailOffset = gigabyteCount * GIGABYTE
  const lastEntry = Buffer.concat([encodeLocalHeader(entries.at(-1)!), Buffer.from(text)])
  const directory = Buffer.concat(entries.map(encodeDirectoryHeader))
  const endRecords = encodeEndRecords({
    entryCount: entries.length,
    offset: tailOffset + lastEntry.length,
    size: directory.length,
  })
  const tail = Buffer.concat([lastEntry, directory, endRecords])

  async function* readRange(start: number, end: number) {
    yield Uint8Array.from(
      { length: end - start },
      (_, index) => tail[start + index - tailOffset] ?? 0,
    )
  }
  return { file: { name: 'export.zip', size: tailOffset + tail.length }, readRange }
}

test('an archive of 40 GB is within the limits, and its last entry is read', async () => {
  const { file, readRange } = createSparseArchive(40, 'Spare key')

  const { fileLists } = await listSourceGroups([file], readRange)

  expect(exceedsUploadLimits([file], 'paid')).toBe(false)
  expect(await readText(fileLists.flat().at(-1)!, 100)).toBe('Spare key')
})
