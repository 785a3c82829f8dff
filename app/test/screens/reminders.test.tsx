import type { Library } from '@memory-companion/client/library'
import { startActivityAsync } from 'expo-intent-launcher'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { Linking, Platform } from 'react-native'
import * as notifications from '../support/fakes/expoNotifications'
import { pressButton } from '../support/pressButton'
import { renderApp } from '../support/renderApp'

const MEMORY_ID = '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01'
const SNOOZE_MS = 10 * 60_000

async function seedReminder({ memories, reminders }: Library) {
  await memories.saveMemory({ id: MEMORY_ID, text: 'Daisy limps' })
  const dueAt = new Date(Date.now() + 120_000).toISOString()
  await reminders.createReminder({ title: 'Vet', dueAt, memoryId: MEMORY_ID })
}

const listReminders = ({ reminders }: Library) => reminders.listReminders()

function waitForScheduledRequest() {
  return waitFor(() => {
    const [request] = notifications.listScheduledRequests()
    if (!request) throw new Error('No notification is scheduled')
    return request
  })
}

async function saveReminderForTomorrow() {
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Vet')
  await pressButton('Tomorrow')
  await pressButton('Save')
}

async function expectMemoryScreen() {
  expect(await screen.findByRole('button', { name: 'Remind me' })).toBeOnTheScreen()
  expect(screen.getByText('Daisy limps')).toBeOnTheScreen()
}

/** Starts the app with one reminder, and fires its notification. */
async function renderWithDueNotification() {
  const app = await renderApp({ seed: seedReminder })
  const request = await waitForScheduledRequest()
  await notifications.deliverInForeground(request)
  return { app, request }
}

describe('scheduling', () => {
  test('a saved reminder is scheduled on the channel, with the actions', async () => {
    const app = await renderApp({ initialUrl: '/reminder/new' })

    await saveReminderForTomorrow()

    const request = await waitForScheduledRequest()
    const [reminder] = await app.readLibrary(listReminders)
    expect(request).toMatchObject({
      content: { title: 'Vet', categoryIdentifier: 'reminder', data: { reminderId: reminder?.id } },
      trigger: { type: 'date', date: new Date(reminder?.dueAt ?? ''), channelId: 'reminders' },
    })
  })

  test('the permission is requested only once a due time is saved', async () => {
    notifications.setNotificationPermission('undetermined')
    await renderApp({ initialUrl: '/reminder/new' })
    await screen.findByLabelText('Title')
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled()

    await saveReminderForTomorrow()

    await waitForScheduledRequest()
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  })

  test("a notification has the identifier that the server gives the same occurrence's push", async () => {
    const app = await renderApp({ seed: seedReminder })

    const request = await waitForScheduledRequest()

    const [reminder] = await app.readLibrary(listReminders)
    expect(request.identifier).toBe(`${reminder?.id}@${reminder?.dueAt}`)
  })

  test('an alarm that a force stop cancelled is set again at the next start', async () => {
    const app = await renderApp({ seed: seedReminder })
    const request = await waitForScheduledRequest()
    await app.readLibrary(async () => notifications.cancelSystemAlarms())

    await app.restartApp()

    await waitFor(() => expect(notifications.hasActiveAlarm(request)).toBe(true))
  })

  test('marking a reminder done cancels its notification', async () => {
    await renderApp({ initialUrl: '/reminders', seed: seedReminder })
    await waitForScheduledRequest()

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Vet' }))

    await waitFor(() => expect(notifications.listScheduledRequests()).toEqual([]))
  })

  test('signing out cancels every notification', async () => {
    await renderApp({ initialUrl: '/settings', seed: seedReminder, api: {} })
    await waitForScheduledRequest()

    await pressButton('Sign out')

    await waitFor(() => expect(notifications.listScheduledRequests()).toEqual([]))
  })

  test("the actions and Android's channel are named in the account's language", async () => {
    await renderApp({ account: { language: 'de' } })

    await waitFor(() =>
      expect(notifications.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
        'reminder',
        [{ buttonTitle: 'Erledigt' }, { buttonTitle: 'In 10 Min. erneut' }],
      ]),
    )
    const expectedChannel = [
      'reminders',
      { name: 'Termine & Aufgaben', importance: notifications.AndroidImportance.HIGH },
    ]
    expect(notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
      Platform.select({ android: expectedChannel }),
    )
  })

  test('the push token is sent to the server with the scheduled alerts', async () => {
    notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[a]' })

    await renderApp({ seed: seedReminder, api: { 'GET /v1/features': () => ({ push: true }) } })

    await waitFor(() => {
      const bodies = jest
        .mocked(fetch)
        .mock.calls.map(([, init]) => JSON.parse((init?.body ?? '{}') as string))
      expect(bodies.findLast((body) => body.device)?.device).toMatchObject({
        token: 'ExponentPushToken[a]',
        platform: Platform.OS,
        localAlerts: [{ reminderId: expect.any(String) }],
      })
    })
  })

  if (Platform.OS === 'android') {
    test('the list opens the exact alarm setting on Android 14', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
      await renderApp({ initialUrl: '/reminders', seed: seedReminder })

      await pressButton('Reminders arriving late?')

      await waitFor(() =>
        expect(startActivityAsync).toHaveBeenCalledWith(
          'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
          expect.anything(),
        ),
      )
    })
  }
})

describe('with notifications denied', () => {
  beforeEach(async () => {
    notifications.setNotificationPermission('denied')
    await renderApp({ initialUrl: '/reminders', seed: seedReminder })
  })

  test('reminders are listed under "Notifications off", and not scheduled', async () => {
    expect(await screen.findByText('Notifications off')).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: 'Vet' })).toBeOnTheScreen()
    expect(notifications.listScheduledRequests()).toEqual([])
  })

  test('"Turn on" opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()

    await pressButton('Turn on')

    expect(openSettings).toHaveBeenCalled()
  })
})

describe('a due notification', () => {
  test('is displayed while the app is open', async () => {
    const { request } = await renderWithDueNotification()

    expect(notifications.listDisplayedRequests()).toEqual([request])
  })

  test('opens its memory when tapped', async () => {
    const { request } = await renderWithDueNotification()

    act(() => notifications.respondToNotification(request))

    await expectMemoryScreen()
  })

  test('opens its memory from a cold start', async () => {
    const { app, request } = await renderWithDueNotification()
    screen.unmount()

    notifications.respondToNotification(request)
    await app.restartApp()

    await expectMemoryScreen()
    expect(notifications.getLastNotificationResponse()).toBeNull()
  })

  test('completes its reminder with Done', async () => {
    const { app, request } = await renderWithDueNotification()

    act(() => notifications.respondToNotification(request, 'done'))

    await screen.findByText('Marked as done')
    expect(await app.readLibrary(listReminders)).toMatchObject([{ done: true }])
  })

  test('is replaced by one ten minutes later with Snooze', async () => {
    const { request } = await renderWithDueNotification()
    const expectedDate = new Date(Date.now() + SNOOZE_MS)

    await act(async () => {
      notifications.respondToNotification(request, 'snooze')
      await jest.advanceTimersByTimeAsync(0)
    })

    expect(await waitForScheduledRequest()).toMatchObject({ trigger: { date: expectedDate } })
    expect(notifications.listDisplayedRequests()).toEqual([])
  })
})

test('the plus button creates a reminder that is linked to the chosen memory', async () => {
  const seed = ({ memories }: Library) =>
    memories.saveMemory({ id: MEMORY_ID, text: 'Daisy limps' })
  const app = await renderApp({ initialUrl: '/reminders', seed })

  await pressButton('New reminder or task')
  await pressButton('Memory')
  fireEvent.press(await screen.findByRole('radio', { name: 'Daisy limps' }))
  await saveReminderForTomorrow()
  await waitForScheduledRequest()

  expect(await app.readLibrary(listReminders)).toMatchObject([{ memoryId: MEMORY_ID }])
})

test("a date in a memory's text is offered, and set in one tap", async () => {
  const seed = ({ memories }: Library) =>
    memories.saveMemory({ id: MEMORY_ID, text: 'Passport expires June 2049' })
  await renderApp({ initialUrl: `/memory/${MEMORY_ID}`, seed })

  await pressButton('Add')

  expect(await waitForScheduledRequest()).toMatchObject({
    content: { title: 'Passport expires June 2049' },
    trigger: { date: new Date('2049-06-01T09:00') },
  })
})
