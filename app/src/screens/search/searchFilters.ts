import type { SearchRequest } from '@memory-companion/domain/search'

export type SearchFilters = Pick<SearchRequest, 'kind' | 'collectionId' | 'fromDate' | 'toDate'>

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean)
}
