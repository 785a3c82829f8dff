import {
  AppError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
} from '@memory-companion/domain/appError'
import type { FastifyError, FastifyReply } from 'fastify'
import type { Logger } from 'pino'
import { isTransientError } from '../db/databaseErrors'
import { describeError } from '../logging/describeError'
import { RateLimitError } from './rateLimiter'

const MAX_MESSAGE_LENGTH = 500

const ERROR_CODE_BY_FASTIFY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
}

/** The one error handler: replies with `{ code, message }` and the status of that code. */
export function sendError(logger: Logger, reply: FastifyReply, error: unknown): void {
  const { code, message } = classifyError(error)
  const status = HTTP_STATUS_BY_ERROR_CODE[code]
  if (status >= 500) {
    const { method, routeOptions } = reply.request
    logger.error({ method, route: routeOptions.url, error: describeError(error) }, 'Request failed')
  }
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds)
  reply.status(status).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) })
}

function classifyError(error: unknown): { code: ApiErrorCode; message: string } {
  if (error instanceof AppError && error.code in HTTP_STATUS_BY_ERROR_CODE) {
    return { code: error.code as ApiErrorCode, message: error.message }
  }
  if (error instanceof Error) {
    const { statusCode = 500, message } = error as FastifyError
    if (statusCode >= 400 && statusCode < 500) {
      return { code: ERROR_CODE_BY_FASTIFY_STATUS[statusCode] ?? 'invalid_input', message }
    }
  }
  if (isTransientError(error)) {
    return { code: 'service_unavailable', message: 'The database or media store is unavailable' }
  }
  return { code: 'internal_error', message: 'Internal server error' }
}
