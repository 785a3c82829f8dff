import { randomUUID } from 'node:crypto'
import { SHORTLIST_SIZE } from '@memory-companion/server/embeddings/findSimilarMemories'
import { expect } from 'vitest'
import { test } from '../../harness/test'
import { createScenario, UNRELATED_TEXT } from './createScenario'

test.for([0, 0.9])(
  'only the synonym matches if unrelated texts score %d',
  async (baseSimilarity, { createHarness }) => {
    const { saveMemory, searchIds } = await createScenario(createHarness, { baseSimilarity })
    const id = await saveMemory()
    await saveMemory({ text: UNRELATED_TEXT })

    expect(await searchIds('torch')).toEqual([id])
  },
)

test('an unrelated query matches nothing', async ({ createHarness }) => {
  const { saveMemory, searchIds } = await createScenario(createHarness, { baseSimilarity: 0.9 })
  await saveMemory()

  expect(await searchIds('submarine')).toEqual([])
})

test('a keyword result precedes a match by meaning', async ({ createHarness }) => {
  const { saveMemory, searchIds } = await createScenario(createHarness)
  const synonymId = await saveMemory()
  const keywordId = await saveMemory({ text: 'Torch batteries are AA' })

  expect(await searchIds('torch')).toEqual([keywordId, synonymId])
})

test('matches by meaning stay within the limit', async ({ createHarness }) => {
  const { saveMemory, searchIds } = await createScenario(createHarness)
  await saveMemory()
  await saveMemory()

  expect(await searchIds('torch', { limit: 1 })).toHaveLength(1)
})

test('the match is found in a library larger than the shortlist', async ({ createHarness }) => {
  const { harness, saveMemory, searchIds } = await createScenario(createHarness, {
    memoryCount: SHORTLIST_SIZE + 20,
  })
  await harness.runUntilIdle()
  const id = await saveMemory()

  expect(await searchIds('torch')).toEqual([id])
})

test('the kind filter applies to matches by meaning', async ({ createHarness }) => {
  const { saveMemory, searchIds } = await createScenario(createHarness)
  await saveMemory({ kind: 'other' })
  const id = await saveMemory({ kind: 'place' })

  expect(await searchIds('torch', { kind: 'place' })).toEqual([id])
})

test('the collection filter applies to matches by meaning', async ({ createHarness }) => {
  const { user, saveMemory, searchIds } = await createScenario(createHarness)
  const collectionId = randomUUID()
  await user.pushMutation('collection.create', {
    id: collectionId,
    name: 'Camping',
    createdAt: '2026-01-01T00:00:00.000Z',
  })
  await saveMemory()
  const id = await saveMemory({ collectionId })

  expect(await searchIds('torch', { collectionId })).toEqual([id])
})

test('the date filter applies to matches by meaning', async ({ createHarness }) => {
  const { saveMemory, searchIds } = await createScenario(createHarness)
  await saveMemory({ createdAt: '2026-05-31T23:00:00.000Z' })
  const id = await saveMemory({ createdAt: '2026-06-01T01:00:00.000Z' })

  expect(await searchIds('torch', { fromDate: '2026-06-01' })).toEqual([id])
})

test("another user's memory never matches", async ({ createHarness }) => {
  const { harness, saveMemory, searchIds } = await createScenario(createHarness)
  await (await harness.createUser()).saveMemory({ text: 'Flashlight in the car' })
  const id = await saveMemory()

  expect(await searchIds('torch')).toEqual([id])
})

test.for(['', '4417'])(
  'the query "%s" has no letter and is not sent',
  async (query, { createHarness }) => {
    const { saveMemory, searchIds, listSentTexts } = await createScenario(createHarness)
    await saveMemory()

    await searchIds(query)

    expect(listSentTexts()).not.toContain(query)
  },
)
