import type { Memory } from '@memory-companion/domain/memory'

const MAX_UTC_OFFSET_MS = 14 * 3_600_000

/** Returns the time that orders memories: the photo's own date, else `createdAt`. */
export function getMemoryTime(memory: Pick<Memory, 'createdAt' | 'takenAt'>): number {
  const createdTime = Date.parse(memory.createdAt)
  if (!memory.takenAt) return createdTime

  // `takenAt` has no offset. Within the range of offsets, `createdAt` is the more exact of the two.
  const takenTime = Date.parse(`${memory.takenAt}Z`)
  return createdTime - takenTime > MAX_UTC_OFFSET_MS ? takenTime : createdTime
}
