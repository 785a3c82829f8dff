import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { HOUR_MS, MINUTE_MS } from './authRequests'

const CAPTURE_TEXTS = ['Garage remote in blue drawer', 'Passport in the desk']

/** Returns a device with an expired access token and two unsynced captures. */
async function createDeviceWithPendingCaptures(harness: Harness) {
  const user = await harness.createUser()
  const device = await user.createDevice()
  await harness.runUntilIdle()
  await harness.advanceTime(HOUR_MS)
  for (const text of CAPTURE_TEXTS) await device.memories.saveMemory({ text })
  return { user, device }
}

async function listServerMemories({ services }: Harness) {
  return services.db.selectFrom('memories').select(['userId', 'text']).orderBy('text').execute()
}

async function revokeAllSessions({ services }: Harness) {
  await services.db.deleteFrom('sessions').execute()
}

const TRANSIENT_FAILURES: Record<string, (harness: Harness) => Response | Promise<Response>> = {
  'a timeout': async (harness) => {
    await harness.advanceTime(MINUTE_MS)
    return new Promise<never>(() => {})
  },
  'a 502': () => new Response('Bad Gateway', { status: 502 }),
  "a captive portal's HTML with status 200": () => new Response('<h1>Hotel Wi-Fi</h1>'),
  "a proxy's HTML with status 401": () => new Response('<h1>Log in</h1>', { status: 401 }),
  "a proxy's JSON with status 401": () =>
    Response.json({ code: 'login_required', message: 'Log in' }, { status: 401 }),
}

test.for(Object.entries(TRANSIENT_FAILURES))(
  'the device stays signed in when refresh fails with %s',
  async ([, createResponse], { harness }) => {
    const { device } = await createDeviceWithPendingCaptures(harness)
    const removeInterceptor = device.network.intercept((request, forward) =>
      request.url.endsWith('/v1/auth/refresh') ? createResponse(harness) : forward(),
    )

    await device.sync.syncNow()
    expect(device.client.getState().isSessionExpired).toBe(false)
    expect(await listServerMemories(harness)).toEqual([])

    removeInterceptor()
    await device.sync.syncNow()
    expect(await listServerMemories(harness)).toHaveLength(2)
  },
)

test('a 401 from refresh expires the session, also after a restart', async ({ harness }) => {
  const { device } = await createDeviceWithPendingCaptures(harness)
  await revokeAllSessions(harness)

  await device.sync.syncNow()
  await expect.poll(() => device.client.getState().isSessionExpired, { timeout: 30_000 }).toBe(true)

  await device.restart()
  expect(device.client.getState().isSessionExpired).toBe(true)
})

test('pending captures survive a 401 and go only to their own account', async ({ harness }) => {
  const { user, device } = await createDeviceWithPendingCaptures(harness)
  await revokeAllSessions(harness)
  await device.sync.syncNow()

  await device.signIn('noor@example.com')
  await harness.runUntilIdle()
  expect(await listServerMemories(harness)).toEqual([])

  await device.client.signOut()
  await device.signIn(user.email)
  await harness.runUntilIdle()
  expect(await listServerMemories(harness)).toEqual(
    CAPTURE_TEXTS.map((text) => ({ userId: user.id, text })),
  )
})

test('the session survives a lost refresh response and a restart', async ({ harness }) => {
  const { device } = await createDeviceWithPendingCaptures(harness)
  const removeInterceptor = device.network.intercept(async (request, forward) => {
    const response = await forward()
    if (request.url.endsWith('/v1/auth/refresh')) throw new TypeError('Network request failed')
    return response
  })
  await device.sync.syncNow()
  removeInterceptor()

  await device.restart()
  await device.sync.syncNow()

  expect(await listServerMemories(harness)).toHaveLength(2)
})
