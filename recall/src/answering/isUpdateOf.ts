import type { Lexicon } from '../languages/lexicon'
import type { QuestionQuery } from '../query/parseQuery'
import type { ResolvedWord } from '../query/resolveQuery'
import { isNameMatch, type MemoryMatch, type WordMatch } from '../ranking/matchMemory'
import { foldText } from '../text/foldText'
import { isSourceField } from '../text/getPassages'
import type { Token } from '../text/tokenizeText'
import { isAboutAnotherThing } from './measureCoverage'
import {
  getDistinctSourceTokens,
  hasChangeWord,
  hasExpectedValue,
  hasSameValueFormat,
  statesValue,
} from './memoryFeatures'
import {
  findAdjacentWord,
  findQualifiers,
  hasOtherHeadNoun,
  isLocationOnly,
  isMatched,
} from './phraseContext'

/** Points for and against the newer memory being about the same thing. */
const EVIDENCE = {
  /** Multiplied by `sharedRatio`. */
  sharedWords: 2,
  allWordsShared: 0.5,
  /** For shared words that at most one other memory has. It turns negative for common words. */
  rareWords: 1,
  changeWord: 1,
  sameValueFormat: 1,
  /** The question asks for a place or a number, and the memory states one. */
  expectedValue: 0.5,
  addedQualifier: -2,
  /** In a reworded sentence with a value of the same format, the added word is usually a verb. */
  addedQualifierInRewording: -0.5,
  otherHeadNoun: -1.25,
}
const MIN_EVIDENCE = 2.25

/** What two memories have in common, among the words of a question. */
interface Overlap {
  sharedWords: ResolvedWord[]
  /** The share of the older memory's question words that the newer one repeats. */
  sharedRatio: number
  /** The number of retrieved memories that have all of `sharedWords`, these two included. */
  sharingCount: number
}

export function measureOverlap(
  newer: MemoryMatch,
  older: MemoryMatch,
  matches: MemoryMatch[],
): Overlap {
  const olderWords = getMatchedWords(older).filter((word) => word.role !== 'optional')
  const sharedWords = getMatchedWords(newer).filter((word) => olderWords.includes(word))
  const sharingCount = matches.filter(({ wordMatches }) =>
    wordMatches.every((wordMatch) => isMatched(wordMatch) || !sharedWords.includes(wordMatch.word)),
  ).length
  return { sharedWords, sharedRatio: sharedWords.length / olderWords.length, sharingCount }
}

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
  const { lexicon, expectedValue } = question
  const overlap = measureOverlap(newer, older, matches)
  const { sharedWords, sharedRatio, sharingCount } = overlap
  if (sharedWords.length === 0) return false

  let evidence = EVIDENCE.sharedWords * sharedRatio
  if (sharedRatio === 1) evidence += EVIDENCE.allWordsShared
  else evidence += EVIDENCE.rareWords * Math.min(1, 2 - Math.log2(sharingCount - 1))
  if (evidence <= 0 || areDifferentThings(newer, older, question)) return false
  if (sharedRatio < 1 && !canBePartialUpdate(newer, older, question, overlap)) return false

  if (hasChangeWord(newer, lexicon)) evidence += EVIDENCE.changeWord
  if (expectedValue && hasExpectedValue(newer, question)) evidence += EVIDENCE.expectedValue
  const hasSameFormat = hasSameValueFormat(newer, older, lexicon)
  if (findOwnQualifiers(newer, older, lexicon).length > 0) {
    const isRewording = sharedRatio < 1 && hasSameFormat
    evidence += isRewording ? EVIDENCE.addedQualifierInRewording : EVIDENCE.addedQualifier
  }
  // Before a value of the same format, another head noun is a synonym: "PIN" for "passcode".
  if (hasSameFormat) evidence += EVIDENCE.sameValueFormat
  else if (hasOtherHeadNoun(newer, lexicon)) evidence += EVIDENCE.otherHeadNoun
  return evidence >= MIN_EVIDENCE
}

function areDifferentThings(
  newer: MemoryMatch,
  older: MemoryMatch,
  question: QuestionQuery,
): boolean {
  const { lexicon } = question
  if (hasExpectedValue(newer, question) !== hasExpectedValue(older, question)) return true
  if (isAboutAnotherThing(newer, question) || !isSamePerson(newer, older)) return true
  const hasOtherRole = isLocationOnly(newer, lexicon) !== isLocationOnly(older, lexicon)
  if (hasOtherRole && question.expectedValue === 'place') return true

  const newerQualifiers = findOwnQualifiers(newer, older, lexicon)
  const olderQualifiers = findOwnQualifiers(older, newer, lexicon)
  if ([...newerQualifiers, ...olderQualifiers].some((token) => token.isPossessive)) return true
  return newerQualifiers.length > 0 && olderQualifiers.length > 0
}

/** True too if a name is missing, or is a part of the other. */
function isSamePerson(newer: MemoryMatch, older: MemoryMatch): boolean {
  const newerName = foldText(newer.memory.personName ?? '')
  const olderName = foldText(older.memory.personName ?? '')
  return newerName.includes(olderName) || olderName.includes(newerName)
}

/** Returns the qualifiers of `match` that `other` does not mention. */
function findOwnQualifiers(match: MemoryMatch, other: MemoryMatch, lexicon: Lexicon): Token[] {
  const otherStems = getDistinctSourceTokens(other).map(({ term }) => lexicon.stemWord(term))
  return findQualifiers(match, lexicon).filter(
    ({ term }) => !otherStems.includes(lexicon.stemWord(term)),
  )
}

/** A memory that repeats only a part of the question must still name the thing and a new value. */
function canBePartialUpdate(
  newer: MemoryMatch,
  older: MemoryMatch,
  { lexicon, expectedValue }: QuestionQuery,
  { sharedWords, sharedRatio }: Overlap,
): boolean {
  const keepsNames = older.wordMatches
    .filter(isNameMatch)
    .every(({ word }) => sharedWords.includes(word))
  const subjects = getSubjectMatches(older).map(({ word }) => word)
  if (!keepsNames || !subjects.some((word) => sharedWords.includes(word))) return false
  if (substitutesSubject(newer, older, lexicon) || !matchesTypedText(newer)) return false
  if (expectedValue !== 'place') return statesValue(newer, lexicon) === statesValue(older, lexicon)

  const headNoun = subjects.at(lexicon.isHeadInitial ? 0 : -1)
  return sharedRatio >= 0.5 || sharedWords.some((word) => word === headNoun)
}

/** False for a photographed label, which says "password" whichever router it is on. */
function matchesTypedText({ wordMatches }: MemoryMatch): boolean {
  return wordMatches
    .flatMap(({ hits }) => hits)
    .some(({ passage: { field } }) => isSourceField(field) && field !== 'photoText')
}

/** True for "Ilse shoes 28" after "Noor shoes 32", whatever the word order of the question. */
function substitutesSubject(newer: MemoryMatch, older: MemoryMatch, lexicon: Lexicon): boolean {
  const newerWords = getMatchedWords(newer)
  const droppedHits = getSubjectMatches(older)
    .filter(({ word }) => !newerWords.includes(word))
    .flatMap(({ hits }) => hits)
  return newer.wordMatches.some((wordMatch, index) => {
    const followedDroppedWord = older.wordMatches[index]?.hits.some(({ passage, startIndex }) =>
      droppedHits.some((hit) => hit.passage === passage && hit.endIndex === startIndex),
    )
    return followedDroppedWord && findAdjacentWord(newer, wordMatch, -1, lexicon)
  })
}

/** In "what insulin dose", the word in the position of the answer type is a part of the subject. */
function getSubjectMatches({ wordMatches }: MemoryMatch): WordMatch[] {
  return wordMatches
    .filter(({ word }, index) => {
      const startsPhrase = wordMatches[index + 1]?.word.link === 'adjacent'
      return word.role === 'subject' || (word.role === 'answerType' && startsPhrase)
    })
    .filter(isMatched)
}

function getMatchedWords({ wordMatches }: MemoryMatch): ResolvedWord[] {
  return wordMatches.filter(isMatched).map(({ word }) => word)
}
