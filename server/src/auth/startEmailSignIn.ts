import { randomUUID } from 'node:crypto'
import type { Language } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import type { EmailStartRequest } from '@memory-companion/domain/auth'
import type { Database } from '../db/connectDatabase'
import type { Services } from '../services'
import { assertMailAllowed, lockAddress } from './addressLimits'
import { composeSignInMail } from './composeSignInMail'
import { generateCredentials, hashCredential } from './signInCredentials'
import type { IdentityKey } from './tables'

/** Mails a code and a link. The response does not reveal whether the address has an account. */
export async function startEmailSignIn(
  services: Pick<Services, 'db' | 'clock' | 'config' | 'mailer'>,
  request: EmailStartRequest,
  pendingIdentity: IdentityKey | null = null,
): Promise<{ requestId: string }> {
  const { db, clock, config, mailer } = services
  const { email, requestId = randomUUID() } = request
  const language = (await findAccountLanguage(db, email)) ?? request.language ?? 'en'
  const credentials = generateCredentials()
  const challengeId = randomUUID()
  const now = clock.now()

  await db.transaction().execute(async (tx) => {
    await lockAddress(tx, email)
    await assertMailAllowed(tx, email, now)
    await assertSameAddress(tx, requestId, email)
    await tx
      .insertInto('signInChallenges')
      .values({
        id: challengeId,
        requestId,
        email,
        language,
        pendingIdentity,
        codeHash: hashCredential(config.tokenSecret, requestId, credentials.code),
        secretHash: hashCredential(config.tokenSecret, requestId, credentials.secret),
        createdAt: now.toISOString(),
      })
      .execute()
  })

  try {
    await mailer.sendMail(composeSignInMail(config.publicUrl, { email, language }, credentials))
  } catch (cause) {
    // An undelivered mail must not count towards the address's limit.
    await db.deleteFrom('signInChallenges').where('id', '=', challengeId).execute()
    throw new AppError('mail_unavailable', 'The mailer failed to send the sign-in mail', { cause })
  }
  return { requestId }
}

async function findAccountLanguage(db: Database, email: string): Promise<Language | undefined> {
  const user = await db
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst()
  return user?.language
}

async function assertSameAddress(tx: Database, requestId: string, email: string): Promise<void> {
  const conflict = await tx
    .selectFrom('signInChallenges')
    .select('id')
    .where('requestId', '=', requestId)
    .where('email', '!=', email)
    .executeTakeFirst()
  if (conflict) throw new AppError('invalid_input', 'requestId belongs to a different email')
}
