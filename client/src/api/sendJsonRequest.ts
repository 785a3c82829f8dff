import {
  AppError,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@memory-companion/domain/appError'
import type { z } from 'zod'
import type { Platform } from '../platform'
import { isApiErrorCode } from './apiErrors'
import { parseJson } from './parseJson'
import { runWithTimeout } from './runWithTimeout'

const DEFAULT_TIMEOUT_MS = 15_000

export type HttpPlatform = Pick<Platform, 'apiUrl' | 'fetch' | 'clock'>

export interface ApiRequest<ResponseBody> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  /** The full path, such as `/v1/sync/pull`. */
  path: string
  /** Undefined values are omitted. */
  query?: Record<string, string | number | undefined>
  body?: unknown
  /** Sent as `application/octet-stream`, instead of `body`. */
  binaryBody?: Uint8Array<ArrayBuffer>
  /** `z.void()` for a 204 response. */
  responseSchema: z.ZodType<ResponseBody>
  signal?: AbortSignal
  /** Covers the response body too. Default: 15 seconds. */
  timeoutMs?: number
}

interface TextResponse {
  status: number
  text: string
}

/**
 * Sends one request and returns the validated response body. Throws an `AppError`:
 * - `network_unavailable` if no response arrives, including on timeout and abort;
 * - `service_unavailable` if the response is not the API's, such as a proxy's or captive portal's;
 * - otherwise the code that the server returned.
 */
export async function sendJsonRequest<ResponseBody>(
  platform: HttpPlatform,
  request: ApiRequest<ResponseBody>,
  accessToken?: string,
): Promise<ResponseBody> {
  const { status, text } = await fetchWithTimeout(platform, request, accessToken)
  const body = status === 204 ? undefined : parseJson(text)

  if (status >= 200 && status < 300) {
    const result = request.responseSchema.safeParse(body)
    if (result.success) return result.data
  }
  const error = errorResponseSchema.safeParse(body).data
  if (error && isApiErrorCode(error.code) && HTTP_STATUS_BY_ERROR_CODE[error.code] === status) {
    throw new AppError(error.code, error.message)
  }
  throw new AppError(
    'service_unavailable',
    `${request.method} ${request.path} returned status ${status} with an unrecognized body`,
  )
}

async function fetchWithTimeout(
  platform: HttpPlatform,
  request: ApiRequest<unknown>,
  accessToken: string | undefined,
): Promise<TextResponse> {
  const { method, path, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request
  const url = buildUrl(platform.apiUrl, request)
  const jsonBody = request.body === undefined ? undefined : JSON.stringify(request.body)
  const body = request.binaryBody ?? jsonBody
  const headers: Record<string, string> = { accept: 'application/json' }
  if (jsonBody !== undefined) headers['content-type'] = 'application/json'
  if (request.binaryBody) headers['content-type'] = 'application/octet-stream'
  if (accessToken !== undefined) headers.authorization = `Bearer ${accessToken}`

  try {
    return await runWithTimeout(platform.clock, timeoutMs, signal, async (requestSignal) => {
      const response = await platform.fetch(url, { method, headers, body, signal: requestSignal })
      return { status: response.status, text: await response.text() }
    })
  } catch (cause) {
    throw new AppError('network_unavailable', `${method} ${path} received no response`, { cause })
  }
}

function buildUrl(apiUrl: string, { path, query = {} }: ApiRequest<unknown>): string {
  const parameters = new URLSearchParams()
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value))
  }
  const queryString = parameters.toString()
  const url = apiUrl.replace(/\/$/, '') + path
  return queryString ? `${url}?${queryString}` : url
}
