import { cropPassage, findBestPassage } from './findBestExcerpt'
import { findMatchRanges } from './findMatchRanges'
import { getPassages, type MemoryContent, type Passage } from './text/getPassages'

const MAX_QUOTE_LENGTH = 400
const QUOTED_FIELDS = new Set(['text', 'note', 'detail'])

/** Answers `question` in the own words of `memories`, one paragraph for each. */
export function quoteMemories(memories: MemoryContent[], question: string): string {
  return memories.map((memory) => quoteMemory(memory, question)).join('\n\n')
}

function quoteMemory(memory: MemoryContent, question: string): string {
  const passages = getPassages(memory)
  const photoLines = passages.filter(({ field }) => field === 'photoText')
  const quotedPassages = [
    ...passages.filter(({ field }) => QUOTED_FIELDS.has(field)),
    ...selectPhotoLines(photoLines, question),
  ]
  const lines = quotedPassages.map((passage) => cropPassage(passage, question, MAX_QUOTE_LENGTH))
  // The name or the place is the answer to "who" and "where".
  const context = [memory.personName, memory.placeName].filter(Boolean).join(', ')
  if (context) lines.push(context)
  return lines.join('\n') || (memory.aiSummary ?? passages[0]?.text ?? '')
}

/** Returns the best line, and the next one too if the best is a label without its value. */
function selectPhotoLines(lines: Passage[], question: string): Passage[] {
  const bestLine = findBestPassage(lines, question)
  if (!bestLine) return []

  const matchEnd = findMatchRanges(bestLine.text, question).at(-1)?.end ?? 0
  const hasValue = bestLine.tokens.some(({ type, start }) => type === 'number' || start >= matchEnd)
  const lineIndex = lines.indexOf(bestLine)
  return lines.slice(lineIndex, lineIndex + (hasValue && !bestLine.text.endsWith(':') ? 1 : 2))
}
