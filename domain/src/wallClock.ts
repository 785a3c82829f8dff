import { timeZoneSchema } from './fieldSchemas'

const DAY_MS = 86_400_000

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

/**
 * Returns a date whose UTC fields are the wall-clock time of `instant` in `timeZone`.
 * @date-fns/tz is not used, because it needs an `Intl.DateTimeFormat` polyfill on Hermes.
 */
export function convertToWallClock(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + getOffsetMs(instant.getTime(), timeZone))
}

/**
 * The inverse of `convertToWallClock`. As in RFC 5545, a repeated time resolves to its first
 * instant, and a skipped time moves forward by the length of the gap.
 */
export function convertToInstant(wallClock: Date, timeZone: string): Date {
  const wallClockMs = wallClock.getTime()
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone)
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone)
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  )
  return new Date(wallClockMs - (validOffsetMs ?? earlierOffsetMs))
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(instantMs).match(/\d+/g) ?? []
  const [month = NaN, day, year = NaN, formattedHour = NaN, minute, second] = fields.map(Number)
  // For `h23`, Hermes on Android passes ICU the symbol for hours from 1 to 24.
  const hour = formattedHour % 24
  const millisecond = new Date(instantMs).getUTCMilliseconds()
  return Date.UTC(year, month - 1, day, hour, minute, second, millisecond) - instantMs
}

/** Formats as "3/28/2027, 08:00:00". */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so the lower-case key bounds the cache.
  const cacheKey = timeZone.toLowerCase()
  let formatter = formattersByTimeZone.get(cacheKey)
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      // A phone's tz database can lack a zone from another device. The system's zone replaces it.
      timeZone: timeZoneSchema.safeParse(timeZone).data,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    })
    formattersByTimeZone.set(cacheKey, formatter)
  }
  return formatter
}
