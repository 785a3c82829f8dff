import { router } from 'expo-router'

export function openCollection(collectionId: string): void {
  router.navigate(`/collection/${collectionId}`)
}
