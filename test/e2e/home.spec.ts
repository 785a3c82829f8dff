import { getButton, getMemoryButton, getVisibleText } from './support/memoryActions'
import { expect, test } from './support/test'

test('acceptance check 1: empty start', async ({ signedInPage: page }) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  // The empty state's button, and the tab bar's.
  await expect(getButton(page, 'Capture')).toHaveCount(2)

  await getButton(page, 'Browse').click()

  await expect(getVisibleText(page, 'No photos yet')).toBeVisible()
})

test('a kind chip shows only the memories of its kind', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: 'Passport in the safe', kind: 'storedItem' })
  await user.saveMemory({ text: 'Parked on level 3', kind: 'place' })
  await expect(getMemoryButton(page, 'Parked on level 3')).toBeVisible()

  await page.getByRole('radio', { name: 'Stored items' }).click()

  await expect(getMemoryButton(page, 'Parked on level 3')).toBeHidden()
  await expect(getMemoryButton(page, 'Passport in the safe')).toBeVisible()
})

test('a kind without memories offers to show all', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: 'Passport in the safe', kind: 'storedItem' })
  await page.getByRole('radio', { name: 'Products' }).click()

  await getButton(page, 'Show all').click()

  await expect(getMemoryButton(page, 'Passport in the safe')).toBeVisible()
})

test.describe('with several pages of memories', () => {
  test.use({ userOptions: { plan: 'paid', memoryCount: 210 } })

  test('scrolling loads every page and keeps few tiles mounted', async ({ signedInPage: page }) => {
    await getButton(page, /^Seeded note 1 /).hover()

    await expect(async () => {
      await page.mouse.wheel(0, 20_000)
      expect(await getMemoryButton(page, 'Seeded note 210').count()).toBe(1)
    }).toPass({ intervals: [200] })

    expect(await getMemoryButton(page, 'Seeded note').count()).toBeLessThan(60)
  })

  test('returning from a memory keeps the scroll position', async ({ signedInPage: page }) => {
    const tile = getButton(page, /^Seeded note 41 /)
    await getButton(page, /^Seeded note 1 /).hover()
    await page.mouse.wheel(0, 3700)
    await tile.click()

    await getButton(page, 'Back').click()

    await expect(tile).toBeInViewport()
  })

  test('a wide window has more columns', async ({ signedInPage: page }) => {
    await expect(getButton(page, /^Seeded note 1 /)).toBeInViewport()
    await expect(getButton(page, /^Seeded note 12 /)).not.toBeInViewport()

    await page.setViewportSize({ width: 1280, height: 844 })

    await expect(getButton(page, /^Seeded note 12 /)).toBeInViewport()
  })
})
