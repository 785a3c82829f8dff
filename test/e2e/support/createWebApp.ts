import type { Settings } from '@memory-companion/dev/startup/settings'
import type { WebApp } from '@memory-companion/dev/web/gateway'
import { createMetroProxy } from '@memory-companion/dev/web/metroProxy'
import sirv from 'sirv'

export function createWebApp({ E2E_METRO_URL, E2E_WEB_DIR }: Settings): WebApp {
  if (E2E_METRO_URL) return createMetroProxy(Promise.resolve(E2E_METRO_URL))
  if (!E2E_WEB_DIR) throw new Error('The global setup has not set E2E_WEB_DIR')
  return { handleRequest: sirv(E2E_WEB_DIR, { single: true, etag: true }) }
}
