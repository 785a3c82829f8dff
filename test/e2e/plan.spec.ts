import { getButton, getVisibleText, saveNote } from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Garage remote in blue drawer'

test.use({ userOptions: { memoryCount: 100 } })

test('upgrading at the free limit saves the held draft', async ({ signedInPage: page, user }) => {
  await expect(getButton(page, /^Seeded note 1 /)).toBeVisible()
  await saveNote(page, NOTE)
  await getButton(page.getByRole('dialog', { name: 'Your plan is full' }), 'Upgrade').click()
  await expect(getVisibleText(page, '100 of 100')).toBeVisible()

  await page.getByRole('radio', { name: 'Yearly' }).click()
  await getButton(page, 'Upgrade to Plus').click()
  await getButton(page.getByRole('dialog', { name: 'Fake store' }), 'Subscribe').click()

  await expect(getVisibleText(page, 'Your draft is now saved')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, new RegExp(`^${NOTE} Stored item`))).toBeVisible()
  await expect(getVisibleText(page, 'Drafts')).toBeHidden()
  const { body } = await user.request('GET', '/v1/sync/pull')
  expect(body.account).toMatchObject({ plan: 'paid', subscription: { productId: 'plus_yearly' } })
})
