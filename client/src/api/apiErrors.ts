import {
  AppError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
  type ErrorCode,
} from '@memory-companion/domain/appError'

export function isApiErrorCode(code: string): code is ApiErrorCode {
  return code in HTTP_STATUS_BY_ERROR_CODE
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code)
}

/** True if the API did not process the request: no network, a timeout, a proxy error or a 503. */
export function isServerUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'network_unavailable', 'service_unavailable')
}

/** True if the same request can succeed later. False for a rejection of the request itself. */
export function isTransientError(error: unknown): boolean {
  return isServerUnreachable(error) || hasErrorCode(error, 'internal_error', 'rate_limited')
}
