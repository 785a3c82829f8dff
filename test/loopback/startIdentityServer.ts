import { randomUUID, type KeyObject } from 'node:crypto'
import { createAppleIdentityProvider } from '@memory-companion/adapters/identity/appleIdentityProvider'
import { createGoogleIdentityProvider } from '@memory-companion/adapters/identity/googleIdentityProvider'
import type { Clock } from '@memory-companion/domain/clock'
import type { IdentityProviderName } from '@memory-companion/domain/identitySignIn'
import { jwtVerify, SignJWT, type JWTPayload } from 'jose'
import { generateEcKeyPair, generateRsaKeyPair } from './keyPairs'
import { startHttpServer } from './startHttpServer'

const APPLE_CLIENT = { clientId: 'com.example.app', teamId: 'TEAM123456', keyId: 'KEY1234567' }
export const GOOGLE_CLIENT = { webClientId: 'web-client', iosClientId: 'ios-client' }
const DEFAULT_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: APPLE_CLIENT.clientId },
  google: { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT.webClientId },
}
const TOKEN_LIFETIME_SECONDS = 3600
const ISSUER_KEY = await generateSigningKey()
const CLIENT_KEYS = await generateEcKeyPair()

export type IdentityServer = Awaited<ReturnType<typeof startIdentityServer>>

export async function generateSigningKey() {
  return { kid: randomUUID(), ...(await generateRsaKeyPair()) }
}

/** Serves an issuer's keys and Apple's token endpoints, and returns the real adapters for it. */
export async function startIdentityServer(clock: Pick<Clock, 'now'>) {
  const subjectsByCode = new Map<string, string>()
  const state = {
    signingKey: ISSUER_KEY,
    failingPaths: new Set<string>(),
    issuedRefreshTokens: [] as string[],
    revokedRefreshTokens: [] as string[],
  }

  function buildClaims(provider: IdentityProviderName, claims: JWTPayload = {}) {
    const exp = Math.floor(clock.now().getTime() / 1000) + TOKEN_LIFETIME_SECONDS
    return { ...DEFAULT_CLAIMS[provider], sub: 'subject', jti: randomUUID(), exp, ...claims }
  }

  function signToken(provider: IdentityProviderName, claims?: JWTPayload, key?: KeyObject) {
    return new SignJWT(buildClaims(provider, claims))
      .setProtectedHeader({ alg: 'RS256', kid: state.signingKey.kid })
      .sign(key ?? state.signingKey.privateKey)
  }

  async function isClientAuthentic(form: URLSearchParams) {
    const result = await jwtVerify(form.get('client_secret') ?? '', CLIENT_KEYS.publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_CLIENT.teamId,
      subject: APPLE_CLIENT.clientId,
      audience: DEFAULT_CLAIMS.apple.iss,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.now(),
    }).catch(() => null)
    return (
      result?.protectedHeader.kid === APPLE_CLIENT.keyId &&
      form.get('client_id') === APPLE_CLIENT.clientId
    )
  }

  async function exchangeCode(form: URLSearchParams) {
    if (form.get('grant_type') !== 'authorization_code') return buildError('unsupported_grant_type')
    const code = form.get('code') ?? ''
    const sub = subjectsByCode.get(code)
    if (!subjectsByCode.delete(code)) return buildError('invalid_grant')
    const refreshToken = randomUUID()
    state.issuedRefreshTokens.push(refreshToken)
    const body = { refresh_token: refreshToken, id_token: await signToken('apple', { sub }) }
    return { status: 200, body }
  }

  async function buildResponse(
    path: string,
    form: URLSearchParams,
  ): Promise<{ status: number; body?: object }> {
    if (state.failingPaths.has(path)) return { status: 503 }
    if (path === '/auth/keys') {
      const { kid, publicKey } = state.signingKey
      const key = { ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' }
      return { status: 200, body: { keys: [key] } }
    }
    if (!(await isClientAuthentic(form))) return buildError('invalid_client')
    if (path === '/auth/token') return exchangeCode(form)
    if (path !== '/auth/revoke') return { status: 404 }
    state.revokedRefreshTokens.push(form.get('token') ?? '')
    return { status: 200 }
  }

  const { url, close } = await startHttpServer(async (request, requestBody, response) => {
    const form = new URLSearchParams(requestBody.toString())
    const { status, body } = await buildResponse(request.url ?? '', form)
    response.writeHead(status).end(JSON.stringify(body))
  })

  const appleOptions = { ...APPLE_CLIENT, baseUrl: url, privateKey: CLIENT_KEYS.privateKey }
  return {
    state,
    appleOptions,
    apple: createAppleIdentityProvider(appleOptions),
    google: createGoogleIdentityProvider({ ...GOOGLE_CLIENT, keysUrl: `${url}/auth/keys` }),
    buildClaims,
    signToken,
    issueAuthorizationCode(subject: string) {
      const code = randomUUID()
      subjectsByCode.set(code, subject)
      return code
    },
    close,
  }
}

function buildError(error: string) {
  return { status: 400, body: { error } }
}
