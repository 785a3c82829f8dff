import { useMutation } from '@tanstack/react-query'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { needsExactAlarmPermission, openExactAlarmSettings } from '../../device/exactAlarms'
import { ListRow } from '../../ui/ListRow'
import { spacing } from '../../ui/theme'

/** Opens Android's exact alarm setting. Renders nothing where alarms are exact by default. */
export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation()
  const { alerts } = useLibrary()
  const request = useMutation({
    async mutationFn() {
      await openExactAlarmSettings()
      // An alarm that was set before the grant stays inexact.
      await alerts.rescheduleAlerts()
    },
  })
  if (!needsExactAlarmPermission()) return null
  return (
    <View style={styles.container}>
      <ListRow
        icon={AlarmClock}
        label={t('reminder.exactAlarms')}
        description={t('reminder.exactAlarmsMessage')}
        onPress={() => request.mutate()}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { padding: spacing.lg } })
