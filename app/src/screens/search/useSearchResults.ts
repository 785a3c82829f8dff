import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useLibrary } from '../../data/contexts'
import { useIsOnline } from '../../data/libraryQueries'
import type { SearchFilters } from './searchFilters'

const PAGE_SIZE = 50
const MAX_RESULT_COUNT = 500
const SERVER_DEBOUNCE_MS = 300

interface SearchResultsState {
  localSearch: UseQueryResult<{ query: string; memories: Memory[] }>
  memories: Memory[]
  hasMore: boolean
  loadMore: () => void
}

/** Searches the device on every keystroke, and the server once typing pauses. */
export function useSearchResults(query: string, filters: SearchFilters): SearchResultsState {
  const { search } = useLibrary()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const debouncedQuery = useDebouncedQuery(query)
  const [page, setPage] = useState({ query, filters, limit: PAGE_SIZE })
  const limit = page.query === query && page.filters === filters ? page.limit : PAGE_SIZE
  const request: SearchRequest = { ...filters, query, limit }

  const localSearch = useQuery({
    queryKey: ['localSearch', request],
    queryFn: async () => ({ query, memories: await search.searchLocal(request) }),
    enabled: isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: ['memories'] },
  })
  // The key includes the local result's time, so a cached reply never restores a deleted memory.
  // A failure is not shown, because the local results remain valid.
  const serverSearch = useQuery({
    queryKey: ['serverSearch', request, localSearch.dataUpdatedAt],
    queryFn: () => search.searchServer(request),
    enabled: isFocused && isOnline && !localSearch.isFetching && debouncedQuery === query,
    // The server's rows stay while a further page of the same search loads.
    placeholderData: isOnline && limit > PAGE_SIZE ? keepPreviousData : undefined,
    gcTime: 0,
  })

  const memories = mergeResults(localSearch.data?.memories ?? [], serverSearch.data ?? [])
  const hasMore = memories.length >= limit

  function loadMore(): void {
    if (hasMore) setPage({ query, filters, limit: Math.min(limit + PAGE_SIZE, MAX_RESULT_COUNT) })
  }

  return { localSearch, memories, hasMore, loadMore }
}

/** Appends the server's additional results, so that no visible row moves when they arrive. */
function mergeResults(localResults: Memory[], serverResults: Memory[]): Memory[] {
  const localIds = new Set(localResults.map(({ id }) => id))
  return [...localResults, ...serverResults.filter(({ id }) => !localIds.has(id))]
}

/** Returns the last value of `query` that stayed unchanged for the debounce interval. */
function useDebouncedQuery(query: string): string | undefined {
  const [debouncedQuery, setDebouncedQuery] = useState<string>()
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), SERVER_DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [query])
  return debouncedQuery
}
