import { join } from 'node:path'
import { createOffsetClock } from '@memory-companion/dev/clock/offsetClock'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { chromium } from '@playwright/test'
import { expect, vi } from 'vitest'
import { createWebApp } from '../e2e/support/createWebApp'
import { findChromium } from '../e2e/support/findChromium'
import { getButton, saveNote } from '../e2e/support/memoryActions'
import { openSignedIn } from '../e2e/support/openSignedIn'
import { createPhotoFile, pickManyPhotos } from '../e2e/support/pickManyPhotos'
import type { Harness } from '../harness/createHarness'
import { test } from '../harness/test'
import { BUILD_DIRECTORY } from './support/buildProduction'

const PHOTO_COUNT = 500
const POLL_OPTIONS = { timeout: 500_000, interval: 250 }

async function countMemories({ services }: Harness, condition: string) {
  return (await services.pool.query(`SELECT FROM memories WHERE ${condition}`)).rowCount
}

/** Stalls the provider's calls for photos, so that a backlog forms. Returns the resume function. */
function stallPhotoOrganizing({ ai }: Harness) {
  const organize = ai.organize.bind(ai)
  let resume = () => {}
  const resumed = new Promise<void>((resolve) => (resume = resolve))
  vi.spyOn(ai, 'organize').mockImplementation(async (image, context, signal) => {
    if (image) await resumed
    return organize(image, context, signal)
  })
  return resume
}

test('500 photos reach done across a reload, and a note overtakes them', async ({
  createHarness,
  onTestFinished,
}) => {
  const settings = loadSettings()
  const harness = await createHarness({ clock: createOffsetClock() })
  const webDirectory = settings.E2E_WEB_DIR ?? join(BUILD_DIRECTORY, 'web')
  harness.mountWebApp(createWebApp({ ...settings, E2E_WEB_DIR: webDirectory }))
  onTestFinished((await startWorker(harness.services)).stop)
  // An empty path makes a temporary profile. An incognito context emulates files, which is slower.
  const browser = await chromium.launchPersistentContext('', {
    executablePath: findChromium(settings.CHROMIUM_PATH),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  })
  onTestFinished(() => browser.close())
  const page = await browser.newPage()
  page.on('pageerror', harness.reportError)
  const { email } = await harness.createUser({ plan: 'paid' })
  await openSignedIn(page, { harness, email })
  const progressBar = page.getByRole('progressbar', { name: 'Saving photos' })
  const getProgress = async () => Number(await progressBar.getAttribute('aria-valuenow'))
  const countDonePhotos = () => countMemories(harness, `has_photo AND ai_state = 'done'`)

  const indexes = Array.from({ length: PHOTO_COUNT }, (_, index) => index)
  await pickManyPhotos(page, await Promise.all(indexes.map(createPhotoFile)))
  await getButton(page, `Save ${PHOTO_COUNT} photos`).click()
  await expect.poll(getProgress, POLL_OPTIONS).toBeGreaterThanOrEqual(PHOTO_COUNT / 2)
  await page.reload()
  expect(await getProgress()).toBeLessThan(PHOTO_COUNT)

  const resumePhotoOrganizing = stallPhotoOrganizing(harness)
  await expect
    .poll(() => countMemories(harness, `ai_state = 'processing'`), POLL_OPTIONS)
    .toBeGreaterThan(4)
  await saveNote(page, 'Garage remote in blue drawer')
  await expect
    .poll(() => countMemories(harness, `NOT has_photo AND ai_state = 'done'`), POLL_OPTIONS)
    .toBe(1)
  expect(await countMemories(harness, 'photo_key IS NOT NULL')).toBeLessThan(PHOTO_COUNT)
  resumePhotoOrganizing()

  await expect.poll(countDonePhotos, POLL_OPTIONS).toBe(PHOTO_COUNT)
  expect(await countMemories(harness, 'has_photo')).toBe(PHOTO_COUNT)
  await getButton(page, `${PHOTO_COUNT} photos saved`).waitFor()
})
