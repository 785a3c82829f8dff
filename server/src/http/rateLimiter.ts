import { createHmac } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Services } from '../services'
import type { RateLimits } from './rateLimits'

export interface RateLimiter {
  /** Counts one request for `key`. Throws a `RateLimitError` if it exceeds the limit. */
  countRequest(key: string): Promise<void>
}

export class RateLimitError extends AppError {
  readonly retryAfterSeconds: number

  constructor(limitName: string, retryAfterSeconds: number) {
    super('rate_limited', `Rate limit ${limitName} exceeded`)
    this.retryAfterSeconds = retryAfterSeconds
  }
}

/** Counts in PostgreSQL, so the limit holds across processes. Keys are stored as HMACs. */
export function createRateLimiter(
  services: Pick<Services, 'pool' | 'clock' | 'config'>,
  limitName: keyof RateLimits,
): RateLimiter {
  const { maxRequests, windowSeconds } = services.config.rateLimits[limitName]
  const store = new RateLimiterPostgres({
    storeClient: services.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limitName,
    points: maxRequests,
    duration: windowSeconds,
    // Requests above the limit are rejected from memory, so they cause no database write.
    inMemoryBlockOnConsumed: maxRequests,
  })
  return {
    countRequest(key) {
      const keyHash = createHmac('sha256', services.config.tokenSecret)
        .update(`${limitName}:${key}`)
        .digest('base64url')
      return consumePoint(services, store, limitName, keyHash)
    },
  }
}

async function consumePoint(
  { clock, config }: Pick<Services, 'clock' | 'config'>,
  store: RateLimiterPostgres,
  limitName: keyof RateLimits,
  key: string,
): Promise<void> {
  const { windowSeconds } = config.rateLimits[limitName]
  const nowSeconds = Math.floor(clock.now().getTime() / 1000)
  // The library reads the system time. The window index makes the limit follow the injected clock.
  const windowIndex = Math.floor(nowSeconds / windowSeconds)
  try {
    await store.consume(`${key}:${windowIndex}`)
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error
    throw new RateLimitError(limitName, (windowIndex + 1) * windowSeconds - nowSeconds)
  }
}
