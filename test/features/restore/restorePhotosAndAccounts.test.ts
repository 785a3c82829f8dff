import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { dropRequests, PULL_PATH } from '../client/interceptors'
import { createBackup, createScenario, readPhotoWidth } from './restoreScenario'

const FULL_WIDTH = 640
const THUMB_WIDTH = 400

/** The phone has both files of the lost photo, and the tablet has its thumbnail. */
async function createLostPhoto(harness: Harness) {
  const scenario = await createScenario(harness)
  const restoreBackup = await createBackup(harness)
  const { id } = await scenario.phone.memories.saveMemory({ photo: await harness.createPhoto() })
  await harness.runUntilIdle()
  await restoreBackup()
  return { ...scenario, id }
}

async function createLostAccount(harness: Harness) {
  const restoreBackup = await createBackup(harness)
  const scenario = await createScenario(harness)
  const { id } = await scenario.phone.memories.saveMemory({ photo: await harness.createPhoto() })
  await harness.runUntilIdle()
  await restoreBackup()
  return { ...scenario, id }
}

test('a thumbnail replaces a full photo that no device has sent', async ({ harness }) => {
  const { user, tablet, signInAgain, id } = await createLostPhoto(harness)

  await signInAgain(tablet)

  expect(await readPhotoWidth(await user.createDevice(), id)).toBe(THUMB_WIDTH)
})

test('a full photo replaces the thumbnail that another device sent first', async ({ harness }) => {
  const { phone, tablet, signInAgain, id } = await createLostPhoto(harness)
  await signInAgain(tablet)
  await tablet.photos.getPhotoUri(id, 'full')

  await signInAgain(phone)

  expect(await readPhotoWidth(tablet, id)).toBe(FULL_WIDTH)
})

test('a photo that was acknowledged but not yet pulled is sent again', async ({ harness }) => {
  const { user, phone, signInAgain } = await createScenario(harness)
  const restoreBackup = await createBackup(harness)
  const removeInterceptor = phone.network.intercept(dropRequests(PULL_PATH))
  const { id } = await phone.memories.saveMemory({ photo: await harness.createPhoto() })
  await phone.sync.syncNow()
  removeInterceptor()

  await restoreBackup()
  await signInAgain(phone)

  expect(await readPhotoWidth(await user.createDevice(), id)).toBe(FULL_WIDTH)
})

test('an account created after the backup keeps its photos', async ({ harness }) => {
  const { user, phone, signInAgain, id } = await createLostAccount(harness)

  await signInAgain(phone)

  expect(await readPhotoWidth(await user.createDevice(), id)).toBe(FULL_WIDTH)
})

test("another address does not receive a lost account's library", async ({ harness }) => {
  const { phone } = await createLostAccount(harness)
  await phone.sync.syncNow()

  await phone.signIn('other@example.com')

  expect(await phone.memories.countMemories()).toBe(0)
})

test('signing out erases the library of a lost account', async ({ harness }) => {
  const { user, phone, signInAgain } = await createLostAccount(harness)
  await signInAgain(phone)

  await phone.client.signOut()

  expect(await phone.platform.files.getFileUri(user.id)).toBeNull()
})

test("a new account does not receive a deleted account's library", async ({ harness }) => {
  const { user, phone, tablet, signInAgain } = await createScenario(harness)
  await phone.memories.saveMemory({ text: 'Deleted with the account' })
  await harness.services.db.deleteFrom('sessions').execute()
  await signInAgain(tablet)
  await tablet.client.deleteAccount()

  await phone.signIn(user.email)

  expect(await phone.memories.countMemories()).toBe(0)
})
