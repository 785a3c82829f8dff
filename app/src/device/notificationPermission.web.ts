import type { NotificationPermission } from './notificationPermission'

export async function getNotificationPermission(): Promise<NotificationPermission> {
  // Safari on iOS has no Notification API in a tab.
  if (!('Notification' in window)) return 'denied'
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if ('Notification' in window) await Notification.requestPermission()
  return getNotificationPermission()
}
