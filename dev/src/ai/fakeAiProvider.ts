import { quoteMemories } from '@memory-companion/recall/quoteMemories'
import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import { organizeByKeywords } from './organizeByKeywords'

export interface FakeAiProvider extends AiProvider {
  /** While `isFailing` is true, every call rejects. */
  setFailing(isFailing: boolean): void
}

/** A provider without a model: it organizes by keyword rules and answers by quoting. */
export function createFakeAiProvider(): FakeAiProvider {
  let isFailing = false

  function assertAvailable(): void {
    if (isFailing) throw new Error('The fake AI provider is set to fail')
  }

  return {
    externalName: null,
    setFailing(value) {
      isFailing = value
    },
    async organize(image, context) {
      assertAvailable()
      return organizeByKeywords(context, { hasPhoto: image !== null })
    },
    async ask(question, candidates) {
      assertAvailable()
      const sources = candidates.filter((candidate) => candidate.relevance === 'answer')
      return {
        answer: quoteMemories(sources, question.text),
        citedIds: sources.map((source) => source.id),
      }
    },
  }
}
