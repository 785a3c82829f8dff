import { useSyncExternalStore } from 'react'

// react-native-web shares one query among all components. Chromium drops its change event if any of
// them reads it between the change and the next frame.
const darkQuery = window.matchMedia('(prefers-color-scheme: dark)')

export function useSystemColorScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribeToChanges, () => (darkQuery.matches ? 'dark' : 'light'))
}

function subscribeToChanges(listener: () => void): () => void {
  darkQuery.addEventListener('change', listener)
  return () => darkQuery.removeEventListener('change', listener)
}
