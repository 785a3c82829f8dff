import type { Notifier } from '@memory-companion/client/alerts/notifier'
import { languageSchema } from '@memory-companion/domain/account'
import {
  ALERT_CATEGORY_ID,
  ALERT_CHANNEL_ID,
  alertSchema,
  getAlertId,
} from '@memory-companion/domain/alert'
import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getExpoPushTokenAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../locales/i18n'
import { getNotificationPermission } from './notificationPermission'

const scheduledDataSchema = alertSchema.extend({ language: languageSchema })

export const notifier: Notifier = {
  canShowAlerts: async () => (await getNotificationPermission()) === 'granted',

  async listScheduledAlerts() {
    const requests = await getAllScheduledNotificationsAsync()
    return requests.flatMap(({ content }) => {
      const { data } = scheduledDataSchema.safeParse(content.data)
      return data ? { ...data, title: content.title ?? '' } : []
    })
  },

  async scheduleAlert({ title, ...data }) {
    await scheduleNotificationAsync({
      identifier: getAlertId(data),
      content: {
        title,
        body: i18n.t('reminder.alertBody', { lng: data.language }),
        data,
        sound: true,
        categoryIdentifier: ALERT_CATEGORY_ID,
      },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: new Date(data.dueAt),
        channelId: ALERT_CHANNEL_ID,
      },
    })
  },

  cancelAlert: (alert) => cancelScheduledNotificationAsync(getAlertId(alert)),

  async clearAlerts() {
    await cancelAllScheduledNotificationsAsync()
    await dismissAllNotificationsAsync()
  },

  async getDeviceToken() {
    // The request fails offline, and in a build without push credentials.
    const pushToken = await getExpoPushTokenAsync().catch(() => null)
    if (!pushToken) return null
    return { token: pushToken.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
  },
}
