import { cropPassage, findCoveringPassages } from './findBestExcerpt'
import { findMatchRanges } from './findMatchRanges'
import { detectLanguage } from './languages/detectLanguage'
import type { Lexicon } from './languages/lexicon'
import { foldText } from './text/foldText'
import { getPassages, type MemoryContent, type Passage } from './text/getPassages'
import type { Token } from './text/tokenizeText'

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

/** Returns the lines with the words of `question`. A label is followed by the line of its value. */
function selectPhotoLines(lines: Passage[], question: string): Passage[] {
  const selectedLines = findCoveringPassages(lines, question).flatMap((line) => {
    const lineIndex = lines.indexOf(line)
    return lines.slice(lineIndex, lineIndex + (hasValue(line, question) ? 1 : 2))
  })
  return lines.filter((line) => selectedLines.includes(line))
}

function hasValue({ text, tokens }: Passage, question: string): boolean {
  if (text.endsWith(':')) return false
  const matchEnd = findMatchRanges(text, question).at(-1)?.end ?? 0
  const lexicon = detectLanguage(foldText(question))
  return tokens
    .filter((token) => canBeValue(token, lexicon))
    .some(({ type, start }) => type === 'number' || start >= matchEnd)
}

/** False for "name" in "Wi-Fi name", and for a single letter, as which OCR reads a label's edge. */
function canBeValue({ type, term }: Token, { optionalStems, stemWord }: Lexicon): boolean {
  return type !== 'word' || (term.length > 1 && !optionalStems.has(stemWord(term)))
}
