import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { subscribeToPermissionChanges } from '../device/permissions'
import type { Permission, PermissionState } from '../device/permissionState'

export type PermissionName = 'camera' | 'location' | 'notifications'

export interface PermissionControl {
  /** Undefined until it has been read. */
  permission: PermissionState | 'notRequired' | undefined
  /** Shows the system's prompt if the permission is `undetermined`. */
  requestPermission: () => void
}

/** Reads the permission again on each mount, and when the user returns from the system's settings. */
export function usePermission(name: PermissionName, source: Permission): PermissionControl {
  const { data: permission, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => source.getState(),
    staleTime: 0,
  })
  const request = useMutation({
    async mutationFn() {
      if ((await source.getState()) === 'undetermined') await source.requestAccess()
    },
    onSettled: () => refetch(),
  })
  useEffect(() => subscribeToPermissionChanges(() => void refetch()), [refetch])
  return { permission, requestPermission: () => request.mutate() }
}
