/**
 * A failure of an `AiProvider` or `EmbeddingProvider`. It has no cause and no free text, because a
 * model server's errors and replies quote the prompt.
 */
export class AiProviderError extends Error {
  /** `http_STATUS` for an error response. */
  readonly code: string
  /** The delay that the response's `Retry-After` header requests, or 0. */
  readonly retryAfterMs: number

  constructor(code: string, retryAfterMs = 0) {
    super(`The model request failed: code=${code}`)
    this.code = code
    this.retryAfterMs = retryAfterMs
  }
}

export function isProviderRateLimitError(error: unknown): boolean {
  return error instanceof AiProviderError && error.code === 'http_429'
}
