import { randomUUID } from 'node:crypto'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'

const PADLOCK_TEXT = 'Shed padlock is 4417'
const QUOTED = { answer: PADLOCK_TEXT, answerType: 'quoted' }
const NOT_FOUND = {
  answer: "I couldn't find a saved memory about that.",
  answerType: 'notFound',
  citedMemoryIds: [],
}

async function createPadlockAccount(harness: Harness, { keepFromAi = false } = {}) {
  const user = await harness.createUser()
  const memoryId = await user.saveMemory({ text: PADLOCK_TEXT, keepFromAi })
  const askQuestion = async (text = 'What is the shed padlock code?') =>
    (await user.request('POST', '/v1/ask', { text })).body
  return { user, memoryId, askQuestion, askSpy: vi.spyOn(harness.ai, 'ask') }
}

test("the provider receives the question with each candidate's summary and context", async ({
  harness,
}) => {
  const user = await harness.createUser()
  const context = { note: 'Side door', placeName: 'Garden', personName: 'Ilse', detail: 'Brass' }
  vi.spyOn(harness.ai, 'organize').mockResolvedValue({ summary: 'Lock code', tags: ['shed'] })
  const askSpy = vi.spyOn(harness.ai, 'ask')
  const id = await user.saveMemory({ text: PADLOCK_TEXT, ...context })
  await harness.runUntilIdle()

  await user.request('POST', '/v1/ask', { text: 'What is the padlock code?' })

  expect(askSpy.mock.lastCall?.slice(0, 2)).toMatchObject([
    { text: 'What is the padlock code?' },
    [{ id, text: PADLOCK_TEXT, aiSummary: 'Lock code', tags: ['shed'], ...context }],
  ])
})

test('cited ids outside the candidates are dropped', async ({ harness }) => {
  const { memoryId, askQuestion, askSpy } = await createPadlockAccount(harness)
  const otherUserMemoryId = await (await harness.createUser()).saveMemory({ text: PADLOCK_TEXT })
  askSpy.mockResolvedValue({
    answer: 'It is 4417.',
    citedIds: [otherUserMemoryId, 7, memoryId, memoryId],
  })

  expect(await askQuestion()).toMatchObject({
    answer: 'It is 4417.',
    answerType: 'generated',
    citedMemoryIds: [memoryId],
  })
})

test('a reply without a valid citation becomes not-found', async ({ harness }) => {
  const { askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockResolvedValue({ answer: 'It is 4417.', citedIds: [randomUUID()] })

  expect(await askQuestion()).toMatchObject(NOT_FOUND)
})

test("not-found is in the account's language", async ({ harness }) => {
  const user = await harness.createUser({ language: 'es' })

  const { body } = await user.request('POST', '/v1/ask', { text: '¿Dónde está el saxofón?' })

  expect(body.answer).toMatch(/^No .*encontr/)
})

test('a reply with a code that no source has is replaced by a quote', async ({ harness }) => {
  const { memoryId, askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockResolvedValue({ answer: 'It is 4471.', citedIds: [memoryId] })

  expect(await askQuestion()).toMatchObject(QUOTED)
})

test('a reply that cites a replaced memory becomes a quote of the replacement', async ({
  harness,
}) => {
  const { user, memoryId, askQuestion, askSpy } = await createPadlockAccount(harness)
  await user.saveMemory({ text: 'Now 9026', replacesId: memoryId })
  askSpy.mockResolvedValue({ answer: 'It is 4417.', citedIds: [memoryId] })

  expect(await askQuestion()).toMatchObject({ answer: 'Now 9026', earlierMemoryIds: [memoryId] })
})

test('a provider failure gives a quote and is not charged', async ({ harness }) => {
  const { user, askQuestion } = await createPadlockAccount(harness)
  harness.ai.setFailing(true)

  expect(await askQuestion()).toMatchObject(QUOTED)
  expect((await user.pullAll()).account.questionsToday).toBe(0)
})

test("a provider's error message is not logged", async ({ harness }) => {
  const { askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockRejectedValue(new Error(PADLOCK_TEXT))

  await askQuestion()

  expect(JSON.stringify(harness.logLines)).toContain('AiProvider.ask failed')
  expect(JSON.stringify(harness.logLines)).not.toContain('padlock')
})

test('a malformed reply gives a quote', async ({ harness }) => {
  const { askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockResolvedValue('It is 4417.')

  expect(await askQuestion()).toMatchObject(QUOTED)
})

test('the provider is aborted after 20 seconds', async ({ harness }) => {
  const { askQuestion, askSpy } = await createPadlockAccount(harness)
  const providerSignal = new Promise<AbortSignal>((resolve) => {
    askSpy.mockImplementation((_question, _candidates, signal) => {
      resolve(signal)
      return new Promise(() => {})
    })
  })
  const response = askQuestion()
  const signal = await providerSignal

  await harness.advanceTime(19_999)
  expect(signal.aborted).toBe(false)
  await harness.advanceTime(1)

  expect(await response).toMatchObject(QUOTED)
})

test('a memory that is kept from AI is quoted without calling the provider', async ({
  harness,
}) => {
  const { user, askQuestion, askSpy } = await createPadlockAccount(harness, { keepFromAi: true })
  await user.saveMemory({ text: 'Tent in the shed' })

  expect(await askQuestion()).toMatchObject(QUOTED)
  expect(askSpy).not.toHaveBeenCalled()
})

test('a memory that is kept from AI is no candidate for another question', async ({ harness }) => {
  const { user, askQuestion, askSpy } = await createPadlockAccount(harness, { keepFromAi: true })
  const tentId = await user.saveMemory({ text: 'Tent in the shed' })

  await askQuestion('Where is the tent?')

  expect(askSpy.mock.calls[0]?.[1]).toMatchObject([{ id: tentId }])
})

test('a reply is not used if its source was deleted meanwhile', async ({ harness }) => {
  const { user, memoryId, askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockImplementation(async () => {
    await user.pushMutation('memory.delete', { id: memoryId })
    return { answer: 'It is 4417.', citedIds: [memoryId] }
  })

  expect(await askQuestion()).toMatchObject(NOT_FOUND)
})

test('a reply is not used if its source was edited meanwhile', async ({ harness }) => {
  const { user, memoryId, askQuestion, askSpy } = await createPadlockAccount(harness)
  askSpy.mockImplementation(async () => {
    await user.pushMutation('memory.edit', {
      id: memoryId,
      changes: { text: 'Shed padlock is 9026' },
    })
    return { answer: 'It is 4417.', citedIds: [memoryId] }
  })

  expect(await askQuestion()).toMatchObject({
    answer: 'Shed padlock is 9026',
    answerType: 'quoted',
  })
})

test('deleting a memory erases only the stored answers that cite it', async ({ harness }) => {
  const { user, memoryId, askQuestion } = await createPadlockAccount(harness)
  await user.saveMemory({ text: 'Tent in the loft' })
  await askQuestion()
  await askQuestion('Where is the tent?')

  await user.pushMutation('memory.delete', { id: memoryId })

  const { questions } = await user.pullAll()
  expect(questions.map((question) => question.answer).sort()).toEqual(['', 'Tent in the loft'])
})
