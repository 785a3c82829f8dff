import type { DateFilter } from '../dates/dateFilter'
import { PARKING_PHRASES, type ParkingPhrases } from '../languages/parkingPhrases'
import type { QuestionQuery } from '../query/parseQuery'
import { parseWords } from '../query/parseWords'
import { resolveQuery } from '../query/resolveQuery'
import { compareByRecency } from '../ranking/matchMemory'
import type { TermIndex } from '../termIndex'
import { foldText } from '../text/foldText'
import { hasExpectedValue } from './memoryFeatures'
import { findQualifiers, hasOtherHeadNoun, isLocationOnly } from './phraseContext'
import { retrieveMatches } from './retrieveMatches'
import type { SourceSelection } from './selectSources'

/**
 * "Parked on level 3" and "Car is on Mill Lane" supersede each other without sharing a word. If
 * `question` asks for the car, this adds the notes of both wordings to `selected`, newest first.
 */
export async function mergeParkingNotes(
  index: TermIndex,
  selected: SourceSelection,
  question: QuestionQuery,
  dateFilter: DateFilter | null,
): Promise<SourceSelection> {
  const { lexicon } = question
  const phrases = PARKING_PHRASES[lexicon.language]
  if (!phrases || !asksForCar(question, phrases)) return selected

  const words = parseWords(phrases.questionWords.join(', '), lexicon)
  const query = await resolveQuery(index, { lexicon, words })
  const notes = (await retrieveMatches(index, query, 'current', dateFilter)).filter(({ memory }) =>
    phrases.notePattern.test(foldText(memory.text ?? '')),
  )
  if (notes.length === 0) return selected

  const otherVersions = [...selected.sources, ...selected.earlier].filter(
    (match) =>
      !notes.some(({ memory }) => memory.id === match.memory.id) &&
      hasExpectedValue(match, question) &&
      !isLocationOnly(match, lexicon) &&
      !hasOtherHeadNoun(match, lexicon) &&
      findQualifiers(match, lexicon).length === 0,
  )
  const versions = [...notes, ...otherVersions].sort(compareByRecency)
  return { sources: versions.slice(0, 1), earlier: versions.slice(1) }
}

function asksForCar(
  { words, expectedValue, selection }: QuestionQuery,
  { questionWords }: ParkingPhrases,
): boolean {
  const requiredWords = words.filter(({ role }) => role !== 'optional')
  return (
    expectedValue === 'place' &&
    selection === 'current' &&
    requiredWords.length > 0 &&
    requiredWords.every(({ text }) => questionWords.includes(text))
  )
}
