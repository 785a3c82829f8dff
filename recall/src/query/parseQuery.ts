import type { DateRange } from '../dates/dateFilter'
import { parseDatePhrase } from '../dates/parseDatePhrase'
import { detectLanguage } from '../languages/detectLanguage'
import type { Lexicon } from '../languages/lexicon'
import { foldText } from '../text/foldText'
import { parseWords, type QueryWord } from './parseWords'

export interface Query {
  lexicon: Lexicon
  words: QueryWord[]
}

export interface QuestionQuery extends Query {
  dateRange: DateRange | null
  /** Which of several matching memories the question asks for. */
  selection: 'current' | 'first' | 'last' | 'all'
  expectedValue: 'place' | 'number' | null
  /** True for "my passport", which someone else's does not answer. */
  isAboutUser: boolean
}

// Bounds the size of the index lookups.
const MAX_WORD_COUNT = 24

/** Parses a search. Its last word may be incomplete. */
export function parseSearch(text: string): Query {
  const foldedText = foldText(text)
  const lexicon = detectLanguage(foldedText)
  const words = parseWords(foldedText, lexicon).map((word, index, { length }) => ({
    ...word,
    isPrefix: index === length - 1 && word.type !== 'character',
  }))
  const keptWords = words.every((word) => word.isStopWord)
    ? words.map((word) => ({ ...word, isStopWord: false }))
    : words.filter((word) => !word.isStopWord || word.isPrefix)
  return { lexicon, words: keptWords.slice(0, MAX_WORD_COUNT) }
}

/** `today` is the user's local date. If it is null, a date phrase is read as ordinary words. */
export function parseQuestion(text: string, today: string | null): QuestionQuery {
  const foldedText = foldText(text)
  const lexicon = detectLanguage(foldedText)
  const datePhrase = today ? parseDatePhrase(foldedText, lexicon, today) : null
  const { selection, remainingText } = parseSelection(
    datePhrase?.remainingText ?? foldedText,
    lexicon,
  )
  return {
    lexicon,
    words: parseContentWords(remainingText, lexicon),
    dateRange: datePhrase?.range ?? null,
    selection,
    expectedValue: getExpectedValue(foldedText, lexicon),
    isAboutUser: lexicon.ownerPattern?.test(foldedText) ?? false,
  }
}

function getExpectedValue(text: string, lexicon: Lexicon): QuestionQuery['expectedValue'] {
  if (lexicon.wherePattern?.test(text)) return 'place'
  return lexicon.numberPattern?.test(text) ? 'number' : null
}

function parseSelection(
  text: string,
  { firstTimePattern, lastTimePattern, listPattern }: Lexicon,
): { selection: QuestionQuery['selection']; remainingText: string } {
  if (firstTimePattern?.test(text)) {
    return { selection: 'first', remainingText: text.replace(firstTimePattern, ' ') }
  }
  if (lastTimePattern?.test(text)) {
    return { selection: 'last', remainingText: text.replace(lastTimePattern, ' ') }
  }
  return { selection: listPattern?.test(text) ? 'all' : 'current', remainingText: text }
}

function parseContentWords(foldedText: string, lexicon: Lexicon): QueryWord[] {
  return parseWords(foldedText, lexicon)
    .filter((word) => !word.isStopWord)
    .slice(0, MAX_WORD_COUNT)
}
