import { fetchFeatures, readCachedFeatures } from '@memory-companion/client/features'
import { NO_FEATURES, type Features } from '@memory-companion/domain/features'
import { useQuery } from '@tanstack/react-query'
import { useDevice } from './contexts'

/** Returns the server's optional services: the cached ones until the server has responded. */
export function useFeatures(): Features {
  const { platform } = useDevice()
  const { data: cachedFeatures } = useQuery({
    queryKey: ['features', 'cached'],
    queryFn: () => readCachedFeatures(platform),
  })
  const { data: currentFeatures } = useQuery({
    queryKey: ['features', 'current'],
    queryFn: ({ signal }) => fetchFeatures(platform, signal),
    retry: true,
  })
  return currentFeatures ?? cachedFeatures ?? NO_FEATURES
}
