import { AppError } from '@memory-companion/domain/appError'
import type { ErrorEvent, EventHint, Exception, StackFrame } from '@sentry/browser'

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
      values: event.exception?.values?.map(redactException),
    },
  }
}

function redactException({
  type,
  value: message = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  const frames = stacktrace?.frames?.filter((frame) => !isPartOfMessage(frame, message))
  return { type: type ?? 'Error', mechanism, stacktrace: frames?.length ? { frames } : undefined }
}

/** `error.stack` starts with the message, and the SDK parses its extra lines as frames if it can. */
function isPartOfMessage(frame: StackFrame, message: string): boolean {
  const extraLines = message.split('\n').slice(1)
  const names = [frame.function, frame.filename?.split('/').at(-1)]
  return names.some((name) => name && extraLines.some((line) => line.includes(name)))
}
