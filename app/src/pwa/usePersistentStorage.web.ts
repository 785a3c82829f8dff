import { useEffect } from 'react'

/** Asks the browser not to evict the library, which has the only copy of unsynced captures. */
export function usePersistentStorage(): void {
  useEffect(() => {
    requestPersistence()
    // Chromium denies most requests from a tab, and grants them to an installed app.
    window.addEventListener('appinstalled', requestPersistence)
    return () => window.removeEventListener('appinstalled', requestPersistence)
  }, [])
}

function requestPersistence(): void {
  navigator.storage.persist().catch(console.warn)
}
