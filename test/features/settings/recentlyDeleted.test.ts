import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import { expect } from 'vitest'
import { test } from '../../harness/test'

test('deleted memories are listed on every device, latest deletion first', async ({ harness }) => {
  const user = await harness.createUser()
  const firstId = await user.saveMemory({ text: 'Tent pegs in the loft' })
  const secondId = await user.saveMemory({ text: 'Passport in the desk' })
  await user.saveMemory({ text: 'Remote in the drawer' })
  await user.pushMutation('memory.delete', { id: secondId })
  await harness.advanceTime(60_000)
  await user.pushMutation('memory.delete', { id: firstId })

  const phone = await user.createDevice()

  expect(await phone.memories.listDeletedMemories()).toMatchObject([
    { id: firstId },
    { id: secondId },
  ])
})

test('a deleted memory keeps its thumbnail on the device', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ photo: {} })
  const phone = await user.createDevice()

  await phone.memories.deleteMemory(id)
  await harness.runUntilIdle()

  expect(await phone.photos.getPhotoUri(id, 'thumb')).not.toBeNull()
})

test('a memory restored just before the purge keeps its photo', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ photo: {} })
  await user.pushMutation('memory.delete', { id })
  const phone = await user.createDevice()
  await harness.advanceTime(PURGE_DELAY_MS - 1000)
  await harness.runUntilIdle()

  await phone.memories.restoreMemory(id)
  await harness.runUntilIdle()

  expect(await phone.memories.listDeletedMemories()).toEqual([])
  expect(await phone.photos.getPhotoUri(id, 'full')).not.toBeNull()
})

test('the purge removes a memory from the list', async ({ harness }) => {
  const user = await harness.createUser()
  await user.pushMutation('memory.delete', { id: await user.saveMemory({ text: 'Tent pegs' }) })
  const phone = await user.createDevice()

  await harness.advanceTime(PURGE_DELAY_MS)
  await harness.runUntilIdle()

  expect(await phone.memories.listDeletedMemories()).toEqual([])
})
