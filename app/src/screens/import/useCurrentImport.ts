import type { ImportStatus } from '@memory-companion/domain/import'
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useLibrary } from '../../data/contexts'

const QUERY_KEY = ['currentImport']
const POLL_INTERVAL_MS = 1000

/** The account's import, polled while the server works on it. */
export function useCurrentImport(): UseQueryResult<ImportStatus | null> {
  const { imports } = useLibrary()
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => imports.getCurrentImport(),
    gcTime: 0,
    // An upgrade changes `freeCapacity`.
    meta: { topics: ['account'] },
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'scanning' || data?.state === 'importing' ? POLL_INTERVAL_MS : false,
  })
}

/** Returns a function that shows `status`, and discards any older response that is in flight. */
export function useImportStatusSetter(): (status: ImportStatus | null) => Promise<void> {
  const queryClient = useQueryClient()
  return async (status) => {
    await queryClient.cancelQueries({ queryKey: QUERY_KEY })
    queryClient.setQueryData(QUERY_KEY, status)
  }
}
