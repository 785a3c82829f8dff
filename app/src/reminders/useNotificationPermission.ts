import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useLibrary } from '../data/contexts'
import {
  getNotificationPermission,
  requestNotificationPermission,
  type NotificationPermission,
} from '../device/notificationPermission'

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined
  /** Shows the system's prompt if the permission is `undetermined`. */
  requestPermission: () => void
}

/** The permission is read again in the foreground, because the system's settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { alerts } = useLibrary()
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: getNotificationPermission,
  })
  const request = useMutation({
    async mutationFn() {
      if ((await getNotificationPermission()) !== 'undetermined') return
      await requestNotificationPermission()
      await alerts.rescheduleAlerts()
      await refetch()
    },
  })

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch()
    })
    return () => subscription.remove()
  }, [refetch])

  return { permission, requestPermission: () => request.mutate() }
}
