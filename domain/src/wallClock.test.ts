import { afterEach, expect, test, vi } from 'vitest'
import { convertToWallClock } from './wallClock'

class OneBasedHourFormat extends Intl.DateTimeFormat {
  constructor(locale: string, options: Intl.DateTimeFormatOptions) {
    super(locale, { ...options, hourCycle: 'h24' })
  }
}

afterEach(() => vi.unstubAllGlobals())

test('a time after midnight keeps its day if the engine formats hour 0 as 24', () => {
  vi.stubGlobal('Intl', { DateTimeFormat: OneBasedHourFormat })

  const wallClock = convertToWallClock(new Date('2027-01-07T23:30Z'), 'Europe/Berlin')

  expect(wallClock.toISOString()).toBe('2027-01-08T00:30:00.000Z')
})

test("a zone that the engine lacks is replaced by the system's zone", () => {
  const instant = new Date('2027-01-07T23:30Z')
  const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone

  const wallClock = convertToWallClock(instant, 'Europe/Unknown')

  expect(wallClock).toEqual(convertToWallClock(instant, systemTimeZone))
})
