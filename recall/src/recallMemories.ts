import type { Memory } from '@memory-companion/domain/memory'
import { addReturnNotes } from './answering/addReturnNotes'
import { followReplacements } from './answering/followReplacements'
import { mergeParkingNotes } from './answering/mergeParkingNotes'
import { rankCandidates } from './answering/rankCandidates'
import { retrieveMatches } from './answering/retrieveMatches'
import { MAX_SOURCE_COUNT, selectSources } from './answering/selectSources'
import { createDateFilter, type DateRange } from './dates/dateFilter'
import { getLocalDate } from './dates/timeZone'
import { parseQuestion, type QuestionQuery } from './query/parseQuery'
import { resolveQuery } from './query/resolveQuery'
import { createLookup } from './ranking/createLookup'
import type { MemoryMatch } from './ranking/matchMemory'
import { searchMemories } from './searchMemories'
import type { TermIndex } from './termIndex'

/** The engine's verdict on a candidate. `superseded`: a newer memory is about the same thing. */
export type CandidateRelevance = 'answer' | 'superseded' | 'related'

export interface RecallRequest {
  text: string
  now: Date
  timeZone: string
}

export interface RecallResult {
  /** The best 30 matches, best first, followed by the 10 most recent memories. */
  candidates: Memory[]
  /** The memories that answer the question, the main source first. Empty if none does. */
  sources: Memory[]
  /** The memories that the main source supersedes, newest first. */
  earlier: Memory[]
  /** The memories that are candidates only because of their meaning. */
  semanticOnlyIds: string[]
}

type KeywordResult = Omit<RecallResult, 'semanticOnlyIds'>

const MATCHED_CANDIDATE_COUNT = 30
const MAX_SIMILAR_CANDIDATE_COUNT = 10
const RECENT_CANDIDATE_COUNT = 10
const MAX_EARLIER_COUNT = 5

/**
 * Finds the candidates for a question, and the sources of its answer among them. The results of
 * `findSimilarMemories` become candidates, and never change `sources` or `earlier`.
 */
export async function recallMemories(
  index: TermIndex,
  request: RecallRequest,
  findSimilarMemories?: (sources: Memory[]) => Promise<Memory[]>,
): Promise<RecallResult> {
  const { candidates, sources, earlier } = await findMatchingMemories(index, request)
  const recent = await index.findMemories([createLookup([], Infinity, RECENT_CANDIDATE_COUNT)])
  const matched = removeDuplicates([...sources, ...earlier, ...candidates]).slice(
    0,
    MATCHED_CANDIDATE_COUNT,
  )
  const similar = await findLatestVersions(index, (await findSimilarMemories?.(sources)) ?? [])
  return {
    candidates: removeDuplicates([...fuseCandidates(matched, similar), ...recent]),
    sources,
    earlier,
    semanticOnlyIds: excludeMemories(similar, [...matched, ...recent]).map(({ id }) => id),
  }
}

/** Substitutes each memory that was replaced through `replacesId` with its last replacement. */
async function findLatestVersions(index: TermIndex, similar: Memory[]): Promise<Memory[]> {
  const latestVersions: Memory[] = []
  for (const memory of similar.slice(0, MAX_SIMILAR_CANDIDATE_COUNT)) {
    const [latestVersion = memory] = await followReplacements(index, [memory])
    latestVersions.push(latestVersion)
  }
  return removeDuplicates(latestVersions)
}

/** Appends `similar`. Over the limit, it drops the last matches that are not also in `similar`. */
function fuseCandidates(matched: Memory[], similar: Memory[]): Memory[] {
  const dropped = excludeMemories(matched, similar).slice(MATCHED_CANDIDATE_COUNT - similar.length)
  return removeDuplicates([...excludeMemories(matched, dropped), ...similar])
}

async function findMatchingMemories(
  index: TermIndex,
  { text, now, timeZone }: RecallRequest,
): Promise<KeywordResult> {
  const question = parseQuestion(text, getLocalDate(now, timeZone))
  if (!question.dateRange) return matchQuestion(index, question, timeZone)

  const result = question.words.every((word) => word.role === 'optional')
    ? await listPeriod(index, question.dateRange, timeZone)
    : await matchQuestion(index, question, timeZone)
  if (result.sources.length > 0) return result
  // The date may be in the text of a memory: "what is due on 20 January?"
  const undatedResult = await matchQuestion(index, parseQuestion(text, null), timeZone)
  return { ...undatedResult, candidates: result.candidates }
}

/** Answers a question that has only a date, such as "what did I save last month?". */
async function listPeriod(
  index: TermIndex,
  dateRange: DateRange,
  timeZone: string,
): Promise<KeywordResult> {
  const request = { query: '', ...dateRange, limit: MATCHED_CANDIDATE_COUNT }
  const candidates = await searchMemories(index, request, timeZone)
  return { candidates, sources: candidates.slice(0, MAX_SOURCE_COUNT), earlier: [] }
}

async function matchQuestion(
  index: TermIndex,
  question: QuestionQuery,
  timeZone: string,
): Promise<KeywordResult> {
  const { dateRange, selection } = question
  const dateFilter = dateRange && createDateFilter(dateRange, timeZone)
  const query = await resolveQuery(index, question)
  const matches = await retrieveMatches(index, query, selection, dateFilter)
  // A note can be written long after the event, so other dates remain candidates.
  const undatedMatches = dateFilter ? await retrieveMatches(index, query, selection, null) : []
  const matchesById = new Map(
    [...matches, ...undatedMatches].map((match) => [match.memory.id, match]),
  )
  const rankedMatches = await rankCandidates(index, [...matchesById.values()], query, dateFilter)

  const selected = await mergeParkingNotes(
    index,
    selectSources(matches, question),
    question,
    dateFilter,
  )
  const result = {
    candidates: getMemories(rankedMatches),
    sources: removeDuplicates(getMemories(await addReturnNotes(index, selected.sources, question))),
    earlier: getMemories(selected.earlier).slice(0, MAX_EARLIER_COUNT),
  }
  const asksAboutPast = dateRange !== null || selection === 'first'
  return asksAboutPast ? result : applyReplacements(index, result)
}

async function applyReplacements(index: TermIndex, result: KeywordResult): Promise<KeywordResult> {
  const versionLists: Memory[][] = []
  for (const source of result.sources) {
    const knownVersions = versionLists.length === 0 ? [source, ...result.earlier] : [source]
    versionLists.push(await followReplacements(index, knownVersions))
  }
  return {
    ...result,
    sources: removeDuplicates(versionLists.flatMap((versions) => versions.slice(0, 1))),
    earlier: versionLists[0]?.slice(1, 1 + MAX_EARLIER_COUNT) ?? [],
  }
}

function getMemories(matches: MemoryMatch[]): Memory[] {
  return matches.map((match) => match.memory)
}

function removeDuplicates(memories: Memory[]): Memory[] {
  return [...new Map(memories.map((memory) => [memory.id, memory])).values()]
}

function excludeMemories(memories: Memory[], excluded: Memory[]): Memory[] {
  return memories.filter((memory) => !excluded.some(({ id }) => id === memory.id))
}
