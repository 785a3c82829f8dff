import { useQuery } from '@tanstack/react-query'
import { useLibrary } from '../../data/contexts'

/** Returns undefined while the count loads. */
export function useMemoryCount(): number | undefined {
  const { memories } = useLibrary()
  return useQuery({
    queryKey: ['memoryCount'],
    queryFn: () => memories.countMemories(),
    meta: { topics: ['memories'] },
  }).data
}
