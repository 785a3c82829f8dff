import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useLibrary } from '../data/contexts'

/** Keeps the library synced, and syncs at once whenever the app returns to the foreground. */
export function useForegroundSync(): void {
  const { sync } = useLibrary()
  useEffect(() => {
    sync.startBackgroundSync()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return
      // A long poll does not survive suspension, and a restart also skips the backoff delay.
      sync.stopBackgroundSync()
      sync.startBackgroundSync()
    })
    return () => {
      subscription.remove()
      sync.stopBackgroundSync()
    }
  }, [sync])
}
