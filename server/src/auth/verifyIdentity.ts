import { createHash } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import type { IdentitySignInRequest } from '@memory-companion/domain/identitySignIn'
import type { Database } from '../db/connectDatabase'
import type { VerifiedIdentity } from '../interfaces/identityProvider'
import type { Services } from '../services'

export type IdentityServices = Pick<Services, 'db' | 'clock' | 'appleIdentity' | 'googleIdentity'>

export interface AuthorizedIdentity extends VerifiedIdentity {
  /** Apple's token, which is needed only to revoke the authorization. */
  refreshToken: string | null
}

/** Verifies the request's credentials with its provider. Each identity token is accepted once. */
export function verifyIdentity(
  services: IdentityServices,
  request: IdentitySignInRequest,
): Promise<AuthorizedIdentity> {
  return request.provider === 'apple'
    ? verifyAppleIdentity(services, request)
    : verifyGoogleIdentity(services, request.identityToken)
}

async function verifyAppleIdentity(
  { db, clock, appleIdentity }: IdentityServices,
  request: Extract<IdentitySignInRequest, { provider: 'apple' }>,
): Promise<AuthorizedIdentity> {
  if (!appleIdentity) throw new AppError('not_found', 'provider apple is not configured')
  const identity = await appleIdentity.verifyIdentityToken(request.identityToken, clock.now())
  // The token contains only the hash, so a leaked token does not reveal the nonce.
  if (identity.nonce !== computeSha256(request.nonce)) {
    throw new AppError('invalid_identity_token', 'nonce does not match identityToken')
  }
  await consumeToken(db, request.identityToken, identity.expiresAt)

  const grant = await appleIdentity.exchangeAuthorizationCode(
    request.authorizationCode,
    clock.now(),
  )
  if (grant.subject !== identity.subject) {
    throw new AppError('invalid_identity_token', 'authorizationCode belongs to another subject')
  }
  return { ...identity, refreshToken: grant.refreshToken }
}

/** The app's Google library accepts no nonce, so single use is the only replay protection. */
async function verifyGoogleIdentity(
  { db, clock, googleIdentity }: IdentityServices,
  identityToken: string,
): Promise<AuthorizedIdentity> {
  if (!googleIdentity) throw new AppError('not_found', 'provider google is not configured')
  const identity = await googleIdentity.verifyIdentityToken(identityToken, clock.now())
  await consumeToken(db, identityToken, identity.expiresAt)
  return { ...identity, refreshToken: null }
}

async function consumeToken(db: Database, identityToken: string, expiresAt: Date): Promise<void> {
  // The signature is excluded, because several base64url strings decode to the same signature.
  const signedContent = identityToken.slice(0, identityToken.lastIndexOf('.'))
  const insertedRow = await db
    .insertInto('usedIdentityTokens')
    .values({ tokenHash: computeSha256(signedContent), expiresAt: expiresAt.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('tokenHash')
    .executeTakeFirst()
  if (!insertedRow) throw new AppError('invalid_identity_token', 'identityToken is already used')
}

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex')
}
