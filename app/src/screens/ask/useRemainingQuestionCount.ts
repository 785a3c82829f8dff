import { useAccount, useIsOnline } from '../../data/libraryQueries'
import { useQuestionsToday } from '../../data/useQuestionsToday'

/** Returns how many questions are left today. Null if no limit applies, as when offline. */
export function useRemainingQuestionCount(): number | null {
  const account = useAccount().data
  const isOnline = useIsOnline()
  const questionsToday = useQuestionsToday()

  if (!isOnline || !account) return null
  const { maxQuestionsPerDay } = account.limits
  if (maxQuestionsPerDay === null) return null
  return Math.max(0, maxQuestionsPerDay - questionsToday)
}
