import pg from 'pg'

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/

const parseDate = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (value: string) => Date

/** Converts the text of a `timestamptz` to an ISO string. A value in UTC needs no `Date`. */
export function parseTimestamp(value: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP.exec(value) ?? []
  return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : parseDate(value).toISOString()
}
