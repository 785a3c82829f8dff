import { PURGE_DELAY_MS } from '@memory-companion/domain/limits'
import { MAX_BATCH_SIZE } from '@memory-companion/server/embeddings/embeddingLease'
import { embedPendingMemories } from '@memory-companion/server/embeddings/embedPendingMemories'
import { expect } from 'vitest'
import { test } from '../../harness/test'
import { createScenario, TEXT, UNRELATED_TEXT } from './createScenario'

test('an edited memory is found by its new meaning', async ({ createHarness }) => {
  const { harness, user, saveMemory, searchIds } = await createScenario(createHarness)
  const id = await saveMemory({ text: UNRELATED_TEXT })

  await user.pushMutation('memory.edit', { id, changes: { text: TEXT } })
  await harness.runUntilIdle()

  expect(await searchIds('torch')).toEqual([id])
})

test('an edit deletes the stale vector immediately', async ({ createHarness }) => {
  const { user, saveMemory, listVectors } = await createScenario(createHarness)
  const id = await saveMemory()

  await user.pushMutation('memory.edit', { id, changes: { text: UNRELATED_TEXT } })

  expect(await listVectors()).toEqual([])
})

test('an edit during the request discards its result', async ({ createHarness }) => {
  const { harness, user, searchIds, interceptNextRequest } = await createScenario(createHarness)
  const id = await user.saveMemory({ text: TEXT })
  interceptNextRequest(() =>
    user.pushMutation('memory.edit', { id, changes: { text: UNRELATED_TEXT } }),
  )

  await embedPendingMemories(harness.services)

  expect(await searchIds('torch')).toEqual([])
})

test('an edit that changes no text sends nothing', async ({ createHarness }) => {
  const { harness, user, saveMemory, embedTexts } = await createScenario(createHarness)
  const id = await saveMemory()
  embedTexts.mockClear()

  await user.pushMutation('memory.edit', { id, changes: { kind: 'place' } })
  await harness.runUntilIdle()

  expect(embedTexts).not.toHaveBeenCalled()
})

test('deleting a memory deletes its vector immediately', async ({ createHarness }) => {
  const { user, saveMemory, listVectors } = await createScenario(createHarness)

  await user.pushMutation('memory.delete', { id: await saveMemory() })

  expect(await listVectors()).toEqual([])
})

test('a purged memory has no vector', async ({ createHarness }) => {
  const { harness, user, saveMemory, listVectors } = await createScenario(createHarness)
  await user.pushMutation('memory.delete', { id: await saveMemory() })

  await harness.advanceTime(PURGE_DELAY_MS)
  await harness.runUntilIdle()

  expect(await listVectors()).toEqual([])
})

test('a restored memory is embedded again', async ({ createHarness }) => {
  const { harness, user, saveMemory, searchIds } = await createScenario(createHarness)
  const id = await saveMemory()
  await user.pushMutation('memory.delete', { id })
  await harness.runUntilIdle()

  await user.pushMutation('memory.restore', { id })
  await harness.runUntilIdle()

  expect(await searchIds('torch')).toEqual([id])
})

test('deleting the account deletes its vectors', async ({ createHarness }) => {
  const { harness, user, saveMemory, listVectors } = await createScenario(createHarness)
  await saveMemory()

  await user.request('DELETE', '/v1/account')
  await harness.runUntilIdle()

  expect(await listVectors()).toEqual([])
})

test("another model's vectors never match", async ({ createHarness }) => {
  const { provider, saveMemory, searchIds } = await createScenario(createHarness)
  await saveMemory()

  provider.model = 'second-model'

  expect(await searchIds('torch')).toEqual([])
})

test('a change of model replaces the vectors', async ({ createHarness }) => {
  const { harness, provider, saveMemory, listVectors } = await createScenario(createHarness)
  const memoryId = await saveMemory()

  provider.model = 'second-model'
  await harness.runUntilIdle()

  expect(await listVectors()).toEqual([{ memoryId, model: 'second-model' }])
})

test('a library is embedded in batches', async ({ createHarness }) => {
  const { harness, embedTexts } = await createScenario(createHarness, {
    memoryCount: MAX_BATCH_SIZE + 3,
  })

  await harness.runUntilIdle()

  const batches = embedTexts.mock.calls.filter(([texts]) => texts[0]?.startsWith('Seeded'))
  expect(batches.map(([texts]) => texts.length)).toEqual([MAX_BATCH_SIZE, 3])
})

test('concurrent workers send each memory once', async ({ createHarness }) => {
  const { harness, listSentTexts } = await createScenario(createHarness, { memoryCount: 5 })

  await Promise.all([
    embedPendingMemories(harness.services),
    embedPendingMemories(harness.services),
  ])

  expect(listSentTexts()).toHaveLength(5)
})
