import {
  attachPhoto,
  getButton,
  getField,
  getVisibleText,
  openCapture,
  saveNote,
} from './support/memoryActions'
import { expect, test } from './support/test'

test('a language chosen offline applies at once and syncs later', async ({
  signedInPage: page,
  user,
  context,
}) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  await context.setOffline(true)

  await getButton(page, 'Settings').click()
  await getButton(page, 'Language English').click()
  await page.getByRole('radio', { name: 'Español' }).click()

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible()
  await context.setOffline(false)
  const readAccount = async () => (await user.request('GET', '/v1/sync/pull')).body.account
  await expect.poll(readAccount).toMatchObject({ language: 'es' })
})

test("dates follow another device's language change", async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: 'Tent pegs in the loft', createdAt: '2025-03-09T12:00:00Z' })
  await expect(getVisibleText(page, 'March 2025')).toBeVisible()

  await user.pushMutation('account.update', { language: 'de' })

  await expect(getVisibleText(page, 'März 2025')).toBeVisible()
  await expect(getVisibleText(page, /9\. März 2025/)).toBeVisible()
})

test('a blocked location shows as on after the user allows it and returns', async ({
  signedInPage: page,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([])
  await getButton(page, 'Settings').click()
  const locationRow = getVisibleText(page, 'Location').locator('..')
  await expect(locationRow).toContainText('Off. Turn on in your browser’s site settings.')

  await context.grantPermissions(['geolocation'])
  await page.evaluate(() => window.dispatchEvent(new Event('focus')))

  await expect(locationRow.getByText('On', { exact: true })).toBeVisible()
})

test('Gallery and Text work while the camera is blocked', async ({
  signedInPage: page,
  user,
  context,
}) => {
  await context.grantPermissions([])

  await openCapture(page)
  await attachPhoto(page)
  await page.getByRole('textbox').first().fill('Daisy')
  await getButton(page, 'Save Memory').click()

  await expect
    .poll(() => user.pullAll())
    .toMatchObject({ memories: [{ text: 'Daisy', hasPhoto: true }] })
})

test('with everything synced, signing out needs no confirmation', async ({
  signedInPage: page,
}) => {
  await getButton(page, 'Settings').click()

  await getButton(page, /^Sign out/).click()

  await expect(getField(page, 'E-mail')).toBeVisible()
  await expect(page).toHaveURL('/sign-in')
})

test('with unsynced work, signing out asks first', async ({ signedInPage: page, context }) => {
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
  await context.setOffline(true)
  await saveNote(page, 'Tent pegs in the loft')
  await getButton(page, 'Settings').click()

  await getButton(page, /^Sign out/).click()
  await expect(page.getByRole('dialog')).toContainText('1 draft or change is only on this device')
  await getButton(page, 'Sign out anyway').click()

  await expect(getField(page, 'E-mail')).toBeVisible()
})
