import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { applyDateFilter, createDateFilter } from './dates/dateFilter'
import { createFilterTerm } from './memoryTerms'
import { parseSearch } from './query/parseQuery'
import { countMemories, resolveQuery, type ResolvedWord } from './query/resolveQuery'
import { INFLECTION_QUALITY } from './query/wordVariants'
import { createLookup, type TermGroup } from './ranking/createLookup'
import { coarsenScore, compareByScore, matchMemory, type MemoryMatch } from './ranking/matchMemory'
import {
  MAX_TERMS_PER_PREFIX,
  type MemoryLookup,
  type TermIndex,
  type Vocabulary,
} from './termIndex'

export const DEFAULT_RESULT_LIMIT = 50
const MIN_WORD_QUALITY = 0.5
const MIN_PARTIAL_COVERAGE = 0.55
const MAX_PARTIAL_LOOKUP_COUNT = 4

/**
 * Returns the memories that match every word and filter of `request`, best first and then newest
 * first. If none has every word, it returns those that have most of them.
 */
export async function searchMemories(
  index: TermIndex,
  request: SearchRequest,
  timeZone: string,
): Promise<Memory[]> {
  const { kind, collectionId, fromDate, toDate, limit = DEFAULT_RESULT_LIMIT } = request
  const query = parseSearch(request.query)
  if (query.words.length === 0 && request.query.trim() !== '') return []

  const dateFilter = fromDate || toDate ? createDateFilter({ fromDate, toDate }, timeZone) : null
  const filterTerms = [
    ...(kind ? [createFilterTerm('kind', kind)] : []),
    ...(collectionId ? [createFilterTerm('collection', collectionId)] : []),
  ]
  const { words, vocabulary, librarySize } = await resolveQuery(index, query, filterTerms)
  const filterGroups = filterTerms.map((term) => createTermGroup([term], vocabulary))

  function createFilteredLookup(groups: TermGroup[]): MemoryLookup {
    return createLookup([...groups, ...filterGroups], librarySize, limit)
  }

  async function findMatches(conjunctions: TermGroup[][], minCoverage: number): Promise<Memory[]> {
    const lookups = conjunctions
      .map(createFilteredLookup)
      .filter((lookup) => lookup.estimatedMatchCount > 0)
      .flatMap((lookup) => applyDateFilter(lookup, dateFilter))
    // The server does not reindex the memories of a deleted collection.
    return (await index.findMemories(lookups))
      .filter((memory) => !collectionId || memory.collectionId === collectionId)
      .map((memory) => matchMemory(memory, words))
      .filter((match) => getCoverage(match) >= minCoverage)
      .map(coarsenScore)
      .sort(compareByScore)
      .slice(0, limit)
      .map((match) => match.memory)
  }

  const requiredWords = words.filter((word) => !word.isStopWord)
  const exactGroups = excludeCompletions(requiredWords, vocabulary)
  // The word itself ranks above its completions, so these are not loaded if it fills the results.
  if (exactGroups && createFilteredLookup(exactGroups).estimatedMatchCount >= limit) {
    const exactMatches = await findMatches([exactGroups], 1)
    if (exactMatches.length === limit) return exactMatches
  }

  const memories = await findMatches(planConjunctions(requiredWords, exactGroups), 1)
  if (memories.length > 0 || requiredWords.length < 2) return memories

  const rarestWords = requiredWords
    .filter((word) => word.memoryCount > 0)
    .sort((first, second) => first.memoryCount - second.memoryCount)
    .slice(0, MAX_PARTIAL_LOOKUP_COUNT)
  return findMatches(
    rarestWords.map((word) => [word]),
    MIN_PARTIAL_COVERAGE,
  )
}

/** Returns the groups of `words` with the last taken as complete, or null if it has no completions. */
function excludeCompletions(words: ResolvedWord[], vocabulary: Vocabulary): TermGroup[] | null {
  const prefixWord = words.find((word) => word.isPrefix)
  if (!prefixWord) return null

  const exactTerms = prefixWord.indexTerms.filter(
    (term) => (prefixWord.qualityByTerm.get(term) ?? 0) >= INFLECTION_QUALITY,
  )
  if (exactTerms.length === prefixWord.indexTerms.length) return null
  return words.map((word) => (word === prefixWord ? createTermGroup(exactTerms, vocabulary) : word))
}

function planConjunctions(words: ResolvedWord[], exactGroups: TermGroup[] | null): TermGroup[][] {
  // Newer completions ("card") must not displace the word itself ("car").
  const conjunctions = exactGroups ? [words, exactGroups] : [words]

  // A short prefix has more completions than the index returns, and the others are matched here.
  const completeWords = words.filter((word) => !word.isPrefix)
  const isTruncated = words.some(
    (word) => word.isPrefix && word.indexTerms.length >= MAX_TERMS_PER_PREFIX,
  )
  if (isTruncated && completeWords.length > 0) conjunctions.push(completeWords)
  return conjunctions
}

function createTermGroup(indexTerms: string[], vocabulary: Vocabulary): TermGroup {
  return { indexTerms, memoryCount: countMemories(indexTerms, vocabulary) }
}

/** Returns the matched share of the query's weight. A missing code gives 0. */
function getCoverage({ wordMatches }: MemoryMatch): number {
  let matchedWeight = 0
  let missingWeight = 0
  for (const { word, quality } of wordMatches) {
    if (word.isStopWord) continue
    if (quality >= MIN_WORD_QUALITY) matchedWeight += word.weight
    else if (word.type === 'code') return 0
    else missingWeight += word.role === 'optional' ? word.weight / 4 : word.weight
  }
  return missingWeight === 0 ? 1 : matchedWeight / (matchedWeight + missingWeight)
}
