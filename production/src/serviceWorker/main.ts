// Runs in the browser. No route matches an API request, so none is cached or intercepted.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core'
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { NetworkOnly } from 'workbox-strategies'
import { API_PATH_PATTERN } from '../http/webPaths'

declare const self: { skipWaiting(): Promise<void> }
/** Defined by `buildServiceWorker`. */
declare const PRECACHE_ENTRIES: PrecacheEntry[]

const NAVIGATION_TIMEOUT_SECONDS = 3

/** A proxy responds with 5xx while the server is down, and the app works without the server. */
const serverErrorPlugin: WorkboxPlugin = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`Navigation failed with status ${response.status}`)
    return response
  },
}

// The network comes first, so that a page load gets the current release, CSP and Sentry DSN.
const navigationStrategy = new NetworkOnly({
  networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
  plugins: [serverErrorPlugin, new PrecacheFallbackPlugin({ fallbackURL: '/' })],
})

// Routes match in order, and the precache route would also match a navigation to `/`.
registerRoute(new NavigationRoute(navigationStrategy, { denylist: [API_PATH_PATTERN] }))
precacheAndRoute(PRECACHE_ENTRIES)

// The page already runs the new release and may have migrated the local database, so the previous
// release must not remain the offline fallback.
void self.skipWaiting()
clientsClaim()
