import type { Locator, Page } from '@playwright/test'
import sharp from 'sharp'
import {
  createRotatedJpeg,
  createTransparentPng,
  readHeic,
  readQuadrantColors,
  UPRIGHT_QUADRANT_COLORS,
} from '../fixtures/images'
import {
  attachPhoto,
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  pickFile,
} from './support/memoryActions'
import { expect, test } from './support/test'

const CAPTION = 'Campsite by the lake'
const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '37/1 45/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '122/1 30/1 0/1',
}

/** Reads the device's own copy, because the server would strip EXIF from an uploaded one. */
async function describeImage(container: Locator) {
  const bytes = await container.locator('img').evaluate(async (image: HTMLImageElement) => {
    const response = await fetch(image.src)
    return new Uint8Array(await response.arrayBuffer())
  })
  const { format, width, height, exif } = await sharp(bytes).metadata()
  const colors = await readQuadrantColors(Buffer.from(bytes))
  return { format, width, height, colors, hasExif: exif !== undefined }
}

function describeUprightJpeg(width: number, height: number) {
  return { format: 'jpeg', width, height, colors: UPRIGHT_QUADRANT_COLORS, hasExif: false }
}

async function saveMemory(page: Page) {
  await getButton(page, 'Save Memory').click()
  await expect(getVisibleText(page, 'Memory saved')).toBeVisible()
  await expect(getVisibleText(page, 'Drafts')).toBeHidden()
}

test.beforeEach(async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill(CAPTION)
})

test('a 4000 x 3000 JPEG with orientation 6 is stored upright, resized and without GPS', async ({
  page,
}) => {
  await attachPhoto(page, await createRotatedJpeg(4000, 3000, { IFD3: GPS_TAGS }))
  const full = await describeImage(getButton(page, 'Change photo'))
  await saveMemory(page)
  const thumb = await describeImage(getMemoryButton(page, CAPTION))

  expect(full).toEqual(describeUprightJpeg(1536, 2048))
  expect(thumb).toEqual(describeUprightJpeg(300, 400))
})

for (const { description, createContent, ...file } of [
  {
    description: 'a HEIC file',
    name: 'photo.heic',
    mimeType: 'image/heic',
    createContent: readHeic,
  },
  {
    description: 'HEIC bytes named .jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    createContent: readHeic,
  },
  {
    description: 'a transparent PNG',
    name: 'photo.png',
    mimeType: 'image/png',
    createContent: () => createTransparentPng(300, 400),
  },
]) {
  test(`picking ${description} stores a JPEG on white`, async ({ page }) => {
    const fileChooser = page.waitForEvent('filechooser')
    await getButton(page, 'Gallery').click()
    await (await fileChooser).setFiles({ ...file, buffer: await createContent() })

    expect(await describeImage(getButton(page, 'Change photo'))).toEqual(
      describeUprightJpeg(300, 400),
    )
  })
}

test('an empty file gets a plain error, and the caption is kept', async ({ page }) => {
  await pickFile(page, getButton(page, 'Gallery'), Buffer.alloc(0))

  await expect(page.getByRole('alert')).toContainText('That file isn’t a photo we can open.')
  await expect(getField(page, 'Text')).toHaveValue(CAPTION)
})

test.describe('a photo taken on 14 July at 22:40 (UTC-7) and added in Berlin on 20 July', () => {
  test.use({ timezoneId: 'Europe/Berlin' })

  test.beforeEach(async ({ page }) => {
    const IFD2 = { DateTimeOriginal: '2025:07:14 22:40:00', OffsetTimeOriginal: '-07:00' }
    await page.clock.setSystemTime('2025-07-20T12:00:00+02:00')
    await attachPhoto(page, await createRotatedJpeg(400, 300, { IFD2 }))
    await saveMemory(page)
  })

  test('is shown as taken on 14 July', async ({ page }) => {
    await getMemoryButton(page, CAPTION).click()

    await expect(getVisibleText(page, /July 14.*10:40\sPM/)).toBeVisible()
  })

  test('is found under 14 July', async ({ page }) => {
    await page.goto('/search')
    await getButton(page, 'Date').click()
    await page.getByLabel('From', { exact: true }).fill('2025-07-14')
    await page.getByLabel('To', { exact: true }).fill('2025-07-14')
    await getButton(page, 'Show results').click()

    await expect(getMemoryButton(page, CAPTION)).toBeVisible()
  })
})
