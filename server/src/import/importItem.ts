import type { Collection } from '@memory-companion/domain/collection'
import type { SkipReason } from '@memory-companion/domain/import'
import type { Memory } from '@memory-companion/domain/memory'
import type { Question } from '@memory-companion/domain/question'
import type { Reminder } from '@memory-companion/domain/reminder'

export interface Picture {
  name: string
  readBytes(): Promise<Buffer>
}

export interface MemoryItem {
  type: 'memory'
  record: Memory
  /** Identifies the memory in the report. */
  name: string
  picture?: Picture
}

export type RecordItem =
  | MemoryItem
  | { type: 'collection'; record: Omit<Collection, 'deletedAt'> }
  | { type: 'reminder'; record: Reminder }
  | { type: 'question'; record: Question }

export interface SkippedItem {
  type: 'skipped'
  name: string
  reason: SkipReason
}

/** The same upload always yields the same items, with the same ids and in the same order. */
export type ImportItem = RecordItem | SkippedItem

export function createSkippedItem(name: string, reason: SkipReason): SkippedItem {
  return { type: 'skipped', name, reason }
}
