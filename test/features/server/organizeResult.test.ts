import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { downloadFile, getLinks, savePhotoMemory } from './support/mediaRequests'
import { buildCapture, pullMemory } from './support/syncRequests'

function mockReply(harness: Harness, fields: object = {}) {
  const reply = { summary: 'Remote in the drawer', tags: ['remote'], kind: 'storedItem', ...fields }
  return vi.spyOn(harness.ai, 'organize').mockResolvedValue(reply)
}

test('a text memory reaches done with the summary, tags and kind of the model', async ({
  harness,
}) => {
  const user = await harness.createUser()
  mockReply(harness)

  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({
    aiState: 'done',
    aiSummary: 'Remote in the drawer',
    tags: ['remote'],
    kind: 'storedItem',
  })
})

test('a photo memory stays pending until its upload is confirmed', async ({ harness }) => {
  const user = await harness.createUser()

  const id = await user.saveMemory({ hasPhoto: true })
  await harness.runUntilIdle()

  expect((await pullMemory(user, id)).aiState).toBe('pending')
})

test('the provider receives the stored photo', async ({ harness }) => {
  const user = await harness.createUser()
  const organize = mockReply(harness)

  const id = await savePhotoMemory(user)
  await harness.runUntilIdle()

  const { full } = await getLinks(user, 'download', id)
  expect(organize.mock.lastCall?.[0]).toEqual(await downloadFile(full))
})

test("the provider receives the account's language and local date", async ({ harness }) => {
  await harness.setTime('2040-03-01T23:30:00Z')
  const user = await harness.createUser({ language: 'es', timeZone: 'Europe/Madrid' })
  const organize = mockReply(harness)

  await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  expect(organize.mock.lastCall?.[1]).toMatchObject({ language: 'es', today: '2040-03-02' })
})

test("the library's spelling replaces the model's variants of a tag", async ({ harness }) => {
  const user = await harness.createUser()
  mockReply(harness, { tags: [] })
  await user.saveMemory(buildCapture({ tags: ['receipt', 'car key', 'glass'] }))
  await harness.runUntilIdle()
  mockReply(harness, { tags: ['Receipts', '#receipt', 'car-keys', 'Car_Key', 'glasses'] })

  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  expect((await pullMemory(user, id)).tags).toEqual(['receipt', 'car key', 'glasses'])
})

test('a reply with 70 tags and an unknown kind gives ten valid tags and a valid kind', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const invalidTags = ['', ' ', '---', 'x'.repeat(200), 'nul\0', null]
  const validTags = Array.from({ length: 64 }, (_, index) => `tag ${index}`)
  mockReply(harness, { tags: [...invalidTags, ...validTags], kind: 'gadget' })

  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  const expected = { aiState: 'done', kind: 'note', tags: validTags.slice(0, 10) }
  expect(await pullMemory(user, id)).toMatchObject(expected)
})

test('a summary is truncated and stripped of unstorable characters', async ({ harness }) => {
  const user = await harness.createUser()
  mockReply(harness, { summary: `\0${'🔑'.repeat(500)}` })

  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  expect((await pullMemory(user, id)).aiSummary).toBe('🔑'.repeat(149))
})

test("AI does not overwrite the user's tags or kind", async ({ harness }) => {
  const user = await harness.createUser()
  const userFields = { tags: [...'abcdefghij'], kind: 'product' }
  mockReply(harness)

  const id = await user.saveMemory(buildCapture(userFields))
  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ ...userFields, aiState: 'done' })
})

test('AI does not restore a tag that the user removed', async ({ harness }) => {
  const user = await harness.createUser()
  mockReply(harness, { tags: ['remote'] })
  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()
  mockReply(harness, { tags: ['Remotes', 'car'] })

  await user.pushMutation('memory.edit', {
    id,
    changes: { text: 'Remote in the car' },
    removeTags: ['remote'],
  })
  await harness.runUntilIdle()

  expect((await pullMemory(user, id)).tags).toEqual(['car'])
})

test('a keepFromAi memory reaches done without a provider call', async ({ harness }) => {
  const user = await harness.createUser()
  const organize = mockReply(harness)

  const id = await savePhotoMemory(user, { keepFromAi: true })
  await harness.runUntilIdle()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', aiSummary: null })
  expect(organize).not.toHaveBeenCalled()
})

test('the tags of keepFromAi and deleted memories do not reach the provider', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const organize = mockReply(harness)
  await user.saveMemory(buildCapture({ keepFromAi: true, tags: ['diagnosis'] }))
  await user.pushMutation('memory.delete', {
    id: await user.saveMemory(buildCapture({ tags: ['padlock'] })),
  })

  await user.saveMemory(buildCapture({ tags: ['garage'] }))
  await harness.runUntilIdle()

  expect(organize.mock.calls.map(([, context]) => context.existingTags)).toEqual([['garage']])
})
