import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useLibrary } from '../data/contexts'

export function usePhotoBatches(): UseQueryResult<PhotoBatch[]> {
  const { photoBatches } = useLibrary()
  return useQuery({
    queryKey: ['photoBatches'],
    queryFn: () => photoBatches.listBatches(),
    meta: { topics: ['photoBatches'] },
  })
}

/** The data is null for an unknown or closed batch. */
export function usePhotoBatch(id: string): UseQueryResult<PhotoBatch | null> {
  const { photoBatches } = useLibrary()
  return useQuery({
    queryKey: ['photoBatch', id],
    queryFn: async () =>
      (await photoBatches.listBatches()).find((batch) => batch.id === id) ?? null,
    meta: { topics: ['photoBatches'] },
    // The form reads its initial values once, so they must not come from the cache.
    gcTime: 0,
  })
}
