import { RETRY_DELAYS_MS } from '@memory-companion/domain/limits'
import { createRotatedJpeg, createTransparentPng } from '../fixtures/images'
import {
  attachPhoto,
  deleteOpenMemory,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  pickFile,
  saveNote,
} from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Garage remote in blue drawer'

test('acceptance check 2: text memory', async ({ signedInPage: page }) => {
  // Holding the push keeps the first state observable.
  let releasePush = () => {}
  const pushReleased = new Promise<void>((resolve) => (releasePush = resolve))
  await page.route('**/v1/sync/push', (route) => pushReleased.then(() => route.continue()))

  await openCapture(page)
  await expect(getField(page, 'Text')).toBeFocused()
  await page.keyboard.type(NOTE)
  await getButton(page, 'Save Memory').click()

  await expect(getVisibleText(page, 'Memory saved')).toBeVisible()
  await expect(getMemoryButton(page, NOTE)).toContainText('Pending')

  releasePush()
  await getMemoryButton(page, NOTE).click()

  await expect(getVisibleText(page, 'Summary')).toBeVisible()
  await expect(getButton(page, 'Search for garage')).toBeVisible()
})

test('acceptance check 3: photo from gallery', async ({ signedInPage: page }) => {
  await openCapture(page)
  await attachPhoto(page)
  await getButton(page, 'Name').click()
  await getField(page, 'Name').fill('Daisy')
  await getButton(page, 'Save Memory').click()

  await expect(getMemoryButton(page, 'Daisy').locator('img')).toHaveJSProperty('naturalWidth', 400)

  await getButton(page, 'Browse').click()
  await expect(page.locator('img:visible').last()).toHaveJSProperty('naturalWidth', 800)

  await getMemoryButton(page, 'Daisy').click()
  await expect(getButton(page, 'View full photo')).toBeVisible()
  await expect(getVisibleText(page, 'Name').locator('../..')).toContainText('Daisy')
})

test('acceptance check 6: offline capture', async ({ signedInPage: page, context, user }) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  await context.setOffline(true)

  await openCapture(page)
  await attachPhoto(page)
  await getField(page, 'Text').fill('Boiler label')
  await getButton(page, 'Save Memory').click()
  await expect(getMemoryButton(page, 'Boiler label')).toContainText('Pending')
  await getMemoryButton(page, 'Boiler label').click()

  await context.setOffline(false)

  await expect(getVisibleText(page, 'Summary')).toBeVisible()
  const { memories } = await user.pullAll()
  expect(memories).toMatchObject([{ aiState: 'done', photoKey: expect.any(String) }])
})

test('acceptance check 7: AI failure', async ({ signedInPage: page, harness, skipAhead }) => {
  harness.ai.setFailing(true)
  await saveNote(page, NOTE)

  for (const delayMs of RETRY_DELAYS_MS) {
    await expect(getMemoryButton(page, NOTE)).toContainText('Processing')
    await skipAhead(delayMs)
  }
  await expect(getMemoryButton(page, NOTE)).toContainText('Failed')

  harness.ai.setFailing(false)
  await getMemoryButton(page, NOTE).click()
  await getButton(page, 'Retry AI').click()

  await expect(getVisibleText(page, 'Summary')).toBeVisible()
})

test.describe('at the free limit', () => {
  test.use({ userOptions: { memoryCount: 100 } })

  test.beforeEach(async ({ signedInPage: page }) => {
    await expect(getButton(page, /^Seeded note 1 /)).toBeVisible()
    await saveNote(page, NOTE)
  })

  test('acceptance check 8: free limit', async ({ signedInPage: page }) => {
    const prompt = page.getByRole('dialog', { name: 'Your plan is full' })
    await expect(getButton(prompt, 'Upgrade')).toBeVisible()

    await getButton(prompt, 'Make room').click()
    await expect(getVisibleText(page, 'Drafts')).toBeVisible()
    await page.reload()

    await expect(getMemoryButton(page, NOTE)).toContainText('Your plan was full')
  })

  test('the draft can be saved after a deletion', async ({ signedInPage: page }) => {
    await getButton(page, 'Make room').click()
    await getButton(page, /^Seeded note 1 /).click()
    await deleteOpenMemory(page)

    await getMemoryButton(page, NOTE).click()
    await getButton(page, 'Save Memory').click()

    await expect(getButton(page, new RegExp(`^${NOTE} Stored item`))).toBeVisible()
    await expect(getVisibleText(page, 'Drafts')).toBeHidden()
  })
})

test('every field reaches the server', async ({ signedInPage: page, user }) => {
  await openCapture(page)
  await getField(page, 'Text').fill('Oat milk')
  await getField(page, 'Place').fill('Corner market')
  for (const [name, value] of Object.entries({ Name: 'Noor', Note: 'Top shelf', Detail: '1 l' })) {
    await getButton(page, name).click()
    await getField(page, name).fill(value)
  }
  await getButton(page, 'Kind: auto').click()
  await page.getByRole('radio', { name: 'Product' }).click()
  await getButton(page, 'Collection').click()
  await getButton(page, 'New collection').click()
  await getField(page, 'Collection name').fill('Groceries')
  await getButton(page, 'Create').click()
  await expect(getButton(page, 'Groceries')).toBeVisible()
  await page.getByRole('switch', { name: 'Keep from AI' }).click()
  await getButton(page, 'Save Memory').click()
  await expect(getButton(page, /^Oat milk Product/)).toBeVisible()

  const { memories, collections } = await user.pullAll()
  expect(collections).toMatchObject([{ name: 'Groceries' }])
  expect(memories).toMatchObject([
    {
      text: 'Oat milk',
      placeName: 'Corner market',
      personName: 'Noor',
      note: 'Top shelf',
      detail: '1 l',
      kind: 'product',
      collectionId: collections[0]?.id,
      keepFromAi: true,
    },
  ])
})

test('the source sheet replaces the photo', async ({ signedInPage: page }) => {
  await openCapture(page)
  await attachPhoto(page)

  await getButton(page, 'Change photo').click()
  const galleryRow = getButton(page.getByRole('dialog'), 'Gallery')
  await pickFile(page, galleryRow, await createTransparentPng(300, 200))

  await expect(getButton(page, 'Change photo').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    300,
  )
})

test('acceptance check 12: location denied', async ({ signedInPage: page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([])
  await openCapture(page)

  await getButton(page, 'Use current location').click()
  await expect(getVisibleText(page, /You can type the place/)).toBeVisible()
  await getField(page, 'Place').fill('Back porch')

  await expect(getField(page, 'Place')).toHaveValue('Back porch')
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test.describe('a photo with metadata', () => {
  test.beforeEach(async ({ signedInPage: page }) => {
    const image = await createRotatedJpeg(400, 300, {
      IFD2: { DateTimeOriginal: '2025:07:14 22:40:00' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '7/1 15/1 0/1',
      },
    })
    await openCapture(page)
    await attachPhoto(page, image)
    await getField(page, 'Text').fill('Campsite')
  })

  test('stores no position unless the user accepts it', async ({ signedInPage: page, user }) => {
    await expect(getVisibleText(page, 'This photo has a location')).toBeVisible()

    await getButton(page, 'Save Memory').click()

    await expect.poll(user.pullAll).toMatchObject({ memories: [{ lat: null, lng: null }] })
  })

  test('stores the position that the user accepts', async ({ signedInPage: page, user }) => {
    await getButton(page, 'Use it').click()
    await expect(getButton(page, /^Remove location/)).toBeVisible()

    await getButton(page, 'Save Memory').click()

    await expect.poll(user.pullAll).toMatchObject({ memories: [{ lat: 51.5, lng: 7.25 }] })
  })

  test('shows its own date on the detail screen', async ({ signedInPage: page }) => {
    await getButton(page, 'Save Memory').click()

    await getMemoryButton(page, 'Campsite')
      .filter({ has: page.locator('img') })
      .click()

    await expect(getVisibleText(page, /July 14, 2025, 10:40\sPM/)).toBeVisible()
  })
})
