import { deviceTokenSchema, getAlertId, type Alert } from '@memory-companion/domain/alert'
import type { Reminder } from '@memory-companion/domain/reminder'
import { Mutex } from 'async-mutex'
import { selectAccount } from '../account/selectAccount'
import type { CoreContext } from '../libraryContext'
import { selectReminders } from '../reminders/reminderQueries'
import { selectUnsentReport, storeDeviceToken, storeScheduledAlerts } from './deviceReportQueries'
import type { LocalAlert } from './notifier'
import { planAlerts } from './planAlerts'

export interface LibraryAlerts {
  /** Schedules every local alert again. Call it at start-up, and after a permission changes. */
  rescheduleAlerts(): Promise<void>
  /** Requests the device's push token, which the next push sends to the server. */
  registerDeviceToken(): Promise<void>
}

export interface AlertScheduler extends LibraryAlerts {
  /** Makes the notifier's schedule match the library, changing only what differs. */
  updateAlerts(): Promise<void>
  waitUntilIdle(): Promise<void>
}

export function createAlertScheduler(context: CoreContext): AlertScheduler {
  const { db, platform, closeSignal } = context
  const mutex = new Mutex()

  function runUpdate(options: { shouldReplaceAll: boolean }): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!closeSignal.aborted) await reconcileAlerts(context, options)
    })
  }

  return {
    updateAlerts: () => runUpdate({ shouldReplaceAll: false }),
    rescheduleAlerts: () => runUpdate({ shouldReplaceAll: true }),
    async registerDeviceToken() {
      const deviceToken = await platform.notifier.getDeviceToken()
      if (!deviceToken || closeSignal.aborted) return
      await db.runTransaction(async (tx) => {
        await storeDeviceToken(tx, deviceTokenSchema.parse(deviceToken))
        tx.markChanged('deviceReport')
      })
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  }
}

async function reconcileAlerts(
  { db, platform }: CoreContext,
  { shouldReplaceAll }: { shouldReplaceAll: boolean },
): Promise<void> {
  const { notifier, clock } = platform
  const reminders = (await notifier.canShowAlerts())
    ? await db.runRead((reader) => selectReminders(reader, { done: false }))
    : []
  const language = (await db.runRead(selectAccount))?.language ?? platform.getLanguage()
  const scheduledAlerts = await notifier.listScheduledAlerts()
  // Read after the list, so that an alert that has just fired is not scheduled a second time.
  const now = clock.now().toISOString()
  const plannedAlerts = planAlerts(reminders, now).map(({ reminder, dueAt }) => ({
    reminderId: reminder.id,
    dueAt,
    title: reminder.title,
    language,
  }))

  const plannedIds = new Set(plannedAlerts.map(getAlertId))
  for (const alert of scheduledAlerts) {
    const isRequired = plannedIds.has(getAlertId(alert)) || isDelayed(alert, reminders, now)
    if (!isRequired) await notifier.cancelAlert(alert)
  }
  for (const alert of plannedAlerts) {
    const isScheduled = scheduledAlerts.some((scheduled) => isSameAlert(scheduled, alert))
    if (shouldReplaceAll || !isScheduled) await notifier.scheduleAlert(alert)
  }
  await db.runTransaction(async (tx) => {
    await storeScheduledAlerts(tx, plannedAlerts, now)
    if (await selectUnsentReport(tx)) tx.markChanged('deviceReport')
  })
}

/** True for a due occurrence that is still open. Android fires an inexact alarm up to an hour late. */
function isDelayed(alert: Alert, openReminders: Reminder[], now: string): boolean {
  const earliestDueAt = openReminders.find(({ id }) => id === alert.reminderId)?.dueAt
  if (!earliestDueAt) return false
  return earliestDueAt <= alert.dueAt && alert.dueAt <= now
}

function isSameAlert(first: LocalAlert, second: LocalAlert): boolean {
  return (
    getAlertId(first) === getAlertId(second) &&
    first.title === second.title &&
    first.language === second.language
  )
}
