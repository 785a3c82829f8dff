import type { Memory } from '@memory-companion/domain/memory'
import { getMemoryTime } from '../dates/getMemoryTime'
import type { ResolvedWord } from '../query/resolveQuery'
import { isAbbreviationPair } from '../query/spelling'
import { INFLECTION_QUALITY } from '../query/wordVariants'
import { getPassages, isSourceField, type Passage } from '../text/getPassages'
import { findHits, type Hit } from './findHits'

export interface WordMatch {
  word: ResolvedWord
  hits: (Hit & { passage: Passage })[]
  /** The best quality among `hits`, or 0. */
  quality: number
}

export interface MemoryMatch {
  memory: Memory
  time: number
  passages: Passage[]
  /** One for each query word, in query order. */
  wordMatches: WordMatch[]
  score: number
}

// Both bound the work on a text that repeats a word many times.
const MAX_HITS_PER_PASSAGE = 30
const MAX_HITS_PER_WORD = 6
const OPTIONAL_WORD_FACTOR = 0.4
const ABBREVIATION_QUALITY = 0.8
const PHRASE_BONUS = 0.15
const TYPICAL_TOKEN_COUNT = 20
const LENGTH_PENALTY = 0.1

/** Scores `memory` by the rarity of the words that it matches, with a bonus for phrases. */
export function matchMemory(memory: Memory, words: ResolvedWord[]): MemoryMatch {
  const passages = getPassages(memory)
  const wordMatches = matchWords(passages, words)
  const score = scoreWordMatches(wordMatches) / getLengthNorm(countSourceTokens(passages))
  return { memory, time: getMemoryTime(memory), passages, wordMatches, score }
}

/** Scores inflections alike, and short memories alike, so that their dates decide the order. */
export function coarsenScore(match: MemoryMatch): MemoryMatch {
  const wordMatches = match.wordMatches.map((wordMatch) =>
    wordMatch.quality >= INFLECTION_QUALITY ? { ...wordMatch, quality: 1 } : wordMatch,
  )
  const tokenCount = Math.max(TYPICAL_TOKEN_COUNT, countSourceTokens(match.passages))
  return { ...match, score: scoreWordMatches(wordMatches) / getLengthNorm(tokenCount) }
}

function countSourceTokens(passages: Passage[]): number {
  return passages
    .filter((passage) => isSourceField(passage.field))
    .reduce((sum, passage) => sum + passage.tokens.length, 0)
}

function getLengthNorm(tokenCount: number): number {
  return 1 + LENGTH_PENALTY * Math.log(1 + tokenCount / TYPICAL_TOKEN_COUNT)
}

export function matchWords(passages: Passage[], words: ResolvedWord[]): WordMatch[] {
  const hitLists = words.map((word) => findBestHits(word, passages))
  return words.map((word, index) => {
    const directHits = hitLists[index] ?? []
    const hits =
      directHits.length > 0 ? directHits : findAbbreviationHits(word, hitLists[index - 1] ?? [])
    return { word, hits, quality: Math.max(0, ...hits.map((hit) => hit.quality)) }
  })
}

function findBestHits(word: ResolvedWord, passages: Passage[]): WordMatch['hits'] {
  const hits: WordMatch['hits'] = []
  for (const passage of passages) {
    const passageHits = findHits(word, passage.tokens, MAX_HITS_PER_PASSAGE)
    for (const { startIndex, endIndex, quality } of passageHits) {
      hits.push({ passage, startIndex, endIndex, quality })
    }
  }
  return hits.sort((first, second) => second.quality - first.quality).slice(0, MAX_HITS_PER_WORD)
}

/** An abbreviation counts only right after the previous query word: "wifi pw". */
function findAbbreviationHits(
  word: ResolvedWord,
  previousHits: WordMatch['hits'],
): WordMatch['hits'] {
  return previousHits
    .filter(({ passage, endIndex }) =>
      isAbbreviationPair(word.text, passage.tokens[endIndex]?.term ?? ''),
    )
    .map(({ passage, endIndex }) => ({
      passage,
      startIndex: endIndex,
      endIndex: endIndex + 1,
      quality: ABBREVIATION_QUALITY,
    }))
}

export function isNameMatch({ hits }: WordMatch): boolean {
  return hits.some(({ passage }) => passage.field === 'personName' || passage.field === 'placeName')
}

export function scoreWordMatches(wordMatches: WordMatch[]): number {
  return wordMatches.reduce((score, match, index) => {
    const roleFactor = match.word.role === 'optional' ? OPTIONAL_WORD_FACTOR : 1
    const phraseFactor = formsPhrase(wordMatches[index - 1], match) ? 1 + PHRASE_BONUS : 1
    return score + match.word.weight * match.quality * roleFactor * phraseFactor
  }, 0)
}

function formsPhrase(first: WordMatch | undefined, second: WordMatch): boolean {
  return second.hits.some(({ passage, startIndex }) =>
    first?.hits.some((hit) => hit.passage === passage && hit.endIndex === startIndex),
  )
}

export function compareByScore(first: MemoryMatch, second: MemoryMatch): number {
  return second.score - first.score || compareByRecency(first, second)
}

export function compareByRecency(first: MemoryMatch, second: MemoryMatch): number {
  return second.time - first.time || (first.memory.id < second.memory.id ? 1 : -1)
}
