import type { PhotoVariant } from '@memory-companion/domain/photo'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useLibrary } from '../data/contexts'

const UNAVAILABLE_RETRY_INTERVAL_MS = 5000
/** Short, because fast scrolling creates hundreds of queries a second. */
const UNUSED_URI_LIFETIME_MS = 2000

export function usePhotoUri(
  memoryId: string,
  variant: PhotoVariant,
): UseQueryResult<string | null> {
  const { photos } = useLibrary()
  return useQuery({
    queryKey: ['photoUri', memoryId, variant],
    // `signal` aborts when the photo leaves the screen, so that it does not delay the visible ones.
    queryFn: ({ signal }) => photos.getPhotoUri(memoryId, variant, signal),
    gcTime: UNUSED_URI_LIFETIME_MS,
    refetchInterval: ({ state }) => (state.data === null ? UNAVAILABLE_RETRY_INTERVAL_MS : false),
    meta: { topics: ['photos', 'memories'] },
  })
}
