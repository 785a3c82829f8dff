import { getButton, getMemoryButton, getVisibleText } from './support/memoryActions'
import { expect, test } from './support/test'

const NOTE = 'Tent pegs in the loft'

test.use({ harnessOptions: { planLimits: { free: { maxMemories: 1, maxQuestionsPerDay: 20 } } } })

test.beforeEach(async ({ signedInPage: page, user }) => {
  await user.pushMutation('memory.delete', { id: await user.saveMemory({ text: NOTE }) })
  await getButton(page, 'Settings').click()
  await getButton(page, 'Recently deleted').click()
  await expect(getButton(page, `Restore ${NOTE}`)).toBeVisible()
})

test('a memory restored offline returns to Home', async ({ page, context }) => {
  await context.setOffline(true)

  await getButton(page, `Restore ${NOTE}`).click()

  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible()
  await page.goBack()
  await page.goBack()
  await expect(getMemoryButton(page, NOTE)).toBeVisible()
})

test('at the plan limit, Restore says how to make room', async ({ page, user }) => {
  await user.saveMemory({ text: 'Passport in the desk' })
  await page.goto('/')
  await expect(getMemoryButton(page, 'Passport in the desk')).toBeVisible()
  await page.goto('/recently-deleted')

  await getButton(page, `Restore ${NOTE}`).click()

  await expect(getVisibleText(page, /^Your plan is full\. To restore this memory/)).toBeVisible()
})

test('a restore that the server rejects is explained in a toast', async ({
  page,
  user,
  context,
}) => {
  await context.setOffline(true)
  await getButton(page, `Restore ${NOTE}`).click()
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible()
  await user.saveMemory({ text: 'Passport in the desk' })

  await context.setOffline(false)

  await expect(
    getVisibleText(page, 'A memory wasn’t restored. Your plan has no room for more memories.'),
  ).toBeVisible()
  await expect(getButton(page, `Restore ${NOTE}`)).toBeVisible()
})
