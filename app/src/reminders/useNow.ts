import { useEffect, useState } from 'react'
import { subscribeToForeground } from '../device/subscribeToForeground'

const UPDATE_INTERVAL_MS = 15_000

/** The current time, read again at an interval and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const updateNow = (): void => setNow(new Date())
    const interval = setInterval(updateNow, UPDATE_INTERVAL_MS)
    const unsubscribe = subscribeToForeground(updateNow)
    return () => {
      clearInterval(interval)
      unsubscribe()
    }
  }, [])
  return now
}
