import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications'

/** `undetermined`: a request shows the system's prompt. `denied`: only its settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return mapStatus(await getPermissionsAsync())
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return mapStatus(await requestPermissionsAsync())
}

function mapStatus({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}
