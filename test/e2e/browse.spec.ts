import type { Page } from '@playwright/test'
import { getButton, getMemoryButton } from './support/memoryActions'
import { expect, test } from './support/test'

test.beforeEach(async ({ signedInPage: page, user }) => {
  for (const day of [1, 2, 3, 4]) {
    await user.saveMemory({
      text: `Lake, day ${day}`,
      createdAt: `2025-07-0${day}T12:00:00Z`,
      photo: {},
    })
  }
  await user.saveMemory({ text: 'A newer memory without a photo' })
  await expect(getMemoryButton(page, 'A newer memory')).toBeVisible()
  await getButton(page, 'Browse').click()
  await expect(getButton(page, 'Previous photo')).toBeDisabled()
  await expect(getMemoryButton(page, 'Lake, day 4')).toBeVisible()
})

async function swipeUp(page: Page) {
  await page.mouse.move(200, 680)
  await page.mouse.down()
  await page.mouse.move(200, 20, { steps: 5 })
  await page.mouse.up()
}

test('a long swipe moves by one photo', async ({ page }) => {
  await swipeUp(page)

  await expect(getMemoryButton(page, 'Lake, day 3')).toBeVisible()
})

test('the arrow keys move by one photo', async ({ page }) => {
  await page.keyboard.press('ArrowDown')
  await expect(getMemoryButton(page, 'Lake, day 3')).toBeVisible()

  await page.keyboard.press('ArrowUp')
  await expect(getMemoryButton(page, 'Lake, day 4')).toBeVisible()
})

test('only the current photo and its neighbours are loaded', async ({ page }) => {
  await expect(page.locator('img:visible')).toHaveCount(2)

  await getButton(page, 'Next photo').click()

  await expect(page.locator('img:visible')).toHaveCount(3)
})

test('a tap on the photo opens its memory', async ({ page }) => {
  await page.touchscreen.tap(200, 300)

  await expect(page.getByRole('heading', { name: 'Lake, day 4' })).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})
