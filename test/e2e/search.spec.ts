import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { openSignedIn } from './support/openSignedIn'
import { expect, test } from './support/test'

const HIGHLIGHT_COLOR = 'rgb(225, 239, 233)'

function getResults(page: Page) {
  return page.getByRole('button').filter({ hasText: ' · ' })
}

async function selectOption(page: Page, filterName: string, optionName: string) {
  await page.getByRole('button', { name: filterName, exact: true }).click()
  await page.getByRole('radio', { name: optionName }).click()
}

async function fillDateRange(page: Page, fromDate: string, toDate: string) {
  await page.getByRole('button', { name: 'Date', exact: true }).click()
  await page.getByLabel('From', { exact: true }).fill(fromDate)
  await page.getByLabel('To', { exact: true }).fill(toDate)
}

test.use({ timezoneId: 'America/Los_Angeles' })

test.beforeEach(async ({ page, harness, user }) => {
  const collectionId = randomUUID()
  await user.pushMutation('collection.create', {
    id: collectionId,
    name: 'Camping',
    createdAt: '2025-01-01T12:00:00Z',
  })
  await user.saveMemory({ text: 'Garage remote in blue drawer', kind: 'storedItem' })
  await user.saveMemory({
    text: 'Blue paint for the hall',
    kind: 'product',
    personName: 'Ilse',
    createdAt: '2025-03-09T23:30:00-07:00',
  })
  await user.saveMemory({
    text: 'Blue tent in the loft',
    kind: 'storedItem',
    collectionId,
    createdAt: '2025-03-10T00:30:00-07:00',
  })
  await openSignedIn(page, { harness, email: user.email })
  await expect(page.getByText('Garage remote in blue drawer')).toBeVisible()
  await page.getByRole('button', { name: 'Search', exact: true }).click()
})

test('results appear while typing, with the matched word highlighted', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('remo')

  await expect(getResults(page)).toHaveText([/Garage remote/])
  await expect(getResults(page).getByText('remote', { exact: true })).toHaveCSS(
    'background-color',
    HIGHLIGHT_COLOR,
  )
})

test('a result shows the field that matched', async ({ page }) => {
  await page.getByRole('searchbox').fill('ilse')

  await expect(getResults(page)).toHaveText([/Blue paint for the hall.*Name: Ilse/])
})

test('the kind filter narrows the results until it is cleared', async ({ page }) => {
  await page.getByRole('searchbox').fill('blue')

  await selectOption(page, 'Kind', 'Product')
  await expect(getResults(page)).toHaveText([/Blue paint/])

  await page.getByRole('button', { name: 'Clear filters' }).click()
  await expect(getResults(page)).toHaveCount(3)
})

test('the collection filter lists its memories without a query', async ({ page }) => {
  await selectOption(page, 'Collection', 'Camping')

  await expect(getResults(page)).toHaveText([/Blue tent/])
})

test("a date range includes its last day in the user's time zone", async ({ page }) => {
  await fillDateRange(page, '2025-03-01', '2025-03-09')

  await page.getByRole('button', { name: 'Show results' }).click()

  await expect(getResults(page)).toHaveText([/Blue paint/])
  await expect(page.getByRole('button', { name: 'Date: Mar 1, 2025 – Mar 9, 2025' })).toBeVisible()
})

test('a reversed date range cannot be applied', async ({ page }) => {
  await fillDateRange(page, '2025-03-09', '2025-03-01')

  await expect(page.getByRole('alert')).toHaveText('The end date is before the start date.')
  await expect(page.getByRole('button', { name: 'Show results' })).toBeDisabled()
})

test('offline, Search finds saved memories under the banner', async ({ page, context }) => {
  await context.setOffline(true)

  await page.getByRole('searchbox').fill('tent')

  await expect(getResults(page)).toHaveText([/Blue tent/])
  await expect(page.getByText('Offline – showing saved results only')).toBeVisible()
})
