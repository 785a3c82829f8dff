import { AppError } from '@memory-companion/domain/appError'
import type { Session } from '@memory-companion/domain/auth'
import type {
  IdentitySignInRequest,
  IdentitySignInResponse,
} from '@memory-companion/domain/identitySignIn'
import type { Services } from '../services'
import { lockAddress } from './addressLimits'
import { findOrCreateUser } from './findOrCreateUser'
import { findIdentityOwner, storeIdentity } from './identities'
import { createSession } from './sessions'
import { startEmailSignIn } from './startEmailSignIn'
import { verifyIdentity, type AuthorizedIdentity, type IdentityServices } from './verifyIdentity'

type SignInServices = IdentityServices & Pick<Services, 'config' | 'mailer'>

/**
 * Signs a known identity in to its account. A new identity joins the account of its address:
 * immediately if the address is trusted, and otherwise once a mailed code has proven it.
 */
export async function signInWithIdentity(
  services: SignInServices,
  request: IdentitySignInRequest,
): Promise<IdentitySignInResponse> {
  const { provider, language } = request
  const identity = await verifyIdentity(services, request)
  const session = await services.db
    .transaction()
    .execute((tx) => createIdentitySession({ ...services, db: tx }, request, identity))
  if (session) return { status: 'signedIn', ...session }

  const { email, subject } = identity
  if (!email) throw new AppError('identity_email_missing', 'identityToken has no verified email')
  const { requestId } = await startEmailSignIn(services, { email, language }, { provider, subject })
  return { status: 'mailSent', requestId, email }
}

/** Returns null for a new identity without a trusted address. `services.db` is a transaction. */
async function createIdentitySession(
  services: SignInServices,
  { provider, language, timeZone }: IdentitySignInRequest,
  { subject, email, isEmailTrusted, refreshToken }: AuthorizedIdentity,
): Promise<Session | null> {
  let owner = await findIdentityOwner(services.db, { provider, subject })
  if (!owner) {
    if (!email || !isEmailTrusted) return null
    await lockAddress(services.db, email)
    owner = { email, userId: await findOrCreateUser(services, { email, language, timeZone }) }
  }
  await storeIdentity(services.db, owner.userId, { provider, subject }, refreshToken)
  return createSession(services, owner)
}
