import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDevice, useLibrary } from '../data/contexts'
import { configureNotifications, subscribeToResponses } from '../device/notificationResponses'
import { SNOOZE_MINUTES, useAlertResponseHandler } from './useAlertResponseHandler'
import { useDeviceTokenRegistration } from './useDeviceTokenRegistration'

/** Connects the system's notifications to the signed-in library. The system displays them. */
export function AlertHost(): ReactElement | null {
  const { t } = useTranslation()
  const { alerts } = useLibrary()
  const { reportError } = useDevice().platform
  const handleResponse = useAlertResponseHandler()
  useDeviceTokenRegistration()

  useEffect(() => {
    configureNotifications({
      channel: t('reminder.title'),
      done: t('reminder.alertAction.done'),
      snooze: t('reminder.alertAction.snooze', { minuteCount: SNOOZE_MINUTES }),
    }).catch(reportError)
  }, [t, reportError])

  // A force stop on Android cancels the alarms, but expo-notifications still lists them.
  useEffect(() => {
    alerts.rescheduleAlerts().catch(reportError)
  }, [alerts, reportError])

  useEffect(() => subscribeToResponses(handleResponse, reportError), [handleResponse, reportError])

  return null
}
