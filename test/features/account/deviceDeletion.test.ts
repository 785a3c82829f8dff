import { existsSync } from 'node:fs'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'
import type { TestDevice } from '../../harness/device/createTestDevice'
import { test } from '../../harness/test'

const DELETED_STATE = { library: null, isSessionExpired: false, isAccountDeleted: true }
const NO_LOCAL_DATA = { hasTables: false, hasFiles: false }
const ALL_LOCAL_DATA = { hasTables: true, hasFiles: true }

async function createDeviceWithUnsyncedPhoto(harness: Harness, user: TestUser) {
  const device = await user.createDevice()
  await device.memories.saveMemory({ text: 'Blue drawer', photo: await harness.createPhoto() })
  return device
}

/** Closes the client, so that its database can be opened. */
async function inspectLocalData({ client, platform, userId }: TestDevice) {
  await client.close()
  const connection = await platform.databases.openDatabase(`${userId}.db`)
  const tables = await connection.executeQuery('SELECT name FROM sqlite_schema', [])
  await connection.close()
  return {
    hasTables: tables.length > 0,
    hasFiles: (await platform.files.getFileUri(userId)) !== null,
  }
}

test('the deleting device erases its data', async ({ harness }) => {
  const device = await createDeviceWithUnsyncedPhoto(harness, await harness.createUser())

  await device.client.deleteAccount()

  expect(device.client.getState()).toEqual(DELETED_STATE)
  expect(await inspectLocalData(device)).toEqual(NO_LOCAL_DATA)
  expect(await device.platform.secrets.getSecret('session')).toBeNull()
})

test('another device that is syncing erases its data immediately', async ({ harness }) => {
  const user = await harness.createUser()
  const device = await user.createDevice()
  device.sync.startBackgroundSync()
  await user.saveMemory({ text: 'Blue drawer' })
  await expect.poll(() => device.memories.countMemories(), { timeout: 30_000 }).toBe(1)

  await user.request('DELETE', '/v1/account')

  await expect.poll(() => device.client.getState(), { timeout: 30_000 }).toEqual(DELETED_STATE)
  expect(await inspectLocalData(device)).toEqual(NO_LOCAL_DATA)
})

test('a device that connects weeks after the purge erases its data', async ({ harness }) => {
  const user = await harness.createUser()
  const device = await createDeviceWithUnsyncedPhoto(harness, user)
  device.network.disconnect()
  await user.request('DELETE', '/v1/account')
  await harness.advanceTime(27 * 24 * 3_600_000)
  await harness.runUntilIdle()

  device.network.reconnect()
  await device.sync.syncNow()

  expect(await inspectLocalData(device)).toEqual(NO_LOCAL_DATA)
})

test('a device keeps its data if a restored backup lacks its account', async ({ harness }) => {
  const device = await createDeviceWithUnsyncedPhoto(harness, await harness.createUser())
  await harness.services.pool.query('DELETE FROM users')

  await device.sync.syncNow()

  expect(device.client.getState().isSessionExpired).toBe(true)
  expect(await inspectLocalData(device)).toEqual(ALL_LOCAL_DATA)
})

test('a deletion that does not reach the server keeps the local data', async ({ harness }) => {
  const device = await createDeviceWithUnsyncedPhoto(harness, await harness.createUser())
  device.network.disconnect()

  await expect(device.client.deleteAccount()).rejects.toMatchObject({ code: 'network_unavailable' })

  expect(await inspectLocalData(device)).toEqual(ALL_LOCAL_DATA)
})

test('a deletion whose response was lost succeeds when it is repeated', async ({ harness }) => {
  const device = await (await harness.createUser()).createDevice()
  const removeInterceptor = device.network.intercept(async (_request, forward) => {
    await forward()
    throw new TypeError('Network request failed')
  })
  await expect(device.client.deleteAccount()).rejects.toMatchObject({ code: 'network_unavailable' })
  removeInterceptor()

  await device.client.deleteAccount()

  expect(device.client.getState()).toEqual(DELETED_STATE)
})

test('an interrupted erasure is completed at the next start, even offline', async ({ harness }) => {
  const device = await createDeviceWithUnsyncedPhoto(harness, await harness.createUser())
  const failure = new Error('The database is busy')
  vi.spyOn(device.platform.databases, 'deleteDatabase').mockRejectedValue(failure)
  await device.client.deleteAccount()
  expect(harness.takeErrors()).toContain(failure)
  vi.mocked(device.platform.databases.deleteDatabase).mockRestore()

  device.network.disconnect()
  await device.restart()

  expect(await inspectLocalData(device)).toEqual(NO_LOCAL_DATA)
})

test('signing in again on the same device opens an empty library', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 2 })
  const device = await createDeviceWithUnsyncedPhoto(harness, user)
  await device.client.deleteAccount()

  await device.signIn(user.email)
  await harness.runUntilIdle()

  expect(device.client.getState().isAccountDeleted).toBe(false)
  expect(await device.memories.countMemories()).toBe(0)
})

test.for(['signOut', 'deleteAccount'] as const)(
  '%s deletes prepared photos',
  async (method, { harness }) => {
    const device = await (await harness.createUser()).createDevice()
    const photo = await harness.createPhoto()
    await device.memories.saveMemory({ photo })

    await device.client[method]()

    expect([photo.fullUri, photo.thumbUri].filter((uri) => existsSync(new URL(uri)))).toEqual([])
  },
)
