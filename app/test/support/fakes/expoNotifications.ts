import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications'

type Request = NotificationRequestInput & { identifier: string }
type Response = { actionIdentifier: string; notification: { request: Request } }

export const AndroidImportance = { HIGH: 6 }
export const SchedulableTriggerInputTypes = { DATE: 'date' }
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT'

export const getPermissionsAsync = jest.fn()
export const requestPermissionsAsync = jest.fn()
export const getExpoPushTokenAsync = jest.fn()
export const setNotificationCategoryAsync = jest.fn()
export const setNotificationChannelAsync = jest.fn()

const scheduledRequests = new Map<string, Request>()
const activeAlarmIds = new Set<string>()
const displayedRequests = new Map<string, Request>()
const responseListeners = new Set<(response: Response) => void>()
let lastResponse: Response | null = null
let foregroundHandler: NotificationHandler | null = null

export const getAllScheduledNotificationsAsync = async () => listScheduledRequests()
export const cancelScheduledNotificationAsync = async (id: string) => scheduledRequests.delete(id)
export const cancelAllScheduledNotificationsAsync = async () => scheduledRequests.clear()
export const dismissNotificationAsync = async (id: string) => displayedRequests.delete(id)
export const dismissAllNotificationsAsync = async () => displayedRequests.clear()
export const getLastNotificationResponse = () => lastResponse

export async function scheduleNotificationAsync(request: Request) {
  scheduledRequests.set(request.identifier, request)
  activeAlarmIds.add(request.identifier)
  return request.identifier
}

export function setNotificationHandler(handler: NotificationHandler | null) {
  foregroundHandler = handler
}

export function clearLastNotificationResponse() {
  lastResponse = null
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  responseListeners.add(listener)
  return { remove: () => responseListeners.delete(listener) }
}

// The functions below are not part of expo-notifications. They act as the system or the user.

export const listScheduledRequests = () => [...scheduledRequests.values()]
export const listDisplayedRequests = () => [...displayedRequests.values()]
export const hasActiveAlarm = ({ identifier }: Request) => activeAlarmIds.has(identifier)

/** Like a force stop on Android, which leaves the stored requests. */
export const cancelSystemAlarms = () => activeAlarmIds.clear()

/** Delivers `request` with the app in the foreground, where only the handler can display it. */
export async function deliverInForeground(request: Request) {
  scheduledRequests.delete(request.identifier)
  const behavior = await foregroundHandler?.handleNotification({ request } as any)
  if (behavior?.shouldShowBanner) displayedRequests.set(request.identifier, request)
}

export function respondToNotification(
  request: Request,
  actionIdentifier = DEFAULT_ACTION_IDENTIFIER,
) {
  const response = { actionIdentifier, notification: { request } }
  lastResponse = response
  for (const listener of responseListeners) listener(response)
}

export function setNotificationPermission(status: 'granted' | 'denied' | 'undetermined') {
  const permission = { status, granted: status === 'granted', canAskAgain: status !== 'denied' }
  getPermissionsAsync.mockResolvedValue(permission)
  return permission
}

/** Restores the default: permission granted, nothing scheduled, and no push credentials. */
export function resetNotifications() {
  scheduledRequests.clear()
  activeAlarmIds.clear()
  displayedRequests.clear()
  lastResponse = null
  foregroundHandler = null
  getPermissionsAsync.mockReset()
  setNotificationPermission('granted')
  requestPermissionsAsync
    .mockReset()
    .mockImplementation(async () => setNotificationPermission('granted'))
  getExpoPushTokenAsync.mockReset().mockRejectedValue(new Error('No "projectId" found'))
  setNotificationCategoryAsync.mockReset()
  setNotificationChannelAsync.mockReset()
}
