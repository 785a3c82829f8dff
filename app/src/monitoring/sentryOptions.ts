import { AppError } from '@memory-companion/domain/appError'
import type { ErrorEvent, EventHint, Exception } from '@sentry/browser'

/** Shared by the phone and the web app. */
export const SENTRY_OPTIONS = {
  sendDefaultPii: false,
  // Breadcrumbs contain URLs, console output and tapped text. This limit reaches the native SDKs.
  maxBreadcrumbs: 0,
  beforeSend: redactEvent,
}

/** Copies only the fields that cannot contain user content. */
function redactEvent(event: ErrorEvent, { originalException }: EventHint): ErrorEvent {
  const { app, device, os } = event.contexts ?? {}
  const messages = listErrorMessages(originalException)
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app: { app_version: app?.app_version }, device: { model: device?.model }, os },
    tags: {
      aiStateTransition: event.tags?.aiStateTransition,
      errorCode: originalException instanceof AppError ? originalException.code : undefined,
    },
    exception: {
      values: event.exception?.values?.map((exception) => redactException(exception, messages)),
    },
  }
}

function redactException(
  { type, mechanism, stacktrace }: Exception,
  messages: string[],
): Exception {
  // `error.stack` starts with the message, and the SDK parses any of its lines that resembles a frame.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) => {
    const baseName = filename.slice(filename.lastIndexOf('/') + 1)
    return !messages.some((message) => message.includes(baseName))
  })
  return { type: type ?? 'Error', mechanism, stacktrace: frames?.length ? { frames } : undefined }
}

function listErrorMessages(error: unknown): string[] {
  return error instanceof Error ? [error.message, ...listErrorMessages(error.cause)] : []
}
