import { randomUUID } from 'node:crypto'
import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'

/** Saves a collection, an organized photo memory in it, its reminder and a question about it. */
export async function populateAccount(harness: Harness, user: TestUser) {
  const createdAt = harness.clock.now().toISOString()
  const collectionId = randomUUID()
  await user.pushMutation('collection.create', { id: collectionId, name: 'Shed', createdAt })
  const memoryId = await user.saveMemory({ text: 'Shed padlock is 4417', collectionId, photo: {} })
  await user.pushMutation('reminder.create', {
    id: randomUUID(),
    title: 'Oil the padlock',
    dueAt: '2099-01-01T09:00:00Z',
    memoryId,
    createdAt,
  })
  await harness.runUntilIdle()
  await user.request('POST', '/v1/ask', { text: 'What is the shed padlock?' })
  return { collectionId, memoryId }
}
