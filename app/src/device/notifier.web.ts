import type { LocalAlert, Notifier } from '@memory-companion/client/alerts/notifier'
import { getAlertId } from '@memory-companion/domain/alert'
import { dismissTabAlert, listTabAlerts, showTabAlert } from './tabAlerts'

// Timers pause while the computer sleeps, so the wall clock is read again at least this often.
const MAX_TIMER_DELAY_MS = 30_000

const scheduledAlertsById = new Map<string, LocalAlert>()
let timer: ReturnType<typeof setTimeout> | undefined

/** Alerts for as long as the tab is open. A browser has no push token. */
export const notifier: Notifier = {
  // An alert inside the page needs no permission.
  canShowAlerts: async () => true,
  listScheduledAlerts: async () => [...scheduledAlertsById.values()],
  async scheduleAlert(alert) {
    scheduledAlertsById.set(getAlertId(alert), alert)
    restartTimer()
  },
  async cancelAlert(alert) {
    scheduledAlertsById.delete(getAlertId(alert))
  },
  async clearAlerts() {
    scheduledAlertsById.clear()
    listTabAlerts().forEach(dismissTabAlert)
  },
  getDeviceToken: async () => null,
}

function restartTimer(): void {
  clearTimeout(timer)
  const delaysMs = [...scheduledAlertsById.values()].map(getRemainingMs)
  if (delaysMs.length === 0) return
  timer = setTimeout(showDueAlerts, Math.min(...delaysMs, MAX_TIMER_DELAY_MS))
}

function showDueAlerts(): void {
  for (const [alertId, alert] of scheduledAlertsById) {
    if (getRemainingMs(alert) > 0) continue
    scheduledAlertsById.delete(alertId)
    showTabAlert(alert)
  }
  restartTimer()
}

function getRemainingMs({ dueAt }: LocalAlert): number {
  return Date.parse(dueAt) - Date.now()
}
