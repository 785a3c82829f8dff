import { MEMORY_KINDS } from '@memory-companion/domain/memory'
import { createCodeTerm, createFilterTerm } from '../memoryTerms'
import type { TermIndex, Vocabulary, VocabularyLookup } from '../termIndex'
import type { Query } from './parseQuery'
import type { QueryWord } from './parseWords'
import {
  findApproximateVariants,
  findVariants,
  planApproximateLookup,
  planVariantLookup,
  PREFIX_QUALITY,
  type QualityByTerm,
} from './wordVariants'

export interface ResolvedWord extends QueryWord {
  qualityByTerm: QualityByTerm
  /** Every memory that matches the word has one of these terms. */
  indexTerms: string[]
  /** An estimate of the number of memories that match the word. */
  memoryCount: number
  /** Inverse document frequency. */
  weight: number
}

export interface ResolvedQuery {
  words: ResolvedWord[]
  vocabulary: Vocabulary
  librarySize: number
}

const KIND_TERMS = MEMORY_KINDS.map((kind) => createFilterTerm('kind', kind))
const LONE_CHARACTER_QUALITY = 0.3
// Keeps a word rare in a library of a few memories, where every word is in a large share of them.
const LIBRARY_SIZE_PRIOR = 50

/** Finds the terms of the library that stand for each word of `query`, in one or two lookups. */
export async function resolveQuery(
  index: TermIndex,
  query: Query,
  filterTerms: string[] = [],
): Promise<ResolvedQuery> {
  const vocabulary = await index.findTerms(
    mergeLookups([
      { terms: [...KIND_TERMS, ...filterTerms] },
      ...query.words.map((word, wordIndex) => planLookup(word, wordIndex, query)),
    ]),
  )
  const librarySize = countMemories(KIND_TERMS, vocabulary)
  const words = resolveWords(query, vocabulary, { isApproximate: false })
  const unknownWords = words.filter(
    (word) => word.memoryCount === 0 && word.type !== 'character' && !word.isStopWord,
  )
  if (unknownWords.length === 0) return { words, vocabulary, librarySize }

  const lookups = unknownWords.flatMap((word) => [
    { terms: getSplits(word.text).flat() },
    word.type === 'word' ? planApproximateLookup(word.text) : {},
  ])
  const moreTerms = await index.findTerms(mergeLookups(lookups))
  for (const [term, memoryCount] of moreTerms) vocabulary.set(term, memoryCount)
  return {
    words: resolveWords(query, vocabulary, { isApproximate: true }),
    vocabulary,
    librarySize,
  }
}

export function resolveWords(
  { words: parsedWords, lexicon }: Query,
  vocabulary: Vocabulary,
  { isApproximate }: { isApproximate: boolean },
): ResolvedWord[] {
  const librarySize = countMemories(KIND_TERMS, vocabulary)
  const words = joinCodeWords(parsedWords, vocabulary)

  return words.map((word, wordIndex) => {
    const pairs = getPairs(words, wordIndex)
    let qualityByTerm: QualityByTerm
    if (word.type === 'word') qualityByTerm = findVariants(word, lexicon, vocabulary)
    else if (word.type === 'code') qualityByTerm = findCodeVariants(word, vocabulary)
    else qualityByTerm = new Map([[word.text, pairs.length > 0 ? LONE_CHARACTER_QUALITY : 1]])

    const knownPairs = pairs.filter((pair) => vocabulary.has(pair))
    for (const pair of knownPairs) qualityByTerm.set(pair, 1)

    let partTerms: string[] = []
    if (isApproximate && qualityByTerm.size === 0 && !word.isStopWord) {
      partTerms = findPartTerms(word.text, vocabulary)
      if (word.type === 'word') qualityByTerm = findApproximateVariants(word, lexicon, vocabulary)
    }

    const hasCharacterPairs = word.type === 'character' && knownPairs.length > 0
    const indexTerms = hasCharacterPairs ? knownPairs : [...qualityByTerm.keys(), ...partTerms]
    // A compound that was found by its ending has no count of its own in `vocabulary`.
    const minMemoryCount = word.type === 'word' ? Math.min(indexTerms.length, 1) : 0
    const memoryCount = Math.max(countMemories(indexTerms, vocabulary), minMemoryCount)
    const weight = Math.log(1 + (librarySize + LIBRARY_SIZE_PRIOR) / Math.max(memoryCount, 1))
    return { ...word, qualityByTerm, indexTerms, memoryCount, weight: weight * getWordShare(word) }
  })
}

/** A word has about two Han or Hangul characters, or four of the other unspaced scripts. */
export function getWordShare({ type, text }: QueryWord): number {
  if (type !== 'character') return 1
  return text >= '\u3400' ? 0.5 : 0.25
}

function planLookup(word: QueryWord, wordIndex: number, query: Query): VocabularyLookup {
  const pairLookup = { terms: [word.text, ...getPairs(query.words, wordIndex)] }
  if (word.type === 'character') return mergeLookups([pairLookup])
  if (word.type === 'word')
    return mergeLookups([pairLookup, planVariantLookup(word, query.lexicon)])

  const codes = [word.text, joinTexts(getCodeRun(query.words, wordIndex))]
  const prefixes = [...codes.map(createCodeTerm), ...(word.isPrefix ? [word.text] : [])]
  return mergeLookups([pairLookup, { terms: codes, prefixes }])
}

function mergeLookups(lookups: Partial<VocabularyLookup>[]): VocabularyLookup {
  return {
    terms: [...new Set(lookups.flatMap(({ terms = [] }) => terms))],
    prefixes: [...new Set(lookups.flatMap(({ prefixes = [] }) => prefixes))],
    misspellings: lookups.flatMap(({ misspellings = [] }) => misspellings),
  }
}

/** Joins the word with each neighbor: a character pair, or "glovebox" for "glove box". */
function getPairs(words: QueryWord[], wordIndex: number): string[] {
  return [wordIndex, wordIndex + 1].flatMap((secondIndex) => {
    const [first, second] = [words[secondIndex - 1], words[secondIndex]]
    if (!first || first.type !== second?.type) return []
    const pairLink = second.type === 'character' ? 'attached' : 'adjacent'
    return second.link === pairLink ? [first.text + second.text] : []
  })
}

function findCodeVariants({ text, isPrefix }: QueryWord, vocabulary: Vocabulary): QualityByTerm {
  const codeTerm = createCodeTerm(text)
  const variants: QualityByTerm = new Map()
  for (const term of vocabulary.keys()) {
    if (term === text || term === codeTerm) variants.set(term, 1)
    else if (term.startsWith(codeTerm)) variants.set(term, PREFIX_QUALITY)
    else if (isPrefix && term.startsWith(text)) variants.set(term, PREFIX_QUALITY)
  }
  return variants
}

/** Replaces "720 555 0187" by one word, if the library has that code. */
function joinCodeWords(words: QueryWord[], vocabulary: Vocabulary): QueryWord[] {
  const joinedWords: QueryWord[] = []
  let nextIndex = 0
  words.forEach((word, wordIndex) => {
    if (wordIndex < nextIndex) return
    const run = getCodeRun(words, wordIndex)
    const code = { ...word, text: joinTexts(run), isPrefix: run.some((part) => part.isPrefix) }
    const isKnownCode = run.length > 1 && findCodeVariants(code, vocabulary).size > 0
    joinedWords.push(isKnownCode ? code : word)
    nextIndex = wordIndex + (isKnownCode ? run.length : 1)
  })
  return joinedWords
}

function getCodeRun(words: QueryWord[], startIndex: number): QueryWord[] {
  const endIndex = words.findIndex((word, index) => index >= startIndex && word.type !== 'code')
  return words.slice(startIndex, endIndex === -1 ? undefined : endIndex)
}

function joinTexts(words: QueryWord[]): string {
  return words.map((word) => word.text).join('')
}

/** For "glovebox", returns the rarer of "glove" and "box" if the library has both. */
function findPartTerms(text: string, vocabulary: Vocabulary): string[] {
  return getSplits(text).flatMap(([first, second]) => {
    const [firstCount, secondCount] = [vocabulary.get(first), vocabulary.get(second)]
    if (!firstCount || !secondCount) return []
    return [firstCount < secondCount ? first : second]
  })
}

function getSplits(text: string): [string, string][] {
  const letters = [...text]
  return letters
    .slice(1)
    .map((_, index) => [letters.slice(0, index + 1).join(''), letters.slice(index + 1).join('')])
}

export function countMemories(terms: string[], vocabulary: Vocabulary): number {
  return terms.reduce((sum, term) => sum + (vocabulary.get(term) ?? 0), 0)
}
