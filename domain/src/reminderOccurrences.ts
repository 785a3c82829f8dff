import type { Reminder, RepeatInterval } from './reminder'
import { convertToInstant, convertToWallClock } from './wallClock'

const DAY_MS = 86_400_000
const AVERAGE_DAYS_BY_INTERVAL = { daily: 1, weekly: 7, monthly: 365.2425 / 12, yearly: 365.2425 }

interface Series {
  firstDueAt: string
  repeat: RepeatInterval
  timeZone: string
}

/**
 * Returns the first occurrence later than `after`, or the first of all if `after` is null.
 * The occurrences of an open reminder are `dueAt` and each repeat that follows it.
 */
export function getNextOccurrence(reminder: Reminder, after: string | null): string | null {
  const { dueAt, done } = reminder
  if (!dueAt || done) return null
  return !after || dueAt > after ? dueAt : getNextRepeat(reminder, after)
}

/** Returns the first repeat later than `after`, regardless of any snooze or completion. */
export function getNextRepeat(reminder: Reminder, after: string): string | null {
  const series = getSeries(reminder)
  return series && getRepeatTime(series, findNextRepeatIndex(series, after))
}

/** Returns the latest occurrence that is due at `now`, or `dueAt` if none is. */
export function getCurrentOccurrence(reminder: Reminder, now: string): string | null {
  const { dueAt } = reminder
  const series = getSeries(reminder)
  if (!dueAt || !series || dueAt >= now) return dueAt
  const latestRepeatTime = getRepeatTime(series, findNextRepeatIndex(series, now) - 1)
  return latestRepeatTime > dueAt ? latestRepeatTime : dueAt
}

function getSeries({ firstDueAt, repeat, timeZone }: Reminder): Series | null {
  return firstDueAt && repeat ? { firstDueAt, repeat, timeZone } : null
}

/** Starts from an underestimate, so the cost does not grow with the age of the series. */
function findNextRepeatIndex(series: Series, after: string): number {
  const elapsedDays = (Date.parse(after) - Date.parse(series.firstDueAt)) / DAY_MS
  let index = Math.max(0, Math.floor(elapsedDays / AVERAGE_DAYS_BY_INTERVAL[series.repeat]) - 1)
  while (getRepeatTime(series, index) <= after) index++
  return index
}

/** Counts from `firstDueAt`, so a short month or a DST gap does not shift later repeats. */
function getRepeatTime({ firstDueAt, repeat, timeZone }: Series, index: number): string {
  const firstWallClock = convertToWallClock(new Date(firstDueAt), timeZone)
  return convertToInstant(addIntervals(firstWallClock, repeat, index), timeZone).toISOString()
}

function addIntervals(wallClock: Date, repeat: RepeatInterval, count: number): Date {
  switch (repeat) {
    case 'daily':
      return new Date(wallClock.getTime() + count * DAY_MS)
    case 'weekly':
      return new Date(wallClock.getTime() + count * 7 * DAY_MS)
    case 'monthly':
      return addUtcMonths(wallClock, count)
    case 'yearly':
      return addUtcMonths(wallClock, count * 12)
  }
}

/** A day that the target month lacks becomes that month's last day. */
function addUtcMonths(date: Date, monthCount: number): Date {
  const result = new Date(date)
  result.setUTCMonth(date.getUTCMonth() + monthCount)
  const hasOverflowed = result.getUTCDate() !== date.getUTCDate()
  if (hasOverflowed) result.setUTCDate(0)
  return result
}
