import { SENTRY_DSN_META_NAME, type AiStateTransition } from '@memory-companion/domain/monitoring'
import type { Monitoring } from './monitoring'
import { SENTRY_OPTIONS } from './sentryOptions'

/** Starts reporting uncaught errors. Returns null if the server has put no DSN in the page. */
export function startMonitoring(): Monitoring | null {
  const selector = `meta[name="${SENTRY_DSN_META_NAME}"]`
  const dsn = document.querySelector<HTMLMetaElement>(selector)?.content
  if (!dsn) return null

  let latestTransition: AiStateTransition | undefined
  const monitoring: Monitoring = {
    reportError(error) {
      sendReport(dsn, error, latestTransition).catch(console.error)
    },
    recordAiStateTransition(transition) {
      latestTransition = transition
    },
  }
  window.addEventListener('error', ({ error }) => {
    // Browser notices, such as that of a ResizeObserver loop, have no `error`.
    if (error) monitoring.reportError(error)
  })
  window.addEventListener('unhandledrejection', ({ reason }) => monitoring.reportError(reason))
  return monitoring
}

/** Downloads the SDK at the first error, which keeps it out of the first page load. */
async function sendReport(
  dsn: string,
  error: unknown,
  aiStateTransition: AiStateTransition | undefined,
): Promise<void> {
  const Sentry = await import('@sentry/browser')
  if (!Sentry.isInitialized()) {
    Sentry.init({
      ...SENTRY_OPTIONS,
      dsn,
      defaultIntegrations: [Sentry.linkedErrorsIntegration(), Sentry.dedupeIntegration()],
    })
  }
  Sentry.captureException(error, { tags: { aiStateTransition } })
}
