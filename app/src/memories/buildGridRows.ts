import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import { subDays } from 'date-fns/subDays'

export interface Period {
  name: 'today' | 'yesterday' | 'pastWeek' | 'month'
  /** ISO 8601 in UTC, so that it compares with `createdAt` as a string. */
  startsAt: string
}

export type GridRow =
  | { type: 'heading'; key: string; period: Period }
  | { type: 'tiles'; key: string; memories: MemoryPreview[] }

/** Splits `memories`, newest first, into period headings and rows of up to `columnCount` tiles. */
export function buildGridRows(
  memories: MemoryPreview[],
  columnCount: number,
  now: Date,
): GridRow[] {
  const rows: GridRow[] = []
  let period: Period | undefined
  for (const memory of memories) {
    if (!period || memory.createdAt < period.startsAt) {
      period = getPeriod(new Date(memory.createdAt), now)
      rows.push({ type: 'heading', key: period.startsAt, period })
    }
    const lastRow = rows.at(-1)
    if (lastRow?.type === 'tiles' && lastRow.memories.length < columnCount) {
      lastRow.memories.push(memory)
    } else {
      rows.push({ type: 'tiles', key: memory.id, memories: [memory] })
    }
  }
  return rows
}

function getPeriod(date: Date, now: Date): Period {
  const today = startOfDay(now)
  const yesterday = subDays(today, 1)
  const weekStart = subDays(today, 6)
  if (date >= today) return { name: 'today', startsAt: today.toISOString() }
  if (date >= yesterday) return { name: 'yesterday', startsAt: yesterday.toISOString() }
  if (date >= weekStart) return { name: 'pastWeek', startsAt: weekStart.toISOString() }
  return { name: 'month', startsAt: startOfMonth(date).toISOString() }
}
