import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { REFERENCE_SENTENCES } from '@memory-companion/server/embeddings/referenceSentences'
import { vi } from 'vitest'
import type { Harness, HarnessOptions } from '../../harness/createHarness'

export const TEXT = 'Flashlight in the hall cupboard'
export const UNRELATED_TEXT = 'Dentist recommended floss'
const QUESTION = 'Where is the torch?'
export const PROVIDER_NAME = 'Example AI'

const TOPIC_PATTERNS = [/flashlight|torch/i, /dentist/i, /seeded/i, /submarine/i]

/** One axis for each topic and one for all other texts. Different axes score `baseSimilarity`. */
export function createScriptedVectors(texts: string[], baseSimilarity = 0): number[][] {
  return texts.map((text) => {
    const topicIndex = TOPIC_PATTERNS.findIndex((pattern) => pattern.test(text))
    const axes = [-1, ...TOPIC_PATTERNS.keys()].map((index) =>
      index === topicIndex ? Math.sqrt(1 - baseSimilarity) : 0,
    )
    return [Math.sqrt(baseSimilarity), ...axes]
  })
}

export async function createScenario(
  createHarness: (options: HarnessOptions) => Promise<Harness>,
  { baseSimilarity = 0, memoryCount = 0 } = {},
) {
  const embedTexts = vi.fn(async (texts: string[]) => createScriptedVectors(texts, baseSimilarity))
  const provider = { model: 'first-model', embedTexts }
  const harness = await createHarness({ embeddings: provider })
  const user = await harness.createUser({ memoryCount, plan: 'paid' })
  return {
    harness,
    user,
    provider,
    embedTexts,
    /** Runs the jobs too. The memory is older than the seeded ones. */
    async saveMemory(fields: Parameters<typeof user.saveMemory>[0] = {}) {
      const id = await user.saveMemory({
        text: TEXT,
        createdAt: '2026-03-09T10:00:00.000Z',
        ...fields,
      })
      await harness.runUntilIdle()
      return id
    },
    async searchIds(query: string, filters: Partial<SearchRequest> = {}) {
      const { body } = await user.request<{ memories: Memory[] }>('POST', '/v1/search', {
        query,
        ...filters,
      })
      return body.memories.map(({ id }) => id)
    },
    askQuestion: async (text = QUESTION) => (await user.request('POST', '/v1/ask', { text })).body,
    setConsent: (isGranted: boolean) =>
      user.pushMutation('account.update', {
        aiConsent: { providerName: PROVIDER_NAME, isGranted },
      }),
    listVectors: () =>
      harness.services.db.selectFrom('memoryEmbeddings').select(['memoryId', 'model']).execute(),
    listSentTexts: () =>
      embedTexts.mock.calls
        .flatMap(([texts]) => texts)
        .filter((text) => !REFERENCE_SENTENCES.includes(text)),
    /** Runs `operation` before the provider replies to its next request. */
    interceptNextRequest(operation: () => Promise<unknown>) {
      embedTexts.mockImplementationOnce(async (texts) => {
        await operation()
        return createScriptedVectors(texts, baseSimilarity)
      })
    },
  }
}
