import { AppError } from '@memory-companion/domain/appError'
import { subHours } from 'date-fns/subHours'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'

const MAIL_LIMIT = { table: 'signInChallenges', maxRowCount: 10, windowHours: 1 } as const
const FAILURE_LIMIT = { table: 'signInFailures', maxRowCount: 10, windowHours: 24 } as const
type AddressLimit = typeof MAIL_LIMIT | typeof FAILURE_LIMIT

/**
 * Serializes sign-in for `email` across server processes until `tx` ends.
 * The lock is advisory because a new address has no row to lock.
 */
export async function lockAddress(tx: Database, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`sign-in:${email}`}, 0))`.execute(tx)
}

/** The caller holds the address lock. */
export async function assertMailAllowed(tx: Database, email: string, now: Date): Promise<void> {
  if (await isLimitReached(tx, MAIL_LIMIT, email, now)) {
    throw new AppError('rate_limited', `email received ${MAIL_LIMIT.maxRowCount} mails in an hour`)
  }
}

/** The caller holds the address lock. */
export async function assertCodesAllowed(tx: Database, email: string, now: Date): Promise<void> {
  if (await isLimitReached(tx, FAILURE_LIMIT, email, now)) {
    throw new AppError(
      'sign_in_codes_locked',
      `email had ${FAILURE_LIMIT.maxRowCount} incorrect codes in a day; verify with secret instead`,
    )
  }
}

/** Deletes the challenges and failures that no longer count towards a limit. */
export async function deleteExpiredAttempts(db: Database, now: Date): Promise<void> {
  for (const { table, windowHours } of [MAIL_LIMIT, FAILURE_LIMIT]) {
    await db
      .deleteFrom(table)
      .where('createdAt', '<=', subHours(now, windowHours).toISOString())
      .execute()
  }
}

async function isLimitReached(
  tx: Database,
  { table, maxRowCount, windowHours }: AddressLimit,
  email: string,
  now: Date,
): Promise<boolean> {
  const rows = await tx
    .selectFrom(table)
    .select('createdAt')
    .where('email', '=', email)
    .where('createdAt', '>', subHours(now, windowHours).toISOString())
    .limit(maxRowCount)
    .execute()
  return rows.length === maxRowCount
}
