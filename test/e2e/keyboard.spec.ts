import type { Locator, Page } from '@playwright/test'
import { getButton, getField, getMemoryButton, getVisibleText } from './support/memoryActions'
import { expect, test } from './support/test'

const MAX_TAB_PRESS_COUNT = 40

test.use({
  viewport: { width: 1280, height: 600 },
  hasTouch: false,
  userOptions: { memoryCount: 1 },
})

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible()
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break
    await page.keyboard.press('Tab')
  }
  await expect(control).toBeFocused()
  await expect(control, 'the focus ring').toHaveCSS('outline-style', 'auto')
}

async function activateControl(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control)
  await page.keyboard.press(key)
}

test('a note is saved and asked for without a pointer', async ({ signedInPage: page }) => {
  await activateControl(page, getButton(page.getByRole('navigation'), 'Capture'))
  await expect(getField(page, 'Text')).toBeFocused()
  await page.keyboard.type('Tent in the loft')
  await activateControl(page, getButton(page, 'Save Memory'))
  await expect(getMemoryButton(page, 'Tent in the loft')).toContainText('Stored item')

  await activateControl(page, getButton(page, /^Ask/))
  await expect(getField(page, 'Question')).toBeFocused()
  await page.keyboard.type('Where is the tent?\n')
  await activateControl(page, getMemoryButton(page, 'Tent in the loft'))

  await expect(page.getByRole('heading', { name: 'Tent in the loft' })).toBeVisible()
})

test('Space selects a radio button', async ({ signedInPage: page }) => {
  const radio = page.getByRole('radio', { name: 'Photos' })

  await activateControl(page, radio, 'Space')

  await expect(radio).toBeChecked()
})

test('the focus returns from a sheet, a dialog and a screen', async ({ signedInPage: page }) => {
  const tile = getMemoryButton(page, 'Seeded note 1')
  const optionsButton = getButton(page, 'Options')
  const deleteButton = getButton(page.getByRole('dialog'), 'Delete')
  await activateControl(page, tile)

  await activateControl(page, optionsButton)
  await tabTo(page, deleteButton)
  await page.keyboard.press('Escape')
  await expect(optionsButton).toBeFocused()

  await activateControl(page, optionsButton)
  await activateControl(page, deleteButton)
  await expect(getVisibleText(page, 'Move to collection')).toBeHidden()
  await tabTo(page, getButton(page, 'Cancel'))
  await page.keyboard.press('Escape')
  await expect(optionsButton).toBeFocused()

  await activateControl(page, getButton(page, 'Back'))
  await expect(tile).toBeFocused()
})

test.describe('in a list that recycles its rows', () => {
  const MEMORY_COUNT = 20
  test.use({ viewport: { width: 390, height: 600 }, userOptions: { memoryCount: MEMORY_COUNT } })

  test('Tab follows the visible order', async ({ signedInPage: page }) => {
    const getTile = (position: number) => getButton(page, new RegExp(`^Seeded note ${position} `))
    await tabTo(page, getTile(1))

    for (let position = 2; position <= MEMORY_COUNT; position++) {
      await expect(getTile(position)).toBeAttached()
      await page.keyboard.press('Tab')
      await expect(getTile(position)).toBeFocused()
    }
  })
})
