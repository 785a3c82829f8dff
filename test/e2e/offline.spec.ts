import { cp, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import { buildServiceWorker } from '@memory-companion/production/build/buildServiceWorker'
import type { Page } from '@playwright/test'
import { readHeic } from '../fixtures/images'
import type { Harness } from '../harness/createHarness'
import { createWebApp } from './support/createWebApp'
import {
  attachPhoto,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  saveNote,
} from './support/memoryActions'
import { expect, test } from './support/test'
import { waitForServiceWorker } from './support/waitForServiceWorker'

const TEXT = 'Garage remote in blue drawer'
const NEXT_SCRIPT_PATH = '/_expo/static/js/web/main-next.js'

test.use({ serviceWorkers: 'allow' })

test.beforeEach(async ({ signedInPage: page }) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  await waitForServiceWorker(page)
})

/** Leaves the service worker's cache as the only source of the app's files. */
async function goOffline(page: Page, harness: Harness) {
  harness.mountWebApp({ handleRequest: (request) => request.socket.destroy() })
  const session = await page.context().newCDPSession(page)
  await session.send('Network.clearBrowserCache')
  await page.context().setOffline(true)
}

/** Serves a copy of the export whose main script has another name, as after a code change. */
async function deployNextRelease(harness: Harness) {
  const settings = loadSettings()
  const webDirectory = test.info().outputPath('web')
  await cp(settings.E2E_WEB_DIR ?? '', webDirectory, { recursive: true })
  const indexPath = join(webDirectory, 'index.html')
  const indexHtml = await readFile(indexPath, 'utf8')
  const [scriptPath = ''] = /\/_expo\/[\w/]+\/main-\w+\.js/.exec(indexHtml) ?? []
  await rename(join(webDirectory, scriptPath), join(webDirectory, NEXT_SCRIPT_PATH))
  await writeFile(indexPath, indexHtml.replace(scriptPath, NEXT_SCRIPT_PATH))
  await buildServiceWorker(webDirectory)
  harness.mountWebApp(createWebApp({ ...settings, E2E_WEB_DIR: webDirectory }))
}

function getNextReleaseScript(page: Page) {
  return page.locator(`script[src="${NEXT_SCRIPT_PATH}"]`)
}

test('offline, the app reloads, browses, saves and asks, and it syncs on reconnection', async ({
  page,
  harness,
  user,
}) => {
  const photo = page.locator('img[src^="blob:"]:visible').last()
  await user.saveMemory({ text: 'Lake at sunrise', photo: {} })
  await expect(photo).toBeVisible()
  await goOffline(page, harness)

  await page.reload()
  await expect(getVisibleText(page, 'Offline – showing saved results only')).toBeVisible()

  await getButton(page, 'Browse').click()
  await expect(page).toHaveURL('/browse')
  await expect(getMemoryButton(page, 'Lake at sunrise')).toBeVisible()
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0)
  await page.goBack()

  await saveNote(page, TEXT)
  await expect(getMemoryButton(page, TEXT)).toBeVisible()

  await page.goto('/ask')
  await getField(page, 'Question').fill('Where did I put the garage remote?')
  await getButton(page, 'Send').click()
  await expect(page.getByRole('article').getByRole('button', { name: TEXT })).toBeVisible()
  expect((await user.pullAll()).memories).toHaveLength(1)

  await page.context().setOffline(false)
  await expect
    .poll(async () => (await user.pullAll()).memories)
    .toContainEqual(expect.objectContaining({ text: TEXT }))
})

test('a lazily loaded chunk is available offline before its first use', async ({
  page,
  harness,
}) => {
  await goOffline(page, harness)
  await openCapture(page)

  await attachPhoto(page, await readHeic())

  await expect(page.locator('img[src^="blob:"]')).toBeVisible()
})

test('the app opens while a proxy responds with 502', async ({ page, harness }) => {
  harness.mountWebApp({ handleRequest: (_request, response) => response.writeHead(502).end() })

  await page.reload()

  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
})

test('the cache holds the app and no API response', async ({ page, user }) => {
  await user.saveMemory({ text: TEXT, photo: {} })
  await expect(page.locator('img[src^="blob:"]')).toBeVisible()
  const response = await page.goto('/v1/features')

  const cachedPaths = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()))
    return requests.flat().map(({ url }) => new URL(url).pathname)
  })

  expect(cachedPaths.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/'])
  expect(response?.fromServiceWorker()).toBe(false)
})

test('the first reload after a deployment runs the new release', async ({ page, harness }) => {
  await deployNextRelease(harness)

  await page.reload()

  await expect(getNextReleaseScript(page)).toBeAttached()
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
})

test('a page that stays open downloads the new release and offers it', async ({
  page,
  harness,
}) => {
  await deployNextRelease(harness)

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(getVisibleText(page, 'A new version is ready')).toBeVisible()
  await goOffline(page, harness)
  await getButton(page, 'Reload').click()

  await expect(getNextReleaseScript(page)).toBeAttached()
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
})

test('a signed-in page requests persistent storage', async ({ page }) => {
  let requestCount = 0
  await page.exposeFunction('recordRequest', () => (requestCount += 1))
  await page.addInitScript('navigator.storage.persist = () => recordRequest()')

  await page.reload()

  await expect.poll(() => requestCount).toBe(1)
})

test('Chromium finds the app installable', async ({ playwright, launchOptions, harness }) => {
  // The default context is incognito, where no app is installable.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions)
  const page = await context.newPage()
  await page.goto(harness.url)
  await expect(getField(page, 'E-mail')).toBeVisible()
  const session = await context.newCDPSession(page)

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors')
  await context.close()

  expect(installabilityErrors).toEqual([])
})
