import { expect } from 'vitest'
import { test } from '../../harness/test'

test('a second rejected edit keeps the text of the first', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Passport' })
  const phone = await user.createDevice()

  for (const note of ['In the desk', 'Expires in May']) {
    await phone.memories.editMemory({ id, changes: { note } })
    await user.pushMutation('memory.delete', { id })
    await phone.sync.syncNow()
    await user.pushMutation('memory.restore', { id })
    await phone.sync.syncNow()
  }

  expect(await phone.drafts.getDraft(id)).toMatchObject({ note: 'In the desk\nExpires in May' })
})

test('a batch photo that is rejected while the user edits it stays with the typed text', async ({
  harness,
}) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const phone = await user.createDevice()
  const source = { uri: (await harness.createPhoto()).fullUri, name: 'lamp.jpg' }
  const batchId = await phone.photoBatches.createBatch([source], {})
  await phone.photoBatches.storeSources(batchId)
  await phone.photoBatches.startBatch(batchId, {})
  await phone.photoBatches.savePendingPhotos(() => harness.createPhoto())
  const { id } = (await phone.memories.listMemories({ hasPhoto: true }))[0]!
  await user.saveMemory({ text: 'Reaches the limit' })
  await phone.sync.syncNow()

  const edit = phone.memories.editMemory({ id, changes: { text: 'Hall lamp' } })

  await expect(edit).rejects.toMatchObject({ code: 'not_found' })
  expect(await phone.drafts.getDraft(id)).toMatchObject({ text: 'Hall lamp', hasPhoto: true })
  expect(await phone.photoBatches.listPreviewUris(batchId, 1)).toEqual([])
})
