import { AppError } from '@memory-companion/domain/appError'
import { emailSchema } from '@memory-companion/domain/auth'
import type { VerifiedIdentity } from '@memory-companion/server/interfaces/identityProvider'
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose'
import { z } from 'zod'

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  exp: z.number(),
  nonce: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  // Apple sends either a boolean or a string, including "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
})

interface VerifierOptions {
  keysUrl: string
  issuers: string[]
  audiences: string[]
}

interface IdentityClaims extends Omit<VerifiedIdentity, 'isEmailTrusted'> {
  /** The Google Workspace domain of the account. */
  hostedDomain: string | null
}

/** Returns a function that verifies an OpenID Connect ID token against the issuer's current keys. */
export function createIdentityTokenVerifier({
  keysUrl,
  issuers,
  audiences,
}: VerifierOptions): (identityToken: string, now: Date) => Promise<IdentityClaims> {
  const getKey = createKeyResolver(keysUrl)

  return async (identityToken, now) => {
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: audiences,
        currentDate: now,
      })
      const claims = claimsSchema.parse(payload)
      return {
        subject: claims.sub,
        email: claims.email_verified ? claims.email : null,
        hostedDomain: claims.hd || null,
        nonce: claims.nonce ?? null,
        expiresAt: new Date(claims.exp * 1000),
      }
    } catch (cause) {
      if (cause instanceof AppError) throw cause
      throw new AppError('invalid_identity_token', 'identityToken failed verification', { cause })
    }
  }
}

/** Distinguishes an outage of the key endpoint from a token that names no published key. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl))
  return async (header, token) => {
    try {
      return await getRemoteKey(header, token)
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause
      throw new AppError('identity_provider_unavailable', `${keysUrl} returned no keys`, { cause })
    }
  }
}
