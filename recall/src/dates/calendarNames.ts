import { foldText } from '../text/foldText'

const namesByKey = new Map<string, string[]>()

/** Returns the folded names, from January. */
export function getMonthNames(language: string): string[] {
  const times = Array.from({ length: 12 }, (_, month) => Date.UTC(2024, month, 1))
  return formatNames(language, 'month', times)
}

/** Returns the folded names, from Monday. */
export function getWeekdayNames(language: string): string[] {
  // 1 January 2024 is a Monday.
  const times = Array.from({ length: 7 }, (_, index) => Date.UTC(2024, 0, 1 + index))
  return formatNames(language, 'weekday', times)
}

function formatNames(language: string, field: 'month' | 'weekday', times: number[]): string[] {
  const key = `${language} ${field}`
  let names = namesByKey.get(key)
  if (!names) {
    const format = new Intl.DateTimeFormat(language, { [field]: 'long', timeZone: 'UTC' })
    names = times.map((time) => foldText(format.format(time)))
    namesByKey.set(key, names)
  }
  return names
}
