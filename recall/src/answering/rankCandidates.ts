import { matchesDateFilter, type DateFilter } from '../dates/dateFilter'
import type { ResolvedQuery } from '../query/resolveQuery'
import { createLookup } from '../ranking/createLookup'
import {
  compareByRecency,
  compareByScore,
  isNameMatch,
  matchMemory,
  scoreWordMatches,
  type MemoryMatch,
} from '../ranking/matchMemory'
import type { MemoryLookup, TermIndex } from '../termIndex'

// Memories that are saved within minutes share a topic: a photo of a label, then a note about it.
const CONTEXT_WINDOW_MS = 5 * 60_000
/** The share of a word's score that passes to the first and second neighbor in time. */
const CONTEXT_FACTORS = [0.5, 0.35]
const EXPANDED_MATCH_COUNT = 6

const NAME_FACTOR = 1.5
const DATE_FACTOR = 2

/** Orders `matches` and their neighbors in time by how likely they are to help a model. */
export async function rankCandidates(
  index: TermIndex,
  matches: MemoryMatch[],
  { words, librarySize }: ResolvedQuery,
  dateFilter: DateFilter | null,
): Promise<MemoryMatch[]> {
  const lookups = rescoreMatches(matches, dateFilter)
    .slice(0, EXPANDED_MATCH_COUNT)
    .flatMap((match) => createNeighborLookups(match, librarySize))
  const matchedIds = new Set(matches.map(({ memory }) => memory.id))
  const neighbors = (await index.findMemories(lookups))
    .filter(({ id }) => !matchedIds.has(id))
    .map((memory) => matchMemory(memory, words))
  return rescoreMatches([...matches, ...neighbors], dateFilter)
}

function createNeighborLookups({ memory }: MemoryMatch, librarySize: number): MemoryLookup[] {
  const lookup = createLookup([], librarySize, CONTEXT_FACTORS.length)
  const shiftTime = (offsetMs: number): string =>
    new Date(Date.parse(memory.createdAt) + offsetMs).toISOString()
  return [
    { ...lookup, order: 'desc', from: shiftTime(-CONTEXT_WINDOW_MS), to: memory.createdAt },
    { ...lookup, order: 'asc', from: shiftTime(1), to: shiftTime(CONTEXT_WINDOW_MS) },
  ]
}

function rescoreMatches(matches: MemoryMatch[], dateFilter: DateFilter | null): MemoryMatch[] {
  const timeline = [...matches].sort(compareByRecency)
  return timeline
    .map((match, position) => {
      let score = match.score + scoreContext(match, timeline, position)
      if (match.wordMatches.some(isNameMatch)) score *= NAME_FACTOR
      if (dateFilter && matchesDateFilter(match.memory, dateFilter)) score *= DATE_FACTOR
      return { ...match, score }
    })
    .filter((match) => match.score > 0)
    .sort(compareByScore)
}

/** Scores the query words that `match` lacks and its neighbors in `timeline` have. */
function scoreContext(match: MemoryMatch, timeline: MemoryMatch[], position: number): number {
  const neighbors = CONTEXT_FACTORS.flatMap((factor, index) =>
    [timeline[position - index - 1], timeline[position + index + 1]].flatMap((neighbor) =>
      neighbor && Math.abs(neighbor.time - match.time) <= CONTEXT_WINDOW_MS
        ? [{ neighbor, factor }]
        : [],
    ),
  )
  return scoreWordMatches(
    match.wordMatches.map(({ word, quality }, wordIndex) => {
      const contextQualities = neighbors.map(
        ({ neighbor, factor }) => factor * (neighbor.wordMatches[wordIndex]?.quality ?? 0),
      )
      return { word, hits: [], quality: Math.max(quality, ...contextQualities) - quality }
    }),
  )
}
