import { createHash, randomUUID } from 'node:crypto'
import type { AdjustableClock } from '@memory-companion/dev/clock/offsetClock'
import type { JWTPayload } from 'jose'
import type { Harness } from '../../harness/createHarness'
import { createManualClock } from '../../harness/manualClock'
import { test as baseTest } from '../../harness/test'
import { startIdentityServer, type IdentityServer } from '../../loopback/startIdentityServer'

export const GMAIL_ADDRESS = 'noor@gmail.com'
const DEFAULT_CLAIMS = { email: GMAIL_ADDRESS, email_verified: true }

/** `harness` has the real Apple and Google adapters, which call `issuer`. */
export const test = baseTest.extend<{
  clock: AdjustableClock
  issuer: IdentityServer
  harness: Harness
}>({
  clock: ({}, use) => use(createManualClock(new Date('2027-01-07T12:00:00Z'))),
  issuer: async ({ clock }, use) => {
    const issuer = await startIdentityServer(clock)
    await use(issuer)
    await issuer.close()
  },
  harness: async ({ createHarness, clock, issuer }, use) =>
    use(await createHarness({ clock, appleIdentity: issuer.apple, googleIdentity: issuer.google })),
})

export async function createAppleCredential(
  issuer: IdentityServer,
  { sub = 'subject', ...claims }: JWTPayload = {},
) {
  const nonce = randomUUID()
  const nonceHash = createHash('sha256').update(nonce).digest('hex')
  return {
    provider: 'apple' as const,
    identityToken: await issuer.signToken('apple', {
      ...DEFAULT_CLAIMS,
      sub,
      nonce: nonceHash,
      ...claims,
    }),
    authorizationCode: issuer.issueAuthorizationCode(sub),
    nonce,
  }
}

export async function createGoogleCredential(issuer: IdentityServer, claims: JWTPayload = {}) {
  const identityToken = await issuer.signToken('google', { ...DEFAULT_CLAIMS, ...claims })
  return { provider: 'google' as const, identityToken }
}
