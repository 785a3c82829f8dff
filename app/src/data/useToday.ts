import { startOfToday } from 'date-fns/startOfToday'
import { useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** The start of the local day. It is read again when the app returns to the foreground. */
export function useToday(): Date {
  const todayMs = useSyncExternalStore(subscribeToAppState, () => startOfToday().getTime())
  return useMemo(() => new Date(todayMs), [todayMs])
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}
