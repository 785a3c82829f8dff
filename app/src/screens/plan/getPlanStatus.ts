import type { Account } from '@memory-companion/domain/account'
import { formatDate } from '../../locales/formatDate'
import { i18n } from '../../locales/i18n'

/** Returns what happens to the subscription next, or undefined if there is none. */
export function getPlanStatus({ subscription, planExpiresAt }: Account): string | undefined {
  if (!subscription) return undefined
  const date = planExpiresAt && formatDate(planExpiresAt)
  return i18n.t(`plan.status.${subscription.status}`, { date })
}
