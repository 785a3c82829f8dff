import { resolveInPassages } from './query/resolveInPassages'
import type { ResolvedWord } from './query/resolveQuery'
import { matchWords, scoreWordMatches } from './ranking/matchMemory'
import {
  getPassages,
  type MemoryContent,
  type Passage,
  type SearchableField,
} from './text/getPassages'

export interface Excerpt {
  field: SearchableField
  text: string
}

const MAX_EXCERPT_LENGTH = 160
const LEADING_CONTEXT_LENGTH = 40
/** The least distance between two windows, as a share of their length. */
const MIN_WINDOW_STRIDE = 0.1

/** Returns the part of `memory` that best matches a search or a question. Null if none does. */
export function findBestExcerpt(memory: MemoryContent, query: string): Excerpt | null {
  const passage = findBestPassage(getPassages(memory), query)
  return passage && { field: passage.field, text: cropPassage(passage, query, MAX_EXCERPT_LENGTH) }
}

/** Returns the best passage, then the best for the words of `query` that it lacks, and so on. */
export function findCoveringPassages(passages: Passage[], query: string): Passage[] {
  return coverWords(passages, resolveInPassages(query, passages))
}

function coverWords(passages: Passage[], words: ResolvedWord[]): Passage[] {
  const bestPassage = selectBestPassage(passages, words)
  if (!bestPassage) return []
  const otherPassages = passages.filter((passage) => passage !== bestPassage)
  const missingWords = matchWords([bestPassage], words)
    .filter(({ hits }) => hits.length === 0)
    .map(({ word }) => word)
  return [bestPassage, ...coverWords(otherPassages, missingWords)]
}

function findBestPassage(passages: Passage[], query: string): Passage | null {
  return selectBestPassage(passages, resolveInPassages(query, passages))
}

/** Returns the first of the passages that match `words` best. Null if none matches. */
function selectBestPassage(passages: Passage[], words: ResolvedWord[]): Passage | null {
  const scores = passages.map((passage) => scoreWordMatches(matchWords([passage], words)))
  const bestScore = Math.max(0, ...scores)
  return bestScore > 0 ? (passages[scores.indexOf(bestScore)] ?? null) : null
}

/** Crops `passage`, between tokens, to the `maxLength` characters that best match `query`. */
export function cropPassage(passage: Passage, query: string, maxLength: number): string {
  const { text, tokens } = passage
  if (text.length <= maxLength) return text

  const offsets = matchWords([passage], resolveInPassages(query, [passage]))
    .flatMap(({ hits }) => hits)
    .map((hit) => (tokens[hit.startIndex]?.start ?? 0) - LEADING_CONTEXT_LENGTH)
    .sort((first, second) => first - second)

  // Repetitive text has a hit at every token, and would yield a nearly identical window for each.
  const windows: Passage[] = []
  let minOffset = -Infinity
  for (const offset of offsets) {
    if (offset < minOffset) continue
    windows.push(createWindow(passage, offset, maxLength))
    minOffset = offset + maxLength * MIN_WINDOW_STRIDE
  }
  return (findBestPassage(windows, query) ?? createWindow(passage, 0, maxLength)).text
}

function createWindow(passage: Passage, offset: number, length: number): Passage {
  const tokens = passage.tokens.filter(
    ({ start }) => start >= offset && start < Math.max(offset, 0) + length,
  )
  const isAtStart = tokens[0] === passage.tokens[0]
  const isAtEnd = tokens.at(-1) === passage.tokens.at(-1)
  const text = passage.text.slice(
    isAtStart ? 0 : tokens[0]?.start,
    isAtEnd ? undefined : tokens.at(-1)?.end,
  )
  return { ...passage, tokens, text: `${isAtStart ? '' : '…'}${text}${isAtEnd ? '' : '…'}` }
}
