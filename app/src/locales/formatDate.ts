import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameYear } from 'date-fns/isSameYear'
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization'
import { subscribeToForeground } from '../device/subscribeToForeground'
import { i18n } from './i18n'

/** A string is ISO 8601. Without an offset, as in `takenAt`, it is shown as that wall-clock time. */
type DateInput = Date | string

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  longDateWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const DAYS_PER_WEEK = 7

// Constructing a formatter costs far more than using one, and every list row formats a date.
const formatterCache = new Map<string, Intl.DateTimeFormat>()

// Reading the settings also costs more than formatting, and a user leaves the app to change them.
let deviceSettings: (Locale & Calendar) | null = null
subscribeToForeground(() => (deviceSettings = null))

/** "9:41" */
export function formatTime(date: DateInput): string {
  return applyFormat(date, 'time')
}

/** "9 Mar 2026" */
export function formatDate(date: DateInput): string {
  return applyFormat(date, 'date')
}

/** "March 2026" */
export function formatMonth(date: DateInput): string {
  return applyFormat(date, 'month')
}

/** "9:41" for today, "Tue" for the six days before, otherwise "9 Mar 2026". */
export function formatShortDate(date: DateInput, now = new Date()): string {
  const ageInDays = differenceInCalendarDays(now, date)
  if (ageInDays === 0) return formatTime(date)
  if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return applyFormat(date, 'weekday')
  return formatDate(date)
}

/** "Today", "Yesterday", otherwise "9 Mar 2026". */
export function formatDay(date: DateInput, now = new Date()): string {
  const ageInDays = differenceInCalendarDays(now, date)
  if (ageInDays === 0) return i18n.t('common.today')
  if (ageInDays === 1) return i18n.t('common.yesterday')
  return formatDate(date)
}

/** "Monday 4 January, 16:20", with the year unless it is the current one. */
export function formatFullDate(date: DateInput, now = new Date()): string {
  const day = applyFormat(date, isSameYear(date, now) ? 'longDate' : 'longDateWithYear')
  return `${day}, ${formatTime(date)}`
}

/** "Today, 17:45", "Tomorrow, 9:00", "Tue 12 Jan, 10:30", or in another year "1 Jun 2029, 9:00". */
export function formatDueTime(date: DateInput, now = new Date()): string {
  return `${formatDueDay(date, now)}, ${formatTime(date)}`
}

function formatDueDay(date: DateInput, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now)
  if (dayOffset === 1) return i18n.t('common.tomorrow')
  if (Math.abs(dayOffset) > 1 && isSameYear(date, now)) return applyFormat(date, 'weekdayAndDate')
  return formatDay(date, now)
}

/** Combines the interface's language with the device's region, time zone and clock style. */
function applyFormat(date: DateInput, formatName: keyof typeof FORMAT_OPTIONS): string {
  deviceSettings ??= { ...getLocales()[0], ...getCalendars()[0] }
  const { regionCode, timeZone, uses24hourClock } = deviceSettings
  const locale = regionCode ? `${i18n.language}-${regionCode}` : i18n.language

  // A formatter keeps the time zone that was current when it was constructed. The system can change
  // the zone while the app is in the foreground, and only the offset shows that.
  const utcOffset = new Date().getTimezoneOffset()
  const cacheKey = [formatName, locale, timeZone, utcOffset, uses24hourClock].join()
  let formatter = formatterCache.get(cacheKey)
  if (!formatter) {
    const options: Intl.DateTimeFormatOptions = { ...FORMAT_OPTIONS[formatName] }
    if (uses24hourClock !== null) options.hourCycle = uses24hourClock ? 'h23' : 'h12'
    formatter = new Intl.DateTimeFormat(locale, options)
    formatterCache.set(cacheKey, formatter)
  }
  return formatter.format(new Date(date))
}
