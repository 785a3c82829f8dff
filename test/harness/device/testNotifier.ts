import { randomUUID } from 'node:crypto'
import type { LocalAlert, Notifier } from '@memory-companion/client/alerts/notifier'
import { getAlertId, type DeviceToken } from '@memory-companion/domain/alert'
import type { Clock } from '@memory-companion/domain/clock'

export interface TestNotifier extends Notifier {
  deviceToken: DeviceToken
  isPermissionGranted: boolean
  /** The local alerts that have fired, oldest first. */
  firedAlerts: LocalAlert[]
}

/** An operating system's scheduler: it follows `clock`, and keeps its alerts across a restart. */
export function createTestNotifier(clock: Clock): TestNotifier {
  const entriesById = new Map<string, { alert: LocalAlert; cancelTimer: () => void }>()

  function removeEntry(alertId: string) {
    entriesById.get(alertId)?.cancelTimer()
    entriesById.delete(alertId)
  }

  const notifier: TestNotifier = {
    deviceToken: { token: `FakePushToken[${randomUUID()}]`, platform: 'ios' },
    isPermissionGranted: true,
    firedAlerts: [],
    canShowAlerts: async () => notifier.isPermissionGranted,
    listScheduledAlerts: async () => [...entriesById.values()].map(({ alert }) => alert),
    async scheduleAlert(alert) {
      const alertId = getAlertId(alert)
      const delayMs = Date.parse(alert.dueAt) - clock.now().getTime()
      removeEntry(alertId)
      const cancelTimer = clock.setTimer(() => {
        removeEntry(alertId)
        notifier.firedAlerts.push(alert)
      }, delayMs)
      entriesById.set(alertId, { alert, cancelTimer })
    },
    cancelAlert: async (alert) => removeEntry(getAlertId(alert)),
    clearAlerts: async () => [...entriesById.keys()].forEach(removeEntry),
    getDeviceToken: async () => notifier.deviceToken,
  }
  return notifier
}
