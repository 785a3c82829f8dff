import type { Memory } from '@memory-companion/domain/memory'
import { convertToInstant, convertToWallClock } from '@memory-companion/domain/wallClock'
import type { SqlReader } from '../db/localDatabase'
import type { Platform } from '../platform'
import { selectMemories } from './memoryQueries'

const DAY_MS = 86_400_000
const FIRST_YEAR = 1950
const MAX_ANNIVERSARY_COUNT = 12

/** A memory from today's date in an earlier year. */
export interface Anniversary {
  memory: Memory
  yearCount: number
}

/** Newest first. A photo's own date takes priority over the date on which it was saved. */
export async function selectAnniversaries(
  reader: SqlReader,
  platform: Platform,
): Promise<Anniversary[]> {
  const timeZone = platform.getTimeZone()
  const today = convertToWallClock(platform.clock.now(), timeZone)
  const getYear = ({ takenAt, createdAt }: Pick<Memory, 'takenAt' | 'createdAt'>): number =>
    takenAt
      ? Number(takenAt.slice(0, 4))
      : convertToWallClock(new Date(createdAt), timeZone).getUTCFullYear()

  const [oldest] = await reader.queryRows<{ createdAt: string }>(
    'SELECT created_at AS createdAt FROM memories WHERE deleted_at IS NULL ORDER BY created_at LIMIT 1',
  )
  if (!oldest) return []
  const oldestYear = getYear({ ...oldest, takenAt: null })

  const days = listEarlierDays(today)
  const wallClockRanges = days.map((day) =>
    getDayBounds(day).map((bound) => bound.toISOString().slice(0, 19)),
  )
  // Time zone conversion is slow on Hermes, so it is limited to the years that the library has.
  const instantRanges = days
    .filter((day) => day.getUTCFullYear() >= oldestYear)
    .map((day) => getDayBounds(day).map((bound) => convertToInstant(bound, timeZone)))

  // CROSS JOIN fixes the join order, so each range is one index seek. Only memory_terms has an
  // index on taken_at.
  const memories = await selectMemories(
    reader,
    `WHERE id IN (
       SELECT saved.id FROM json_each(?) CROSS JOIN memories AS saved
       WHERE saved.created_at >= value ->> 0 AND saved.created_at < value ->> 1
         AND saved.deleted_at IS NULL AND saved.taken_at IS NULL
       UNION ALL
       SELECT memory_id FROM json_each(?) CROSS JOIN memory_terms AS taken
       WHERE taken.taken_at >= value ->> 0 AND taken.taken_at < value ->> 1
     )
     ORDER BY coalesce(taken_at, created_at) DESC, id LIMIT ?`,
    [JSON.stringify(instantRanges), JSON.stringify(wallClockRanges), MAX_ANNIVERSARY_COUNT],
  )
  return memories.map((memory) => ({ memory, yearCount: today.getUTCFullYear() - getYear(memory) }))
}

/** Returns the wall-clock midnight of `today`'s date in each earlier year that has that date. */
function listEarlierDays(today: Date): Date[] {
  const days: Date[] = []
  for (let year = FIRST_YEAR; year < today.getUTCFullYear(); year++) {
    const day = new Date(Date.UTC(year, today.getUTCMonth(), today.getUTCDate()))
    if (day.getUTCMonth() === today.getUTCMonth()) days.push(day)
  }
  return days
}

function getDayBounds(day: Date): Date[] {
  return [day, new Date(day.getTime() + DAY_MS)]
}
