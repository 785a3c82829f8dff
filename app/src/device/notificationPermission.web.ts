import type { PermissionState } from './permissionState'

export async function getNotificationPermission(): Promise<PermissionState> {
  // Safari on iOS has no Notification API in a tab.
  if (!('Notification' in window)) return 'denied'
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

export async function requestNotificationPermission(): Promise<PermissionState> {
  if ('Notification' in window) await Notification.requestPermission()
  return getNotificationPermission()
}
