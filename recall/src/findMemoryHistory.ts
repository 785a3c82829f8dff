import type { Memory } from '@memory-companion/domain/memory'
import { followReplacements } from './answering/followReplacements'
import { isUpdateOf, measureOverlap } from './answering/isUpdateOf'
import { hasChangeWord, hasSameValueFormat } from './answering/memoryFeatures'
import { parseTopic } from './answering/parseTopic'
import { hasOtherHeadNoun, isFollowedByPlace, isMatched } from './answering/phraseContext'
import { getRarestWords, MEMORIES_PER_LOOKUP, retrieveMatches } from './answering/retrieveMatches'
import { getMemoryTime } from './dates/getMemoryTime'
import type { Lexicon } from './languages/lexicon'
import { parseQuestion, type QuestionQuery } from './query/parseQuery'
import { getWordShare, resolveQuery } from './query/resolveQuery'
import { createLookup } from './ranking/createLookup'
import {
  compareByRecency,
  compareByScore,
  matchMemory,
  type MemoryMatch,
} from './ranking/matchMemory'
import type { TermIndex } from './termIndex'

/** The other memories about the same thing. Both lists are newest first. */
export interface MemoryHistory {
  earlier: Memory[]
  later: Memory[]
}

const MAX_PREDECESSOR_COUNT = 4
const MAX_SIMILARITY_WORD_COUNT = 4
const MAX_RARE_SHARING_COUNT = 4

export async function findMemoryHistory(
  index: TermIndex,
  memoryId: string,
): Promise<MemoryHistory> {
  const [memory] = await index.getMemories([memoryId])
  if (!memory) return { earlier: [], later: [] }

  // An update often names its thing indirectly, so the topics of similar older memories count too.
  const versionsById = new Map([[memoryId, memory]])
  for (const origin of [memory, ...(await findSimilarOlderMemories(index, memory))]) {
    const versions = await findTopicVersions(index, origin, memory)
    for (const version of versions) versionsById.set(version.id, version)
  }

  const versions = await followReplacements(index, [...versionsById.values()])
  const position = versions.findIndex(({ id }) => id === memoryId)
  return { earlier: versions.slice(position + 1), later: versions.slice(0, position) }
}

async function findSimilarOlderMemories(index: TermIndex, memory: Memory): Promise<Memory[]> {
  const query = await resolveQuery(index, parseQuestion(memory.text ?? '', null))
  const sharedWords = query.words.filter((word) => word.memoryCount > 1)
  const words = getRarestWords(sharedWords, MAX_SIMILARITY_WORD_COUNT)
  const lookups = words.map((word) => createLookup([word], query.librarySize, MEMORIES_PER_LOOKUP))
  const matches = (await index.findMemories(lookups)).map((other) =>
    matchMemory(other, query.words),
  )
  return matches
    .filter((match) => match.time < getMemoryTime(memory))
    .sort(compareByScore)
    .slice(0, MAX_PREDECESSOR_COUNT)
    .map((match) => match.memory)
}

/** Returns the memories about the topic of `origin`, or none if `memory` is not among them. */
async function findTopicVersions(
  index: TermIndex,
  origin: Memory,
  memory: Memory,
): Promise<Memory[]> {
  const topic = parseTopic(origin.text ?? '')
  if (topic.words.length === 0) return []

  const query = await resolveQuery(index, topic)
  if (!matchMemory(memory, query.words).wordMatches.some(isMatched)) return []

  const anchor = matchMemory(origin, query.words)
  const others = (await retrieveMatches(index, query, 'current', null)).filter(
    (match) => match.memory.id !== origin.id,
  )
  const matches = [anchor, ...others]
  const question: QuestionQuery = {
    ...topic,
    expectedValue: isFollowedByPlace(anchor, topic.lexicon) ? 'place' : null,
  }
  const versions = others.filter((other) => {
    const [newer, older] = compareByRecency(other, anchor) < 0 ? [other, anchor] : [anchor, other]
    return (
      older.wordMatches.every(isMatched) &&
      isUpdateOf(newer, older, question, matches) &&
      isCorroborated(newer, older, topic.lexicon, matches)
    )
  })
  const memories = [origin, ...versions.map((match) => match.memory)]
  return memories.some(({ id }) => id === memory.id) ? memories : []
}

/** A topic is only a guess at the question, so an update needs more evidence than it does in Ask. */
function isCorroborated(
  newer: MemoryMatch,
  older: MemoryMatch,
  lexicon: Lexicon,
  matches: MemoryMatch[],
): boolean {
  const { sharedWords, sharedRatio, sharingCount } = measureOverlap(newer, older, matches)
  const sharedWordCount = sharedWords.reduce((sum, word) => sum + getWordShare(word), 0)
  const isAnnounced = hasChangeWord(newer, lexicon)
  if (sharedWordCount > 1 && (sharedRatio === 1 || isAnnounced)) return true
  if (isFollowedByPlace(older, lexicon) && isFollowedByPlace(newer, lexicon)) return true
  if (sharingCount > MAX_RARE_SHARING_COUNT) return false
  return (
    hasSameValueFormat(newer, older, lexicon) || (isAnnounced && !hasOtherHeadNoun(newer, lexicon))
  )
}
