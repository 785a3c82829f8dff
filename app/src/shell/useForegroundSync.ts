import { useEffect } from 'react'
import { useLibrary } from '../data/contexts'
import { subscribeToBackground } from '../device/subscribeToBackground'
import { subscribeToForeground } from '../device/subscribeToForeground'

/** Keeps the library synced, and syncs at once whenever the app returns to the foreground. */
export function useForegroundSync(): void {
  const { sync } = useLibrary()
  useEffect(() => {
    sync.startBackgroundSync()
    const unsubscribeFromForeground = subscribeToForeground(() => {
      // A long poll does not survive suspension, and a restart also skips the backoff delay.
      sync.stopBackgroundSync()
      sync.startBackgroundSync()
    })
    // Android keeps JavaScript running in the background, where a long poll would drain the battery.
    const unsubscribeFromBackground = subscribeToBackground(sync.pauseDownloads)
    return () => {
      unsubscribeFromForeground()
      unsubscribeFromBackground()
      sync.stopBackgroundSync()
    }
  }, [sync])
}
