import { createAppleIdentityProvider } from '@memory-companion/adapters/identity/appleIdentityProvider'
import type { IdentityProviderName } from '@memory-companion/domain/identitySignIn'
import { SignJWT, UnsecuredJWT } from 'jose'
import { test as baseTest, describe, expect, vi } from 'vitest'
import {
  generateSigningKey,
  GOOGLE_CLIENT,
  startIdentityServer,
  type IdentityServer,
} from '../loopback/startIdentityServer'

const NOW = new Date('2027-01-07T12:00:00Z')
const OTHER_KEY = await generateSigningKey()
const INVALID_TOKEN = { code: 'invalid_identity_token' }
const UNAVAILABLE = { code: 'identity_provider_unavailable' }

const test = baseTest.extend<{ issuer: IdentityServer }>({
  issuer: async ({}, use) => {
    const issuer = await startIdentityServer({ now: () => NOW })
    await use(issuer)
    await issuer.close()
  },
})

type TokenBuilder = (
  issuer: IdentityServer,
  provider: IdentityProviderName,
) => Promise<string> | string

const INVALID_TOKEN_BUILDERS: Record<string, TokenBuilder> = {
  'a forged signature': (issuer, provider) => issuer.signToken(provider, {}, OTHER_KEY.privateKey),
  'an unpublished key': (issuer, provider) =>
    new SignJWT(issuer.buildClaims(provider))
      .setProtectedHeader({ alg: 'RS256', kid: OTHER_KEY.kid })
      .sign(OTHER_KEY.privateKey),
  'no signature': (issuer, provider) => new UnsecuredJWT(issuer.buildClaims(provider)).encode(),
  'the public key as an HMAC secret': ({ buildClaims, state: { signingKey } }, provider) =>
    new SignJWT(buildClaims(provider))
      .setProtectedHeader({ alg: 'HS256', kid: signingKey.kid })
      .sign(Buffer.from(signingKey.publicKey.export({ type: 'spki', format: 'pem' }))),
  'a past expiry': (issuer, provider) => issuer.signToken(provider, { exp: NOW.getTime() / 1000 }),
  'no expiry': (issuer, provider) => issuer.signToken(provider, { exp: undefined }),
  'another audience': (issuer, provider) => issuer.signToken(provider, { aud: 'other-app' }),
  'another issuer': (issuer, provider) => issuer.signToken(provider, { iss: 'other-issuer' }),
  'no subject': (issuer, provider) => issuer.signToken(provider, { sub: undefined }),
  'no JWT structure': () => 'token',
}

describe.for(['apple', 'google'] as const)('%s identity tokens', (provider) => {
  test('a valid token yields its subject and normalized address', async ({ issuer }) => {
    const claims = { sub: '001', email: 'Noor@Gmail.com', email_verified: true, nonce: 'hash' }
    const token = await issuer.signToken(provider, claims)

    expect(await issuer[provider].verifyIdentityToken(token, NOW)).toEqual({
      subject: '001',
      email: 'noor@gmail.com',
      isEmailTrusted: true,
      nonce: 'hash',
      expiresAt: new Date('2027-01-07T13:00:00Z'),
    })
  })

  test.for(Object.entries(INVALID_TOKEN_BUILDERS))(
    'a token with %s is rejected',
    async ([, buildToken], { issuer }) => {
      const token = await buildToken(issuer, provider)

      await expect(issuer[provider].verifyIdentityToken(token, NOW)).rejects.toMatchObject(
        INVALID_TOKEN,
      )
    },
  )

  test.for([
    { claim: 'true', expectedEmail: 'noor@gmail.com' },
    { claim: 'false', expectedEmail: null },
    { claim: false, expectedEmail: null },
    { claim: undefined, expectedEmail: null },
  ])(
    'email_verified $claim yields $expectedEmail',
    async ({ claim, expectedEmail }, { issuer }) => {
      const token = await issuer.signToken(provider, {
        email: 'noor@gmail.com',
        email_verified: claim,
      })

      expect((await issuer[provider].verifyIdentityToken(token, NOW)).email).toBe(expectedEmail)
    },
  )

  test('an outage of the key endpoint is not reported as an invalid token', async ({ issuer }) => {
    const token = await issuer.signToken(provider)
    issuer.state.failingPaths.add('/auth/keys')

    await expect(issuer[provider].verifyIdentityToken(token, NOW)).rejects.toMatchObject(
      UNAVAILABLE,
    )
  })

  test('a rotated key is fetched', async ({ issuer, onTestFinished }) => {
    await issuer[provider].verifyIdentityToken(await issuer.signToken(provider), NOW)
    issuer.state.signingKey = OTHER_KEY
    // jose refetches at most every 30 seconds of system time.
    vi.setSystemTime(Date.now() + 60_000)
    onTestFinished(() => void vi.useRealTimers())

    const identity = await issuer[provider].verifyIdentityToken(
      await issuer.signToken(provider),
      NOW,
    )

    expect(identity.subject).toBe('subject')
  })
})

describe('Google', () => {
  test.for([{ iss: 'accounts.google.com' }, { aud: GOOGLE_CLIENT.iosClientId }])(
    'a token with %o is accepted',
    async (claims, { issuer }) => {
      const token = await issuer.signToken('google', claims)

      expect((await issuer.google.verifyIdentityToken(token, NOW)).subject).toBe('subject')
    },
  )

  test.for([
    [{ email: 'noor@example.com', hd: 'example.com' }, true],
    [{ email: 'noor@example.com', hd: 'example.com', email_verified: false }, false],
    [{ email: 'noor@example.com' }, false],
    [{ email: 'noor@notgmail.com' }, false],
  ] as const)('for %o isEmailTrusted is %s', async ([claims, expected], { issuer }) => {
    const token = await issuer.signToken('google', { email_verified: true, ...claims })

    expect((await issuer.google.verifyIdentityToken(token, NOW)).isEmailTrusted).toBe(expected)
  })
})

describe('Apple', () => {
  test('an authorization code yields a refresh token', async ({ issuer }) => {
    const grant = await issuer.apple.exchangeAuthorizationCode(
      issuer.issueAuthorizationCode('001'),
      NOW,
    )

    expect(grant).toEqual({ subject: '001', refreshToken: issuer.state.issuedRefreshTokens[0] })
  })

  test('a used authorization code is rejected', async ({ issuer }) => {
    const code = issuer.issueAuthorizationCode('001')
    await issuer.apple.exchangeAuthorizationCode(code, NOW)

    await expect(issuer.apple.exchangeAuthorizationCode(code, NOW)).rejects.toMatchObject(
      INVALID_TOKEN,
    )
  })

  test("a rejected client secret is an outage with Apple's error code", async ({ issuer }) => {
    const apple = createAppleIdentityProvider({ ...issuer.appleOptions, keyId: 'OTHER12345' })

    const exchange = apple.exchangeAuthorizationCode(issuer.issueAuthorizationCode('001'), NOW)

    await expect(exchange).rejects.toMatchObject({
      ...UNAVAILABLE,
      cause: { code: 'invalid_client' },
    })
  })

  test('a refresh token is revoked', async ({ issuer }) => {
    await issuer.apple.revokeRefreshToken('refresh-token', NOW)

    expect(issuer.state.revokedRefreshTokens).toEqual(['refresh-token'])
  })

  test('a failed revocation throws', async ({ issuer }) => {
    issuer.state.failingPaths.add('/auth/revoke')

    await expect(issuer.apple.revokeRefreshToken('refresh-token', NOW)).rejects.toMatchObject(
      UNAVAILABLE,
    )
  })
})
