import { getButton } from './support/memoryActions'
import { expect, test } from './support/test'

test.use({
  viewport: { width: 1280, height: 500 },
  hasTouch: false,
  userOptions: { memoryCount: 30 },
})

test('the rail opens a tab from a pushed screen', async ({ signedInPage: page }) => {
  await getButton(page, 'Settings').click()
  await getButton(page.getByRole('navigation'), 'Reminders').click()

  await expect(page.getByRole('heading', { name: 'Reminders & Tasks' })).toBeVisible()
})

test('the wheel scrolls from the margin beside the column', async ({ signedInPage: page }) => {
  await getButton(page, 'Settings').click()
  const firstHeading = page.getByRole('heading', { name: 'Plan' })
  await expect(firstHeading).toBeInViewport()

  await page.mouse.move(1200, 300)
  await page.mouse.wheel(0, 400)

  await expect(firstHeading).not.toBeInViewport()
})

test('pressing the selected tab scrolls its list to the top', async ({ signedInPage: page }) => {
  await getButton(page, /^Seeded note 1 /).hover()
  await page.mouse.wheel(0, 400)
  await expect(getButton(page, /^Ask/)).not.toBeInViewport()

  await getButton(page.getByRole('navigation'), 'Home').click()

  await expect(getButton(page, /^Ask/)).toBeInViewport()
})
