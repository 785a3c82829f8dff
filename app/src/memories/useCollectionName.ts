import { useCollections } from '../data/libraryQueries'

export function useCollectionName(collectionId: string | null): string | null {
  const { data: collections } = useCollections()
  return collections?.find(({ id }) => id === collectionId)?.name ?? null
}
