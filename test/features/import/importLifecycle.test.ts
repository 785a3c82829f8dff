import { readdir } from 'node:fs/promises'
import { IMPORT_CHUNK_BYTES } from '@memory-companion/domain/import'
import { purgeDeletedAccounts } from '@memory-companion/server/account/purgeDeletedAccounts'
import { runImportJob } from '@memory-companion/server/import/runImportJob'
import { getChunkKey, storeChunk } from '@memory-companion/server/import/uploadChunks'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { createPicture, createZip } from './importFixtures'
import { test } from './importTest'

const LEASE_DURATION_MS = 60_000
const NOTE = { 'a.txt': 'Spare key is in the shed' }
const TWO_PHOTO_NOTES = {
  'a.md': '![](a.png)',
  'a.png': await createPicture('png'),
  'b.md': '![](b.jpg)',
  'b.jpg': await createPicture(),
}
/** The note is in the first chunk, and the central directory in the third. */
const MULTI_CHUNK_FILES = {
  'notes.zip': await createZip({ ...NOTE, '.DS_Store': new Uint8Array(2 * IMPORT_CHUNK_BYTES) }),
}

async function listMediaFiles({ mediaDirectory }: Harness) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort()
}

/** Runs `action` before the first file of the second picture is written. */
function interceptSecondPicture({ services: { media } }: Harness, action: () => Promise<unknown>) {
  const writeFile = media.writeFile.bind(media)
  let writeCount = 0
  vi.spyOn(media, 'writeFile').mockImplementation(async (key, bytes) => {
    if (key.endsWith('full.jpg') && ++writeCount === 2) await action()
    await writeFile(key, bytes)
  })
}

test('a chunk whose response is lost is sent again', async ({ importer }) => {
  const removeInterceptor = importer.device.network.intercept(async (request, forward) => {
    const response = await forward()
    if (!request.url.endsWith('/chunks/1')) return response
    removeInterceptor()
    throw new TypeError('Network request failed')
  })

  const { memories } = await importer.importFiles(MULTI_CHUNK_FILES)

  expect(memories).toMatchObject([{ text: NOTE['a.txt'] }])
})

test('an incomplete upload has no preview', async ({ importer: { user } }) => {
  const { body: status } = await user.request('POST', '/v1/imports', {
    files: [{ name: 'a.txt', size: 4 }],
  })

  const { body } = await user.request('POST', `/v1/imports/${status.id}/preview`)

  expect(body.code).toBe('upload_incomplete')
})

test('an interrupted import resumes after its last commit', async ({ harness, importer }) => {
  interceptSecondPicture(harness, () => Promise.reject(new Error('Media store outage')))
  const interrupted = await importer.importFiles(TWO_PHOTO_NOTES)
  expect(interrupted).toMatchObject({ state: 'importing', processedItemCount: 1, itemCount: 2 })
  expect(harness.takeErrors()).not.toEqual([])

  await harness.advanceTime(LEASE_DURATION_MS)

  expect(await importer.runJobs()).toMatchObject({
    state: 'done',
    summary: { photoCount: 2, duplicateCount: 0, skipped: [] },
  })
})

test("an attempt that lost its lease keeps its successor's photo", async ({
  harness,
  importer,
}) => {
  const { db, media } = harness.services
  const { id } = await importer.previewFiles({
    'a.md': '![](a.jpg)',
    'a.jpg': await createPicture(),
  })
  await importer.device.imports.startImport(id)

  /** Resolves when the attempt has written both files, to a function that lets it commit. */
  function startBlockedAttempt() {
    return new Promise<() => Promise<void>>((resolveBlocked) => {
      async function writeFile(key: string, bytes: Uint8Array) {
        await media.writeFile(key, bytes)
        if (!key.endsWith('thumb.jpg')) return
        await new Promise<void>((unblock) =>
          resolveBlocked(() => {
            unblock()
            return completion
          }),
        )
      }
      const services = { ...harness.services, media: { ...media, writeFile } }
      const key = { userId: importer.user.id, id }
      const completion = runImportJob(services, key, new AbortController().signal)
    })
  }
  const finishFirstAttempt = await startBlockedAttempt()
  await db.updateTable('imports').set({ leaseExpiresAt: null }).execute()
  const finishSuccessor = await startBlockedAttempt()

  await finishFirstAttempt()
  await finishSuccessor()

  expect(await listMediaFiles(harness)).toEqual(['full.jpg', 'thumb.jpg'])
})

test('a media store outage is retried, not reported as a corrupt file', async ({
  harness,
  importer,
}) => {
  const { media } = harness.services
  const readFile = media.readFile.bind(media)
  const outage = vi
    .spyOn(media, 'readFile')
    .mockImplementation((key) =>
      key.endsWith('/0.bin') ? Promise.reject(new Error('Outage')) : readFile(key),
    )
  await importer.previewFiles(MULTI_CHUNK_FILES)
  expect(harness.takeErrors()).not.toEqual([])

  outage.mockRestore()
  await harness.advanceTime(LEASE_DURATION_MS)

  expect((await importer.runJobs()).summary).toMatchObject({ memoryCount: 1, skipped: [] })
})

test('an import fails after ten attempts without progress', async ({ harness, importer }) => {
  vi.spyOn(harness.services.media, 'readFile').mockRejectedValue(new Error('Outage'))
  await importer.uploadFiles(NOTE)

  for (let attempt = 1; attempt <= 10; attempt++) {
    await importer.runJobs()
    await harness.advanceTime(LEASE_DURATION_MS)
  }

  expect(await importer.runJobs()).toMatchObject({ state: 'failed', failure: 'server_error' })
  expect(harness.takeErrors()).not.toEqual([])
})

test('stopping an import keeps its committed memories and no other file', async ({
  harness,
  importer,
}) => {
  const { imports, memories } = importer.device
  const { id } = await importer.previewFiles(TWO_PHOTO_NOTES)
  interceptSecondPicture(harness, () => imports.discardImport(id))

  await imports.startImport(id)
  await harness.runUntilIdle()

  expect(await memories.countMemories()).toBe(1)
  expect(await listMediaFiles(harness)).toEqual(['full.jpg', 'thumb.jpg'])
})

test('deleting the account during an import leaves no file', async ({ harness, importer }) => {
  const { id } = await importer.previewFiles(TWO_PHOTO_NOTES)
  interceptSecondPicture(harness, () => importer.user.request('DELETE', '/v1/account'))

  await importer.device.imports.startImport(id)
  await harness.runUntilIdle()

  expect(await listMediaFiles(harness)).toEqual([])
})

test('a chunk that arrives during the purge of its account leaves no file', async ({ harness }) => {
  const { services } = harness
  const user = await harness.createUser()
  const files = [{ name: 'a.txt', size: 4 }]
  const { body: status } = await user.request('POST', '/v1/imports', { files })
  const key = { userId: user.id, id: status.id }
  await user.request('DELETE', '/v1/account')

  async function deleteDirectory(directoryKey: string) {
    await services.media.deleteDirectory(directoryKey)
    await Promise.allSettled([storeChunk(services, key, 0, Buffer.alloc(4))])
  }
  await purgeDeletedAccounts({ ...services, media: { ...services.media, deleteDirectory } })

  expect(await services.media.hasFile(getChunkKey(key, 0))).toBe(false)
})

test('the upload is deleted when the import is done', async ({ harness, importer }) => {
  await importer.importFiles(NOTE)

  expect(await listMediaFiles(harness)).toEqual([])
})

test('an import that is never started is deleted after 24 hours', async ({ harness, importer }) => {
  await importer.previewFiles(NOTE)
  expect(await listMediaFiles(harness)).toEqual(['0.bin'])

  await harness.advanceTime(24 * 3_600_000)
  await harness.runUntilIdle()

  expect(await listMediaFiles(harness)).toEqual([])
  expect(await importer.device.imports.getCurrentImport()).toBeNull()
})

test('each chunk postpones the expiry of its upload', async ({ harness, importer }) => {
  const files = [{ name: 'a.txt', size: 4 }]
  const { body: status } = await importer.user.request('POST', '/v1/imports', { files })
  await harness.advanceTime(23 * 3_600_000)

  await storeChunk(
    harness.services,
    { userId: importer.user.id, id: status.id },
    0,
    Buffer.alloc(4),
  )
  await harness.advanceTime(23 * 3_600_000)

  expect(await importer.runJobs()).toMatchObject({ state: 'uploading' })
})

test('a memory that the user deleted is not imported again', async ({ importer }) => {
  const first = await importer.importFiles(NOTE)
  await importer.device.memories.deleteMemory(first.memories[0]!.id)

  const { memories, summary } = await importer.importFiles(NOTE)

  expect(memories).toEqual([])
  expect(summary.skipped).toMatchObject([{ reason: 'deleted', names: ['a.txt'] }])
})

test('a note that occurs twice in one upload counts once', async ({ importer }) => {
  const { summary } = await importer.previewFiles({ ...NOTE, 'copy.zip': await createZip(NOTE) })

  expect(summary).toMatchObject({ memoryCount: 1, duplicateCount: 1 })
})

test('imported memories are queued as bulk work', async ({ harness, importer }) => {
  await importer.importFiles(NOTE)

  expect(await harness.services.db.selectFrom('memories').select('isBulk').execute()).toEqual([
    { isBulk: true },
  ])
})
