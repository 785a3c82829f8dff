import type { Page } from '@playwright/test'
import { buildKeepNote, createPicture, createZip } from '../features/import/importFixtures'
import { DAYTIME_ZONE } from '../harness/daytimeZone'
import { findTextOverflows } from './support/findTextOverflows'
import { getButton } from './support/memoryActions'
import { openSignedIn } from './support/openSignedIn'
import { expect, test } from './support/test'

test.use({ timezoneId: DAYTIME_ZONE.id })

async function chooseFiles(page: Page, buttonName: string) {
  const fourYearsAgo = await page.evaluate(() =>
    new Date().setFullYear(new Date().getFullYear() - 4),
  )
  const takeout = await createZip({
    'Takeout/Keep/Paint.json': buildKeepNote({
      title: 'Hallway paint is Teal 42',
      attachments: [{ filePath: 'paint.jpeg' }],
      createdTimestampUsec: fourYearsAgo * 1000,
    }),
    'Takeout/Keep/paint.jpg': await createPicture(),
    'Takeout/Keep/Old list.json': buildKeepNote({ textContent: 'Milk', isTrashed: true }),
  })
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, buttonName).click()
  await (
    await fileChooser
  ).setFiles([
    { name: 'takeout.zip', mimeType: 'application/zip', buffer: takeout },
    {
      name: 'Roses.md',
      mimeType: 'text/markdown',
      buffer: Buffer.from('Prune the roses in March'),
    },
  ])
}

test('files are previewed, imported and shown on Home', async ({ signedInPage: page }) => {
  await expect(page.getByText('On this day')).toBeHidden()
  await getButton(page, 'Settings').click()
  await page.getByRole('button', { name: /^Import/ }).click()

  await chooseFiles(page, 'Choose files')
  await expect(page.getByText('Your plan has room for all of it.')).toBeVisible()
  await getButton(page, 'Import 2 memories').click()

  await expect(page.getByText('Import complete')).toBeVisible()
  await expect(page.getByText('In the other app’s trash')).toBeVisible()
  await expect(page.getByText('Old list.json')).toBeVisible()
  await getButton(page, 'See my memories').click()
  await expect(page.getByText('Prune the roses in March')).toBeVisible()
  await expect(
    page.getByRole('button', { name: '4 years ago Hallway paint is Teal 42' }),
  ).toBeVisible()
})

test.describe('in German on a small phone', () => {
  test.use({
    locale: 'de-DE',
    viewport: { width: 320, height: 640 },
    userOptions: { language: 'de', memoryCount: 99 },
  })

  test('the preview says what the plan has room for, and its text fits', async ({
    page,
    harness,
    user,
  }) => {
    await openSignedIn(page, { harness, email: user.email, path: '/import' })
    await expect(getButton(page, 'Dateien wählen')).toBeVisible()
    expect(await page.evaluate(findTextOverflows)).toEqual([])

    await chooseFiles(page, 'Dateien wählen')

    await expect(page.getByText('Dein Tarif hat Platz für 1 von 2')).toBeVisible()
    expect(await page.evaluate(findTextOverflows)).toEqual([])
  })
})
