import { expect } from 'vitest'
import { test } from '../../harness/test'
import {
  DAY_MS,
  EMAIL,
  MINUTE_MS,
  postAuth,
  pullWithToken,
  refreshTokens,
  UNAUTHORIZED,
} from './authRequests'

function encodeJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url')
}

function createForgedTokens(validToken: string) {
  const [header, payload = '', signature] = validToken.split('.')
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString()) as { exp: number }
  return [
    '',
    'not-a-token',
    `${header}.${encodeJson({ ...claims, exp: claims.exp + 1 })}.${signature}`,
    `${encodeJson({ alg: 'none' })}.${payload}.`,
    `${encodeJson({ alg: 'RS256' })}.${payload}.${signature}`,
    `${header}.${payload}.!`,
  ]
}

test("an access token is a JWT whose sub is the user's id", async ({ harness }) => {
  const { accessToken, userId } = await harness.signIn(EMAIL)

  const [, payload = ''] = accessToken.split('.')

  expect(JSON.parse(Buffer.from(payload, 'base64url').toString())).toMatchObject({ sub: userId })
})

test('a forged access token is rejected', async ({ harness }) => {
  const { accessToken } = await harness.signIn(EMAIL)

  for (const forgedToken of createForgedTokens(accessToken)) {
    expect(await pullWithToken(harness, forgedToken)).toMatchObject(UNAUTHORIZED)
  }
})

test('a forged refresh token is rejected and cannot revoke the session', async ({ harness }) => {
  const session = await harness.signIn(EMAIL)

  for (const refreshToken of createForgedTokens(session.refreshToken)) {
    expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject(UNAUTHORIZED)
    await postAuth(harness, 'sign-out', { refreshToken })
  }
  expect(await pullWithToken(harness, session.accessToken)).toMatchObject({ status: 200 })
})

test('access and refresh tokens are not interchangeable', async ({ harness }) => {
  const { accessToken, refreshToken } = await harness.signIn(EMAIL)

  expect(await pullWithToken(harness, refreshToken)).toMatchObject(UNAUTHORIZED)
  expect(await postAuth(harness, 'refresh', { refreshToken: accessToken })).toMatchObject(
    UNAUTHORIZED,
  )
})

test('an access token expires after 15 minutes, and refresh replaces it', async ({ harness }) => {
  const first = await harness.signIn(EMAIL)
  await harness.advanceTime(15 * MINUTE_MS)

  const second = await refreshTokens(harness, first.refreshToken)

  expect(await pullWithToken(harness, first.accessToken)).toMatchObject(UNAUTHORIZED)
  expect(await pullWithToken(harness, second.accessToken)).toMatchObject({ status: 200 })
})

test('a refresh whose response was lost can be repeated days later', async ({ harness }) => {
  const first = await harness.signIn(EMAIL)
  await refreshTokens(harness, first.refreshToken)
  await harness.advanceTime(3 * DAY_MS)

  const { refreshToken } = await refreshTokens(harness, first.refreshToken)

  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject({ status: 200 })
})

test('a delayed duplicate of a refresh does not invalidate the new token', async ({ harness }) => {
  const first = await harness.signIn(EMAIL)
  const { refreshToken } = await refreshTokens(harness, first.refreshToken)
  await harness.advanceTime(MINUTE_MS)

  await refreshTokens(harness, first.refreshToken)

  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject({ status: 200 })
})

test('replaying a refresh token after its successor was used revokes the session', async ({
  harness,
}) => {
  const { refreshToken } = await harness.signIn(EMAIL)
  const second = await refreshTokens(harness, refreshToken)
  const third = await refreshTokens(harness, second.refreshToken)

  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject(UNAUTHORIZED)

  expect(await pullWithToken(harness, third.accessToken)).toMatchObject(UNAUTHORIZED)
})

test('a session expires after 365 days without a refresh', async ({ harness }) => {
  const { refreshToken } = await harness.signIn(EMAIL)
  await harness.advanceTime(365 * DAY_MS)

  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject(UNAUTHORIZED)
})

test('a refresh extends the session', async ({ harness }) => {
  const first = await harness.signIn(EMAIL)
  await harness.advanceTime(364 * DAY_MS)
  const { refreshToken } = await refreshTokens(harness, first.refreshToken)
  await harness.advanceTime(364 * DAY_MS)
  await harness.runUntilIdle()

  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject({ status: 200 })
})

test('sign-out revokes both tokens immediately', async ({ harness }) => {
  const { accessToken, refreshToken } = await harness.signIn(EMAIL)

  expect(await postAuth(harness, 'sign-out', { refreshToken })).toMatchObject({ status: 204 })

  expect(await pullWithToken(harness, accessToken)).toMatchObject(UNAUTHORIZED)
  expect(await postAuth(harness, 'refresh', { refreshToken })).toMatchObject(UNAUTHORIZED)
})

test("sign-out keeps the account's other sessions", async ({ harness }) => {
  const { refreshToken } = await harness.signIn(EMAIL)
  const otherSession = await harness.signIn(EMAIL)

  await postAuth(harness, 'sign-out', { refreshToken })

  expect(await pullWithToken(harness, otherSession.accessToken)).toMatchObject({ status: 200 })
})
