import { expect, test } from './support/test'

test('a memory saved through the API appears on an open Home screen', async ({
  signedInPage: page,
  user,
}) => {
  await expect(page.getByText('Nothing saved yet')).toBeVisible()

  await user.saveMemory({ text: 'Garage remote in blue drawer' })

  await expect(page.getByText('Garage remote in blue drawer')).toBeVisible()
})
