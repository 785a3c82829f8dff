import BellRing from 'lucide-react-native/icons/bell-ring'
import X from 'lucide-react-native/icons/x'
import { useEffect, useSyncExternalStore, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDevice, useLibrary } from '../data/contexts'
import type { AlertResponse } from '../device/notificationResponses'
import {
  dismissTabAlert,
  listTabAlerts,
  subscribeToTabAlerts,
  type TabAlert,
} from '../device/tabAlerts'
import { formatDueTime } from '../locales/formatDate'
import { Chip } from '../ui/Chip'
import { ChipGroup } from '../ui/ChipGroup'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { createStyleHook, radii, spacing } from '../ui/theme'
import { SNOOZE_MINUTES, useAlertResponseHandler } from './useAlertResponseHandler'
import { useDeviceTokenRegistration } from './useDeviceTokenRegistration'

/** Displays the due alerts above every screen, one at a time. */
export function AlertHost(): ReactElement | null {
  const { alerts } = useLibrary()
  const { reportError } = useDevice().platform
  const tabAlerts = useSyncExternalStore(subscribeToTabAlerts, listTabAlerts)
  useDeviceTokenRegistration()

  // No push covers the occurrences beyond the local schedule, so each alert refills it.
  useEffect(() => {
    if (tabAlerts.length > 0) alerts.rescheduleAlerts().catch(reportError)
  }, [tabAlerts, alerts, reportError])

  const [alert] = tabAlerts
  return alert ? <AlertBanner alert={alert} /> : null
}

function AlertBanner({ alert }: { alert: TabAlert }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const handleResponse = useAlertResponseHandler()

  function submitResponse(action: AlertResponse['action']): void {
    handleResponse({ alert, action })
    dismissTabAlert(alert)
  }

  return (
    <View role="alert" aria-label={t('reminder.kind.reminder')} style={styles.banner}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ListRow
            icon={BellRing}
            label={alert.title}
            description={formatDueTime(alert.dueAt)}
            onPress={() => submitResponse('open')}
          />
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="plain"
          color="muted"
          onPress={() => dismissTabAlert(alert)}
        />
      </View>
      <ChipGroup>
        <Chip
          variant="accent"
          label={t('reminder.alertAction.done')}
          onPress={() => submitResponse('done')}
        />
        <Chip
          label={t('reminder.alertAction.snooze', { minuteCount: SNOOZE_MINUTES })}
          onPress={() => submitResponse('snooze')}
        />
      </ChipGroup>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 420,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}))
