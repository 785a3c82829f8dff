import type { Memory } from '@memory-companion/domain/memory'
import { followReplacements } from './answering/followReplacements'
import { parseTopic } from './answering/parseTopic'
import { retrieveMatches } from './answering/retrieveMatches'
import { findVersions } from './answering/selectSources'
import { getMemoryTime } from './dates/getMemoryTime'
import { parseQuestion } from './query/parseQuery'
import { resolveQuery } from './query/resolveQuery'
import { compareByScore, matchMemory } from './ranking/matchMemory'
import type { TermIndex } from './termIndex'

/** The other memories about the same thing. Both lists are newest first. */
export interface MemoryHistory {
  earlier: Memory[]
  later: Memory[]
}

const MAX_PREDECESSOR_COUNT = 4

export async function findMemoryHistory(
  index: TermIndex,
  memoryId: string,
): Promise<MemoryHistory> {
  const [memory] = await index.getMemories([memoryId])
  if (!memory) return { earlier: [], later: [] }

  // An update often names its thing indirectly, so the topics of similar older memories count too.
  const versionsById = new Map([[memoryId, memory]])
  for (const origin of [memory, ...(await findSimilarOlderMemories(index, memory))]) {
    const versions = await findTopicVersions(index, origin)
    if (!versions.some(({ id }) => id === memoryId)) continue
    for (const version of versions) versionsById.set(version.id, version)
  }

  const versions = await followReplacements(index, [...versionsById.values()])
  const position = versions.findIndex(({ id }) => id === memoryId)
  return { earlier: versions.slice(position + 1), later: versions.slice(0, position) }
}

async function findSimilarOlderMemories(index: TermIndex, memory: Memory): Promise<Memory[]> {
  const query = await resolveQuery(index, parseQuestion(memory.text ?? '', null))
  const matches = await retrieveMatches(index, query, 'current', null)
  return matches
    .filter((match) => match.time < getMemoryTime(memory))
    .sort(compareByScore)
    .slice(0, MAX_PREDECESSOR_COUNT)
    .map((match) => match.memory)
}

async function findTopicVersions(index: TermIndex, memory: Memory): Promise<Memory[]> {
  const topic = parseTopic(memory.text ?? '')
  if (topic.words.length === 0) return []

  const query = await resolveQuery(index, topic)
  const anchor = matchMemory(memory, query.words)
  const matches = await retrieveMatches(index, query, 'current', null)
  const otherMatches = matches.filter((match) => match.memory.id !== memory.id)
  return findVersions(anchor, [anchor, ...otherMatches], topic).map((match) => match.memory)
}
