import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { getButton, openCapture } from './memoryActions'

/** Each `index` below 512 gives a different image. */
export async function createPhotoFile(index: number) {
  const [r, g, b] = [...index.toString(8).padStart(3, '0')].map((digit) => Number(digit) * 32)
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: { r, g, b } } })
  return { name: `IMG_${index}.png`, mimeType: 'image/png', buffer: await image.png().toBuffer() }
}

export async function pickManyPhotos(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  await openCapture(page)
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Gallery').click()
  await (await fileChooser).setFiles(files)
  await page.getByText('Each photo becomes its own memory').waitFor({ timeout: 90_000 })
}
