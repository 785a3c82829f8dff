import type { QuestionQuery } from '../query/parseQuery'
import { compareByRecency, compareByScore, type MemoryMatch } from '../ranking/matchMemory'
import { isUpdateOf } from './isUpdateOf'
import { measureCoverage } from './measureCoverage'
import { hasExpectedValue } from './memoryFeatures'
import { findQualifiers, hasOtherHeadNoun, isLocationOnly, isMatched } from './phraseContext'

export interface SourceSelection {
  /** The main source first. Empty if no memory answers the question. */
  sources: MemoryMatch[]
  /** The memories that the main source supersedes, newest first. */
  earlier: MemoryMatch[]
}

const MIN_COVERAGE = 0.6
/** Memories within this distance of the best coverage answer the question equally well. */
const COVERAGE_TOLERANCE = 0.1
export const MAX_SOURCE_COUNT = 8

/** Decides which of `matches` answer `question`, and which of them are out of date. */
export function selectSources(matches: MemoryMatch[], question: QuestionQuery): SourceSelection {
  const bestMatches = selectBestMatches(matches, question).sort(compareByRecency)
  switch (question.selection) {
    case 'all':
      return { sources: selectListedSources(bestMatches, matches), earlier: [] }
    case 'first':
      return { sources: bestMatches.slice(-1), earlier: [] }
    case 'last':
      return { sources: bestMatches.slice(0, 1), earlier: [] }
    case 'current':
      // Within a date range every word looks rare, so partial matches are no evidence of an update.
      return selectCurrentSource(bestMatches, question.dateRange ? bestMatches : matches, question)
  }
}

function selectBestMatches(matches: MemoryMatch[], question: QuestionQuery): MemoryMatch[] {
  const coverages = matches.map((match) => measureCoverage(match, question))
  const minCoverage = Math.max(MIN_COVERAGE, Math.max(...coverages) - COVERAGE_TOLERANCE)
  return matches.filter((_, index) => (coverages[index] ?? 0) >= minCoverage)
}

/** If some memory answers, those that name the same things with another verb belong to the list. */
function selectListedSources(bestMatches: MemoryMatch[], matches: MemoryMatch[]): MemoryMatch[] {
  if (bestMatches.length === 0) return []
  const otherMatches = matches.filter((match) => {
    const subjects = match.wordMatches.filter(
      ({ word }) => word.role === 'subject' || word.role === 'answerType',
    )
    return !bestMatches.includes(match) && subjects.length > 1 && subjects.every(isMatched)
  })
  return [...bestMatches, ...otherMatches.sort(compareByScore)].slice(0, MAX_SOURCE_COUNT)
}

function selectCurrentSource(
  bestMatches: MemoryMatch[],
  matches: MemoryMatch[],
  question: QuestionQuery,
): SourceSelection {
  const [anchor] = applyPreferences(bestMatches, [
    (match) => !isLocationOnly(match, question.lexicon),
    (match) => hasExpectedValue(match, question),
    (match) => findQualifiers(match, question.lexicon).length === 0,
    (match) => !hasOtherHeadNoun(match, question.lexicon),
  ])
  if (!anchor) return { sources: [], earlier: [] }

  const versions = findVersions(anchor, matches, question)
  return { sources: versions.slice(0, 1), earlier: versions.slice(1) }
}

/** Applies each filter in turn, unless it would leave nothing. */
function applyPreferences(
  matches: MemoryMatch[],
  preferences: ((match: MemoryMatch) => boolean)[],
): MemoryMatch[] {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred)
    return preferred.length > 0 ? preferred : remaining
  }, matches)
}

/** Returns `anchor` and the other memories about the same thing, newest first. */
function findVersions(
  anchor: MemoryMatch,
  matches: MemoryMatch[],
  question: QuestionQuery,
): MemoryMatch[] {
  return matches
    .filter((match) => {
      if (match === anchor) return true
      if (compareByRecency(match, anchor) < 0) return isUpdateOf(match, anchor, question, matches)
      return (
        measureCoverage(match, question) >= MIN_COVERAGE &&
        isUpdateOf(anchor, match, question, matches)
      )
    })
    .sort(compareByRecency)
}
