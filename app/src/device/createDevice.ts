import type { Purchases } from '@memory-companion/client/billing/purchases'
import type { Platform } from '@memory-companion/client/platform'
import { systemClock } from '@memory-companion/domain/clock'
import { randomUUID } from 'expo-crypto'
import type { Monitoring } from '../monitoring/monitoring'
import { databaseStore } from './databaseStore'
import { fileStore } from './fileStore'
import { getApiUrl } from './getApiUrl'
import { getLanguage, getTimeZone } from './locale'
import { networkMonitor } from './networkMonitor'
import { notifier } from './notifier'
import { createPurchases } from './purchases'
import { secretStore } from './secretStore'

/** The host services that an entry point passes to `startApp`. */
export interface Device {
  platform: Platform
  /** Absent in a browser. */
  purchases?: Purchases
  /** Absent if error reporting is not configured. */
  monitoring?: Monitoring
}

export function createDevice(): Device {
  return {
    platform: {
      apiUrl: getApiUrl(),
      // A browser's fetch throws when it is called as a method of another object.
      fetch: (input, init) => fetch(input, init),
      clock: systemClock,
      databases: databaseStore,
      files: fileStore,
      secrets: secretStore,
      network: networkMonitor,
      notifier,
      generateUuid: randomUUID,
      getTimeZone,
      getLanguage,
      reportError: (error) => console.error(error),
    },
    purchases: createPurchases(),
  }
}
