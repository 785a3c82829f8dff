import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import type { Services } from '../services'
import { buildAccount } from './buildAccount'

/** Reads the account without locking it. */
export async function getAccount(
  services: Pick<Services, 'db' | 'clock' | 'config' | 'ai'>,
  userId: string,
): Promise<Account> {
  const { db, clock } = services
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst()
  if (!user) throw new AppError('account_deleted', `User ${userId} is deleted`)
  return buildAccount(services, user, clock.now().toISOString())
}
