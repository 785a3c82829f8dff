import { useEffect, useState } from 'react'
import { useDevice } from '../../data/contexts'
import { useAccount, useIsOnline } from '../../data/libraryQueries'

/** Returns how many questions are left today. Null if no limit applies, as when offline. */
export function useRemainingQuestionCount(): number | null {
  const account = useAccount().data
  const isOnline = useIsOnline()
  const hasReset = useHasTimePassed(account?.questionsResetAt ?? null)

  if (!isOnline || !account) return null
  const { maxQuestionsPerDay } = account.limits
  if (maxQuestionsPerDay === null || hasReset) return maxQuestionsPerDay
  return Math.max(0, maxQuestionsPerDay - account.questionsToday)
}

function useHasTimePassed(timestamp: string | null): boolean {
  const { clock } = useDevice().platform
  const [passedTimestamp, setPassedTimestamp] = useState<string>()
  useEffect(() => {
    if (timestamp === null) return
    const delayMs = Math.max(0, Date.parse(timestamp) - clock.now().getTime())
    return clock.setTimer(() => setPassedTimestamp(timestamp), delayMs)
  }, [clock, timestamp])
  return passedTimestamp === timestamp
}
