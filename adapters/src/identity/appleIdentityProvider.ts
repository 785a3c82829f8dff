import { AppError } from '@memory-companion/domain/appError'
import type { AppleIdentityProvider } from '@memory-companion/server/interfaces/identityProvider'
import { SignJWT, type KeyObject } from 'jose'
import { z } from 'zod'
import { createIdentityTokenVerifier } from './identityTokenVerifier'

const ISSUER = 'https://appleid.apple.com'
const REQUEST_TIMEOUT_MS = 8000
const CLIENT_SECRET_LIFETIME_MS = 5 * 60_000

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() })
const errorResponseSchema = z.object({ error: z.string().regex(/^\w{1,64}$/) })

export interface AppleIdentityOptions {
  /** The origin of `/auth/keys`, `/auth/token` and `/auth/revoke`. */
  baseUrl: string
  /** The app's bundle identifier. */
  clientId: string
  teamId: string
  keyId: string
  /** The P-256 key with the id `keyId`. */
  privateKey: KeyObject
}

/** `code` is Apple's OAuth error code, such as `invalid_client`, and appears in the log. */
class AppleResponseError extends Error {
  readonly code: string

  constructor(path: string, code: string) {
    super(`POST ${path} returned ${code}`)
    this.code = code
  }
}

export function createAppleIdentityProvider(options: AppleIdentityOptions): AppleIdentityProvider {
  const verifyToken = createIdentityTokenVerifier({
    keysUrl: `${options.baseUrl}/auth/keys`,
    issuers: [ISSUER],
    audiences: [options.clientId],
  })

  return {
    async verifyIdentityToken(identityToken, now) {
      const { hostedDomain, ...identity } = await verifyToken(identityToken, now)
      return { ...identity, isEmailTrusted: identity.email !== null }
    },

    async exchangeAuthorizationCode(code, now) {
      const fields = { grant_type: 'authorization_code', code }
      try {
        const tokens = tokenResponseSchema.parse(
          await postForm(options, '/auth/token', fields, now),
        )
        const { subject } = await verifyToken(tokens.id_token, now)
        return { subject, refreshToken: tokens.refresh_token }
      } catch (cause) {
        if (isInvalidGrant(cause)) {
          throw new AppError('invalid_identity_token', 'authorizationCode is invalid or used')
        }
        throw new AppError('identity_provider_unavailable', 'The code exchange failed', { cause })
      }
    },

    async revokeRefreshToken(token, now) {
      try {
        await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' }, now)
      } catch (cause) {
        if (isInvalidGrant(cause)) return
        throw new AppError('identity_provider_unavailable', 'The revocation failed', { cause })
      }
    },
  }
}

/** Returns the JSON response body, or null if there is none. */
async function postForm(
  options: AppleIdentityOptions,
  path: string,
  fields: Record<string, string>,
  now: Date,
): Promise<unknown> {
  const response = await fetch(options.baseUrl + path, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: options.clientId,
      client_secret: await signClientSecret(options, now),
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  })
  const body: unknown = await response.json().catch(() => null)
  if (response.ok) return body
  const code = errorResponseSchema.safeParse(body).data?.error ?? `http_${response.status}`
  throw new AppleResponseError(path, code)
}

function signClientSecret(
  { clientId, teamId, keyId, privateKey }: AppleIdentityOptions,
  now: Date,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
    .sign(privateKey)
}

function isInvalidGrant(error: unknown): boolean {
  return error instanceof AppleResponseError && error.code === 'invalid_grant'
}
