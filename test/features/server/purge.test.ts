import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import { createMemorySnapshot } from '@memory-companion/domain/recovery'
import { sql } from 'kysely'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { createJpeg, savePhotoMemory, startUpload, uploadFile } from './support/mediaRequests'
import { buildCapture, pullMemory, pullPage } from './support/syncRequests'

async function listStoredVariants({ services }: Harness, userId: string, memoryId: string) {
  const variants = []
  for (const variant of ['full', 'thumb']) {
    if (await services.media.hasFile(`users/${userId}/${memoryId}/${variant}.jpg`)) {
      variants.push(variant)
    }
  }
  return variants
}

async function listTablesContaining({ services }: Harness, text: string) {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where case when schemaname in ('public', 'graphile_worker') then
      query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text
    end ilike ${`%${text}%`}`.execute(services.db)
  return rows.map((row) => row.tablename)
}

async function runPurge(harness: Harness, delayMs = PURGE_DELAY_MS) {
  await harness.advanceTime(delayMs)
  await harness.runUntilIdle()
}

test('the purge deletes the files of the deleted memory only', async ({ harness }) => {
  const user = await harness.createUser()
  const deletedId = await savePhotoMemory(user)
  const keptId = await savePhotoMemory(user)
  await user.pushMutation('memory.delete', { id: deletedId })

  await runPurge(harness)

  expect(await listStoredVariants(harness, user.id, deletedId)).toEqual([])
  expect(await listStoredVariants(harness, user.id, keptId)).toEqual(['full', 'thumb'])
})

test("no table holds the memory's content after the purge", async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Shed padlock', note: 'padlock', tags: ['padlock'] })
  await harness.runUntilIdle()
  await user.pushMutation('memory.delete', { id })
  expect(await listTablesContaining(harness, 'padlock')).toContain('memories')

  await runPurge(harness)

  expect(await listTablesContaining(harness, 'padlock')).toEqual([])
})

test('the tombstone reaches the next pull', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })
  const { cursor } = await pullPage(user)

  await runPurge(harness)

  expect((await pullPage(user, cursor)).memories).toMatchObject([
    { id, isPurged: true, text: null },
  ])
})

test('a memory restored just before the purge keeps its content and files', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await savePhotoMemory(user, { text: 'Router label' })
  await user.pushMutation('memory.delete', { id })
  await runPurge(harness, PURGE_DELAY_MS - 1)

  await user.pushMutation('memory.restore', { id })
  await runPurge(harness)

  expect(await pullMemory(user, id)).toMatchObject({ text: 'Router label', deletedAt: null })
  expect(await listStoredVariants(harness, user.id, id)).toEqual(['full', 'thumb'])
})

test('a purged memory cannot be restored', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })
  await runPurge(harness)

  expect((await user.pushMutation('memory.restore', { id })).error).toBe('memory_deleted')
})

test('a failed file deletion is repeated by the next purge', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await savePhotoMemory(user)
  await user.pushMutation('memory.delete', { id })
  vi.spyOn(harness.services.media, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'))

  await runPurge(harness)
  await runPurge(harness, 60_000)

  expect(await listStoredVariants(harness, user.id, id)).toEqual([])
})

test('an upload that completes after the purge leaves no file', async ({ harness }) => {
  const user = await harness.createUser()
  const { memoryId, full } = await startUpload(user)
  const { media } = harness.services
  vi.spyOn(media, 'writeFile').mockImplementationOnce(async (key, bytes) => {
    await user.pushMutation('memory.delete', { id: memoryId })
    await runPurge(harness)
    await media.writeFile(key, bytes)
  })

  const response = await uploadFile(full, await createJpeg())

  expect(response.status).toBe(410)
  expect(await listStoredVariants(harness, user.id, memoryId)).toEqual([])
})

test('a memory that is recovered during its purge is purged after its next deletion', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Shed padlock' })
  const memory = await pullMemory(user, id)
  const { version } = await user.pushMutation('memory.delete', { id })
  vi.spyOn(harness.services.media, 'deleteDirectory').mockImplementationOnce(async () => {
    await user.pushMutation('memory.recover', createMemorySnapshot(memory, version))
  })
  await runPurge(harness)
  expect(await pullMemory(user, id)).toMatchObject({ text: 'Shed padlock', deletedAt: null })

  await user.pushMutation('memory.delete', { id })
  await runPurge(harness)

  expect(await listTablesContaining(harness, 'padlock')).toEqual([])
})
