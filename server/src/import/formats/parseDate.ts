import { tz } from '@date-fns/tz'
import { timestampSchema } from '@memory-companion/domain/fieldSchemas'
import { parseISO } from 'date-fns/parseISO'

const ISO_DATE_PATTERN =
  /^(\d{4}-?\d{2}-?\d{2})(?:[T ](\d{2}:?\d{2}(?::?\d{2}(?:\.\d+)?)?) ?(Z|[+-]\d{2}(?::?\d{2})?)?)?$/

/**
 * Parses an ISO 8601 date. A time without an offset is in `timeZone`. A date without a time is at
 * noon, so that it stays the same day in nearby zones. Returns undefined for any other format.
 */
export function parseDate(text: string, timeZone: string): string | undefined {
  const match = ISO_DATE_PATTERN.exec(text.trim())
  if (!match) return undefined
  const [, date, time = '12:00', offset = ''] = match
  return formatTimestamp(parseISO(`${date}T${time}${offset}`, { in: tz(timeZone) }).getTime())
}

/** Returns undefined if `timeMs` is not a storable instant. */
export function formatTimestamp(timeMs: number): string | undefined {
  return timestampSchema.safeParse(new Date(timeMs).toJSON()).data
}
