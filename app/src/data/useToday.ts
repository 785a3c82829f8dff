import { startOfToday } from 'date-fns/startOfToday'
import { useMemo, useSyncExternalStore } from 'react'
import { subscribeToForeground } from '../device/subscribeToForeground'

/** The start of the local day. It is read again when the app returns to the foreground. */
export function useToday(): Date {
  const todayMs = useSyncExternalStore(subscribeToForeground, () => startOfToday().getTime())
  return useMemo(() => new Date(todayMs), [todayMs])
}
