import { useEffect } from 'react'
import { useDevice, useLibrary } from '../data/contexts'
import { useIsOnline } from '../data/libraryQueries'
import { useFeatures } from '../data/useFeatures'
import { useNotificationPermission } from './useNotificationPermission'

/** Registers the push token at start-up, after a permission grant and after each reconnect. */
export function useDeviceTokenRegistration(): void {
  const { alerts } = useLibrary()
  const { reportError } = useDevice().platform
  const { permission } = useNotificationPermission()
  const isOnline = useIsOnline()
  const features = useFeatures()
  const canReceivePush = features.push && isOnline && permission === 'granted'
  useEffect(() => {
    if (canReceivePush) alerts.registerDeviceToken().catch(reportError)
  }, [canReceivePush, alerts, reportError])
}
