import { AppState } from 'react-native'

/** Calls `listener` whenever the app becomes active. Returns a function that removes it. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener()
  })
  return () => subscription.remove()
}
