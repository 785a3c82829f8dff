import { RELATIVE_PERIODS, type DateLexicon } from '../languages/lexicon'
import { getMonthNames, getWeekdayNames } from './calendarNames'
import {
  CALENDAR_UNITS,
  countDaysSinceMonday,
  getDayRange,
  getMonthRange,
  getRelativeRange,
  getUnitRange,
} from './calendarRanges'
import type { DateRange } from './dateFilter'

export interface DateRule {
  pattern: RegExp
  /** `groups` are the capture groups of `pattern`. `today` is the local date at midnight UTC. */
  getRange(groups: (string | undefined)[], today: Date): DateRange
}

const YEAR = '(?:19|20)\\d\\d'
const DAY = '(3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th|er|\\.)?'
const CONNECTOR = '[.,]? (?:(?:of|del?) )?'
const DAYS_PER_UNIT = { day: 1, week: 7, month: 31, year: 366 }

/** Returns the date phrases of one language, the most specific first. */
export function createDateRules(language: string, dates: DateLexicon): DateRule[] {
  return [
    createRule(`(${YEAR})-(0[1-9]|1[0-2])-([0-3]\\d)`, ([year, month, day]) =>
      getDateRange(Number(year), Number(month) - 1, day),
    ),
    ...createMonthRules(language, dates),
    ...createSeasonRules(dates),
    ...createCountRules(dates),
    ...RELATIVE_PERIODS.map((period) =>
      createRule(dates[period], (_, today) => getRelativeRange(today, period)),
    ),
    ...createWeekdayRules(language, dates),
    // A year beside other digits is part of a code.
    createRule(`(?<!\\d |[-/#])(${YEAR})[年년]?(?![-/ .]\\d)`, ([year]) =>
      getMonthRange(Number(year), 0, 12),
    ),
  ]
}

function createRule(source: string, getRange: DateRule['getRange']): DateRule {
  return { pattern: new RegExp(`(?<![a-z\\d])(?:${source})(?![a-z\\d])`), getRange }
}

function createMonthRules(language: string, dates: DateLexicon): DateRule[] {
  const names = getMonthNames(language).map(
    (name) => `${name}|${name.slice(0, 4)}|${name.slice(0, 3)}`,
  )
  const month = `(${names.join('|')})`
  const eastAsianMonths = [
    '(?:1[0-2]|0?[1-9])[月월]',
    ...names.filter((name) => name.includes('月')),
  ]
  const year = createYearGroup(dates)

  function getRange([yearText, monthText, day]: (string | undefined)[], today: Date): DateRange {
    const monthNumber = parseInt(monthText ?? '', 10)
    const index = monthNumber ? monthNumber - 1 : findSourceIndex(names, monthText)
    return resolveYear(yearText, dates, today, (value) => getDateRange(value, index, day))
  }

  return [
    createRule(
      `(?:${year}[年년]?の? ?)?(${eastAsianMonths.join('|')})份?(?: ?(\\d\\d?)[日号일])?`,
      getRange,
    ),
    createRule(`${DAY}${CONNECTOR}${month}(?:${CONNECTOR}${year})?`, ([day, name, value], today) =>
      getRange([value, name, day], today),
    ),
    createRule(`${month}\\.? ${DAY}(?:${CONNECTOR}${year})?`, ([name, day, value], today) =>
      getRange([value, name, day], today),
    ),
    createRule(`${month}${CONNECTOR}${year}`, ([name, value], today) =>
      getRange([value, name], today),
    ),
    ...createNamedPeriodRules(month, dates, (name, today) => getRange([undefined, name], today)),
  ]
}

/** Seasons are the meteorological ones of the northern hemisphere. */
function createSeasonRules(dates: DateLexicon): DateRule[] {
  const season = `(${dates.seasons.join('|')})`
  const year = createYearGroup(dates)

  function getRange([yearText, name]: (string | undefined)[], today: Date): DateRange {
    const firstMonth = 2 + 3 * findSourceIndex(dates.seasons, name)
    // "Winter 2026" can mean the winter that ends in that year or the one that starts in it.
    const isAmbiguous = firstMonth === 11 && yearText !== undefined
    return resolveYear(yearText, dates, today, (value) =>
      isAmbiguous ? getMonthRange(value, -1, 15) : getMonthRange(value, firstMonth, 3),
    )
  }

  return [
    createRule(`${year}[年년]?の? ?${season}`, getRange),
    createRule(`${season}${CONNECTOR}${year}`, ([name, value], today) =>
      getRange([value, name], today),
    ),
    ...createNamedPeriodRules(season, dates, (name, today) => getRange([undefined, name], today)),
  ]
}

function createWeekdayRules(language: string, dates: DateLexicon): DateRule[] {
  const names = getWeekdayNames(language)
  return createNamedPeriodRules(`(${names.join('|')})`, dates, (name, today) => {
    const dayCount = (countDaysSinceMonday(today) - findSourceIndex(names, name) + 7) % 7
    return getDayRange(today, -dayCount)
  })
}

/** "In March" is the latest March that has begun, and "last March" the latest that has ended. */
function createNamedPeriodRules(
  nameGroup: string,
  { previous, prepositions }: DateLexicon,
  getLatestRange: (name: string | undefined, today: Date) => DateRange,
): DateRule[] {
  function getEndedRange([name]: (string | undefined)[], today: Date): DateRange {
    const range = getLatestRange(name, today)
    if (new Date(range.toDate) < today) return range
    return getLatestRange(name, new Date(getDayRange(new Date(range.fromDate), -1).fromDate))
  }

  return [
    createRule(`(?:${previous}) ?${nameGroup}`, getEndedRange),
    createRule(`${nameGroup} (?:${previous})(?! time)`, getEndedRange),
    createRule(`(?:${prepositions}) ${nameGroup}`, ([name], today) => getLatestRange(name, today)),
  ]
}

function createCountRules(dates: DateLexicon): DateRule[] {
  const expandTemplate = (template: string): string =>
    template
      .replace('COUNT', `(\\d\\d?|${dates.numerals.join('|')})`)
      .replace('UNIT', `(${dates.units.join('|')})`)
  const parseCount = (text?: string): number =>
    Number(text) || findSourceIndex(dates.numerals, text) + 1
  const parseUnit = (text?: string): (typeof CALENDAR_UNITS)[number] =>
    CALENDAR_UNITS[findSourceIndex(dates.units, text)] ?? 'day'

  return [
    createRule(expandTemplate(dates.ago), ([count, unit], today) =>
      getUnitRange(today, parseUnit(unit), parseCount(count)),
    ),
    createRule(expandTemplate(dates.trailing), ([count, unit], today) => {
      const dayCount = parseCount(count) * DAYS_PER_UNIT[parseUnit(unit)]
      return getDayRange(today, -dayCount, dayCount + 1)
    }),
  ]
}

function createYearGroup({ thisYear, lastYear }: DateLexicon): string {
  return `(${YEAR}|${thisYear}|${lastYear})`
}

/** Without `yearText`, chooses the latest year in which the range has begun. */
function resolveYear(
  yearText: string | undefined,
  dates: DateLexicon,
  today: Date,
  getRange: (year: number) => DateRange,
): DateRange {
  const currentYear = today.getUTCFullYear()
  if (yearText) {
    const yearsAgo = findSourceIndex([dates.thisYear, dates.lastYear], yearText)
    return getRange(Number(yearText) || currentYear - yearsAgo)
  }
  const range = getRange(currentYear)
  return new Date(range.fromDate) <= today ? range : getRange(currentYear - 1)
}

function getDateRange(year: number, month: number, day: string | undefined): DateRange {
  if (!day) return getMonthRange(year, month)
  return getDayRange(new Date(Date.UTC(year, month, Number(day))), 0)
}

/** Returns the index of the regular expression source that matches all of `text`. */
function findSourceIndex(sources: string[], text = ''): number {
  return sources.findIndex((source) => new RegExp(`^(?:${source})$`).test(text))
}
