import { describe, expect, test } from 'vitest'
import { newReminderSchema, type NewReminder, type Reminder } from './reminder'
import {
  completeReminder,
  createReminder,
  deleteReminder,
  editReminder,
  reopenReminder,
  snoozeReminder,
} from './reminderLifecycle'
import { getCurrentOccurrence, getNextOccurrence } from './reminderOccurrences'

const formatUtcTime = (utcTime: string) => new Date(`${utcTime}Z`).toISOString()

const CREATED_AT = formatUtcTime('2027-01-07T12:00')
const DUE_AT = formatUtcTime('2027-01-08T08:00')
const INPUT = { id: '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01', createdAt: CREATED_AT, title: 'Vet' }

const buildReminder = (fields: Partial<NewReminder> = {}) =>
  createReminder({ ...INPUT, dueAt: DUE_AT, ...fields })

function listOccurrences(reminder: Reminder, count: number) {
  const occurrences: (string | null)[] = []
  while (occurrences.length < count) {
    occurrences.push(getNextOccurrence(reminder, occurrences.at(-1) ?? null))
  }
  return occurrences
}

describe('validation', () => {
  test.each([
    [0, false],
    [1, true],
    [200, true],
    [201, false],
  ])('a title of %i characters is valid: %s', (length, isValid) => {
    expect(newReminderSchema.safeParse({ ...INPUT, title: 'a'.repeat(length) }).success).toBe(
      isValid,
    )
  })

  test('a new due time must be in the future', () => {
    expect(() => buildReminder({ dueAt: CREATED_AT })).toThrow('must be later')
  })

  test('an edited due time must be in the future', () => {
    const edit = { id: INPUT.id, editedAt: DUE_AT, schedule: { dueAt: DUE_AT } }

    expect(() => editReminder(buildReminder(), edit)).toThrow('must be later')
  })

  test('an overdue reminder can be renamed', () => {
    const edit = { id: INPUT.id, editedAt: formatUtcTime('2027-02-01T00:00'), title: 'Dentist' }

    expect(editReminder(buildReminder(), edit)).toMatchObject({ title: 'Dentist', dueAt: DUE_AT })
  })

  test('without a due time it is a task that does not repeat', () => {
    expect(buildReminder({ dueAt: null, repeat: 'daily' })).toMatchObject({
      kind: 'task',
      repeat: null,
    })
  })
})

describe('repeats', () => {
  test.each([
    [
      'keep their wall-clock time across DST',
      'daily',
      'Europe/Lisbon',
      ['2027-03-27T08:00', '2027-03-28T07:00', '2027-03-29T07:00'],
    ],
    [
      'move a skipped time on that day only',
      'daily',
      'Europe/Lisbon',
      ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30'],
    ],
    [
      'occur once at a repeated time',
      'daily',
      'Europe/Lisbon',
      ['2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30'],
    ],
    [
      'keep their weekday',
      'weekly',
      'America/New_York',
      ['2027-03-09T03:00', '2027-03-16T02:00', '2027-03-23T02:00'],
    ],
    [
      'return to the 31st after a short month',
      'monthly',
      'UTC',
      ['2027-01-31T09:00', '2027-02-28T09:00', '2027-03-31T09:00'],
    ],
    [
      'use the local day of the month',
      'monthly',
      'Asia/Tokyo',
      ['2027-02-28T15:00', '2027-03-31T15:00', '2027-04-30T15:00'],
    ],
    [
      'move 29 February to the 28th',
      'yearly',
      'UTC',
      ['2028-02-29T09:00', '2029-02-28T09:00', '2030-02-28T09:00'],
    ],
  ] as const)('%s', (_name, repeat, timeZone, utcTimes) => {
    const reminder = buildReminder({ dueAt: formatUtcTime(utcTimes[0]), repeat, timeZone })

    expect(listOccurrences(reminder, 3)).toEqual(utcTimes.map(formatUtcTime))
  })

  test('return to 29 February in a leap year', () => {
    const reminder = buildReminder({ dueAt: formatUtcTime('2028-02-29T09:00'), repeat: 'yearly' })

    expect(getNextOccurrence(reminder, formatUtcTime('2131-06-01T00:00'))).toBe(
      formatUtcTime('2132-02-29T09:00'),
    )
  })

  test('continue although no occurrence was completed', () => {
    const reminder = buildReminder({ repeat: 'daily' })

    expect(getCurrentOccurrence(reminder, formatUtcTime('2031-05-20T07:59'))).toBe(
      formatUtcTime('2031-05-19T08:00'),
    )
  })
})

describe('completion', () => {
  test('ends the occurrences of a single reminder', () => {
    expect(getNextOccurrence(completeReminder(buildReminder(), CREATED_AT), null)).toBeNull()
  })

  test('of one occurrence by two devices advances a repeat once', () => {
    const completed = completeReminder(buildReminder({ repeat: 'daily' }), DUE_AT, DUE_AT)

    expect(completeReminder(completed, DUE_AT, DUE_AT)).toMatchObject({
      done: false,
      dueAt: formatUtcTime('2027-01-09T08:00'),
    })
  })

  test.each([null, 'daily'] as const)('is reversed by reopening, with repeat %s', (repeat) => {
    const reminder = buildReminder({ repeat })

    expect(reopenReminder(completeReminder(reminder, DUE_AT, DUE_AT), DUE_AT)).toEqual(reminder)
  })

  test('is reversed by a new due time', () => {
    const edit = {
      id: INPUT.id,
      editedAt: DUE_AT,
      schedule: { dueAt: formatUtcTime('2027-02-01T08:00') },
    }

    expect(editReminder(completeReminder(buildReminder(), DUE_AT), edit).done).toBe(false)
  })
})

describe('a snooze', () => {
  const UNTIL = formatUtcTime('2027-01-08T08:10')

  test('moves one occurrence and no later one', () => {
    const snoozed = snoozeReminder(buildReminder({ repeat: 'daily' }), UNTIL)

    expect(listOccurrences(snoozed, 2)).toEqual([UNTIL, formatUtcTime('2027-01-09T08:00')])
  })

  test('ends when another device completes the original occurrence', () => {
    const snoozed = snoozeReminder(buildReminder({ repeat: 'daily' }), UNTIL)

    expect(completeReminder(snoozed, DUE_AT, DUE_AT).dueAt).toBe(formatUtcTime('2027-01-09T08:00'))
  })

  test('is kept when an earlier occurrence is completed', () => {
    const snoozed = snoozeReminder(
      buildReminder({ repeat: 'daily' }),
      formatUtcTime('2027-01-09T08:10'),
    )

    expect(completeReminder(snoozed, DUE_AT, DUE_AT)).toEqual(snoozed)
  })

  test.each([null, 'daily'] as const)('does not reverse a completion, with repeat %s', (repeat) => {
    const completed = completeReminder(buildReminder({ repeat }), DUE_AT, DUE_AT)

    expect(snoozeReminder(completed, UNTIL)).toEqual(completed)
  })
})

test('a tombstone has no content', () => {
  expect(deleteReminder(buildReminder({ memoryId: INPUT.id }), DUE_AT)).toMatchObject({
    title: '',
    memoryId: null,
    dueAt: null,
    deletedAt: DUE_AT,
  })
})
