import type { Account } from '@memory-companion/domain/account'
import { getLocalDate } from '@memory-companion/recall/dates/timeZone'
import type { UserLocale } from '../interfaces/aiProvider'

export function getUserLocale({ language, timeZone }: Account, now: Date): UserLocale {
  return { language, timeZone, today: getLocalDate(now, timeZone) }
}
