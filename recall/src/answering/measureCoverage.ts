import type { QuestionQuery } from '../query/parseQuery'
import type { WordRole } from '../query/parseWords'
import { INFLECTION_QUALITY } from '../query/wordVariants'
import { isNameMatch, type MemoryMatch, type WordMatch } from '../ranking/matchMemory'
import {
  findAdjacentWord,
  findQualifiers,
  getHeadDirection,
  getModifierDirection,
  getPhraseNeighbor,
  isLocationOnly,
  isMatched,
} from './phraseContext'

// A word that other memories use is the user's own wording, so its absence says more.
const MISSING_FACTORS: Record<WordRole, { known: number; unknown: number }> = {
  subject: { known: 1, unknown: 1 },
  verb: { known: 0.7, unknown: 0.4 },
  answerType: { known: 0.8, unknown: 0.4 },
  optional: { known: 0.1, unknown: 0.1 },
}
const MISSING_DECISIVE_WORD_FACTOR = 1.6
const MATCHED_OPTIONAL_FACTOR = 0.4
const MATCHED_NAME_FACTOR = 1.7
const IDENTIFIER_FACTOR = 4
const MIN_IDENTIFIER_LENGTH = 4

/** Returns how much of the question the memory covers, from 0 to 1, weighted by rarity and role. */
export function measureCoverage(match: MemoryMatch, question: QuestionQuery): number {
  if (!matchesSubject(match) || isAboutAnotherThing(match, question)) return 0
  if (isIncidentalMatch(match, question)) return 0

  let matchedWeight = 0
  let missingWeight = 0
  match.wordMatches.forEach((wordMatch, wordIndex) => {
    const { word } = wordMatch
    const quality = wordMatch.quality >= INFLECTION_QUALITY ? 1 : wordMatch.quality
    matchedWeight += word.weight * quality * getMatchedFactor(match, wordMatch)
    missingWeight += word.weight * (1 - quality) * getMissingFactor(match, wordIndex, question)
  })
  return matchedWeight / (matchedWeight + missingWeight)
}

/** True for "stapler is in the office" if the question is "what colour is the office?". */
function isIncidentalMatch(match: MemoryMatch, question: QuestionQuery): boolean {
  const { selection, expectedValue, lexicon } = question
  const matchesOneOfSeveral =
    match.wordMatches.length > 1 && match.wordMatches.filter(isMatched).length === 1
  const asksForAttribute = selection === 'current' && expectedValue === null
  return asksForAttribute && matchesOneOfSeveral && isLocationOnly(match, lexicon)
}

function matchesSubject({ wordMatches }: MemoryMatch): boolean {
  const subjects = wordMatches.filter(({ word }) => word.role === 'subject')
  if (subjects.length > 0) return subjects.some(isMatched)
  const requiredWords = wordMatches.filter(({ word }) => word.role !== 'optional')
  return (requiredWords.length > 0 ? requiredWords : wordMatches).some(isMatched)
}

/** True for "mailbox key" if the question has "shed key", and for "Noor's key" if it has "my key". */
export function isAboutAnotherThing(match: MemoryMatch, question: QuestionQuery): boolean {
  const { lexicon, isAboutUser } = question
  if (isAboutUser && findQualifiers(match, lexicon).some((token) => token.isPossessive)) return true

  return match.wordMatches.some((_, wordIndex) => {
    const head = findHeadOfMissingModifier(match, wordIndex, question)
    return head && findAdjacentWord(match, head, getModifierDirection(lexicon), lexicon)
  })
}

function findHeadOfMissingModifier(
  match: MemoryMatch,
  wordIndex: number,
  { lexicon }: QuestionQuery,
): WordMatch | undefined {
  const modifier = match.wordMatches[wordIndex]
  if (modifier?.word.role !== 'subject' || modifier.quality > 0) return undefined
  const head = getPhraseNeighbor(match, wordIndex, getHeadDirection(lexicon))
  return isMatched(head) ? head : undefined
}

function getMatchedFactor(match: MemoryMatch, wordMatch: WordMatch): number {
  if (isIdentifier(wordMatch)) return IDENTIFIER_FACTOR
  if (wordMatch.word.role === 'optional') return MATCHED_OPTIONAL_FACTOR
  return isNameOfMemory(match, wordMatch) ? MATCHED_NAME_FACTOR : 1
}

/** One word of a longer place name is often an ordinary noun: "garden" in "Covent Garden". */
function isNameOfMemory({ wordMatches }: MemoryMatch, wordMatch: WordMatch): boolean {
  return (
    isNameMatch(wordMatch) &&
    (wordMatches.filter(isNameMatch).length > 1 ||
      wordMatch.hits.every(
        ({ passage }) => passage.field !== 'placeName' || passage.tokens.length === 1,
      ))
  )
}

function getMissingFactor(match: MemoryMatch, wordIndex: number, question: QuestionQuery): number {
  const wordMatch = match.wordMatches[wordIndex]
  if (!wordMatch) return 0
  if (isIdentifier(wordMatch)) return IDENTIFIER_FACTOR
  if (findHeadOfMissingModifier(match, wordIndex, question)) return MISSING_DECISIVE_WORD_FACTOR
  const { role, memoryCount } = wordMatch.word
  const isOtherThing = role === 'subject' && isMissingHeadNoun(match, wordIndex, question)
  // In "what did I lend Noor?", only the verb says what is asked.
  const isListedVerb = role === 'verb' && memoryCount > 1 && question.selection === 'all'
  if (isOtherThing || isListedVerb) return MISSING_DECISIVE_WORD_FACTOR
  return MISSING_FACTORS[role][memoryCount > 0 ? 'known' : 'unknown']
}

/** True for "key" in "Noor's key", and in "boat key" if the memory has "boat trailer". */
function isMissingHeadNoun(
  match: MemoryMatch,
  wordIndex: number,
  { lexicon }: QuestionQuery,
): boolean {
  const modifier = getPhraseNeighbor(match, wordIndex, getModifierDirection(lexicon))
  if (!modifier) return false
  return (
    modifier.word.isPossessive ||
    findAdjacentWord(match, modifier, getHeadDirection(lexicon), lexicon) !== null
  )
}

function isIdentifier({ word }: WordMatch): boolean {
  return word.type === 'code' && word.text.length >= MIN_IDENTIFIER_LENGTH
}
