import type { Draft } from '@memory-companion/client/drafts/draft'
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useLibrary } from './contexts'

const QUERY_KEY = ['drafts']

export function useDraftList(): UseQueryResult<Draft[]> {
  const { drafts } = useLibrary()
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => drafts.listDrafts(),
    meta: { topics: ['drafts'] },
  })
}

/** Await it between removing a draft and uncovering Home, which first renders its cached list. */
export function refetchDraftList(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: QUERY_KEY })
}
