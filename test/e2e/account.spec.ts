import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import type { Harness } from '../harness/createHarness'
import { readArchive } from '../harness/readArchive'
import {
  attachPhoto,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
} from './support/memoryActions'
import { expect, test } from './support/test'

const CAPTION = 'Garage remote in blue drawer'
const DELETED_NOTICE = /Your account has been deleted/

async function savePhotoMemory(page: Page) {
  await openCapture(page)
  await getField(page, 'Text').fill(CAPTION)
  await attachPhoto(page)
  await getButton(page, 'Save Memory').click()
  await expect(getMemoryButton(page, CAPTION)).toBeVisible()
}

async function openDeletionScreen(page: Page) {
  await getButton(page, 'Settings').click()
  await getButton(page, 'Delete account').click()
}

async function confirmDeletion(page: Page) {
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Delete for good').click()
}

async function signInByCode(page: Page, harness: Harness, email: string) {
  await getField(page, 'E-mail').fill(email)
  await getButton(page, 'Send the link').click()
  await expect(getField(page, '8-digit code')).toBeVisible()
  await getField(page, '8-digit code').fill(harness.readSignInMail(email).code)
}

/** Returns localStorage, the keys of the photo store and the content of every SQLite file. */
function readBrowserStorage(page: Page) {
  return page.evaluate(async () => {
    async function readDirectory(directory: FileSystemDirectoryHandle): Promise<string> {
      let text = ''
      for await (const handle of directory.values()) {
        text +=
          handle.kind === 'file'
            ? await (await handle.getFile()).text()
            : await readDirectory(handle)
      }
      return text
    }

    function getResult<Result>(request: IDBRequest<Result>) {
      return new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)))
    }

    const database = await getResult(indexedDB.open('memory-companion'))
    const photoKeys = await getResult(
      database.transaction('files').objectStore('files').getAllKeys(),
    )
    return {
      localStorage: JSON.stringify(localStorage),
      photos: JSON.stringify(photoKeys),
      sqlite: await readDirectory(await navigator.storage.getDirectory()),
    }
  })
}

async function findStoresContaining(page: Page, markers: string[]) {
  return Object.entries(await readBrowserStorage(page))
    .filter(([, text]) => markers.some((marker) => text.includes(marker)))
    .map(([name]) => name)
}

test('Export downloads an archive with the photo that was just saved', async ({
  signedInPage: page,
}) => {
  await savePhotoMemory(page)
  await getButton(page, 'Settings').click()
  const downloadEvent = page.waitForEvent('download')

  await getButton(page, /Export everything/).click()

  const download = await downloadEvent
  const { memories } = await readArchive(await readFile(await download.path()))
  expect(download.suggestedFilename()).toMatch(/^memory-companion-[\d-]{10}\.zip$/)
  expect(memories).toMatchObject([{ text: CAPTION, photoPath: expect.any(String) }])
})

test("deleting the account clears the browser's storage", async ({ signedInPage: page, user }) => {
  const markers = [CAPTION, user.id, user.email]
  await savePhotoMemory(page)
  await openDeletionScreen(page)
  // Reading a file throws if SQLite writes to it meanwhile, so the reads are retried.
  await expect(async () => {
    expect(await findStoresContaining(page, markers)).toEqual(['localStorage', 'photos', 'sqlite'])
  }).toPass()

  await confirmDeletion(page)

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible()
  await expect(async () => expect(await findStoresContaining(page, markers)).toEqual([])).toPass({
    timeout: 20_000,
  })
})

test('a signed-out visitor deletes an account at /delete-account', async ({
  page,
  harness,
  user,
}) => {
  await page.goto('/delete-account')
  await expect(getVisibleText(page, 'Delete your Memory Companion account')).toBeVisible()
  await signInByCode(page, harness, user.email)
  await expect(getVisibleText(page, 'A subscription keeps billing')).toBeVisible()

  await confirmDeletion(page)

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible()
  expect((await user.request('GET', '/v1/sync/pull')).status).toBe(401)
})

test('signing in after the deletion opens an empty Home', async ({
  signedInPage: page,
  harness,
  user,
}) => {
  await user.saveMemory({ text: CAPTION })
  await expect(getMemoryButton(page, CAPTION)).toBeVisible()
  await openDeletionScreen(page)
  await confirmDeletion(page)

  await signInByCode(page, harness, user.email)

  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
})

test('a deletion on another device signs this one out', async ({ signedInPage: page, user }) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()

  await user.request('DELETE', '/v1/account')

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible()
})

test('an offline deletion shows its error in the dialog', async ({
  signedInPage: page,
  context,
}) => {
  await openDeletionScreen(page)
  await context.setOffline(true)

  await confirmDeletion(page)

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Can’t reach the server')
})
