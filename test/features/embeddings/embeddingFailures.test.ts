import {
  EMBEDDING_RETRY_DELAY_MS,
  embedPendingMemories,
  MAX_EMBEDDING_ATTEMPT_COUNT,
} from '@memory-companion/server/embeddings/embedPendingMemories'
import { QUERY_BACKOFF_MS, QUERY_TIMEOUT_MS } from '@memory-companion/server/embeddings/embedQuery'
import { AiProviderError } from '@memory-companion/server/interfaces/aiProviderError'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { createScenario, createScriptedVectors, TEXT, UNRELATED_TEXT } from './createScenario'

const ENDPOINT_ERROR = Object.assign(new Error(`Cannot embed ${TEXT}`), { code: 'http_503' })
const RETRY_AFTER_MS = 120_000

/** Never resolves, like a request to an unresponsive endpoint. */
async function exceedQueryTimeout(harness: Harness) {
  await harness.advanceTime(QUERY_TIMEOUT_MS)
  await new Promise(() => {})
}

async function runRetries(harness: Harness, retryCount: number) {
  for (let retryIndex = 0; retryIndex < retryCount; retryIndex++) {
    await harness.advanceTime(EMBEDDING_RETRY_DELAY_MS)
    await harness.runUntilIdle()
  }
}

test('keyword search works during an outage', async ({ createHarness }) => {
  const { saveMemory, searchIds, embedTexts } = await createScenario(createHarness)
  const id = await saveMemory()
  embedTexts.mockRejectedValue(ENDPOINT_ERROR)

  expect(await searchIds('flashlight')).toEqual([id])
})

test('a failure is logged by its code, without the text', async ({ createHarness }) => {
  const { harness, saveMemory, embedTexts } = await createScenario(createHarness)
  embedTexts.mockRejectedValue(ENDPOINT_ERROR)

  await saveMemory()

  expect(harness.logLines.join()).toContain('"code":"http_503"')
  expect(harness.logLines.join()).not.toContain(TEXT)
})

test('Ask quotes a keyword match when the endpoint times out', async ({ createHarness }) => {
  const { harness, saveMemory, askQuestion, interceptNextRequest } =
    await createScenario(createHarness)
  await saveMemory()
  harness.ai.setFailing(true)
  interceptNextRequest(() => exceedQueryTimeout(harness))

  expect(await askQuestion('Where is the flashlight?')).toMatchObject({
    answer: TEXT,
    answerType: 'quoted',
  })
})

test('after a timeout, queries use keywords only until the backoff ends', async ({
  createHarness,
}) => {
  const { harness, saveMemory, searchIds, interceptNextRequest } =
    await createScenario(createHarness)
  const id = await saveMemory()
  interceptNextRequest(() => exceedQueryTimeout(harness))
  await searchIds('torch')

  expect(await searchIds('torch')).toEqual([])
  await harness.advanceTime(QUERY_BACKOFF_MS)
  expect(await searchIds('torch')).toEqual([id])
})

test('a memory can be saved while a batch is in flight', async ({ createHarness }) => {
  const { harness, user, listVectors, interceptNextRequest } = await createScenario(createHarness, {
    memoryCount: 1,
  })
  interceptNextRequest(() => user.saveMemory({ text: TEXT }))

  await embedPendingMemories(harness.services)

  expect(await listVectors()).toHaveLength(2)
})

test('a memory saved during a long outage is embedded after it', async ({ createHarness }) => {
  const { harness, saveMemory, searchIds, embedTexts } = await createScenario(createHarness)
  embedTexts.mockRejectedValue(ENDPOINT_ERROR)
  const id = await saveMemory()
  await runRetries(harness, MAX_EMBEDDING_ATTEMPT_COUNT)

  embedTexts.mockReset()
  await runRetries(harness, 1)

  expect(await searchIds('torch')).toEqual([id])
})

test('a text that the endpoint rejects does not block later memories', async ({
  createHarness,
}) => {
  const { harness, saveMemory, listVectors, embedTexts } = await createScenario(createHarness)
  embedTexts.mockImplementation(async (texts) => {
    if (texts.join().includes(UNRELATED_TEXT)) throw ENDPOINT_ERROR
    return createScriptedVectors(texts)
  })
  await saveMemory({ text: UNRELATED_TEXT })
  const memoryId = await saveMemory()

  await runRetries(harness, MAX_EMBEDDING_ATTEMPT_COUNT)

  expect(await listVectors()).toMatchObject([{ memoryId }])
})

test('a text that exceeds the remaining token rate limit is not skipped', async ({
  createHarness,
}) => {
  const { harness, saveMemory, listVectors, embedTexts } = await createScenario(createHarness)
  embedTexts.mockImplementation(async (texts) => {
    if (texts.join().includes(TEXT)) throw new AiProviderError('http_429')
    return createScriptedVectors(texts)
  })
  const memoryId = await saveMemory()
  await runRetries(harness, MAX_EMBEDDING_ATTEMPT_COUNT)

  embedTexts.mockReset()
  await runRetries(harness, 1)

  expect(await listVectors()).toMatchObject([{ memoryId }])
})

test('a batch is not retried before Retry-After ends', async ({ createHarness }) => {
  const { harness, saveMemory, listVectors, embedTexts } = await createScenario(createHarness)
  embedTexts.mockRejectedValue(new AiProviderError('http_429', RETRY_AFTER_MS))
  const memoryId = await saveMemory()
  embedTexts.mockReset()

  await harness.advanceTime(RETRY_AFTER_MS - 1)
  await harness.runUntilIdle()
  expect(await listVectors()).toEqual([])

  await harness.advanceTime(1)
  await harness.runUntilIdle()
  expect(await listVectors()).toMatchObject([{ memoryId }])
})

test('queries use keywords only until Retry-After ends', async ({ createHarness }) => {
  const { harness, saveMemory, searchIds, embedTexts } = await createScenario(createHarness)
  const id = await saveMemory()
  embedTexts.mockRejectedValueOnce(new AiProviderError('http_429', RETRY_AFTER_MS))
  await searchIds('torch')

  await harness.advanceTime(RETRY_AFTER_MS - 1)
  expect(await searchIds('torch')).toEqual([])
  await harness.advanceTime(1)
  expect(await searchIds('torch')).toEqual([id])
})

test('a query vector of another dimension falls back to keywords', async ({ createHarness }) => {
  const { saveMemory, searchIds, embedTexts } = await createScenario(createHarness)
  const id = await saveMemory()
  embedTexts.mockResolvedValue([[1, 0]])

  expect(await searchIds('flashlight')).toEqual([id])
})
