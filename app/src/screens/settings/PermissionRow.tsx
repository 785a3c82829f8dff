import { useMutation, useQuery } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { openSystemSettings, subscribeToPermissionChanges } from '../../device/permissions'
import type { Permission } from '../../device/permissionState'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { Text } from '../../ui/Text'

interface PermissionRowProps {
  name: 'camera' | 'location' | 'notifications'
  icon: LucideIcon
  permission: Permission
}

/** Shows a permission's state. A press requests it, or opens the system's settings if denied. */
export function PermissionRow({ name, icon, permission }: PermissionRowProps): ReactElement {
  const { t } = useTranslation()
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permission.getState(),
    staleTime: 0,
  })
  const change = useMutation({
    mutationFn: async () => (state === 'denied' ? openSystemSettings?.() : permission.request()),
    onSettled: () => refetch(),
  })
  useEffect(() => subscribeToPermissionChanges(() => void refetch()), [refetch])

  const rowProps = {
    icon,
    label: t(`settings.permission.${name}`),
    description: t(`settings.permissionState.${state ?? 'unknown'}`),
  }
  if (state === 'undetermined') {
    return (
      <ListRow
        {...rowProps}
        trailing={
          <Text variant="section" color="accent">
            {t('settings.allow')}
          </Text>
        }
        onPress={() => change.mutate()}
      />
    )
  }
  if (state === 'denied') {
    return openSystemSettings ? (
      <ListRow
        {...rowProps}
        trailing={<Icon icon={ExternalLink} color="accent" />}
        onPress={() => change.mutate()}
      />
    ) : (
      <ListRow {...rowProps} description={t('settings.permissionState.deniedInBrowser')} />
    )
  }
  return (
    <ListRow {...rowProps} trailing={state === 'granted' && <Icon icon={Check} color="accent" />} />
  )
}
