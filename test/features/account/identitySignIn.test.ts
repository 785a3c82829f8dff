import { randomUUID } from 'node:crypto'
import { sessionSchema, SIGN_IN_LIFETIME_MS } from '@memory-companion/domain/auth'
import { describe, expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { GOOGLE_CLIENT } from '../../loopback/startIdentityServer'
import { EMAIL, postAuth } from '../auth/authRequests'
import { createAppleCredential, createGoogleCredential, GMAIL_ADDRESS, test } from './identityTest'

const INVALID_TOKEN = { status: 400, body: { code: 'invalid_identity_token' } }

async function signInForUserId(harness: Harness, credential: object) {
  return sessionSchema.parse((await postAuth(harness, 'identity', credential)).body).userId
}

describe.for([
  ['Apple', createAppleCredential],
  ['Google', createGoogleCredential],
] as const)('%s', ([, createCredential]) => {
  test("the first sign-in creates an account in the device's language", async ({
    harness,
    issuer,
  }) => {
    const device = await harness.createSignedOutDevice({ language: 'de' })

    await device.client.auth.signInWithIdentity(await createCredential(issuer))
    await device.sync.syncNow()

    expect(await device.account.getAccount()).toMatchObject({
      email: GMAIL_ADDRESS,
      language: 'de',
    })
  })

  test('a trusted address joins its existing account', async ({ harness, issuer }) => {
    const user = await harness.createUser({ email: GMAIL_ADDRESS })

    expect(await signInForUserId(harness, await createCredential(issuer))).toBe(user.id)
  })

  test("an identity keeps its account when its address becomes another account's", async ({
    harness,
    issuer,
  }) => {
    const userId = await signInForUserId(harness, await createCredential(issuer))
    const { email } = await harness.createUser({ email: 'other@gmail.com' })

    expect(await signInForUserId(harness, await createCredential(issuer, { email }))).toBe(userId)
  })

  test('a new identity with an unverified address is rejected', async ({ harness, issuer }) => {
    await harness.createUser({ email: GMAIL_ADDRESS })
    const credential = await createCredential(issuer, { email_verified: 'false' })

    expect(await postAuth(harness, 'identity', credential)).toMatchObject({
      status: 422,
      body: { code: 'identity_email_missing' },
    })
  })

  test('a known identity needs no address', async ({ harness, issuer }) => {
    const userId = await signInForUserId(harness, await createCredential(issuer))
    const credential = await createCredential(issuer, { email: undefined })

    expect(await signInForUserId(harness, credential)).toBe(userId)
  })

  test('only one of several concurrent uses of a token succeeds', async ({ harness, issuer }) => {
    const credential = await createCredential(issuer)

    const responses = await Promise.all(
      [1, 2, 3].map(() => postAuth(harness, 'identity', credential)),
    )

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400])
  })

  test('a server without the provider responds with not_found', async ({
    createHarness,
    issuer,
  }) => {
    const response = await postAuth(
      await createHarness(),
      'identity',
      await createCredential(issuer),
    )

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } })
  })
})

test('equal subjects of different providers are different identities', async ({
  harness,
  issuer,
}) => {
  const appleUserId = await signInForUserId(
    harness,
    await createAppleCredential(issuer, { email: EMAIL }),
  )

  expect(await signInForUserId(harness, await createGoogleCredential(issuer))).not.toBe(appleUserId)
})

test('a used token is rejected under another encoding of its signature', async ({
  harness,
  issuer,
}) => {
  const credential = await createGoogleCredential(issuer)
  await signInForUserId(harness, credential)
  // The last character of a 256-byte signature has four unused bits.
  const identityToken = credential.identityToken.replace(/.$/, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 1),
  )

  expect(await postAuth(harness, 'identity', { ...credential, identityToken })).toMatchObject(
    INVALID_TOKEN,
  )
})

describe('an Apple token', () => {
  test('is rejected on replay with a new authorization code', async ({ harness, issuer }) => {
    const credential = await createAppleCredential(issuer)
    await signInForUserId(harness, credential)
    const authorizationCode = issuer.issueAuthorizationCode('subject')

    expect(await postAuth(harness, 'identity', { ...credential, authorizationCode })).toMatchObject(
      INVALID_TOKEN,
    )
  })

  test('is rejected with another nonce', async ({ harness, issuer }) => {
    const credential = { ...(await createAppleCredential(issuer)), nonce: randomUUID() }

    expect(await postAuth(harness, 'identity', credential)).toMatchObject(INVALID_TOKEN)
  })

  test('is rejected without a nonce claim', async ({ harness, issuer }) => {
    const credential = await createAppleCredential(issuer, { nonce: undefined })

    expect(await postAuth(harness, 'identity', credential)).toMatchObject(INVALID_TOKEN)
  })

  test("is rejected with another subject's authorization code", async ({ harness, issuer }) => {
    const authorizationCode = issuer.issueAuthorizationCode('other-subject')
    const credential = { ...(await createAppleCredential(issuer)), authorizationCode }

    expect(await postAuth(harness, 'identity', credential)).toMatchObject(INVALID_TOKEN)
  })
})

describe('a Google identity whose mailbox Google does not host', () => {
  const MAIL_SENT = { body: { status: 'mailSent', email: EMAIL } }

  test('gets a mail instead of a session', async ({ harness, issuer }) => {
    const credential = await createGoogleCredential(issuer, { email: EMAIL })

    const { body } = await postAuth(harness, 'identity', credential)

    expect(body).toEqual({ ...MAIL_SENT.body, requestId: expect.any(String) })
  })

  test('is linked by the mailed code', async ({ harness, issuer }) => {
    const user = await harness.createUser({ email: EMAIL })
    const { auth } = (await harness.createSignedOutDevice()).client
    await auth.signInWithIdentity(await createGoogleCredential(issuer, { email: EMAIL }))

    await auth.verifyCode(harness.readSignInMail(EMAIL).code)

    const credential = await createGoogleCredential(issuer, { email: EMAIL })
    expect(await signInForUserId(harness, credential)).toBe(user.id)
  })

  test("is not linked by the mailbox owner's own sign-in", async ({ harness, issuer }) => {
    await postAuth(harness, 'identity', await createGoogleCredential(issuer, { email: EMAIL }))

    await harness.signIn(EMAIL)

    const credential = await createGoogleCredential(issuer, { email: EMAIL })
    expect(await postAuth(harness, 'identity', credential)).toMatchObject(MAIL_SENT)
  })

  test('is not linked by a sign-in on the same device after its mail expired', async ({
    harness,
    issuer,
  }) => {
    const device = await harness.createSignedOutDevice()
    await device.client.auth.signInWithIdentity(
      await createGoogleCredential(issuer, { email: EMAIL }),
    )
    await harness.advanceTime(SIGN_IN_LIFETIME_MS)

    await device.signIn(EMAIL)

    const credential = await createGoogleCredential(issuer, { email: EMAIL })
    expect(await postAuth(harness, 'identity', credential)).toMatchObject(MAIL_SENT)
  })
})

describe('GET /v1/features', () => {
  test('lists the configured providers', async ({ harness }) => {
    const response = await fetch(`${harness.url}/v1/features`)

    expect(await response.json()).toMatchObject({
      appleSignIn: true,
      googleSignIn: { webClientId: GOOGLE_CLIENT.webClientId },
    })
  })

  test('lists no provider by default', async ({ createHarness }) => {
    const response = await fetch(`${(await createHarness()).url}/v1/features`)

    expect(await response.json()).toMatchObject({ appleSignIn: false, googleSignIn: null })
  })
})
