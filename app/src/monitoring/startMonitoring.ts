import * as Sentry from '@sentry/react-native'
import type { Monitoring } from './monitoring'
import { SENTRY_OPTIONS } from './sentryOptions'

/** Starts reporting crashes and uncaught errors. Returns null if the build has no DSN. */
export function startMonitoring(): Monitoring | null {
  const dsn: unknown = process.env.EXPO_PUBLIC_SENTRY_DSN
  if (typeof dsn !== 'string' || dsn === '') return null

  Sentry.init({ ...SENTRY_OPTIONS, dsn, enableAutoSessionTracking: false })
  return {
    reportError: (error) => void Sentry.captureException(error),
    recordAiStateTransition: (transition) => Sentry.setTag('aiStateTransition', transition),
  }
}
