const DAY_MS = 86_400_000

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>()

/** Returns the date in `timeZone` at `instant`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const time = instant.getTime()
  return new Date(time + getOffsetMs(time, timeZone)).toISOString().slice(0, 10)
}

/** Returns the first instant of `date` (YYYY-MM-DD) in `timeZone`. */
export function getStartOfDay(date: string, timeZone: string): Date {
  return convertWallClock(Date.parse(date), timeZone)
}

/** Returns the first instant of the day after `date` (YYYY-MM-DD) in `timeZone`. */
export function getStartOfNextDay(date: string, timeZone: string): Date {
  return convertWallClock(Date.parse(date) + DAY_MS, timeZone)
}

/** A repeated wall-clock time gives its first instant, and a skipped one the end of the gap. */
function convertWallClock(wallClockMs: number, timeZone: string): Date {
  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS, timeZone)
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS, timeZone)
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(wallClockMs - offset, timeZone) === offset,
  )
  return new Date(wallClockMs - (validOffset ?? offsetBefore))
}

// Uses only `format`, because time zone libraries need `longOffset`, which Hermes lacks.
function getOffsetMs(time: number, timeZone: string): number {
  const fields = getFormat(timeZone).format(time).match(/\d+/g) ?? []
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = fields.map(Number)
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second)
  return wallClockMs - Math.floor(time / 1000) * 1000
}

function getFormat(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, and the cache must not grow with their spellings.
  const key = timeZone.toLowerCase()
  let format = formatsByTimeZone.get(key)
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    })
    formatsByTimeZone.set(key, format)
  }
  return format
}
