import {
  ALERT_CATEGORY_ID,
  ALERT_CHANNEL_ID,
  alertSchema,
  type Alert,
} from '@memory-companion/domain/alert'
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications'
import { Platform } from 'react-native'

const BUTTON_ACTIONS = ['done', 'snooze'] as const

export interface AlertResponse {
  alert: Alert
  action: 'open' | (typeof BUTTON_ACTIONS)[number]
}

/** Enables foreground display, and registers the channel and the actions with `labels`. */
export async function configureNotifications(
  labels: Record<'channel' | 'done' | 'snooze', string>,
): Promise<void> {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: labels.channel,
      importance: AndroidImportance.HIGH,
    })
  }
  await setNotificationCategoryAsync(
    ALERT_CATEGORY_ID,
    BUTTON_ACTIONS.map((identifier) => ({
      identifier,
      buttonTitle: labels[identifier],
      // A terminated app never receives the response to a background action.
      options: { opensAppToForeground: true },
    })),
  )
}

/** Reports each response once, starting with the one that launched the app. */
export function subscribeToResponses(
  onResponse: (response: AlertResponse) => void,
  onError: (error: unknown) => void,
): () => void {
  let lastResponseKey: string | undefined

  function handleResponse({ actionIdentifier, notification }: NotificationResponse): void {
    const { identifier, content } = notification.request
    clearLastNotificationResponse()
    // The response that launched the app can also arrive as an event.
    const responseKey = `${identifier} ${actionIdentifier}`
    if (responseKey === lastResponseKey) return
    lastResponseKey = responseKey

    // Android keeps a notification displayed after one of its actions is pressed.
    dismissNotificationAsync(identifier).catch(onError)
    const { data: alert } = alertSchema.safeParse(content.data)
    const action = BUTTON_ACTIONS.find((name) => name === actionIdentifier) ?? 'open'
    if (alert) onResponse({ alert, action })
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}
