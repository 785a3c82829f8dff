import { getButton } from './support/memoryActions'
import { expect, test } from './support/test'

test.use({ viewport: { width: 1280, height: 500 }, hasTouch: false })

test.beforeEach(({ signedInPage: page }) => getButton(page, 'Settings').click())

test('the rail opens a tab from a pushed screen', async ({ page }) => {
  await getButton(page.getByRole('navigation'), 'Reminders').click()

  await expect(page.getByRole('heading', { name: 'Reminders & Tasks' })).toBeVisible()
})

test('the wheel scrolls from the margin beside the column', async ({ page }) => {
  const firstHeading = page.getByRole('heading', { name: 'Plan' })
  await expect(firstHeading).toBeInViewport()

  await page.mouse.move(1200, 300)
  await page.mouse.wheel(0, 400)

  await expect(firstHeading).not.toBeInViewport()
})
