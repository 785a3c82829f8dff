import type { Page } from '@playwright/test'
import { expect, test } from './support/test'

const EMAIL = 'noor@example.com'

async function requestMail(page: Page, path = '/') {
  await page.goto(path)
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL)
  await page.getByRole('button', { name: 'Send the link' }).click()
  await expect(page.getByText('Check your e-mail')).toBeVisible()
}

function typeCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '8-digit code' }).fill(code)
}

test('the mailed code signs in and leads to Home', async ({ page, harness }) => {
  await requestMail(page)

  await typeCode(page, harness.readSignInMail(EMAIL).code)

  await expect(page.getByText('Nothing saved yet')).toBeVisible()
})

test('an expired code shows an inline error, and "Send again" mails a valid one', async ({
  page,
  harness,
}) => {
  await requestMail(page)
  await harness.advanceTime(11 * 60_000)
  await typeCode(page, harness.readSignInMail(EMAIL).code)
  await expect(page.getByRole('alert')).toHaveText('That code or link is wrong or has expired.')

  await page.getByRole('button', { name: 'Send again' }).click()
  await expect(page.getByText('We sent you a new e-mail.')).toBeVisible()
  await typeCode(page, harness.readSignInMail(EMAIL).code)

  await expect(page.getByText('Nothing saved yet')).toBeVisible()
})

test('sign-in by code continues to the requested screen, with Home behind it', async ({
  page,
  harness,
}) => {
  await requestMail(page, '/ask')

  await typeCode(page, harness.readSignInMail(EMAIL).code)

  await expect(page).toHaveURL('/ask')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByText('Nothing saved yet')).toBeVisible()
})

test('the mailed link signs in a second tab and continues to the requested screen', async ({
  page,
  context,
  harness,
}) => {
  await requestMail(page, '/search')

  const secondTab = await context.newPage()
  await secondTab.goto(harness.readSignInMail(EMAIL).link)

  await expect(secondTab.getByRole('searchbox')).toBeVisible()
  await expect(secondTab).toHaveURL('/search')
})

test('"Use here" moves the signed-in app back to the first tab', async ({
  page,
  context,
  harness,
}) => {
  await requestMail(page)
  const secondTab = await context.newPage()
  await secondTab.goto(harness.readSignInMail(EMAIL).link)
  await expect(secondTab.getByText('Nothing saved yet')).toBeVisible()

  await page.getByRole('button', { name: 'Use here' }).click()

  await expect(page.getByText('Nothing saved yet')).toBeVisible()
  await expect(secondTab.getByText('Open in another tab')).toBeVisible()
})

test('a link opened on another device says to type the code', async ({ page, harness }) => {
  const phone = await harness.createSignedOutDevice()
  await phone.client.auth.startEmailSignIn(EMAIL)

  await page.goto(harness.readSignInMail(EMAIL).link)

  await expect(page.getByText('Type the code instead')).toBeVisible()
  await expect(page).toHaveURL('/sign-in')
})

test('a link that failed on the network works with the retry button', async ({ page, harness }) => {
  await requestMail(page)
  await page.route('**/v1/auth/email/verify', (route) => route.abort(), { times: 1 })
  await page.goto(harness.readSignInMail(EMAIL).link)

  await page.getByRole('button', { name: 'Try again' }).click()

  await expect(page.getByText('Nothing saved yet')).toBeVisible()
})

test.describe('with a Spanish account', () => {
  test.use({ userOptions: { language: 'es' } })

  test("the document's language and title follow the app", async ({ signedInPage: page }) => {
    await page.getByRole('button', { name: 'Buscar', exact: true }).click()

    await expect(page).toHaveTitle('Buscar · Memory Companion')
    await expect(page.locator('html')).toHaveAttribute('lang', 'es')
  })
})
