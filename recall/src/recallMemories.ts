import type { Memory } from '@memory-companion/domain/memory'
import { getLocalDate } from './dates/timeZone'
import { parseQuestion } from './query/parseQuery'
import { resolveQuery } from './query/resolveQuery'
import { createLookup } from './ranking/createLookup'
import { compareByScore, matchMemory, scoreWordMatches } from './ranking/matchMemory'
import type { TermIndex } from './termIndex'

/** The engine's verdict on a candidate. `superseded`: a newer memory is about the same thing. */
export type CandidateRelevance = 'answer' | 'superseded' | 'related'

export interface RecallRequest {
  text: string
  now: Date
  timeZone: string
}

export interface Recollection {
  /** The best 30 matches, best first, followed by the 10 most recent memories. */
  candidates: Memory[]
  /** The memories that answer the question, the main source first. Empty if none does. */
  sources: Memory[]
  /** The memories that the main source supersedes, newest first. */
  earlier: Memory[]
}

const MATCHED_CANDIDATE_COUNT = 30
const RECENT_CANDIDATE_COUNT = 10
const MIN_COVERAGE = 0.6

export async function recallMemories(
  index: TermIndex,
  { text, now, timeZone }: RecallRequest,
): Promise<Recollection> {
  const question = parseQuestion(text, getLocalDate(now, timeZone))
  const { words, librarySize } = await resolveQuery(index, question)
  const lookups = words.map((word) => createLookup([word], librarySize, MATCHED_CANDIDATE_COUNT))
  const matches = (await index.findMemories(lookups))
    .map((memory) => matchMemory(memory, words))
    .sort(compareByScore)
    .slice(0, MATCHED_CANDIDATE_COUNT)
  const recent = await index.findMemories([createLookup([], librarySize, RECENT_CANDIDATE_COUNT)])

  const fullScore = scoreWordMatches(words.map((word) => ({ word, hits: [], quality: 1 })))
  const sources = matches
    .slice(0, 1)
    .filter((match) => scoreWordMatches(match.wordMatches) >= MIN_COVERAGE * fullScore)
  const candidates = [...matches.map((match) => match.memory), ...recent]
  return {
    candidates: [...new Map(candidates.map((memory) => [memory.id, memory])).values()],
    sources: sources.map((match) => match.memory),
    earlier: [],
  }
}
