import { createMemory } from '@memory-companion/domain/createMemory'
import { expect, test } from 'vitest'
import { isAnswerSupported } from './isAnswerSupported'

const source = {
  ...createMemory({ id: 'id', createdAt: '2026-03-09T10:00:00.000Z' }),
  text: 'Serial QX7-48213-B, dose 8mg, quote 14,200, password TidyOtter',
  photoText: 'TOTAL 26.80',
  aiSummary: 'Code 5555',
}
const calendar = { timeZone: 'UTC', today: '2027-01-07' }

test.each([
  'It is in the drawer.',
  'The serial is qx7 48213 b.',
  'The dose is 8 mg.',
  'They quoted $14200.',
  'You paid 26.80.',
  'The password is TidyOtter.',
  'As of 9 March 2026 the dose is 8mg.',
])('accepts "%s"', (answer) => {
  expect(isAnswerSupported(answer, [source], calendar)).toBe(true)
})

test.each([
  ['a wrong digit', 'The serial is QX7-48218-B.'],
  ['a truncated number', 'The serial is 4821.'],
  ['a wrong unit', 'The dose is 8 mcg.'],
  ['a lost decimal point', 'You paid 2680.'],
  ['a wrong password', 'The password is TinyOtter.'],
  ['a code from the summary', 'The code is 5555.'],
  ['a wrong date', 'As of 12 March 2026 the dose is 8mg.'],
  ['an amount that equals the day', 'Take 9 tablets.'],
])('rejects %s', (_case, answer) => {
  expect(isAnswerSupported(answer, [source], calendar)).toBe(false)
})
