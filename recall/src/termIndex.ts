import type { Memory } from '@memory-companion/domain/memory'

/** A prefix lookup returns the most frequent terms among the first ones in sort order. */
export const MAX_TERMS_PER_PREFIX = 48
export const MAX_SCANNED_TERMS_PER_PREFIX = 2000

/** Appended to a prefix, it gives the exclusive upper bound of the terms with that prefix. */
export const MAX_CODE_POINT = '\u{10ffff}'

/** The number of memories that contain each term. */
export type Vocabulary = Map<string, number>

export interface VocabularyLookup {
  terms: string[]
  prefixes: string[]
  /**
   * Selects at least the terms that start with the first letter of `word` and are within
   * `maxDistance` edits of it. The engine discards any others.
   */
  misspellings: { word: string; maxDistance: number }[]
}

export interface MemoryLookup {
  /** A memory matches if it has a term of every group. No groups match every memory. */
  termGroups: string[][]
  /** The field that `from`, `to` and `order` refer to. Memories without it do not match. */
  dateField: 'createdAt' | 'takenAt'
  /** Inclusive, in the format of `dateField`. */
  from?: string
  /** Exclusive, in the format of `dateField`. */
  to?: string
  order: 'asc' | 'desc'
  limit: number
  /** A hint for choosing a query plan. It never changes the result. */
  estimatedMatchCount: number
  /** Also a hint: the share of the library, from 0 to 1, that matches each of `termGroups`. */
  estimatedGroupShares: number[]
}

/** The storage that the engine reads: the terms of one user's memories, without deleted ones. */
export interface TermIndex {
  findTerms(lookup: VocabularyLookup): Promise<Vocabulary>
  /** Returns the union of the results of `lookups`, in any order. */
  findMemories(lookups: MemoryLookup[]): Promise<Memory[]>
  getMemories(ids: string[]): Promise<Memory[]>
}
