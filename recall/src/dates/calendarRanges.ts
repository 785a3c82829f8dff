import type { RelativePeriod } from '../languages/lexicon'
import type { DateRange } from './dateFilter'

// Every `Date` in this file is a calendar date, stored as midnight UTC.

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const
type CalendarUnit = (typeof CALENDAR_UNITS)[number]

/** `month` is zero-based. Values outside the month or year overflow, as in `Date.UTC`. */
function formatDate(year: number, month: number, day: number): string {
  return new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10)
}

export function getMonthRange(year: number, month: number, monthCount = 1): DateRange {
  return { fromDate: formatDate(year, month, 1), toDate: formatDate(year, month + monthCount, 0) }
}

export function getDayRange(origin: Date, dayOffset: number, dayCount = 1): DateRange {
  const [year, month] = [origin.getUTCFullYear(), origin.getUTCMonth()]
  const day = origin.getUTCDate() + dayOffset
  return {
    fromDate: formatDate(year, month, day),
    toDate: formatDate(year, month, day + dayCount - 1),
  }
}

/** Returns the whole day, week, month or year that is `count` of them before `today`. */
export function getUnitRange(today: Date, unit: CalendarUnit, count: number): DateRange {
  switch (unit) {
    case 'day':
      return getDayRange(today, -count)
    case 'week':
      return getDayRange(today, -countDaysSinceMonday(today) - 7 * count, 7)
    case 'month':
      return getMonthRange(today.getUTCFullYear(), today.getUTCMonth() - count)
    case 'year':
      return getMonthRange(today.getUTCFullYear() - count, 0, 12)
  }
}

export function getRelativeRange(today: Date, period: RelativePeriod): DateRange {
  if (period === 'lastWeekend') return getDayRange(today, -countDaysSinceMonday(today) - 2, 2)
  const [unit, count] = UNITS_BY_PERIOD[period]
  return getUnitRange(today, unit, count)
}

const UNITS_BY_PERIOD = {
  today: ['day', 0],
  yesterday: ['day', 1],
  thisWeek: ['week', 0],
  lastWeek: ['week', 1],
  thisMonth: ['month', 0],
  lastMonth: ['month', 1],
  thisYear: ['year', 0],
  lastYear: ['year', 1],
} as const

export function countDaysSinceMonday(date: Date): number {
  return (date.getUTCDay() + 6) % 7
}
