import type { MemoryLookup } from '../termIndex'

/** Alternative terms, and the number of memories that have one of them. */
export interface TermGroup {
  indexTerms: string[]
  memoryCount: number
}

/** Returns a lookup of the newest `limit` memories that match all `groups`. */
export function createLookup(
  groups: TermGroup[],
  librarySize: number,
  limit: number,
): MemoryLookup {
  const shares = groups.map(({ memoryCount }) =>
    Math.min(1, memoryCount / Math.max(librarySize, 1)),
  )
  return {
    termGroups: groups.map((group) => group.indexTerms),
    dateField: 'createdAt',
    order: 'desc',
    limit,
    estimatedMatchCount: shares.reduce((count, share) => count * share, librarySize),
    estimatedGroupShares: shares,
  }
}
