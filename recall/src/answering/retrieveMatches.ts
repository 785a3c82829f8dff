import { applyDateFilter, type DateFilter } from '../dates/dateFilter'
import type { QuestionQuery } from '../query/parseQuery'
import type { ResolvedQuery, ResolvedWord } from '../query/resolveQuery'
import { createLookup } from '../ranking/createLookup'
import { matchMemory, type MemoryMatch } from '../ranking/matchMemory'
import type { TermIndex } from '../termIndex'

export const MEMORIES_PER_LOOKUP = 40
const MAX_WORD_LOOKUP_COUNT = 8
const MAX_COMBINED_WORD_COUNT = 4

/**
 * Reads a bounded number of memories, whatever the size of the library: all that have a rare word,
 * and the newest for each common word, for each pair of common words and for all of them.
 */
export async function retrieveMatches(
  index: TermIndex,
  { words, librarySize }: ResolvedQuery,
  selection: QuestionQuery['selection'],
  dateFilter: DateFilter | null,
): Promise<MemoryMatch[]> {
  const order = selection === 'first' ? 'asc' : 'desc'
  const lookups = planConjunctions(words).flatMap((conjunction) =>
    applyDateFilter(
      { ...createLookup(conjunction, librarySize, MEMORIES_PER_LOOKUP), order },
      dateFilter,
    ),
  )
  return (await index.findMemories(lookups)).map((memory) => matchMemory(memory, words))
}

/** Returns up to `limit` distinct words that the library has, rarest first. */
export function getRarestWords(words: ResolvedWord[], limit: number): ResolvedWord[] {
  const distinctWords = new Map(words.map((word) => [word.indexTerms.join(' '), word]))
  return [...distinctWords.values()]
    .filter((word) => word.memoryCount > 0)
    .sort((first, second) => first.memoryCount - second.memoryCount)
    .slice(0, limit)
}

function planConjunctions(words: ResolvedWord[]): ResolvedWord[][] {
  const rarestWords = getRarestWords(words, MAX_WORD_LOOKUP_COUNT)
  const commonWords = rarestWords
    .filter((word) => word.memoryCount > MEMORIES_PER_LOOKUP && word.role !== 'optional')
    .slice(0, MAX_COMBINED_WORD_COUNT)
  const pairs = commonWords.flatMap((first, index) =>
    commonWords.slice(index + 1).map((second) => [first, second]),
  )
  return [
    ...rarestWords.map((word) => [word]),
    ...pairs,
    ...(commonWords.length > 2 ? [commonWords] : []),
  ]
}
