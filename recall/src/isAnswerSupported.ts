import type { Memory } from '@memory-companion/domain/memory'
import { createDateFilter, matchesDateFilter } from './dates/dateFilter'
import { parseDatePhrase } from './dates/parseDatePhrase'
import { detectLanguage } from './languages/detectLanguage'
import { parseWords } from './query/parseWords'
import { joinTokens } from './ranking/findHits'
import { foldText } from './text/foldText'
import { getPassages, isSourceField } from './text/getPassages'

interface LocalCalendar {
  timeZone: string
  /** YYYY-MM-DD. */
  today: string
}

const MAX_DATE_COUNT = 20
const DETACHED_UNIT = /(\d) (mg|mcg|μg|ug|g|kg|ml|iu)\b/g
const LETTER_CODE = /\b(?=[A-Za-z]{5,}\b)[A-Za-z]+[A-Z][A-Za-z]*/g

/**
 * True if every code, dose and amount in `answer` is in the own words or the photo text of one of
 * `sources`. The dates on which they were saved or taken count as supported.
 */
export function isAnswerSupported(
  answer: string,
  sources: Memory[],
  calendar: LocalCalendar,
): boolean {
  const claims = removeSourceDates(foldText(answer), sources, calendar)
  const codes = parseWords(claims.replace(DETACHED_UNIT, '$1$2'), detectLanguage(claims))
    .filter((word) => word.type === 'code')
    .map((word) => word.text)
  const letterCodes = (answer.match(LETTER_CODE) ?? []).map(foldText)

  const passages = sources.flatMap(getPassages).filter(({ field }) => isSourceField(field))
  return [...codes, ...letterCodes].every((code) =>
    passages.some(({ tokens }) =>
      tokens.some((_, index) => joinTokens(tokens, index, code.length).text === code),
    ),
  )
}

function removeSourceDates(text: string, sources: Memory[], calendar: LocalCalendar): string {
  const lexicon = detectLanguage(text)
  const otherDates: string[] = []
  let remainingText = text
  for (let dateCount = 0; dateCount < MAX_DATE_COUNT; dateCount++) {
    const phrase = parseDatePhrase(remainingText, lexicon, calendar.today)
    if (!phrase) break
    const filter = createDateFilter(phrase.range, calendar.timeZone)
    if (!sources.some((memory) => matchesDateFilter(memory, filter))) otherDates.push(phrase.text)
    remainingText = phrase.remainingText
  }
  return [remainingText, ...otherDates].join(' , ')
}
