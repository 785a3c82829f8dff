import {
  attachPhoto,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  pickFile,
  saveNote,
} from './support/memoryActions'
import { expect, test } from './support/test'

const UNFINISHED_TEXT = 'Spare key is with Ilse at number'

test('a reload restores the text, the fields and the photo', async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill(UNFINISHED_TEXT)
  await getButton(page, 'Name').click()
  await getField(page, 'Name').fill('Ilse')
  await attachPhoto(page)

  await page.reload()

  await expect(getField(page, 'Text')).toHaveValue(UNFINISHED_TEXT)
  await expect(getField(page, 'Name')).toHaveValue('Ilse')
  await expect(getButton(page, 'Change photo').locator('img')).toHaveJSProperty('naturalWidth', 800)
})

test('a closed capture can be continued from Home', async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill(UNFINISHED_TEXT)
  await getButton(page, 'Close').click()

  await getMemoryButton(page, UNFINISHED_TEXT).click()

  await expect(getField(page, 'Text')).toHaveValue(UNFINISHED_TEXT)
})

test('a discarded draft is not restored', async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill(UNFINISHED_TEXT)

  await getButton(page, 'Discard draft').click()
  await getButton(page, 'Discard').click()
  await expect(getField(page, 'Text')).toHaveValue('')
  await page.reload()

  await expect(getField(page, 'Text')).toHaveValue('')
})

const INVALID_TEXTS = [
  { name: 'blank text', text: '  ', message: 'Add a photo or some text first.' },
  {
    name: 'text over the length limit',
    text: 'a'.repeat(2001),
    message: 'That’s too long. Please use at most 2,000 characters.',
  },
  {
    name: 'text with a NUL',
    text: 'Gate code\u00004417',
    message: 'This contains a hidden character that can’t be saved. Please retype it.',
  },
]

for (const { name, text, message } of INVALID_TEXTS) {
  test(`${name} gets a plain error and can be corrected`, async ({ signedInPage: page, user }) => {
    await saveNote(page, text)

    await expect(getVisibleText(page, message)).toBeVisible()
    await expect(getField(page, 'Text')).toHaveValue(text)

    await getField(page, 'Text').fill('Gate code 4417')
    await getButton(page, 'Save Memory').click()
    await expect.poll(user.pullAll).toMatchObject({ memories: [{ text: 'Gate code 4417' }] })
  })
}

test('a broken image gets a plain error and keeps the caption', async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill('Boiler label')

  await pickFile(page, getButton(page, 'Gallery'), Buffer.from('not an image'))

  await expect(page.getByRole('alert')).toHaveText(/isn’t a photo we can open/)
  await expect(getField(page, 'Text')).toHaveValue('Boiler label')
})
