import { expect } from 'vitest'
import { test } from '../../harness/test'
import { EMAIL, getIncorrectCode, MINUTE_MS, requestMail } from './authRequests'

test('a pending sign-in survives a restart', async ({ harness }) => {
  const device = await harness.createSignedOutDevice()
  await device.client.auth.startEmailSignIn(EMAIL)

  await device.restart()

  expect(await device.client.auth.getPendingSignIn()).toEqual({ email: EMAIL })
  await device.client.auth.verifyLinkSecret(harness.readSignInMail(EMAIL).secret)
  expect(device.client.getState().library?.email).toBe(EMAIL)
})

test('a pending sign-in ends when its mail expires', async ({ harness }) => {
  const { client } = await harness.createSignedOutDevice()
  await client.auth.startEmailSignIn(EMAIL)

  await harness.advanceTime(10 * MINUTE_MS)

  expect(await client.auth.getPendingSignIn()).toBeNull()
  await expect(
    client.auth.verifyLinkSecret(harness.readSignInMail(EMAIL).secret),
  ).rejects.toMatchObject({ code: 'invalid_sign_in_code' })
})

test('a mistyped code can be corrected', async ({ harness }) => {
  const { client } = await harness.createSignedOutDevice()
  await client.auth.startEmailSignIn(EMAIL)
  const { code } = harness.readSignInMail(EMAIL)

  await expect(client.auth.verifyCode(getIncorrectCode(code))).rejects.toMatchObject({
    code: 'invalid_sign_in_code',
  })
  await client.auth.verifyCode(code)

  expect(client.getState().library?.email).toBe(EMAIL)
  expect(await client.auth.getPendingSignIn()).toBeNull()
})

test.for([
  ['code', 'verifyCode'],
  ['secret', 'verifyLinkSecret'],
] as const)(
  "the first mail's %s works after a second mail",
  async ([field, method], { harness }) => {
    const { client } = await harness.createSignedOutDevice()
    await client.auth.startEmailSignIn(EMAIL)
    const firstMail = harness.readSignInMail(EMAIL)
    await client.auth.startEmailSignIn(EMAIL)

    await client.auth[method](firstMail[field])

    expect(client.getState().library?.email).toBe(EMAIL)
  },
)

test('a mail works even if the response to its request was lost', async ({ harness }) => {
  const { client, network } = await harness.createSignedOutDevice()
  const removeInterceptor = network.intercept(async (_request, forward) => {
    await forward()
    throw new TypeError('Network request failed')
  })
  await expect(client.auth.startEmailSignIn(EMAIL)).rejects.toMatchObject({
    code: 'network_unavailable',
  })
  removeInterceptor()

  await client.auth.verifyCode(harness.readSignInMail(EMAIL).code)

  expect(client.getState().library?.email).toBe(EMAIL)
})

test('a link opened on a device that requested no mail gives not_found', async ({ harness }) => {
  const { secret } = await requestMail(harness)
  const { client } = await harness.createSignedOutDevice()

  await expect(client.auth.verifyLinkSecret(secret)).rejects.toMatchObject({ code: 'not_found' })
})
