import {
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  submitTag,
} from './support/memoryActions'
import { expect, test } from './support/test'

const MEMORY_ID = '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01'
const ORIGINAL_TEXT = 'Garage remote in blue drawer'
const EDITED_TEXT = 'Garage remote in red drawer'

test.beforeEach(async ({ signedInPage: page, user }) => {
  await user.saveMemory({ id: MEMORY_ID, text: ORIGINAL_TEXT })
  await getMemoryButton(page, ORIGINAL_TEXT).click()
  await expect(getVisibleText(page, 'Summary')).toBeVisible()
})

test('edited context shows on the detail screen', async ({ page }) => {
  await getButton(page, 'Edit').click()
  await getField(page, 'Place').fill('Hallway')
  await getButton(page, 'Note').click()
  await getField(page, 'Note').fill('Needs a new battery')
  await getButton(page, 'Save changes').click()

  await expect(getButton(page, 'Edit')).toBeVisible()
  await expect(getVisibleText(page, 'Hallway')).toBeVisible()
  await expect(getVisibleText(page, 'Needs a new battery')).toBeVisible()
})

test('AI keeps the kind that the user chose', async ({ page, user }) => {
  await getButton(page, 'Edit').click()
  await getField(page, 'Text').fill(EDITED_TEXT)
  await getButton(page, 'Kind: auto').click()
  await page.getByRole('radio', { name: 'Product' }).click()
  await getButton(page, 'Save changes').click()

  await expect
    .poll(user.pullAll)
    .toMatchObject({ memories: [{ text: EDITED_TEXT, aiState: 'done', kind: 'product' }] })
})

test('AI keeps the tag changes that the user made', async ({ page }) => {
  // Each change moves the next button, and a click is lost if its button moves before the release.
  await submitTag(page, 'gadgets')
  await expect(getButton(page, 'Search for gadgets')).toBeVisible()
  await getButton(page, 'Remove tags').click()
  await getButton(page, 'Remove tag garage').click()
  await expect(getButton(page, 'Remove tag garage')).toBeHidden()
  await getButton(page, 'Done').click()

  await getButton(page, 'Edit').click()
  await getField(page, 'Text').fill('Garage remote in the wardrobe')
  await getButton(page, 'Save changes').click()
  await expect(getButton(page, 'Search for wardrobe')).toBeVisible()

  await expect(getButton(page, 'Search for gadgets')).toBeVisible()
  await expect(getButton(page, 'Search for garage')).toBeHidden()
})

test('an edit offline syncs after reconnecting', async ({ page, context, user }) => {
  await context.setOffline(true)
  await getButton(page, 'Edit').click()
  await getField(page, 'Text').fill(EDITED_TEXT)
  await getButton(page, 'Save changes').click()

  await expect(page.getByRole('heading', { name: EDITED_TEXT })).toBeVisible()
  await expect(getVisibleText(page, 'Offline – showing saved results only')).toBeVisible()

  await context.setOffline(false)
  await expect.poll(user.pullAll).toMatchObject({ memories: [{ text: EDITED_TEXT }] })
})

test.describe('with unsaved text', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Edit').click()
    await getField(page, 'Text').fill(EDITED_TEXT)
  })

  test('cancelling the close confirmation keeps the text', async ({ page }) => {
    await getButton(page, 'Close').click()
    await getButton(page, 'Cancel').click()

    await expect(getField(page, 'Text')).toHaveValue(EDITED_TEXT)
  })

  test('discarding leaves the memory unchanged', async ({ page }) => {
    await getButton(page, 'Close').click()
    await getButton(page, 'Discard').click()

    await expect(page.getByRole('heading', { name: ORIGINAL_TEXT })).toBeVisible()
  })

  test("the browser's Back button asks first", async ({ page }) => {
    // `page.goBack` would wait for the navigation, which is cancelled.
    await page.evaluate(() => history.back())
    await getButton(page, 'Cancel').click()

    await expect(getField(page, 'Text')).toHaveValue(EDITED_TEXT)
  })

  test("another device's wording shows until it is dismissed", async ({ page, user }) => {
    await user.pushMutation('memory.edit', { id: MEMORY_ID, changes: { text: 'In the car' } })
    await getButton(page, 'Save changes').click()
    await expect(getVisibleText(page, 'Text: another version')).toBeVisible()
    await expect(getVisibleText(page, 'In the car')).toBeVisible()

    await getButton(page, 'Dismiss').click()

    await expect(getVisibleText(page, 'In the car')).toBeHidden()
  })

  test('a deletion on another device turns the text into a draft', async ({ page, user }) => {
    await user.pushMutation('memory.delete', { id: MEMORY_ID })

    await getButton(page, 'Save changes').click()
    await getButton(page, 'Go to Home').click()

    await expect(getMemoryButton(page, EDITED_TEXT)).toContainText('deleted on another device')
  })
})
