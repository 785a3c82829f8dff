import { createHmac, timingSafeEqual } from 'node:crypto'
import type { Account } from '@memory-companion/domain/account'
import { subHours } from 'date-fns/subHours'
import type { Services } from '../services'
import type { Cursor } from '../sync/cursor'
import type { UserWrite } from '../sync/userWrite'

// A backup can predate the purchase or the deletions that made room for the memories that it lacks.
// Devices may therefore resend memories above the plan's limit: as many as the library last held.

const RECOVERY_PERIOD_HOURS = 30 * 24

/** Adds the proof that `grantResendAllowance` requires. */
export function signCursor(
  { config }: Pick<Services, 'config'>,
  account: Account,
  cursor: Cursor,
  memoryCount: number,
): Cursor {
  const signature = computeSignature(config.tokenSecret, account, cursor, memoryCount)
  return { ...cursor, proof: { memoryCount, signature: signature.toString('hex') } }
}

/** `cursor` is of an earlier epoch. It counts only if it reached a version that the backup lacks. */
export async function grantResendAllowance(
  { db, config }: Pick<Services, 'db' | 'config'>,
  account: Account,
  cursor: Cursor,
): Promise<void> {
  if (!cursor.proof) return
  const { memoryCount, signature } = cursor.proof
  const expectedSignature = computeSignature(config.tokenSecret, account, cursor, memoryCount)
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) return

  await db
    .updateTable('users')
    .set({ resendAllowance: memoryCount })
    .where('id', '=', account.id)
    .where('backupVersion', '<', cursor.version)
    .where('resendAllowance', '<', memoryCount)
    .execute()
}

/** Returns 0 once the recovery period has ended. */
export async function getResendAllowance({ tx, userId, now }: UserWrite): Promise<number> {
  const user = await tx
    .selectFrom(['users', 'syncEpoch'])
    .select('resendAllowance')
    .where('id', '=', userId)
    .where('restoredAt', '>', subHours(now, RECOVERY_PERIOD_HOURS).toISOString())
    .executeTakeFirst()
  return user?.resendAllowance ?? 0
}

/** It covers the address, because an account that the backup lacks gets a new id. */
function computeSignature(
  secret: string,
  { email }: Account,
  { epoch, version }: Cursor,
  memoryCount: number,
): Buffer {
  return createHmac('sha256', secret)
    .update(`cursor:${epoch}:${version}:${memoryCount}:${email}`)
    .digest()
}
