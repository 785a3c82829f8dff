import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { startOfYear } from 'date-fns/startOfYear'
import { subDays } from 'date-fns/subDays'
import { formatDate } from '../../locales/formatDate'
import { i18n } from '../../locales/i18n'
import type { SearchFilters } from './searchFilters'

/** Inclusive calendar days, as YYYY-MM-DD. */
export type DateRange = Pick<SearchFilters, 'fromDate' | 'toDate'>

export const DATE_PRESETS = ['anyTime', 'last7Days', 'last30Days', 'thisYear'] as const
type DatePreset = (typeof DATE_PRESETS)[number]

export function getPresetRange(preset: DatePreset): DateRange {
  const now = new Date()
  const firstDays = {
    anyTime: null,
    last7Days: subDays(now, 6),
    last30Days: subDays(now, 29),
    thisYear: startOfYear(now),
  }
  return { fromDate: formatIsoDate(firstDays[preset]), toDate: undefined }
}

export function findPreset({ fromDate, toDate }: DateRange): DatePreset | undefined {
  if (toDate) return undefined
  return DATE_PRESETS.find((preset) => getPresetRange(preset).fromDate === fromDate)
}

/** Returns the label of a range, or undefined if it is unbounded. */
export function describeDateRange(range: DateRange): string | undefined {
  const preset = findPreset(range)
  if (preset === 'anyTime') return undefined
  if (preset) return i18n.t(`search.datePreset.${preset}`)

  const from = range.fromDate && formatDate(parseISO(range.fromDate))
  const to = range.toDate && formatDate(parseISO(range.toDate))
  if (!to) return i18n.t('search.fromDate', { date: from })
  if (!from) return i18n.t('search.toDate', { date: to })
  return from === to ? from : `${from} – ${to}`
}

export function formatIsoDate(date: Date | null): string | undefined {
  return date ? lightFormat(date, 'yyyy-MM-dd') : undefined
}

/** Returns local midnight of `isoDate`. `new Date(isoDate)` would return midnight in UTC. */
export function parseIsoDate(isoDate: string | undefined): Date | null {
  return isoDate ? parseISO(isoDate) : null
}
