import { LANGUAGES } from '@memory-companion/domain/account'
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization'
import { AppState } from 'react-native'
import {
  formatDate,
  formatDay,
  formatFullDate,
  formatShortDate,
  formatTime,
} from '../../src/locales/formatDate'
import { i18n } from '../../src/locales/i18n'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }))

const NOW = new Date('2027-01-08T12:00')

/** Changes the system's settings, and returns the app to the foreground. */
function setDeviceLocale(regionCode: string, uses24hourClock: boolean) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale])
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock } as Calendar])
  for (const [, listener] of jest.spyOn(AppState, 'addEventListener').mock.calls) listener('active')
}

/** Returns each non-empty string's key, followed by its sorted placeholders. */
function listSignatures(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]: [string, string | object]) => {
    if (typeof value === 'object') return listSignatures(value, `${prefix}${key}.`)
    const placeholders = value.match(/{{.*?}}/g) ?? []
    return value.trim() === '' ? [] : [[prefix + key, ...placeholders.sort()].join(' ')]
  })
}

beforeEach(async () => {
  setDeviceLocale('GB', true)
  await i18n.changeLanguage('en')
})

test.each(LANGUAGES.slice(1))('%s lacks no string and no placeholder', (language) => {
  const expected = listSignatures(i18n.getDataByLanguage('en') ?? {})
  const actual = listSignatures(i18n.getDataByLanguage(language) ?? {})

  expect(expected).toContain('translation.signIn.code {{length}}')
  expect(actual.sort()).toEqual(expected.sort())
})

test.each([
  ['2027-01-08T10:41', '10:41'],
  ['2027-01-07T23:59', 'Thu'],
  ['2027-01-02T00:00', 'Sat'],
  ['2027-01-01T23:59', '1 Jan 2027'],
  ['2027-01-09T10:00', '9 Jan 2027'],
])('the short form of %s is "%s"', (date, expected) => {
  expect(formatShortDate(date, NOW)).toBe(expected)
})

test('yesterday is the previous calendar day, not the last 24 hours', () => {
  expect(formatDay('2027-01-07T23:59', NOW)).toBe('Yesterday')
})

test('a full date has a year only if it is not the current one', () => {
  expect(formatFullDate('2027-01-04T16:20', NOW)).toMatch(/^Monday,? 4 January, 16:20$/)
  expect(formatFullDate('2026-07-14T22:40', NOW)).toMatch(/^Tuesday,? 14 July 2026, 22:40$/)
})

test("dates follow the device's region and clock style", () => {
  setDeviceLocale('US', false)

  expect(formatDate('2026-03-09T16:20')).toBe('Mar 9, 2026')
  expect(formatTime('2026-03-09T16:20')).toMatch(/^4:20\sPM$/)
})

test('times follow a change of time zone while the app stays in the foreground', () => {
  const instant = '2027-01-08T12:00Z'
  formatTime(instant)
  const { DateTimeFormat } = Intl
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345)
  const formatSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: 'Asia/Kathmandu' }),
    )

  const time = formatTime(instant)
  offsetSpy.mockRestore()
  formatSpy.mockRestore()

  expect(time).toBe('17:45')
})

test("dates follow the interface's language", async () => {
  await i18n.changeLanguage('de')

  expect(formatDate('2026-03-09T16:20')).toBe('9. März 2026')
})

test("each language has its plural rules with only Hermes's Intl", () => {
  const listCategories = () =>
    LANGUAGES.map((language) =>
      [0, 1, 2].map((count) => new Intl.PluralRules(language).select(count)),
    )
  const expectedCategories = listCategories()
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl
  const hermesIntl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales }
  const replacedIntl = jest.replaceProperty(globalThis, 'Intl', hermesIntl as typeof Intl)

  try {
    jest.isolateModules(() => jest.requireActual('../../src/locales/pluralRulesPolyfill'))

    expect(listCategories()).toEqual(expectedCategories)
  } finally {
    replacedIntl.restore()
  }
})
