import type { Lexicon } from '../languages/lexicon'
import type { QuestionQuery } from '../query/parseQuery'
import type { MemoryMatch } from '../ranking/matchMemory'
import type { Token } from '../text/tokenizeText'
import { getSourceTokens, getValueFormats, hasChangeWord, hasExpectedValue } from './memoryFeatures'
import {
  findAdjacentWord,
  findQualifiers,
  getHeadDirection,
  getPhraseNeighbor,
  isLocationOnly,
  isMatched,
} from './phraseContext'

/** Points for and against the newer memory being about the same thing. */
const EVIDENCE = {
  /** Multiplied by the share of the question's words that the newer memory repeats. */
  sharedWords: 2,
  allWordsShared: 1,
  /** For shared words that no other memory has. It falls with each memory that has them too. */
  rareWords: 1,
  changeWord: 1,
  sameValueFormat: 1,
  statesPlace: 0.5,
  addedQualifier: -2,
  otherHeadNoun: -0.75,
}
const MIN_EVIDENCE = 2.5

/**
 * Judges whether `newer` states a later location or value of the thing that `older` is about. Both
 * are among `matches`, the memories that were retrieved for `question`.
 */
export function isUpdateOf(
  newer: MemoryMatch,
  older: MemoryMatch,
  question: QuestionQuery,
  matches: MemoryMatch[],
): boolean {
  const { lexicon } = question
  const olderIndexes = getMatchedIndexes(older)
  const sharedIndexes = olderIndexes.filter((index) => isMatched(newer.wordMatches[index]))
  if (sharedIndexes.length === 0 || isAnotherThing(newer, older, question)) return false

  const sharedRatio = sumWeights(older, sharedIndexes) / sumWeights(older, olderIndexes)
  const sharingCount = matches.filter(({ wordMatches }) =>
    sharedIndexes.every((index) => isMatched(wordMatches[index])),
  ).length
  const olderFormats = getValueFormats(older, lexicon)
  const hasSameFormat = [...getValueFormats(newer, lexicon)].some((format) =>
    olderFormats.has(format),
  )

  let evidence = EVIDENCE.sharedWords * sharedRatio
  if (sharedRatio === 1) evidence += EVIDENCE.allWordsShared
  else evidence += EVIDENCE.rareWords * Math.min(1, 2 - Math.log2(sharingCount - 1))
  if (hasChangeWord(newer, lexicon)) evidence += EVIDENCE.changeWord
  if (hasSameFormat) evidence += EVIDENCE.sameValueFormat
  if (question.expectedValue === 'place') evidence += EVIDENCE.statesPlace
  if (findOwnQualifiers(newer, older, lexicon).length > 0) evidence += EVIDENCE.addedQualifier
  if (hasOtherHeadNoun(newer, lexicon)) evidence += EVIDENCE.otherHeadNoun
  return evidence >= MIN_EVIDENCE
}

function isAnotherThing(newer: MemoryMatch, older: MemoryMatch, question: QuestionQuery): boolean {
  const { lexicon } = question
  if (hasExpectedValue(newer, question) !== hasExpectedValue(older, question)) return true
  if (isLocationOnly(newer, lexicon) !== isLocationOnly(older, lexicon)) return true

  const newerQualifiers = findOwnQualifiers(newer, older, lexicon)
  const olderQualifiers = findOwnQualifiers(older, newer, lexicon)
  if ([...newerQualifiers, ...olderQualifiers].some((token) => token.isPossessive)) return true
  return newerQualifiers.length > 0 && olderQualifiers.length > 0
}

/** Returns the qualifiers of `match` that `other` does not mention. */
function findOwnQualifiers(match: MemoryMatch, other: MemoryMatch, lexicon: Lexicon): Token[] {
  const otherStems = getSourceTokens(other).map(({ term }) => lexicon.stemWord(term))
  return findQualifiers(match, lexicon).filter(
    ({ term }) => !otherStems.includes(lexicon.stemWord(term)),
  )
}

/** True for "garage shelf" if the question has "garage code". */
function hasOtherHeadNoun(match: MemoryMatch, lexicon: Lexicon): boolean {
  const direction = getHeadDirection(lexicon)
  return match.wordMatches.some((wordMatch, wordIndex) => {
    const head = getPhraseNeighbor(match, wordIndex, direction)
    if (!isMatched(wordMatch) || !head || isMatched(head)) return false
    return findAdjacentWord(match, wordMatch, direction, lexicon) !== null
  })
}

function getMatchedIndexes({ wordMatches }: MemoryMatch): number[] {
  return wordMatches.flatMap((wordMatch, index) =>
    isMatched(wordMatch) && wordMatch.word.role !== 'optional' ? [index] : [],
  )
}

function sumWeights({ wordMatches }: MemoryMatch, indexes: number[]): number {
  return indexes.reduce((sum, index) => sum + (wordMatches[index]?.word.weight ?? 0), 0)
}
