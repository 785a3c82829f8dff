import { router } from 'expo-router'

export function openMemory(memoryId: string): void {
  router.navigate(`/memory/${memoryId}`)
}
