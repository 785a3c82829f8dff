import type { ReactElement } from 'react'
import { ErrorState } from '../../ui/ErrorState'
import { ResultList } from './ResultList'
import type { SearchFilters } from './searchFilters'
import { useSearchResults } from './useSearchResults'

interface SearchResultsProps {
  query: string
  filters: SearchFilters
}

export function SearchResults({ query, filters }: SearchResultsProps): ReactElement {
  const { result, error, refetch, loadMore } = useSearchResults(query, filters)
  if (error && !result) return <ErrorState error={error} onRetry={() => void refetch()} />
  return <ResultList result={result} onEndReached={loadMore} />
}
