import { randomUUID } from 'node:crypto'
import type { MemoryFilter } from '@memory-companion/client/library'
import { MAX_LOGGED_CHANGE_COUNT } from '@memory-companion/client/memories/memoryChangeLog'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

/** The library has the notes 2025, 2023 and 2021, and the list has read the first two. */
async function createPartlyReadList(harness: Harness, filter: MemoryFilter = {}) {
  const user = await harness.createUser({ plan: 'paid' })
  const saveNote = (year: string) =>
    user.saveMemory({ text: year, kind: 'note', createdAt: `${year}-01-01T00:00:00Z` })
  await saveNote('2021')
  await saveNote('2023')
  const newestId = await saveNote('2025')
  const phone = await user.createDevice()
  const list = phone.memories.createMemoryList(filter)
  const initialMemories = await list.readMemories(2)
  const readTexts = async (count: number) =>
    (await list.readMemories(count)).map(({ text }) => text)
  return { user, phone, list, newestId, initialMemories, saveNote, readTexts }
}

test('an edit replaces only the edited memory', async ({ harness }) => {
  const { phone, list, newestId, initialMemories } = await createPartlyReadList(harness)

  await phone.memories.editMemory({ id: newestId, changes: { text: 'Edited' } })

  const [edited, unchanged] = await list.readMemories(2)
  expect(edited?.text).toBe('Edited')
  expect(unchanged).toBe(initialMemories[1])
})

test('pulled memories are ordered by date, inside and beyond the read part', async ({
  harness,
}) => {
  const { phone, saveNote, readTexts } = await createPartlyReadList(harness)

  for (const year of ['2020', '2024', '2026']) await saveNote(year)
  await phone.sync.syncNow()

  expect(await readTexts(10)).toEqual(['2026', '2025', '2024', '2023', '2021', '2020'])
})

test('an older memory fills the list after a deletion', async ({ harness }) => {
  const { phone, newestId, readTexts } = await createPartlyReadList(harness)

  await phone.memories.deleteMemory(newestId)

  expect(await readTexts(2)).toEqual(['2023', '2021'])
})

test('a memory that no longer matches the filter is removed', async ({ harness }) => {
  const { phone, newestId, readTexts } = await createPartlyReadList(harness, { kind: 'note' })

  await phone.memories.editMemory({ id: newestId, changes: { kind: 'place' } })

  expect(await readTexts(2)).toEqual(['2023', '2021'])
})

test('deleting a collection updates its listed memories', async ({ harness }) => {
  const { phone, list, newestId } = await createPartlyReadList(harness)
  const collectionId = await phone.collections.createCollection('Garage')
  await phone.memories.editMemory({ id: newestId, changes: { collectionId } })
  await list.readMemories(1)

  await phone.collections.deleteCollection(collectionId)

  expect(await list.readMemories(1)).toMatchObject([{ collectionId: null }])
})

test('an upload updates the state of its listed memory', async ({ harness }) => {
  const { phone, list } = await createPartlyReadList(harness)
  await phone.memories.saveMemory({ photo: await harness.createPhoto() })
  await phone.sync.pushPending()
  await list.readMemories(1)

  await phone.sync.uploadPendingPhotos()

  expect(await list.readMemories(1)).toMatchObject([{ aiState: 'processing' }])
})

test('a change that the log has dropped is still applied', async ({ harness }) => {
  const { user, phone, newestId, readTexts } = await createPartlyReadList(harness)
  await phone.memories.editMemory({ id: newestId, changes: { text: 'Edited' } })
  await phone.sync.syncNow()

  await user.pushMutations(
    Array.from({ length: MAX_LOGGED_CHANGE_COUNT }, () => ({
      type: 'memory.create',
      args: { id: randomUUID(), text: 'Old', createdAt: '2019-01-01T00:00:00Z' },
    })),
  )
  await phone.sync.syncNow()

  expect(await readTexts(2)).toEqual(['Edited', '2023'])
})
