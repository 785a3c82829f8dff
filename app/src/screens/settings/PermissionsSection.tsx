import Bell from 'lucide-react-native/icons/bell'
import Camera from 'lucide-react-native/icons/camera'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePermission } from '../../data/usePermission'
import { cameraPermission, locationPermission } from '../../device/permissions'
import { useNotificationPermission } from '../../reminders/useNotificationPermission'
import { CardSection } from '../../ui/CardSection'
import { PermissionRow } from './PermissionRow'

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation()
  const camera = usePermission('camera', cameraPermission)
  const location = usePermission('location', locationPermission)
  const notifications = useNotificationPermission()
  return (
    <CardSection title={t('settings.permissions')}>
      <PermissionRow name="camera" icon={Camera} {...camera} />
      <PermissionRow name="location" icon={MapPin} {...location} />
      <PermissionRow name="notifications" icon={Bell} {...notifications} />
    </CardSection>
  )
}
