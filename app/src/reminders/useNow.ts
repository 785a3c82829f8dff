import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

const UPDATE_INTERVAL_MS = 15_000

/** The current time, read again at an interval and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const updateNow = (): void => setNow(new Date())
    const interval = setInterval(updateNow, UPDATE_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', updateNow)
    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  }, [])
  return now
}
