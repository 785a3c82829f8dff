import { convertToInstant, convertToWallClock } from '@memory-companion/domain/wallClock'

const DAY_MS = 86_400_000

/** Returns the date in `timeZone` at `instant`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return convertToWallClock(instant, timeZone).toISOString().slice(0, 10)
}

/** Returns the first instant of `date` (YYYY-MM-DD) in `timeZone`. */
export function getStartOfDay(date: string, timeZone: string): Date {
  return convertToInstant(new Date(date), timeZone)
}

/** Returns the first instant of the day after `date` (YYYY-MM-DD) in `timeZone`. */
export function getStartOfNextDay(date: string, timeZone: string): Date {
  return convertToInstant(new Date(Date.parse(date) + DAY_MS), timeZone)
}
