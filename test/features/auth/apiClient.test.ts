import { createApiClient } from '@memory-companion/client/api/apiClient'
import { isServerUnreachable, isTransientError } from '@memory-companion/client/api/apiErrors'
import {
  createSessionManager,
  type SessionManager,
} from '@memory-companion/client/session/sessionManager'
import { pullResponseSchema } from '@memory-companion/domain/sync'
import { expect, onTestFinished } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { HOUR_MS, pullWithToken, UNAUTHORIZED } from './authRequests'

const PULL_REQUEST = {
  method: 'GET',
  path: '/v1/sync/pull',
  responseSchema: pullResponseSchema,
} as const

async function signIn(harness: Harness, sessionManager: SessionManager, email: string) {
  await sessionManager.startEmailSignIn(email)
  await sessionManager.verifyCode(harness.readSignInMail(email).code)
}

async function createSignedInClient(harness: Harness) {
  const user = await harness.createUser()
  const { platform, network } = await harness.createSignedOutDevice()
  const sessionManager = await createSessionManager(platform)
  onTestFinished(() => sessionManager.close())
  await signIn(harness, sessionManager, user.email)
  const api = createApiClient(platform, sessionManager, user.id)
  return {
    api,
    sessionManager,
    platform,
    network,
    accessToken: sessionManager.getAccessToken(user.id),
  }
}

function isRefreshRequest(request: Request) {
  return request.url.endsWith('/v1/auth/refresh')
}

test('concurrent requests with an expired token share one refresh', async ({ harness }) => {
  const { api, network } = await createSignedInClient(harness)
  await harness.advanceTime(HOUR_MS)
  let refreshCount = 0
  network.intercept((request, forward) => {
    if (isRefreshRequest(request)) refreshCount++
    return forward()
  })

  await Promise.all(Array.from({ length: 4 }, () => api.sendRequest(PULL_REQUEST)))

  expect(refreshCount).toBe(1)
})

test('a 401 after a successful refresh is not retried again', async ({ harness }) => {
  const { api, network, sessionManager } = await createSignedInClient(harness)
  let pullCount = 0
  network.intercept((request, forward) => {
    if (isRefreshRequest(request)) return forward()
    pullCount++
    return Response.json({ code: 'unauthorized', message: 'Rejected' }, { status: 401 })
  })

  await expect(api.sendRequest(PULL_REQUEST)).rejects.toMatchObject({ code: 'unauthorized' })

  expect(pullCount).toBe(2)
  expect(sessionManager.getState().status).toBe('signedIn')
})

test("a request is never retried with another account's token", async ({ harness }) => {
  const { api, network, sessionManager } = await createSignedInClient(harness)
  await harness.advanceTime(HOUR_MS)
  network.intercept(async (request, forward) => {
    const response = await forward()
    if (isRefreshRequest(request)) await signIn(harness, sessionManager, 'noor@example.com')
    return response
  })

  await expect(api.sendRequest(PULL_REQUEST)).rejects.toMatchObject({ code: 'unauthorized' })

  expect(sessionManager.getState()).toMatchObject({ status: 'signedIn', email: 'noor@example.com' })
})

test('a refresh response that arrives after sign-out is discarded', async ({ harness }) => {
  const { api, network, sessionManager } = await createSignedInClient(harness)
  await harness.advanceTime(HOUR_MS)
  network.intercept(async (request, forward) => {
    const response = await forward()
    if (isRefreshRequest(request)) await sessionManager.signOut()
    return response
  })

  await expect(api.sendRequest(PULL_REQUEST)).rejects.toMatchObject({ code: 'unauthorized' })

  expect(sessionManager.getState()).toEqual({ status: 'signedOut' })
})

test('a network failure counts as an unreachable server', async ({ harness }) => {
  const { api, network } = await createSignedInClient(harness)
  network.disconnect()

  await expect(api.sendRequest(PULL_REQUEST)).rejects.toSatisfy(isServerUnreachable)
})

test("a rejection keeps the server's code and is not transient", async ({ harness }) => {
  const { api } = await createSignedInClient(harness)

  const response = api.sendRequest({ ...PULL_REQUEST, query: { cursor: 'malformed' } })

  await expect(response).rejects.toMatchObject({ code: 'invalid_cursor' })
  await expect(response).rejects.not.toSatisfy(isTransientError)
})

test("the caller's signal aborts a request", async ({ harness }) => {
  const { api } = await createSignedInClient(harness)
  const controller = new AbortController()

  const response = api.sendRequest({ ...PULL_REQUEST, signal: controller.signal })
  controller.abort()

  await expect(response).rejects.toMatchObject({ code: 'network_unavailable' })
})

test('sign-out revokes the session on the server', async ({ harness }) => {
  const { sessionManager, accessToken } = await createSignedInClient(harness)

  await sessionManager.signOut()

  expect(await pullWithToken(harness, accessToken)).toMatchObject(UNAUTHORIZED)
})

test('an offline sign-out revokes the session on reconnect', async ({ harness }) => {
  const { sessionManager, network, accessToken } = await createSignedInClient(harness)
  network.disconnect()
  await sessionManager.signOut()

  network.reconnect()

  await expect
    .poll(() => pullWithToken(harness, accessToken), { timeout: 30_000 })
    .toMatchObject(UNAUTHORIZED)
})

test('an offline sign-out revokes the session at the next start', async ({ harness }) => {
  const { sessionManager, platform, network, accessToken } = await createSignedInClient(harness)
  network.disconnect()
  await sessionManager.signOut()
  sessionManager.close()
  network.reconnect()

  const restartedManager = await createSessionManager(platform)
  onTestFinished(() => restartedManager.close())

  await expect
    .poll(() => pullWithToken(harness, accessToken), { timeout: 30_000 })
    .toMatchObject(UNAUTHORIZED)
})
