import { AiProviderError } from '../interfaces/aiProviderError'

/** A memory shows as `processing` during the delay, so a provider cannot extend it without limit. */
const MAX_RETRY_AFTER_MS = 15 * 60_000

/** Returns the minimum delay before the provider is called again after `error`, or 0. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof AiProviderError ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS) : 0
}
