import type { Page } from '@playwright/test'
import { expect } from 'vitest'
import {
  attachPhoto,
  getButton,
  getField,
  openCapture,
  saveNote,
} from '../e2e/support/memoryActions'
import { waitForServiceWorker } from '../e2e/support/waitForServiceWorker'
import { readHeic } from '../fixtures/images'
import { readSignInMail } from '../harness/signIn'
import type { Deployment } from './support/createDeployment'
import { POLL_OPTIONS, test } from './support/test'

const EMAIL = 'noor@example.com'
const TEXT = 'Garage remote in blue drawer'

/** Starts the server and signs in. Returns a list that collects the page's CSP violations. */
async function openApp(deployment: Deployment, page: Page) {
  const violations: string[] = []
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text())
  })
  await deployment.startProcess()
  await page.goto('/')
  await getField(page, 'E-mail').fill(EMAIL)
  await getButton(page, 'Send the link').click()
  await page.getByText('Check your e-mail').waitFor()
  await page.goto(readSignInMail(deployment.mail, EMAIL).link)
  await page.getByText('Nothing saved yet').waitFor()
  return violations
}

test('a user signs in, saves and asks over HTTPS', async ({ deployment, page }) => {
  const violations = await openApp(deployment, page)

  await saveNote(page, TEXT)
  await getButton(page, /^Ask/).click()
  await getField(page, 'Question').fill('Where did I put the garage remote?')
  await getButton(page, 'Send').click()

  await expect
    .poll(() => page.getByRole('article').innerText(), POLL_OPTIONS)
    .toContain(`You saved: ${TEXT}`)
  expect(violations).toEqual([])
})

test('the app opens and saves offline under the CSP', async ({ deployment, page }) => {
  const violations = await openApp(deployment, page)
  await waitForServiceWorker(page)
  await page.context().setOffline(true)

  const response = await page.reload()
  await saveNote(page, TEXT)

  await page.getByRole('button', { name: TEXT }).waitFor()
  expect(response?.headers()['content-security-policy']).toContain("default-src 'self'")
  expect(violations).toEqual([])
})

test('the first load downloads less than 1 MB of JavaScript', async ({ deployment, page }) => {
  await deployment.startProcess()
  await page.goto('/')
  await getField(page, 'E-mail').waitFor()

  const byteCount = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  )

  expect(byteCount).toBeGreaterThan(0)
  expect(byteCount).toBeLessThan(1_000_000)
})

test('a HEIC photo is decoded, uploaded and displayed under the CSP', async ({
  deployment,
  page,
}) => {
  const violations = await openApp(deployment, page)

  await openCapture(page)
  await getField(page, 'Text').fill(TEXT)
  await attachPhoto(page, await readHeic())
  await getButton(page, 'Save Memory').click()

  await expect
    .poll(() => deployment.model.requests[0]?.body.messages[1].content[1].type, POLL_OPTIONS)
    .toBe('image_url')
  const thumbnail = page.getByRole('button', { name: TEXT }).locator('img').last()
  await expect
    .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth), POLL_OPTIONS)
    .toBeGreaterThan(0)
  expect(violations).toEqual([])
})

test('an uncaught error reaches Sentry with the latest transition and no content', async ({
  deployment,
  page,
}) => {
  const { sentry } = deployment
  await openApp(deployment, page)
  await saveNote(page, TEXT)
  await page.getByText('Memory saved').waitFor()
  await page.getByRole('button', { name: TEXT }).click()
  await page.getByText(`Summary of ${TEXT}`).last().waitFor()

  await page.evaluate(
    (text) => reportError(new TypeError(`${text}\n at Garage (Garage/remote)`)),
    TEXT,
  )

  await expect.poll(sentry.listEvents, POLL_OPTIONS).toMatchObject([
    {
      exception: { values: [{ type: 'TypeError' }] },
      tags: { aiStateTransition: expect.stringMatching(/->done$/) },
    },
  ])
  expect(sentry.envelopes.join()).not.toMatch(/Garage|noor/)
})
