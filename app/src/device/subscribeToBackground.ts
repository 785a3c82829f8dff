import { AppState } from 'react-native'

/** Calls `listener` whenever the user leaves the app. Returns a function that removes it. */
export function subscribeToBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') listener()
  })
  return () => subscription.remove()
}
