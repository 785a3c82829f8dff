import { getButton, getField, getMemoryButton, getVisibleText } from './support/memoryActions'
import { expect, test } from './support/test'

test.use({ viewport: { width: 1280, height: 800 } })

test.beforeEach(({ signedInPage: page }) =>
  expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible(),
)

test('C opens Capture, where shortcut keys are typed as text', async ({ page }) => {
  await page.keyboard.press('c')
  await expect(getField(page, 'Text')).toBeFocused()

  await page.keyboard.type('b/c?')

  await expect(getField(page, 'Text')).toHaveValue('b/c?')
})

test('B opens Browse, and / leaves it for the search field', async ({ page }) => {
  await page.keyboard.press('b')
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible()

  await page.keyboard.press('/')

  await expect(page.getByRole('searchbox')).toBeFocused()
  await expect(page.getByRole('searchbox')).toHaveValue('')
})

test('/ focuses the field of a Search tab that is already mounted', async ({ page }) => {
  await getButton(page, 'Search').click()
  await getButton(page, 'Home').click()

  await page.keyboard.press('/')

  await expect(page.getByRole('searchbox')).toBeFocused()
})

test('a shortcut asks before it discards an edit', async ({ page, user }) => {
  await user.saveMemory({ text: 'Passport in the safe' })
  await getMemoryButton(page, 'Passport in the safe').click()
  await getButton(page, 'Edit').click()
  await getField(page, 'Text').fill('Passport in the desk')
  await getField(page, 'Text').blur()

  await page.keyboard.press('/')
  await getButton(page.getByRole('dialog'), 'Cancel').click()

  await expect(getField(page, 'Text')).toHaveValue('Passport in the desk')
})

test('Ctrl+C is left to the browser', async ({ page }) => {
  await page.keyboard.press('ControlOrMeta+c')

  await getButton(page, 'Shortcuts').click()
  await expect(page).toHaveURL('/')
})

test('shortcuts that were turned off stay off after a reload', async ({ page }) => {
  await page.keyboard.press('?')
  await getButton(page, 'Turn off shortcuts').click()
  await page.reload()
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()

  await page.keyboard.press('c')

  await getButton(page, 'Shortcuts').click()
  await expect(getButton(page, 'Turn on shortcuts')).toBeVisible()
  await expect(page).toHaveURL('/')
})
