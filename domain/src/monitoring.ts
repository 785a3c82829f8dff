import type { AiState } from './memory'

/** The `<meta>` element through which the server gives the web app its Sentry DSN. */
export const SENTRY_DSN_META_NAME = 'sentry-dsn'

/** The value of the `aiStateTransition` tag of an error report. */
export type AiStateTransition = `${AiState}->${AiState}`
