import { useEffect, useState } from 'react'
import { useDevice } from './contexts'
import { useAccount } from './libraryQueries'

/** The number of questions asked today. The synced count does not change at midnight. */
export function useQuestionsToday(): number {
  const account = useAccount().data
  const hasReset = useHasTimePassed(account?.questionsResetAt ?? null)
  return account && !hasReset ? account.questionsToday : 0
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
