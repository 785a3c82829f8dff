import { tz } from '@date-fns/tz'
import type { Account } from '@memory-companion/domain/account'
import { formatISO } from 'date-fns/formatISO'
import type { UserLocale } from '../interfaces/aiProvider'

export function getUserLocale({ language, timeZone }: Account, now: string): UserLocale {
  return { language, timeZone, today: formatISO(now, { representation: 'date', in: tz(timeZone) }) }
}
