import { expect, test } from 'vitest'
import { findFutureDate, type DateContext } from './findFutureDate'

// A Thursday. Every time in this file is local.
const NOW = new Date('2027-01-07T11:20')
const CONTEXT: DateContext = { writtenAt: NOW, now: NOW, language: 'en', isMonthFirst: false }

test.each([
  ['en', 'Return by 14 March', '2027-03-14T09:00'],
  ['en', 'Return by March 14', '2027-03-14T09:00'],
  ['en', 'Passport expires June 2029', '2029-06-01T09:00'],
  ['en', 'The oat milk Noor likes. Buy more on Friday', '2027-01-08T09:00'],
  ['en', 'Vet tomorrow at 10:30', '2027-01-08T10:30'],
  ['en', 'Parking runs out at 5:45pm', '2027-01-07T17:45'],
  ['en', 'Bins out tomorrow evening', '2027-01-08T20:00'],
  ['en', 'Change the filter in 3 months', '2027-04-07T09:00'],
  ['en', 'Bought 3 January, return by 2 February', '2027-02-02T09:00'],
  ['en', 'Inspection due 03/04/2027', '2027-04-03T09:00'],
  ['es', 'Devolver antes del 14 de marzo', '2027-03-14T09:00'],
  ['es', 'El pasaporte caduca en junio de 2029', '2029-06-01T09:00'],
  ['es', 'Caduca el 20 de junio de 2029', '2029-06-20T09:00'],
  ['es', 'Comprar leche el viernes', '2027-01-08T09:00'],
  ['es', 'Veterinario mañana a las 10:30', '2027-01-08T10:30'],
  ['de', 'Zurückgeben bis 14. März', '2027-03-14T09:00'],
  ['de', 'Reisepass läuft im Juni 2029 ab', '2029-06-01T09:00'],
  ['de', 'Tierarzt morgen um 10:30 Uhr', '2027-01-08T10:30'],
  ['de', 'TÜV am 03.04.2027', '2027-04-03T09:00'],
  ['fr', 'À rendre avant le 14 mars', '2027-03-14T09:00'],
  ['fr', 'Le passeport expire en août 2029', '2029-08-01T09:00'],
  ['fr', 'Vétérinaire demain à 10h30', '2027-01-08T10:30'],
  ['en', 'Zurückgeben bis 14. Oktober', '2027-10-14T09:00'],
  ['de', 'Return by 14 March', '2027-03-14T09:00'],
] as const)('in %s, "%s" is due at %s', (language, text, expected) => {
  expect(findFutureDate(text, { ...CONTEXT, language })).toEqual(new Date(expected))
})

test.each([
  ['en', 'Garage remote in blue drawer'],
  ['en', 'Furnace filter 16x25x1, MERV 11'],
  ['en', 'Pipe is 3/4 inch, cable is 5m'],
  ['en', 'Sun hat is with May'],
  ['en', 'Parked on Gladys at 8:15'],
  ['en', 'Spare key is at 12 Elm Road'],
  ['en', 'Boil for 10 minutes'],
  ['en', 'Bought on 20 December'],
  ['en', 'Serviced last Friday'],
  ['en', 'Wedding was 14 June 2019'],
  ['en', 'The keys are now in the safe'],
  ['en', 'Moved the ladder today'],
  ['en', 'Boiler serial QX7-48213-B, padlock 4417'],
  ['es', 'Las 12 copas están arriba'],
  ['es', 'La foto del mar'],
  ['de', 'So geht die Heizung an'],
  ['fr', 'Photo de la mer avec Sam'],
] as const)('in %s, "%s" has no due time', (language, text) => {
  expect(findFutureDate(text, { ...CONTEXT, language })).toBeNull()
})

test('a numeric date is read month first where that is the convention', () => {
  const dueTime = findFutureDate('Inspection due 03/04/2027', { ...CONTEXT, isMonthFirst: true })

  expect(dueTime).toEqual(new Date('2027-03-04T09:00'))
})

test('a relative date in an old memory has passed', () => {
  const writtenAt = new Date('2026-12-01T10:00')

  expect(findFutureDate('Vet tomorrow', { ...CONTEXT, writtenAt })).toBeNull()
})

test('"tomorrow" written in the evening is due in the morning', () => {
  const now = new Date('2027-01-07T20:00')

  const dueTime = findFutureDate('Vet tomorrow', { ...CONTEXT, writtenAt: now, now })

  expect(dueTime).toEqual(new Date('2027-01-08T09:00'))
})
