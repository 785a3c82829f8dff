import { getAlertId, type Alert } from '@memory-companion/domain/alert'

/** An alert that a browser tab displays until the user responds. Phones do not use this module. */
export type TabAlert = Alert & { title: string }

const listeners = new Set<() => void>()
const systemNotificationsById = new Map<string, Notification>()
let tabAlerts: TabAlert[] = []

/** Returns the same array until an alert is shown or dismissed. */
export function listTabAlerts(): TabAlert[] {
  return tabAlerts
}

export function subscribeToTabAlerts(listener: () => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

export function showTabAlert(alert: TabAlert): void {
  setTabAlerts([...listOtherAlerts(alert), alert])
  showSystemNotification(alert)
}

export function dismissTabAlert(alert: Alert): void {
  setTabAlerts(listOtherAlerts(alert))
  systemNotificationsById.get(getAlertId(alert))?.close()
  systemNotificationsById.delete(getAlertId(alert))
}

/** A page's notification cannot have actions, so a click focuses the tab, which has them. */
function showSystemNotification(alert: TabAlert): void {
  if (!('Notification' in window) || Notification.permission !== 'granted') return
  try {
    const notification = new Notification(alert.title, { tag: getAlertId(alert) })
    notification.addEventListener('click', () => window.focus())
    systemNotificationsById.set(getAlertId(alert), notification)
  } catch (error) {
    // Chrome on Android throws a TypeError, because it allows only a service worker to notify.
    if (!(error instanceof TypeError)) throw error
  }
}

function listOtherAlerts(alert: Alert): TabAlert[] {
  return tabAlerts.filter((tabAlert) => getAlertId(tabAlert) !== getAlertId(alert))
}

function setTabAlerts(alerts: TabAlert[]): void {
  tabAlerts = alerts
  for (const listener of listeners) listener()
}
