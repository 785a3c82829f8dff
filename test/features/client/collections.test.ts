import { expect } from 'vitest'
import { test } from '../../harness/test'

test('collections sync with their names, counts and covers', async ({ harness }) => {
  const user = await harness.createUser()
  const [phone, tablet] = [await user.createDevice(), await user.createDevice()]
  const collectionId = await phone.collections.createCollection('Garage')
  await phone.collections.createCollection('attic')
  await phone.collections.renameCollection(collectionId, 'Shed')
  const { id } = await phone.memories.saveMemory({
    collectionId,
    photo: await harness.createPhoto(),
  })
  await phone.memories.saveMemory({ collectionId, text: 'Padlock is 4417' })

  await harness.runUntilIdle()

  expect(await tablet.collections.listCollections()).toMatchObject([
    { name: 'attic', memoryCount: 0, coverMemoryId: null },
    { name: 'Shed', memoryCount: 2, coverMemoryId: id },
  ])
})

test('deleting a collection keeps its memories, before and after sync', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  const collectionId = await phone.collections.createCollection('Garage')
  const { id } = await phone.memories.saveMemory({ collectionId, text: 'Remote in the drawer' })
  await harness.runUntilIdle()

  await phone.collections.deleteCollection(collectionId)
  expect(await phone.memories.listMemories()).toMatchObject([{ id, collectionId: null }])
  await harness.runUntilIdle()

  expect(await phone.memories.listMemories()).toMatchObject([{ id, collectionId: null }])
  expect(await phone.collections.listCollections()).toEqual([])
})

test('a capture into a collection deleted elsewhere is saved without it', async ({ harness }) => {
  const user = await harness.createUser()
  const phone = await user.createDevice()
  const collectionId = await phone.collections.createCollection('Garage')
  await harness.runUntilIdle()
  await user.pushMutation('collection.delete', { id: collectionId })

  const { id } = await phone.memories.saveMemory({ collectionId, text: 'Remote in the drawer' })
  await harness.runUntilIdle()

  expect((await user.pullAll()).memories).toMatchObject([{ id, collectionId: null }])
})

test('a blank collection name is rejected', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()

  await expect(phone.collections.createCollection(' ')).rejects.toMatchObject({
    code: 'invalid_input',
  })
})
