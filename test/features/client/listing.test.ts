import { expect } from 'vitest'
import { test } from '../../harness/test'

test('memories are filtered by kind, collection and photo', async ({ harness }) => {
  const { memories, collections } = await (await harness.createUser()).createDevice()
  const collectionId = await collections.createCollection('Garage')
  const place = await memories.saveMemory({ text: 'Level 3', kind: 'place' })
  const collected = await memories.saveMemory({ text: 'Remote', collectionId })
  const photo = await memories.saveMemory({ photo: await harness.createPhoto() })

  expect(await memories.listMemories({ kind: 'place' })).toMatchObject([{ id: place.id }])
  expect(await memories.listMemories({ collectionId })).toMatchObject([{ id: collected.id }])
  expect(await memories.listMemories({ hasPhoto: true })).toMatchObject([{ id: photo.id }])
})

test('pages neither repeat nor skip memories with the same createdAt', async ({ harness }) => {
  const { memories } = await (await harness.createUser()).createDevice()
  for (const text of ['First', 'Second', 'Third']) await memories.saveMemory({ text })

  const firstPage = await memories.listMemories({ limit: 2 })
  const secondPage = await memories.listMemories({ limit: 2, before: firstPage.at(-1) })

  expect(secondPage).toHaveLength(1)
  expect([...firstPage, ...secondPage]).toEqual(await memories.listMemories())
})
