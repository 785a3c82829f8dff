import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import type { Transaction } from 'kysely'
import { ACCOUNT_COLUMNS, buildAccount } from '../account/buildAccount'
import { executePrepared } from '../db/preparedStatements'
import type { Tables } from '../db/tables'
import type { Services } from '../services'
import { notifyChange } from './changeListener'

export type UserWriteServices = Pick<Services, 'db' | 'clock' | 'config' | 'logger' | 'ai'>

/** A transaction that holds the lock on one user's row. */
export interface UserWrite {
  tx: Transaction<Tables>
  userId: string
  /** The version to store on every synced row that this transaction changes. */
  version: number
  /** An ISO timestamp, taken after the lock was acquired. */
  now: string
  account: Account
}

/**
 * Runs `operation` in a transaction that first increments the user's version. The increment locks
 * the user's row, so versions commit in order and limit checks cannot race.
 * Throws `account_deleted` once the account's deletion has been requested.
 */
export async function withUserWrite<Result>(
  services: UserWriteServices,
  userId: string,
  operation: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction().execute(async (tx) => {
    const query = tx
      .updateTable('users')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where('id', '=', userId)
      .where('deletionRequestedAt', 'is', null)
      .returning([...ACCOUNT_COLUMNS, 'version'])
    const [user] = await executePrepared(tx, query)
    if (!user) throw new AppError('account_deleted', `User ${userId} is deleted`)

    const now = services.clock.now().toISOString()
    const account = buildAccount(services, user, now)
    return operation({ tx, userId, version: user.version, now, account })
  })
  await notifyChange(services, userId)
  return result
}
