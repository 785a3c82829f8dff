import type { Language } from '@memory-companion/domain/account'
import type { Chrono, ParsedResult, Parser } from 'chrono-node'
import { casual as german } from 'chrono-node/de'
import { casual as americanEnglish, GB as britishEnglish } from 'chrono-node/en'
import { casual as spanish } from 'chrono-node/es'
import { casual as french } from 'chrono-node/fr'

const DEFAULT_HOUR = 9
const EVENING_HOUR = 18
const DAY_MS = 86_400_000
/** Beyond this, a date without a year more likely refers to the recent past ("bought 3 January"). */
const MAX_YEARLESS_DISTANCE_MS = 300 * DAY_MS

/** Matches that are usually something else: "3/4", "at 12", "sun", "for 10 minutes", "5m". */
const AMBIGUOUS_PATTERNS = [
  /^(\p{L}{1,2}\s)?\d+[/.-]\d{1,2}$/u,
  /^(at|um|à|(a )?las?)\s\d+$/iu,
  /^\p{L}{1,4}\.?$/u,
  /^(for|pour|pendant|für|por|durante) .*\b(min|h|stunde|se[ck])/iu,
  /^\d+\s?\p{L}$/u,
]

const CHRONO_BY_LANGUAGE: Record<Language, Chrono> = {
  en: britishEnglish,
  es: addMonthAndYearParser(spanish, 'es'),
  de: addMonthAndYearParser(german, 'de'),
  fr: addMonthAndYearParser(french, 'fr'),
}
const ALL_CHRONOS = [americanEnglish, ...Object.values(CHRONO_BY_LANGUAGE)]

export interface DateContext {
  /** Relative expressions such as "tomorrow" count from this time. */
  writtenAt: Date
  now: Date
  language: Language
  /** True where 3/4/2027 means 4 March. */
  isMonthFirst: boolean
}

/**
 * Returns the first future time that `text` mentions, in the device's time zone, or null.
 * In languages other than `context.language`, only dates with a month name are recognized.
 */
export function findFutureDate(text: string, context: DateContext): Date | null {
  const isAmerican = context.language === 'en' && context.isMonthFirst
  const localeChrono = isAmerican ? americanEnglish : CHRONO_BY_LANGUAGE[context.language]
  // `hasMonthName` requires a digit, and each parser compiles dozens of patterns at its first use.
  const otherChronos = /\d/.test(text)
    ? ALL_CHRONOS.filter((chrono) => chrono !== localeChrono)
    : []
  const parseText = (chrono: Chrono): ParsedResult[] =>
    chrono.parse(text, context.writtenAt, { forwardDate: true })

  const results = [
    ...parseText(localeChrono),
    ...otherChronos.flatMap(parseText).filter(hasMonthName),
  ]
  const dueTimes = results
    .filter((result) => isPlausibleDueDate(result, context.writtenAt))
    .map(getDueTime)
  return dueTimes.find((dueTime) => dueTime > context.now) ?? null
}

function hasMonthName({ start, text }: ParsedResult): boolean {
  return start.isCertain('month') && /\d/.test(text) && /\p{L}{3}/u.test(text)
}

function isPlausibleDueDate({ start, text }: ParsedResult, writtenAt: Date): boolean {
  if (AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(text))) return false
  if (start.isCertain('year') || start.isCertain('weekday')) return true
  const date = start.date()
  if (start.isCertain('day')) return date.getTime() - writtenAt.getTime() < MAX_YEARLESS_DISTANCE_MS
  // A time alone counts only on the same day: "parked at 8:15" is not about tomorrow.
  return start.isCertain('hour') && date.toDateString() === writtenAt.toDateString()
}

function getDueTime({ start, refDate }: ParsedResult): Date {
  const dueTime = start.date()
  // Chrono implies an hour for "tonight", and noon or the reference time for a date alone.
  const isEvening = dueTime.getHours() >= EVENING_HOUR && dueTime.getHours() !== refDate.getHours()
  if (!start.isCertain('hour') && !isEvening) dueTime.setHours(DEFAULT_HOUR, 0)
  dueTime.setSeconds(0, 0)
  return dueTime
}

/** Adds "juin 2029", which Chrono parses only in English. */
function addMonthAndYearParser(chrono: Chrono, language: Language): Chrono {
  const format = new Intl.DateTimeFormat(language, { month: 'long' })
  const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
    format.format(new Date(2000, monthIndex, 15)).toLowerCase(),
  )
  const pattern = new RegExp(`\\b(${monthNames.join('|')})\\s+(?:del?\\s+)?(\\d{4})\\b`, 'i')
  const parser: Parser = {
    pattern: () => pattern,
    extract: (_context, [, monthName = '', year]) => ({
      month: monthNames.indexOf(monthName.toLowerCase()) + 1,
      year: Number(year),
      day: 1,
    }),
  }
  const extendedChrono = chrono.clone()
  extendedChrono.parsers.push(parser)
  return extendedChrono
}
