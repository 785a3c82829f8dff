import type { Account } from '@memory-companion/domain/account'
import type { Selectable } from 'kysely'
import type { Tables } from '../db/tables'
import type { Services } from '../services'

/** The columns of `users` that `buildAccount` reads. */
export const ACCOUNT_COLUMNS = [
  'id',
  'email',
  'plan',
  'planExpiresAt',
  'subscription',
  'questionsToday',
  'questionsResetAt',
  'language',
  'timeZone',
  'aiConsent',
] as const

/** Returns the account as it is at `now`, with plan expiry and the question reset applied. */
export function buildAccount(
  { config, ai }: Pick<Services, 'config' | 'ai'>,
  user: Pick<Selectable<Tables['users']>, (typeof ACCOUNT_COLUMNS)[number]>,
  now: string,
): Account {
  const isPlanExpired = user.planExpiresAt !== null && user.planExpiresAt <= now
  const isQuotaReset = user.questionsResetAt !== null && user.questionsResetAt <= now
  const plan = isPlanExpired ? 'free' : user.plan
  return {
    id: user.id,
    email: user.email,
    plan,
    planExpiresAt: user.planExpiresAt,
    subscription: isPlanExpired ? null : user.subscription,
    limits: config.planLimits[plan],
    questionsToday: isQuotaReset ? 0 : user.questionsToday,
    questionsResetAt: isQuotaReset ? null : user.questionsResetAt,
    language: user.language,
    timeZone: user.timeZone,
    externalAiName: ai.externalName,
    aiConsent: user.aiConsent,
  }
}
