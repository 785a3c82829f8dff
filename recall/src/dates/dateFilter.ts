import type { Memory } from '@memory-companion/domain/memory'
import type { MemoryLookup } from '../termIndex'
import { getStartOfDay, getStartOfNextDay } from './timeZone'

/** Inclusive local dates, as YYYY-MM-DD. */
export interface DateRange {
  fromDate: string
  toDate: string
}

/** A date range as bounds of both date fields. `from` is inclusive and `to` exclusive. */
export type DateFilter = Record<MemoryLookup['dateField'], { from: string; to: string }>

// Every stored date is inside these, and their instants have four-digit years in every zone.
const MIN_DATE = '1000-01-02'
const MAX_DATE = '9000-01-02'

export function createDateFilter(range: Partial<DateRange>, timeZone: string): DateFilter {
  const fromDate = clampDate(range.fromDate ?? MIN_DATE)
  const toDate = clampDate(range.toDate ?? MAX_DATE)
  return {
    createdAt: {
      from: getStartOfDay(fromDate, timeZone).toISOString(),
      to: getStartOfNextDay(toDate, timeZone).toISOString(),
    },
    takenAt: { from: `${fromDate}T00:00:00`, to: `${toDate}T24:00:00` },
  }
}

function clampDate(date: string): string {
  if (date < MIN_DATE) return MIN_DATE
  return date > MAX_DATE ? MAX_DATE : date
}

const DATE_FIELDS = ['createdAt', 'takenAt'] as const

export function matchesDateFilter(memory: Memory, filter: DateFilter): boolean {
  return DATE_FIELDS.some((field) => {
    const value = memory[field]
    return value !== null && value >= filter[field].from && value < filter[field].to
  })
}

/** Returns one lookup for each date field, or `lookup` itself if there is no filter. */
export function applyDateFilter(lookup: MemoryLookup, filter: DateFilter | null): MemoryLookup[] {
  if (!filter) return [lookup]
  return DATE_FIELDS.map((dateField) => ({ ...lookup, dateField, ...filter[dateField] }))
}
