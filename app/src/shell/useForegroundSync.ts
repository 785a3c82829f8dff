import { useEffect } from 'react'
import { useLibrary } from '../data/contexts'
import { subscribeToForeground } from '../device/subscribeToForeground'

/** Keeps the library synced, and syncs at once whenever the app returns to the foreground. */
export function useForegroundSync(): void {
  const { sync } = useLibrary()
  useEffect(() => {
    sync.startBackgroundSync()
    const unsubscribe = subscribeToForeground(() => {
      // A long poll does not survive suspension, and a restart also skips the backoff delay.
      sync.stopBackgroundSync()
      sync.startBackgroundSync()
    })
    return () => {
      unsubscribe()
      sync.stopBackgroundSync()
    }
  }, [sync])
}
