import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import type { Services } from '../services'
import { buildAccount } from './buildAccount'

/** Reads the account without locking it. */
export async function getAccount(
  { db, clock, config }: Pick<Services, 'db' | 'clock' | 'config'>,
  userId: string,
): Promise<Account> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()
  if (!user) throw new AppError('unauthorized', `User ${userId} does not exist`)
  return buildAccount(user, config.planLimits, clock.now().toISOString())
}
