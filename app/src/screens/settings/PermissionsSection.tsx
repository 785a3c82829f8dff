import Bell from 'lucide-react-native/icons/bell'
import Camera from 'lucide-react-native/icons/camera'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../../device/notificationPermission'
import { cameraPermission, locationPermission } from '../../device/permissions'
import { PermissionRow } from './PermissionRow'
import { SettingsSection } from './SettingsSection'

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation()
  const notificationPermission = {
    getState: getNotificationPermission,
    request: requestNotificationPermission,
  }
  return (
    <SettingsSection title={t('settings.permissions')}>
      <PermissionRow name="camera" icon={Camera} permission={cameraPermission} />
      <PermissionRow name="location" icon={MapPin} permission={locationPermission} />
      <PermissionRow name="notifications" icon={Bell} permission={notificationPermission} />
    </SettingsSection>
  )
}
