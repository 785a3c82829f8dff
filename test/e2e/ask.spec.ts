import type { Page } from '@playwright/test'
import { DAYTIME_ZONE } from '../harness/daytimeZone'
import { openSignedIn } from './support/openSignedIn'
import { expect, test } from './support/test'

const REMOTE_TEXT = 'Garage remote in blue drawer'
const REMOTE_QUESTION = 'Where did I put the garage remote?'

test.use({ timezoneId: DAYTIME_ZONE.id })

function openAsk(page: Page) {
  return page.getByRole('button', { name: /^Ask/ }).click()
}

/** Sends `question`, and returns its row of the chat. */
async function askQuestion(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question)
  await page.getByRole('button', { name: 'Send' }).click()
  return page.getByRole('article').filter({ hasText: question })
}

test('acceptance check 4: Ask', async ({ signedInPage: page, user }) => {
  const memoryId = await user.saveMemory({ text: REMOTE_TEXT })
  await expect
    .poll(async () => (await user.pullAll()).memories)
    .toMatchObject([{ aiState: 'done' }])
  await openAsk(page)

  const row = await askQuestion(page, REMOTE_QUESTION)

  await expect(row.getByText('blue drawer'), 'the answer and its card').toHaveCount(2)
  await expect(page.getByText('19 left today')).toBeVisible()
  await row.getByRole('button', { name: REMOTE_TEXT }).click()
  await expect(page).toHaveURL(`/memory/${memoryId}`)
})

test('acceptance check 5: No match', async ({ signedInPage: page, user }) => {
  await user.saveMemory({ text: REMOTE_TEXT })
  await openAsk(page)

  const row = await askQuestion(page, 'Where is the saxophone?')

  await expect(row).toContainText("I couldn't find a saved memory about that.")
  await expect(row.getByRole('button').filter({ hasText: /./ })).toHaveText(['Save it now'])
})

test('a moved item shows as "Latest" and "Earlier" cards with their dates', async ({
  signedInPage: page,
  user,
}) => {
  await user.saveMemory({ text: 'Passports in top desk drawer', createdAt: '2024-06-02T12:00:00Z' })
  await user.saveMemory({
    text: 'Moved the passports to the fire safe',
    createdAt: '2025-03-09T12:00:00Z',
  })
  await openAsk(page)

  const row = await askQuestion(page, 'Where are the passports?')

  await expect(row.getByRole('button').filter({ hasText: /./ })).toHaveText([
    /fire safe.*Latest · Mar 9, 2025/,
    /desk drawer.*Earlier · Jun 2, 2024/,
  ])
})

test('only one earlier card shows until the others are requested', async ({
  signedInPage: page,
  user,
}) => {
  for (const level of [1, 2, 3, 4]) await user.saveMemory({ text: `Parked on level ${level}` })
  await openAsk(page)
  const row = await askQuestion(page, 'Where did I park?')
  await expect(row.getByText('Earlier')).toHaveCount(1)

  await row.getByRole('button', { name: 'Show older ones' }).click()

  await expect(row.getByText('Earlier')).toHaveCount(3)
})

test('offline, Ask answers from the local library under the banner', async ({
  signedInPage: page,
  context,
  user,
}) => {
  await user.saveMemory({ text: REMOTE_TEXT })
  await expect(page.getByText(REMOTE_TEXT)).toBeVisible()
  await context.setOffline(true)
  await openAsk(page)

  const row = await askQuestion(page, REMOTE_QUESTION)

  await expect(row.getByRole('button', { name: REMOTE_TEXT })).toBeVisible()
  await expect(page.getByText('Offline – showing saved results only')).toBeVisible()
})

test('a long history opens at its end, without rendering its start', async ({ page, harness }) => {
  const user = await harness.createUser({ plan: 'paid' })
  await user.saveMemory({ text: REMOTE_TEXT })
  await user.request('POST', '/v1/ask', { text: 'Where is the saxophone?' })
  for (let index = 0; index < 20; index++)
    await user.request('POST', '/v1/ask', { text: REMOTE_QUESTION })
  await user.request('POST', '/v1/ask', { text: 'Where is the trumpet?' })
  await openSignedIn(page, { harness, email: user.email })
  await expect(page.getByText(REMOTE_TEXT)).toBeVisible()

  await openAsk(page)

  await expect(page.getByRole('article').filter({ hasText: 'trumpet' })).toBeInViewport({
    ratio: 0.9,
  })
  await expect(page.getByText('Where is the saxophone?')).toHaveCount(0)
})

test.describe('at the daily limit', () => {
  test.use({
    harnessOptions: { planLimits: { free: { maxMemories: 100, maxQuestionsPerDay: 1 } } },
  })

  test.beforeEach(async ({ page, harness, user }) => {
    await user.request('POST', '/v1/ask', { text: 'Where is the saxophone?' })
    await page.clock.install()
    await openSignedIn(page, { harness, email: user.email, path: '/ask' })
    await expect(page.getByText('0 left today')).toBeVisible()
  })

  test('a question is rejected and stays in the field', async ({ page }) => {
    const response = page.waitForResponse('**/v1/ask')

    await askQuestion(page, REMOTE_QUESTION)

    expect((await response).status()).toBe(429)
    await expect(page.getByText('Daily question limit reached')).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Question' })).toHaveValue(REMOTE_QUESTION)
  })

  test('the limit resets at local midnight', async ({ page, harness }) => {
    const dayMs = 86_400_000
    const offsetMs = DAYTIME_ZONE.offsetHours * 3_600_000
    const msUntilMidnight = dayMs - ((Date.now() + offsetMs) % dayMs)

    await harness.advanceTime(msUntilMidnight)
    await page.clock.fastForward(msUntilMidnight)

    await expect(page.getByText('1 left today')).toBeVisible()
    await expect(page.getByText('Daily question limit reached')).toBeHidden()
    await expect(await askQuestion(page, REMOTE_QUESTION)).toContainText("I couldn't find")
  })
})
