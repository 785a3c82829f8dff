import { AppError } from './appError'
import { createMemory } from './createMemory'
import type { Memory } from './memory'

export function deleteMemory(memory: Memory, now: string): Memory {
  return memory.deletedAt ? memory : { ...memory, deletedAt: now, updatedAt: now }
}

export function restoreMemory(memory: Memory, now: string): Memory {
  if (memory.isPurged) throw new AppError('memory_deleted')
  return memory.deletedAt ? { ...memory, deletedAt: null, updatedAt: now } : memory
}

/** Returns the tombstone of a deleted memory: its id and timestamps, and no content. */
export function purgeMemory({ id, createdAt, deletedAt, keepFromAi }: Memory, now: string): Memory {
  // An offline device's edit of this memory becomes a draft, which inherits `keepFromAi`.
  const emptyMemory = createMemory({ id, createdAt, keepFromAi })
  return { ...emptyMemory, aiState: 'done', updatedAt: now, deletedAt, isPurged: true }
}

/** A manual retry. A memory whose photo is not uploaded yet is retried by its upload instead. */
export function retryMemory(memory: Memory, now: string): Memory {
  if (memory.deletedAt) throw new AppError('memory_deleted')
  if (memory.hasPhoto && !memory.photoKey) return memory
  return { ...memory, aiState: 'processing', updatedAt: now }
}

export function dismissConflict(
  memory: Memory,
  { field, value }: Memory['conflicts'][number],
  now: string,
): Memory {
  const conflicts = memory.conflicts.filter(
    (conflict) => conflict.field !== field || conflict.value !== value,
  )
  return { ...memory, conflicts, updatedAt: now }
}
