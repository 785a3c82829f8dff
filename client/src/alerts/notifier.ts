import type { Language } from '@memory-companion/domain/account'
import type { Alert, DeviceToken } from '@memory-companion/domain/alert'

/** The content of a local notification. */
export interface LocalAlert extends Alert {
  title: string
  /** The language of the notification's body. */
  language: Language
}

/** The host's notification system. */
export interface Notifier {
  canShowAlerts(): Promise<boolean>
  /** Returns the alerts that are scheduled and have not fired. */
  listScheduledAlerts(): Promise<LocalAlert[]>
  /** Replaces a scheduled alert with the same `reminderId` and `dueAt`. */
  scheduleAlert(alert: LocalAlert): Promise<void>
  cancelAlert(alert: Alert): Promise<void>
  /** Cancels every scheduled alert and dismisses every displayed one. */
  clearAlerts(): Promise<void>
  /** Returns null if the host has no push service, or cannot reach it now. */
  getDeviceToken(): Promise<DeviceToken | null>
}
