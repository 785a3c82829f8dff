import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import { sql, type RawBuilder, type Selectable, type Transaction } from 'kysely'
import { ACCOUNT_COLUMNS, buildAccount } from '../account/buildAccount'
import { defineStatement, type Expressions } from '../db/preparedStatements'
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

const LOCKED_USER_COLUMNS = [...ACCOUNT_COLUMNS, 'version'] as const
export type LockedUser = Pick<Selectable<Tables['users']>, (typeof LOCKED_USER_COLUMNS)[number]>

/** Increments the user's version. Returns no row once the account's deletion has been requested. */
export function buildLockQuery(userId: RawBuilder<string | null>): RawBuilder<LockedUser> {
  return sql`
    update users set version = version + 1 where id = ${userId} and deletion_requested_at is null
    returning ${sql.join(LOCKED_USER_COLUMNS.map((column) => sql.ref(column)))}`
}

const lockUser = defineStatement(({ userId }: Expressions<{ userId: string }>) =>
  buildLockQuery(userId),
)

export function createUserWrite(
  services: UserWriteServices,
  tx: Transaction<Tables>,
  user: LockedUser,
): UserWrite {
  const now = services.clock.now().toISOString()
  const account = buildAccount(services, user, now)
  return { tx, userId: user.id, version: user.version, now, account }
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
    const [user] = await lockUser(tx, { userId })
    if (!user) throw new AppError('account_deleted', `User ${userId} is deleted`)
    return operation(createUserWrite(services, tx, user))
  })
  await notifyChange(services, userId)
  return result
}
