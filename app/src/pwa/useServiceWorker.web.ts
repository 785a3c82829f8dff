import { useEffect } from 'react'
import { i18n } from '../locales/i18n'
import { showToast } from '../ui/toast'

const SERVICE_WORKER_URL = '/service-worker.js'

/** Installs the offline copy of the app, keeps it current, and offers a reload after an update. */
export function useServiceWorker(): void {
  useEffect(() => {
    // Only an export has a manifest and a service worker. A page from Metro has neither.
    const hasManifest = document.querySelector('link[rel="manifest"]') !== null
    if (!hasManifest || !('serviceWorker' in navigator)) return

    const { serviceWorker } = navigator
    // It fails without a network or in a private window. The next page load tries again.
    serviceWorker.register(SERVICE_WORKER_URL).catch(console.warn)
    serviceWorker.addEventListener('controllerchange', handleControllerChange)
    document.addEventListener('visibilitychange', handleVisibilityChange)
    return () => {
      serviceWorker.removeEventListener('controllerchange', handleControllerChange)
      document.removeEventListener('visibilitychange', handleVisibilityChange)
    }
  }, [])
}

function handleControllerChange(): void {
  // The new worker deletes the previous release's files before it reaches `activated`.
  navigator.serviceWorker.controller?.addEventListener('statechange', () => {
    offerReloadIfOutdated().catch(console.warn)
  })
}

/** An installed app can stay open for weeks without a page load. */
function handleVisibilityChange(): void {
  if (document.visibilityState === 'visible') checkForUpdate().catch(console.warn)
}

async function checkForUpdate(): Promise<void> {
  await offerReloadIfOutdated()
  const registration = await navigator.serviceWorker.getRegistration()
  if (navigator.onLine) await registration?.update()
}

/** The page is outdated if the active worker's release lacks one of the page's scripts. */
async function offerReloadIfOutdated(): Promise<void> {
  if (navigator.serviceWorker.controller?.state !== 'activated') return
  const scripts = document.querySelectorAll<HTMLScriptElement>('script[src^="/_expo/"]')
  const cachedResponses = await Promise.all(Array.from(scripts, ({ src }) => caches.match(src)))
  if (cachedResponses.every(Boolean)) return
  showToast(i18n.t('web.updateReady'), {
    label: i18n.t('web.reload'),
    onPress: () => window.location.reload(),
  })
}
