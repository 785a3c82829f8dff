import { addHours } from 'date-fns/addHours'
import type { Database } from '../db/connectDatabase'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'

const BATCH_SIZE = 20
const RETRY_DELAY_HOURS = 1
/** One week of retries. */
const MAX_ATTEMPT_COUNT = 168

type RevocationServices = Pick<Services, 'db' | 'clock' | 'logger' | 'appleIdentity'>

export async function enqueueAppleRevocation(
  tx: Database,
  refreshToken: string,
  now: string,
): Promise<void> {
  await tx
    .insertInto('appleRevocations')
    .values({ refreshToken, nextAttemptAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

/** Runs independently of the purge, so that an outage at Apple never delays deleting the data. */
export async function revokeAppleTokens(services: RevocationServices): Promise<void> {
  const { db, clock } = services
  const revocations = await claimDueRevocations(db, clock.now())
  await Promise.all(
    revocations.map(async ({ refreshToken, attemptCount }) => {
      const isRevoked = await attemptRevocation(services, refreshToken)
      if (isRevoked || attemptCount >= MAX_ATTEMPT_COUNT) {
        await db.deleteFrom('appleRevocations').where('refreshToken', '=', refreshToken).execute()
      }
    }),
  )
}

/** Schedules the retry in advance, which also hides the rows from other workers. */
function claimDueRevocations(
  db: Database,
  now: Date,
): Promise<{ refreshToken: string; attemptCount: number }[]> {
  const dueTokens = db
    .selectFrom('appleRevocations')
    .select('refreshToken')
    .where('nextAttemptAt', '<=', now.toISOString())
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
  return db
    .updateTable('appleRevocations')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      nextAttemptAt: addHours(now, RETRY_DELAY_HOURS).toISOString(),
    }))
    .where('refreshToken', 'in', dueTokens)
    .returning(['refreshToken', 'attemptCount'])
    .execute()
}

async function attemptRevocation(
  { clock, logger, appleIdentity }: RevocationServices,
  refreshToken: string,
): Promise<boolean> {
  if (!appleIdentity) {
    logger.warn('Revoking an Apple token requires the Sign in with Apple settings')
    return false
  }
  try {
    await appleIdentity.revokeRefreshToken(refreshToken, clock.now())
    return true
  } catch (error) {
    logger.warn({ error: describeError(error) }, 'Revoking an Apple token failed')
    return false
  }
}
