import type { Language } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import {
  normalizeSignInCode,
  SIGN_IN_LIFETIME_MS,
  type EmailVerifyRequest,
  type Session,
} from '@memory-companion/domain/auth'
import { subMilliseconds } from 'date-fns/subMilliseconds'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { assertCodesAllowed, lockAddress } from './addressLimits'
import { findOrCreateUser } from './findOrCreateUser'
import { storeIdentity } from './identities'
import { createSession } from './sessions'
import { hashCredential } from './signInCredentials'

type VerifyServices = Pick<Services, 'db' | 'clock' | 'config'>

/** Exchanges a mail's code or link secret for a session, and consumes all mails of the request. */
export async function verifyEmailSignIn(
  { db, clock, config }: VerifyServices,
  request: EmailVerifyRequest,
): Promise<Session> {
  const { requestId, timeZone } = request
  const isCodeAttempt = request.code !== undefined
  const now = clock.now()

  // A mismatch returns null instead of throwing, so that the recorded failure is committed.
  const session = await db.transaction().execute(async (tx) => {
    const recipient = await findRecipient(tx, requestId)
    if (!recipient) return null

    const { email, language } = recipient
    await lockAddress(tx, email)
    if (isCodeAttempt) await assertCodesAllowed(tx, email, now)

    const txServices = { db: tx, clock, config }
    if (!(await hasMatchingChallenge(txServices, email, request))) {
      if (isCodeAttempt) await recordFailure(tx, email, now)
      return null
    }
    await markChallengesUsed(tx, requestId)
    const userId = await findOrCreateUser(txServices, { email, language, timeZone })
    await linkPendingIdentity(txServices, { requestId, email }, userId)
    return createSession(txServices, { userId, email })
  })

  if (!session) {
    throw new AppError('invalid_sign_in_code', 'code or secret is incorrect, expired or used')
  }
  return session
}

function findRecipient(
  tx: Database,
  requestId: string,
): Promise<{ email: string; language: Language } | undefined> {
  return tx
    .selectFrom('signInChallenges')
    .select(['email', 'language'])
    .where('requestId', '=', requestId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst()
}

async function hasMatchingChallenge(
  { db, clock, config }: VerifyServices,
  email: string,
  { requestId, code = '', secret }: EmailVerifyRequest,
): Promise<boolean> {
  // Separate columns keep a code from being guessed as `secret`, which has no failure limit.
  const hashColumn = secret === undefined ? 'codeHash' : 'secretHash'
  const credential = secret ?? normalizeSignInCode(code)
  const challenge = await db
    .selectFrom('signInChallenges')
    .select('id')
    .where('requestId', '=', requestId)
    .where('email', '=', email)
    .where(hashColumn, '=', hashCredential(config.tokenSecret, requestId, credential))
    .where('isUsed', '=', false)
    .where('createdAt', '>', subMilliseconds(clock.now(), SIGN_IN_LIFETIME_MS).toISOString())
    .executeTakeFirst()
  return challenge !== undefined
}

async function linkPendingIdentity(
  { db, clock }: VerifyServices,
  { requestId, email }: { requestId: string; email: string },
  userId: string,
): Promise<void> {
  const challenge = await db
    .selectFrom('signInChallenges')
    .select('pendingIdentity')
    .where('requestId', '=', requestId)
    .where('email', '=', email)
    .where('pendingIdentity', 'is not', null)
    .where('createdAt', '>', subMilliseconds(clock.now(), SIGN_IN_LIFETIME_MS).toISOString())
    .executeTakeFirst()
  if (challenge?.pendingIdentity) await storeIdentity(db, userId, challenge.pendingIdentity)
}

async function recordFailure(tx: Database, email: string, now: Date): Promise<void> {
  await tx.insertInto('signInFailures').values({ email, createdAt: now.toISOString() }).execute()
}

async function markChallengesUsed(tx: Database, requestId: string): Promise<void> {
  await tx
    .updateTable('signInChallenges')
    .set({ isUsed: true })
    .where('requestId', '=', requestId)
    .execute()
}
