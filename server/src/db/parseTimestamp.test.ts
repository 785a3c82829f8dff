import { expect, test } from 'vitest'
import { parseTimestamp } from './parseTimestamp'

test.each([
  ['2027-01-08 13:20:05+00', '2027-01-08T13:20:05.000Z'],
  ['2027-01-08 13:20:05.5+00', '2027-01-08T13:20:05.500Z'],
  ['2027-01-08 13:20:05.123987+00', '2027-01-08T13:20:05.123Z'],
  ['2027-01-08 13:20:05+00:30', '2027-01-08T12:50:05.000Z'],
])('parses %s as %s', (value, expected) => {
  expect(parseTimestamp(value)).toBe(expected)
})
