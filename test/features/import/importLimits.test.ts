import { IMPORT_LIMITS } from '@memory-companion/domain/import'
import { encodeEndRecords } from '@memory-companion/server/export/zipRecords'
import { expect } from 'vitest'
import { buildEnex, buildEnexNote, createZip } from './importFixtures'
import { createImporter, test } from './importTest'

const DIRECTORY_HEADER_SIGNATURE = Buffer.from('PK\x01\x02')
const UNCOMPRESSED_SIZE_OFFSET = 24
const THREE_NOTES = { 'a.txt': 'First', 'b.txt': 'Second', 'c.txt': 'Third' }

async function createZipWithDeclaredSize(text: string, declaredSize: number) {
  const archive = await createZip({ 'a.txt': text })
  archive.writeUInt32LE(
    declaredSize,
    archive.lastIndexOf(DIRECTORY_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  )
  return archive
}

test.for([
  { limit: 'size', files: [{ name: 'a.zip', size: IMPORT_LIMITS.uploadBytes.free + 1 }] },
  { limit: 'count', files: Array(IMPORT_LIMITS.fileCount + 1).fill({ name: 'a.txt', size: 1 }) },
])(
  'files past the $limit limit are rejected before their upload',
  async ({ files }, { harness }) => {
    const user = await harness.createUser()

    const { body } = await user.request('POST', '/v1/imports', { files })

    expect(body.code).toBe('payload_too_large')
  },
)

test("a paid account may upload more than the free plan's limit", async ({ harness }) => {
  const user = await harness.createUser({ plan: 'paid' })
  const files = [{ name: 'a.zip', size: IMPORT_LIMITS.uploadBytes.free + 1 }]

  const { body } = await user.request('POST', '/v1/imports', { files })

  expect(body.state).toBe('uploading')
})

test('the entry count is checked before any entry is read', async ({ importer }) => {
  const archive = encodeEndRecords({ entryCount: IMPORT_LIMITS.entryCount + 1, offset: 0, size: 0 })

  expect(await importer.previewFiles({ 'a.zip': archive })).toMatchObject({
    state: 'failed',
    failure: 'too_many_entries',
  })
})

test('the uncompressed size of all archives is checked before any is inflated', async ({
  importer,
}) => {
  const archive = await createZipWithDeclaredSize(
    'Text',
    IMPORT_LIMITS.uncompressedBytes / 2 + 1000,
  )

  expect(await importer.previewFiles({ 'a.zip': archive, 'b.zip': archive })).toMatchObject({
    state: 'failed',
    failure: 'archive_too_large',
  })
})

test('an entry that inflates past its declared size is corrupt', async ({ importer }) => {
  const archive = await createZipWithDeclaredSize('x'.repeat(5_000_000), 10)

  const { summary } = await importer.previewFiles({ 'a.zip': archive })

  expect(summary).toMatchObject({ memoryCount: 0, skipped: [{ reason: 'corrupt' }] })
})

test('a note past the size limit is named', async ({ importer }) => {
  const { summary } = await importer.previewFiles({
    'log.txt': 'x'.repeat(IMPORT_LIMITS.noteBytes + 1),
  })

  expect(summary.skipped).toMatchObject([{ reason: 'too_large', names: ['log.txt'] }])
})

test('deeply nested markup is rejected, and a long checklist is not', async ({ importer }) => {
  const enex = buildEnex(
    buildEnexNote('Nested', '<b>'.repeat(300)),
    buildEnexNote('Checklist', '<en-todo/>x<br/>'.repeat(300)),
  )

  const { summary } = await importer.previewFiles({ 'a.enex': enex })

  expect(summary).toMatchObject({
    memoryCount: 1,
    skipped: [{ reason: 'corrupt', names: ['Nested'] }],
  })
})

test('the preview has the free capacity and saves nothing', async ({ harness }) => {
  const importer = await createImporter(harness, { memoryCount: 98 })

  const status = await importer.previewFiles(THREE_NOTES)

  expect(status).toMatchObject({ state: 'ready', freeCapacity: 2, summary: { memoryCount: 3 } })
  expect(await importer.device.memories.countMemories()).toBe(98)
})

test('notes past the plan limit are named, and a later import adds them', async ({ harness }) => {
  const importer = await createImporter(harness, { memoryCount: 98 })
  const first = await importer.importFiles(THREE_NOTES)
  await harness.services.db.updateTable('users').set({ plan: 'paid' }).execute()

  const second = await importer.importFiles(THREE_NOTES)

  expect(first.summary).toMatchObject({
    memoryCount: 2,
    skipped: [{ reason: 'plan_limit', names: ['c.txt'] }],
  })
  expect(second.summary).toMatchObject({ memoryCount: 1, duplicateCount: 2, skipped: [] })
})
