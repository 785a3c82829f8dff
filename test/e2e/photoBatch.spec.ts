import { getButton, getField, getMemoryButton, getVisibleText } from './support/memoryActions'
import { createPhotoFile, pickManyPhotos } from './support/pickManyPhotos'
import { expect, test } from './support/test'

test('picked photos survive a reload, share their caption and name what was skipped', async ({
  signedInPage: page,
}) => {
  const photos = await Promise.all([83, 419, 83].map(createPhotoFile))
  const brokenFile = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }
  await pickManyPhotos(page, [...photos, brokenFile])
  await page.reload()

  await getField(page, 'Text').fill('Attic boxes')
  await getButton(page, 'Save 4 photos').click()

  await expect(getMemoryButton(page, 'Attic boxes')).toHaveCount(2)
  await getButton(page, /2 photos saved/).click()
  await expect(getVisibleText(page, 'Already saved')).toBeVisible()
  await expect(getVisibleText(page, 'broken.jpg')).toBeVisible()
  await getButton(page, 'Done').click()
  await expect(getMemoryButton(page, 'Attic boxes')).toHaveCount(2)
  await expect(getButton(page, /photos saved/)).toBeHidden()
})
