import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import {
  getLocalDate,
  getStartOfDay,
  getStartOfNextDay,
} from '@memory-companion/recall/dates/timeZone'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'

export interface QuotaCharge {
  userId: string
  /** Identifies the quota period that was charged. */
  questionsResetAt: string | null
}

/**
 * Counts one question, or throws `question_limit_reached`. The first question of a period fixes its
 * end, and a period that began after local midnight, as it does after a change of time zone, lasts
 * until the midnight after the next. So no change of zone shortens a period.
 */
export async function chargeQuestion(
  db: Database,
  { id: userId, limits, timeZone }: Account,
  now: Date,
): Promise<QuotaCharge> {
  const today = getLocalDate(now, timeZone)
  const nextMidnight = getStartOfNextDay(today, timeZone)
  const secondMidnight = getStartOfNextDay(getLocalDate(nextMidnight, timeZone), timeZone)
  const isPeriodOpen = sql`questions_reset_at > ${now.toISOString()}`
  const usedCount = sql<number>`case when ${isPeriodOpen} then questions_today else 0 end`
  const { maxQuestionsPerDay } = limits

  const charge = await db
    .updateTable('users')
    .set({
      questionsToday: sql`${usedCount} + 1`,
      questionsDay: sql`case when ${isPeriodOpen} then questions_day else ${today} end`,
      questionsResetAt: sql`case
        when ${isPeriodOpen} then questions_reset_at
        when questions_reset_at > ${getStartOfDay(today, timeZone).toISOString()}
          then ${secondMidnight.toISOString()}
        else ${nextMidnight.toISOString()}
      end`,
    })
    .where('id', '=', userId)
    .where((eb) =>
      maxQuestionsPerDay === null ? eb.lit(true) : eb(usedCount, '<', maxQuestionsPerDay),
    )
    .returning(['id as userId', 'questionsResetAt'])
    .executeTakeFirst()
  if (!charge) {
    throw new AppError('question_limit_reached', `maxQuestionsPerDay is ${maxQuestionsPerDay}`)
  }
  return charge
}

/** Does nothing if the charged period has been replaced by a new one. */
export async function refundQuestion(db: Database, charge: QuotaCharge): Promise<void> {
  await db
    .updateTable('users')
    .set((eb) => ({ questionsToday: eb('questionsToday', '-', 1) }))
    .where('id', '=', charge.userId)
    .where('questionsResetAt', '=', charge.questionsResetAt)
    .execute()
}
