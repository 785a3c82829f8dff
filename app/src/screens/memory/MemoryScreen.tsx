import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useMemory } from '../../data/libraryQueries'
import { MemoryDetail } from './MemoryDetail'
import { MemoryFallback } from './MemoryFallback'
import { useMemoryDeletion } from './useMemoryDeletion'

export function MemoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useMemory(id)
  const deletion = useMemoryDeletion()
  // A memory that is deleted from this screen stays visible during the closing transition.
  const memory = query.data ?? deletion.variables
  if (!memory) return <MemoryFallback query={query} />
  return <MemoryDetail key={id} memory={memory} onDelete={() => deletion.mutate(memory)} />
}
