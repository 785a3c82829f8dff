import { expect, test } from 'vitest'
import { getLocalDate, getStartOfDay } from './timeZone'

test.each([
  ['a fractional offset', 'Asia/Kathmandu', '2027-01-07', '2027-01-06T18:15:00Z'],
  ['the day after a change to summer time', 'Europe/Lisbon', '2027-03-29', '2027-03-28T23:00:00Z'],
  ['a skipped midnight', 'America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z'],
  ['a repeated midnight', 'America/Havana', '2024-11-03', '2024-11-03T04:00:00Z'],
])('the local date changes at the start of the day, with %s', (_case, timeZone, date, instant) => {
  const start = getStartOfDay(date, timeZone)

  expect(start).toEqual(new Date(instant))
  expect(getLocalDate(start, timeZone)).toBe(date)
  expect(getLocalDate(new Date(start.getTime() - 1), timeZone)).not.toBe(date)
})
