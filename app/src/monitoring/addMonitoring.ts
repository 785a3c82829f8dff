import type { Device } from '../device/createDevice'
import { startMonitoring } from './startMonitoring'

/** Returns `device` with its errors reported to Sentry, or unchanged if no DSN is configured. */
export function addMonitoring(device: Device): Device {
  const monitoring = startMonitoring()
  if (!monitoring) return device
  const platform = { ...device.platform, reportError: monitoring.reportError }
  return { ...device, platform, monitoring }
}
