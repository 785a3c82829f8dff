import type { Lexicon } from '../languages/lexicon'
import type { QuestionQuery } from '../query/parseQuery'
import { isNameMatch, type MemoryMatch } from '../ranking/matchMemory'
import type { Token } from '../text/tokenizeText'
import {
  getSourceTokens,
  getValueFormats,
  hasChangeWord,
  hasExpectedValue,
  statesValue,
} from './memoryFeatures'
import { findQualifiers, hasOtherHeadNoun, isLocationOnly, isMatched } from './phraseContext'

/** Points for and against the newer memory being about the same thing. */
const EVIDENCE = {
  /** Multiplied by the share of the question's words that the newer memory repeats. */
  sharedWords: 2,
  allWordsShared: 0.5,
  /** For shared words that no other memory has. It falls with each memory that has them too. */
  rareWords: 1,
  changeWord: 1,
  sameValueFormat: 1,
  /** The question asks for a place or a number, and the memory states one. */
  expectedValue: 0.5,
  addedQualifier: -1.5,
  otherHeadNoun: -0.75,
}
const MIN_EVIDENCE = 2.25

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
  if (sharedRatio < 1 && !canBePartialUpdate(newer, older, question)) return false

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
  if (question.expectedValue && hasExpectedValue(newer, question)) {
    evidence += EVIDENCE.expectedValue
  }
  if (findOwnQualifiers(newer, older, lexicon).length > 0) evidence += EVIDENCE.addedQualifier
  if (hasOtherHeadNoun(newer, lexicon)) evidence += EVIDENCE.otherHeadNoun
  return evidence >= MIN_EVIDENCE
}

function isAnotherThing(newer: MemoryMatch, older: MemoryMatch, question: QuestionQuery): boolean {
  const { lexicon } = question
  if (hasExpectedValue(newer, question) !== hasExpectedValue(older, question)) return true
  const hasOtherRole = isLocationOnly(newer, lexicon) !== isLocationOnly(older, lexicon)
  if (hasOtherRole && question.expectedValue === 'place') return true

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

/** False if the newer memory repeats only a part of the question and has nothing to replace with. */
function canBePartialUpdate(
  newer: MemoryMatch,
  older: MemoryMatch,
  question: QuestionQuery,
): boolean {
  const keepsNames = older.wordMatches.every(
    (wordMatch, index) => !isNameMatch(wordMatch) || isMatched(newer.wordMatches[index]),
  )
  if (!keepsNames) return false
  return (
    question.expectedValue === 'place' ||
    statesValue(newer, question.lexicon) === statesValue(older, question.lexicon)
  )
}

function getMatchedIndexes({ wordMatches }: MemoryMatch): number[] {
  return wordMatches.flatMap((wordMatch, index) =>
    isMatched(wordMatch) && wordMatch.word.role !== 'optional' ? [index] : [],
  )
}

function sumWeights({ wordMatches }: MemoryMatch, indexes: number[]): number {
  return indexes.reduce((sum, index) => sum + (wordMatches[index]?.word.weight ?? 0), 0)
}
