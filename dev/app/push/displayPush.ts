import { ALERT_CATEGORY_ID, ALERT_CHANNEL_ID, type Alert } from '@memory-companion/domain/alert'
import { scheduleNotificationAsync } from 'expo-notifications'

export interface PushContent {
  title: string
  body: string
  data: Alert
}

/** Displays a push as an immediate local notification. */
export async function displayPush({ title, body, data }: PushContent): Promise<void> {
  await scheduleNotificationAsync({
    content: { title, body, data, sound: true, categoryIdentifier: ALERT_CATEGORY_ID },
    trigger: { channelId: ALERT_CHANNEL_ID },
  })
}
