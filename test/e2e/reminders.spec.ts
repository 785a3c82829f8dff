import type { Page } from '@playwright/test'
import { listDeviceTokens, MINUTE_MS, pushReminder } from '../features/reminders/reminderScenario'
import type { Harness } from '../harness/createHarness'
import { DAYTIME_ZONE } from '../harness/daytimeZone'
import {
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  selectMemoryAction,
} from './support/memoryActions'
import { openSignedIn } from './support/openSignedIn'
import { expect, test } from './support/test'

/** Longer than a test's timeout, and shorter than an access token's lifetime. */
const DUE_IN_MINUTES = 10

const getBanner = (page: Page) => page.getByRole('alert', { name: 'Reminder' })
const getCheckbox = (page: Page, title: string) => page.getByRole('checkbox', { name: title })
const getTimeIn = (minuteCount: number) =>
  new Date(Date.now() + minuteCount * MINUTE_MS).toISOString()

async function openTab(page: Page) {
  await getButton(page.getByRole('navigation'), 'Reminders').click()
}

async function submitReminder(page: Page, title: string, dueAt: string) {
  await getButton(page, 'New reminder or task').click()
  await getField(page, 'Title').fill(title)
  await page.getByLabel('Date', { exact: true }).fill(dueAt.slice(0, 10))
  await page.getByLabel('Time', { exact: true }).fill(dueAt.slice(11, 16))
  await getButton(page, 'Save').click()
}

async function listReportedAlertIds({ services }: Harness) {
  const devices = await services.db.selectFrom('deviceTokens').select('localAlertIds').execute()
  return devices.flatMap(({ localAlertIds }) => localAlertIds)
}

test.describe('acceptance check 9: a reminder alerts unless it is done first', () => {
  test.use({ permissions: ['notifications'] })

  test('by the local schedule', async ({ page, harness, user, skipAhead }) => {
    await page.clock.install()
    await openSignedIn(page, { harness, email: user.email, path: '/reminders' })
    await submitReminder(page, 'Call Ravi', getTimeIn(DUE_IN_MINUTES))
    await submitReminder(page, 'Move the car', getTimeIn(DUE_IN_MINUTES))
    await expect.poll(() => listReportedAlertIds(harness)).toHaveLength(2)
    await getCheckbox(page, 'Call Ravi').click()
    await expect.poll(() => listReportedAlertIds(harness)).toHaveLength(1)

    await skipAhead(DUE_IN_MINUTES * MINUTE_MS)
    await page.clock.fastForward(DUE_IN_MINUTES * MINUTE_MS)

    await expect(getBanner(page)).toContainText('Move the car')
    await getButton(getBanner(page), 'Done').click()
    await expect(getVisibleText(page, 'Nothing to do')).toBeVisible()
    await expect(getBanner(page)).toBeHidden()
    expect(harness.push.listMessages()).toEqual([])
  })

  test('by push', async ({ page, harness, user, skipAhead }) => {
    // Long polls get no response, so the app cannot schedule the reminders itself.
    await page.route(/\/v1\/sync\/pull.*wait=25/, () => {})
    await openSignedIn(page, { harness, email: user.email })
    await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible()
    await expect.poll(() => listDeviceTokens(harness)).toHaveLength(1)
    const schedule = { createdAt: getTimeIn(0), dueAt: getTimeIn(DUE_IN_MINUTES) }
    const id = await pushReminder(user, { ...schedule, title: 'Call Ravi' })
    await pushReminder(user, { ...schedule, title: 'Move the car' })
    await user.pushMutation('reminder.complete', { id })

    await skipAhead(DUE_IN_MINUTES * MINUTE_MS)

    await expect(getBanner(page)).toContainText('Move the car')
    expect(harness.push.listMessages()).toMatchObject([{ title: 'Move the car' }])
    await getButton(getBanner(page), 'Done').click()
    await expect.poll(user.pullAll).toMatchObject({ reminders: [{ done: true }, { done: true }] })
  })
})

test('a due time in the past gets a plain error', async ({ signedInPage: page }) => {
  await openTab(page)

  await submitReminder(page, 'Vet', getTimeIn(-5))

  await expect(page.getByRole('alert')).toHaveText('Choose a time in the future.')
  await expect(getField(page, 'Title')).toHaveValue('Vet')
})

test('a tap toggles a task between Open and Done, offline too', async ({
  signedInPage: page,
  context,
}) => {
  await openTab(page)
  await getButton(page, 'Add a reminder').click()
  await context.setOffline(true)
  await getButton(page, 'Task').click()
  await getField(page, 'Title').fill('Order filters')
  await getButton(page, 'Save').click()

  await getCheckbox(page, 'Order filters').click()
  await getButton(page, 'Done').click()
  await expect(getCheckbox(page, 'Order filters')).toBeChecked()

  await getCheckbox(page, 'Order filters').click()
  await getButton(page, 'Open').click()
  await expect(getCheckbox(page, 'Order filters')).not.toBeChecked()
})

test('an edit makes a reminder repeat', async ({ signedInPage: page, user }) => {
  await pushReminder(user, { createdAt: getTimeIn(0), dueAt: getTimeIn(60) })
  await openTab(page)
  await getButton(page, 'Options for Vet').click()
  await getButton(page, 'Edit').click()

  await getButton(page, /^Repeat/).click()
  await page.getByRole('radio', { name: 'Weekly' }).click()
  await getButton(page, 'Save').click()

  await expect(getCheckbox(page, 'Vet')).toContainText('Weekly')
})

test.describe('"Remind me"', () => {
  test.use({ timezoneId: DAYTIME_ZONE.id })

  test('adds a reminder that the delete confirmation names', async ({
    signedInPage: page,
    user,
  }) => {
    await user.saveMemory({ text: 'Daisy limps' })
    await getMemoryButton(page, 'Daisy limps').click()
    await getButton(page, 'Remind me').click()
    await getField(page, 'Title').fill('Vet')
    await getButton(page, 'Tomorrow').click()
    await getButton(page, 'Save').click()
    await expect(getCheckbox(page, 'Vet')).toContainText('Tomorrow')

    await selectMemoryAction(page, 'Delete')

    await expect(page.getByRole('dialog', { name: 'Delete this memory?' })).toContainText(
      'This also cancels the reminder “Vet”.',
    )
  })
})

test.describe('a date in a capture', () => {
  test.beforeEach(async ({ signedInPage: page }) => {
    await openCapture(page)
    await getField(page, 'Text').fill('Passport expires June 2049')
    await expect(getVisibleText(page, /^Remind me: Jun 1, 2049/)).toBeVisible()
  })

  test('becomes a reminder in one tap', async ({ page, user }) => {
    await getButton(page, 'Add').click()
    await getButton(page, 'Save Memory').click()

    await expect.poll(user.pullAll).toMatchObject({ memories: [{}], reminders: [{}] })
    const { memories, reminders } = await user.pullAll()
    expect(reminders).toMatchObject([
      { memoryId: memories[0]?.id, dueAt: '2049-06-01T09:00:00.000Z' },
    ])
  })

  test('sets no reminder unasked', async ({ page, user }) => {
    await getButton(page, 'Save Memory').click()

    await expect
      .poll(user.pullAll)
      .toMatchObject({ memories: [{ aiState: 'done' }], reminders: [] })
  })
})
