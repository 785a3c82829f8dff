import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { openSystemSettings } from '../../device/permissions'
import { useNotificationPermission } from '../../reminders/useNotificationPermission'
import { Notice } from '../../ui/Notice'

/** Shown if the permission is denied, or if it is undetermined although alerts would be due. */
export function NotificationsOffNotice({
  hasDueTimes,
}: {
  hasDueTimes: boolean
}): ReactElement | null {
  const { t } = useTranslation()
  const { permission, requestPermission } = useNotificationPermission()
  const isDenied = permission === 'denied'
  const isOff = isDenied || (permission === 'undetermined' && hasDueTimes)
  if (!isOff) return null

  const isBrowser = Platform.OS === 'web'
  const action = {
    label: t('reminder.turnOn'),
    onPress: isDenied ? () => void openSystemSettings?.() : requestPermission,
  }
  return (
    <Notice
      variant="warning"
      icon={BellOff}
      title={t('reminder.notificationsOff')}
      message={t(
        isBrowser ? 'reminder.notificationsOffInBrowser' : 'reminder.notificationsOffMessage',
      )}
      // A page cannot open the browser's settings.
      action={isDenied && !openSystemSettings ? undefined : action}
    />
  )
}
