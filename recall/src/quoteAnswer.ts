import { NOT_FOUND_ANSWER, type Answer } from '@memory-companion/domain/question'
import { quoteMemories } from './quoteMemories'
import type { RecallResult } from './recallMemories'

/** Answers without a model: the sources in their own words, or not-found. */
export function quoteAnswer(
  { sources, earlier }: Pick<RecallResult, 'sources' | 'earlier'>,
  question: string,
): Answer {
  if (sources.length === 0) return NOT_FOUND_ANSWER
  return {
    answer: quoteMemories(sources, question),
    answerType: 'quoted',
    citedMemoryIds: sources.map((memory) => memory.id),
    earlierMemoryIds: earlier.map((memory) => memory.id),
  }
}
