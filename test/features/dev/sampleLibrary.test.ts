import { loadSampleLibrary } from '@memory-companion/dev/samples/loadSampleLibrary'
import {
  SAMPLE_COLLECTION_NAMES,
  SAMPLE_MEMORIES,
} from '@memory-companion/dev/samples/sampleMemories'
import { expect } from 'vitest'
import type { TestUser } from '../../harness/createTestUser'
import { test as harnessTest } from '../../harness/test'

const test = harnessTest.extend<{ user: TestUser }>({
  user: async ({ harness }, use) => {
    const user = await harness.createUser()
    await loadSampleLibrary(user, harness.clock.now())
    await use(user)
  },
})

test('every sample is saved, uploaded and organized', async ({ harness, user }) => {
  await harness.runUntilIdle()

  const { memories } = await user.pullAll()
  const expectedPhotoCount = SAMPLE_MEMORIES.filter((sample) => sample.picture).length
  expect(memories.filter((memory) => memory.aiState === 'done')).toHaveLength(
    SAMPLE_MEMORIES.length,
  )
  expect(memories.filter((memory) => memory.photoKey)).toHaveLength(expectedPhotoCount)
})

test('a second load restores only the deleted samples', async ({ harness, user }) => {
  const [memory] = (await user.pullAll()).memories
  await user.pushMutation('memory.delete', { id: memory?.id })

  const result = await loadSampleLibrary(user, harness.clock.now())

  expect(result.addedCount).toBe(1)
  expect((await user.pullAll()).collections).toHaveLength(SAMPLE_COLLECTION_NAMES.length)
})

test('the question that the dev console suggests has an answer', async ({ user }) => {
  const { body } = await user.request('POST', '/v1/ask', { text: 'Where are the passports?' })

  expect(body.answer).toContain('fire safe')
})
