import { useLibrary } from '../data/contexts'
import { usePermission, type PermissionControl } from '../data/usePermission'
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../device/notificationPermission'

export function useNotificationPermission(): PermissionControl {
  const { alerts } = useLibrary()
  return usePermission('notifications', {
    getState: getNotificationPermission,
    async requestAccess() {
      await requestNotificationPermission()
      await alerts.rescheduleAlerts()
    },
  })
}
