import type { Memory } from '@memory-companion/domain/memory'
import type { SearchRequest } from '@memory-companion/domain/search'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useLibrary } from '../../data/contexts'
import { useIsOnline } from '../../data/libraryQueries'
import { hasActiveFilter, type SearchFilters } from './searchFilters'

const PAGE_SIZE = 50
const MAX_RESULT_COUNT = 500
const SERVER_DEBOUNCE_MS = 300

/** The results of a search, with the input that produced them. */
export interface SearchResult {
  query: string
  filters: SearchFilters
  limit: number
  memories: Memory[]
}

interface SearchResultsState extends Pick<UseQueryResult, 'error' | 'refetch'> {
  /** Null without a query or a filter. The previous value stays while the next one loads. */
  result: SearchResult | null
  loadMore: () => void
}

/** Searches the device on every keystroke, and the server once typing pauses. */
export function useSearchResults(query: string, filters: SearchFilters): SearchResultsState {
  const { search } = useLibrary()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const isTyping = useDebouncedQuery(query) !== query
  const hasInput = query !== '' || hasActiveFilter(filters)
  const [page, setPage] = useState({ query, filters, limit: PAGE_SIZE })
  const limit = page.query === query && page.filters === filters ? page.limit : PAGE_SIZE
  const request: SearchRequest = { ...filters, query, limit }

  const localSearch = useQuery({
    queryKey: ['localSearch', request],
    queryFn: async () =>
      hasInput ? { query, filters, limit, memories: await search.searchLocal(request) } : null,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    // Consecutive results share little, so a deep comparison would only delay them.
    structuralSharing: false,
    gcTime: 0,
    meta: { topics: ['memories'] },
  })
  // The key includes the local result's time, so a cached reply never restores a deleted memory.
  // A failure is not shown, because the local results remain valid.
  const { data: serverResult } = useQuery({
    queryKey: ['serverSearch', request, localSearch.dataUpdatedAt],
    queryFn: async () => ({ query, filters, limit, memories: await search.searchServer(request) }),
    enabled: hasInput && isFocused && isOnline && !localSearch.isFetching && !isTyping,
    // The server's rows stay while a further page of the same search loads.
    placeholderData: (previous) => {
      const isSameSearch = previous?.query === query && previous.filters === filters
      return isOnline && isSameSearch && previous.limit < limit ? previous : undefined
    },
    gcTime: 0,
  })

  const { data: localResult = null, error, refetch } = localSearch
  const result = useMemo(
    () => localResult && appendMemories(localResult, serverResult?.memories ?? []),
    [localResult, serverResult],
  )
  const loadMore = useCallback(() => {
    if (!result || !hasMoreResults(result)) return
    const nextLimit = Math.min(result.limit + PAGE_SIZE, MAX_RESULT_COUNT)
    setPage({ query: result.query, filters, limit: nextLimit })
  }, [result, filters])

  return { result, error, refetch, loadMore }
}

export function hasMoreResults({ memories, limit }: SearchResult): boolean {
  return memories.length >= limit
}

/** Appends the server's additional results, so that no visible row moves when they arrive. */
function appendMemories(localResult: SearchResult, serverMemories: Memory[]): SearchResult {
  const localIds = new Set(localResult.memories.map(({ id }) => id))
  const additionalMemories = serverMemories.filter(({ id }) => !localIds.has(id))
  return { ...localResult, memories: [...localResult.memories, ...additionalMemories] }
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
