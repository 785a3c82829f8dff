import { AiProviderError } from '@memory-companion/server/interfaces/aiProviderError'
import { APIConnectionError, APIError, APIUserAbortError } from 'openai'

/** Reduces an error of the `openai` client, which quotes the response, to a code and a delay. */
export function convertClientError(error: unknown): AiProviderError {
  if (error instanceof APIUserAbortError) return new AiProviderError('aborted')
  if (error instanceof APIConnectionError) return new AiProviderError('connection_failed')
  if (!(error instanceof APIError)) return new AiProviderError('invalid_response')
  const { status, headers } = error as APIError<number, Headers>
  return new AiProviderError(`http_${status}`, parseRetryAfterMs(headers))
}

/** `Retry-After` is either seconds or a date, which counts from the response's `Date` header. */
function parseRetryAfterMs(headers: Headers): number {
  const retryAfter = headers.get('retry-after') ?? ''
  const delayMs = /^\d+(\.\d+)?$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(headers.get('date') ?? '')
  return delayMs > 0 ? delayMs : 0
}
