import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { createScenario } from './createScenario'

/** These fill the recent candidates, so an older memory is a candidate only if it matches. */
const RECENT_MEMORIES = { memoryCount: 10 }

function recordCandidates(harness: Harness) {
  const askSpy = vi.spyOn(harness.ai, 'ask')
  return () => askSpy.mock.lastCall?.[1] ?? []
}

test('the provider can answer from a memory found only by meaning', async ({ createHarness }) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, RECENT_MEMORIES)
  const id = await saveMemory()
  vi.spyOn(harness.ai, 'ask').mockResolvedValue({ answer: 'In the hall cupboard.', citedIds: [id] })

  expect(await askQuestion()).toMatchObject({ answerType: 'generated', citedMemoryIds: [id] })
})

test("a match by meaning does not change the engine's verdicts", async ({ createHarness }) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, RECENT_MEMORIES)
  const synonymId = await saveMemory()
  const keywordId = await saveMemory({
    text: 'Torch is in the shed',
    createdAt: '2026-01-01T00:00:00.000Z',
  })
  const getCandidates = recordCandidates(harness)

  await askQuestion()

  expect(getCandidates().slice(0, 2)).toMatchObject([
    { id: keywordId, relevance: 'answer' },
    { id: synonymId, relevance: 'related' },
  ])
})

test('a match by meaning displaces only the last of 30 keyword candidates', async ({
  createHarness,
}) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, {
    memoryCount: 35,
  })
  const getCandidates = recordCandidates(harness)
  await askQuestion('Where is the seeded torch?')
  const keywordIds = getCandidates().map(({ id }) => id)
  const synonymId = await saveMemory()

  await askQuestion('Where is the seeded torch?')

  expect(getCandidates().map(({ id }) => id)).toEqual([...keywordIds.slice(0, 29), synonymId])
})

test('a replaced match by meaning yields its replacement', async ({ createHarness }) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, RECENT_MEMORIES)
  const replacementId = await saveMemory({ text: 'Now in the car', replacesId: await saveMemory() })
  const getCandidates = recordCandidates(harness)

  await askQuestion()

  expect(getCandidates().slice(0, -RECENT_MEMORIES.memoryCount)).toMatchObject([
    { id: replacementId },
  ])
})

test('a match by meaning is not quoted if the provider fails', async ({ createHarness }) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, RECENT_MEMORIES)
  await saveMemory()
  harness.ai.setFailing(true)

  expect(await askQuestion()).toMatchObject({ answerType: 'notFound', citedMemoryIds: [] })
})

test('a match by meaning is not quoted instead of an unsupported reply', async ({
  createHarness,
}) => {
  const { harness, saveMemory, askQuestion } = await createScenario(createHarness, RECENT_MEMORIES)
  const id = await saveMemory()
  vi.spyOn(harness.ai, 'ask').mockResolvedValue({ answer: 'In locker 9981.', citedIds: [id] })

  expect(await askQuestion()).toMatchObject({ answerType: 'notFound', citedMemoryIds: [] })
})
