import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'
import { readArchive, readZipEntries } from '../../harness/readArchive'
import { populateAccount } from '../account/populateAccount'
import { createZip } from './importFixtures'
import { createImporter, test } from './importTest'

async function downloadExport(user: TestUser) {
  const { body } = await user.request('GET', '/v1/account/export-link')
  return Buffer.from(await (await fetch(body.url)).arrayBuffer())
}

async function createExportFiles(harness: Harness) {
  const user = await harness.createUser()
  await populateAccount(harness, user)
  return Object.fromEntries(await readZipEntries(await downloadExport(user)))
}

test('a new account exports the same records and photo bytes that it imported', async ({
  harness,
  importer,
}) => {
  const source = await harness.createUser()
  const { memoryId } = await populateAccount(harness, source)
  await source.saveMemory({ photo: { color: 'red' }, takenAt: '2019-06-01T10:00:00' })
  await source.saveMemory({
    text: 'Shed padlock is now 9921',
    note: 'Changed after the move',
    placeName: 'Garden',
    personName: 'Noor',
    detail: 'Brass',
    lat: 38.7,
    lng: -9.1,
    kind: 'detail',
    tags: ['locks'],
    keepFromAi: true,
    replacesId: memoryId,
  })
  const createdAt = harness.clock.now().toISOString()
  const taskId = randomUUID()
  const schedule = { dueAt: '2027-01-31T08:00:00Z', repeat: 'monthly', timeZone: 'Europe/Lisbon' }
  await source.pushMutations([
    { type: 'reminder.create', args: { id: taskId, title: 'Buy oil', createdAt } },
    { type: 'reminder.complete', args: { id: taskId } },
    { type: 'reminder.create', args: { id: randomUUID(), title: 'Rent', createdAt, ...schedule } },
  ])
  await harness.runUntilIdle()
  const archive = await downloadExport(source)

  const { summary, memories } = await importer.importFiles({ 'export.zip': archive })

  const expected = await readArchive(archive)
  const actual = await readArchive(await downloadExport(importer.user))
  for (const { files } of [expected, actual]) files.delete('manifest.json')
  expect({ ...actual, manifest: null }).toEqual({ ...expected, manifest: null })
  expect(summary).toEqual({
    memoryCount: 3,
    photoCount: 2,
    collectionCount: 1,
    reminderCount: 3,
    questionCount: 1,
    duplicateCount: 0,
    skipped: [],
  })
  expect(memories.map(({ aiState }) => aiState)).toEqual(['done', 'done', 'done'])
  expect(await importer.device.photos.getPhotoUri(memoryId, 'thumb')).not.toBeNull()
})

test("an account's own export does not overwrite a later edit", async ({ harness, importer }) => {
  const { memoryId } = await populateAccount(harness, importer.user)
  const archive = await downloadExport(importer.user)
  await importer.user.pushMutation('memory.edit', { id: memoryId, changes: { text: 'Edited' } })

  const { summary, memories } = await importer.importFiles({ 'export.zip': archive })

  expect(memories).toMatchObject([{ text: 'Edited' }])
  expect(summary).toMatchObject({ duplicateCount: 1, collectionCount: 0, reminderCount: 0 })
})

test('an export that was extracted and zipped again on macOS imports', async ({
  harness,
  importer,
}) => {
  const entries = Object.entries(await createExportFiles(harness)).flatMap(([path, bytes]) => [
    [`export/${path}`, bytes],
    [`__MACOSX/export/${path}`, 'AppleDouble'],
  ])

  const { summary } = await importer.importFiles({
    'Archive.zip': await createZip(Object.fromEntries(entries)),
  })

  expect(summary).toMatchObject({ memoryCount: 1, photoCount: 1, reminderCount: 1, skipped: [] })
})

test('an invalid record is named, and the others are imported', async ({ harness, importer }) => {
  const files = await createExportFiles(harness)
  const [memory] = JSON.parse(String(files['data/memories-0001.json']))
  const records = [{ ...memory, id: randomUUID(), text: 'NUL \0' }, memory]
  const archive = await createZip({ ...files, 'data/memories-0001.json': JSON.stringify(records) })

  const { summary } = await importer.importFiles({ 'export.zip': archive })

  expect(summary.memoryCount).toBe(1)
  expect(summary.skipped).toMatchObject([{ reason: 'corrupt', names: ['memories-0001.json #1'] }])
})

test('an answer whose source has no room is imported with it later', async ({ harness }) => {
  const files = { 'export.zip': await createZip(await createExportFiles(harness)) }
  const importer = await createImporter(harness, { memoryCount: 100 })
  const { summary } = await importer.importFiles(files)
  await harness.services.db.updateTable('users').set({ plan: 'paid' }).execute()

  await importer.importFiles(files)

  expect(summary.skipped).toMatchObject([
    { reason: 'plan_limit', names: ['Shed padlock is 4417', 'What is the shed padlock?'] },
  ])
  expect((await importer.user.pullAll()).questions).toMatchObject([
    { answer: expect.stringContaining('4417') },
  ])
})

test('an answer whose source the account has deleted is redacted', async ({
  harness,
  importer,
}) => {
  const files = await createExportFiles(harness)
  const [{ id }] = JSON.parse(String(files['data/memories-0001.json']))
  await importer.user.saveMemory({ id, text: 'Shed padlock is 4417' })
  await importer.user.pushMutation('memory.delete', { id })

  await importer.importFiles({ 'export.zip': await createZip(files) })

  expect((await importer.user.pullAll()).questions).toMatchObject([{ answerType: 'redacted' }])
})

test('an export of a later format version is reported as such', async ({ importer }) => {
  const manifest = JSON.stringify({ format: 'memory-companion-export', version: 2 })

  const { summary } = await importer.previewFiles({
    'export.zip': await createZip({ 'manifest.json': manifest }),
  })

  expect(summary.skipped).toMatchObject([{ reason: 'newer_export' }])
})
