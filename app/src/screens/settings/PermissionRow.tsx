import { useMutation } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { PermissionControl, PermissionName } from '../../data/usePermission'
import { openSystemSettings } from '../../device/permissions'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { Text } from '../../ui/Text'

interface PermissionRowProps extends PermissionControl {
  name: PermissionName
  icon: LucideIcon
}

/** Shows a permission's state. A press requests it, or opens the system's settings if denied. */
export function PermissionRow({
  name,
  icon,
  permission,
  requestPermission,
}: PermissionRowProps): ReactElement {
  const { t } = useTranslation()
  const settingsLaunch = useMutation({ mutationFn: async () => openSystemSettings?.() })
  const rowProps = {
    icon,
    label: t(`settings.permission.${name}`),
    description: t(`settings.permissionState.${permission ?? 'unknown'}`),
  }

  if (permission === 'undetermined') {
    const allowLabel = (
      <Text variant="section" color="accent">
        {t('common.allow')}
      </Text>
    )
    return <ListRow {...rowProps} trailing={allowLabel} onPress={requestPermission} />
  }
  if (permission === 'denied' && openSystemSettings) {
    const linkIcon = <Icon icon={ExternalLink} color="accent" />
    return <ListRow {...rowProps} trailing={linkIcon} onPress={() => settingsLaunch.mutate()} />
  }
  if (permission === 'denied') {
    return <ListRow {...rowProps} description={t('settings.permissionState.deniedInBrowser')} />
  }
  const checkIcon = permission === 'granted' && <Icon icon={Check} color="accent" />
  return <ListRow {...rowProps} trailing={checkIcon} />
}
