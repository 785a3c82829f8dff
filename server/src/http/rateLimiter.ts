import { createHmac } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Services } from '../services'
import type { RateLimits } from './rateLimits'

export interface RateLimiter {
  /** Counts one request for `key`. Throws a `RateLimitError` if it exceeds the limit. */
  countRequest(key: string): Promise<void>
}

/** The requests that this process has already counted in PostgreSQL for one key. */
interface Reservation {
  remainingCount: number
  pendingRefill: Promise<void> | null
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
  const { maxRequests, windowSeconds, reservationSize = 1 } = services.config.rateLimits[limitName]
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
  let window = { index: 0, reservationsByKey: new Map<string, Reservation>() }

  function getReservation(key: string, windowIndex: number): Reservation {
    if (window.index !== windowIndex) window = { index: windowIndex, reservationsByKey: new Map() }
    const reservation = window.reservationsByKey.get(key) ?? {
      remainingCount: 0,
      pendingRefill: null,
    }
    window.reservationsByKey.set(key, reservation)
    return reservation
  }

  async function refillReservation(
    reservation: Reservation,
    key: string,
    windowIndex: number,
  ): Promise<void> {
    const keyHash = createHmac('sha256', services.config.tokenSecret)
      .update(`${limitName}:${key}`)
      .digest('base64url')
    try {
      await store.consume(`${keyHash}:${windowIndex}`, reservationSize)
      reservation.remainingCount += reservationSize
    } finally {
      reservation.pendingRefill = null
    }
  }

  return {
    async countRequest(key) {
      const nowSeconds = Math.floor(services.clock.now().getTime() / 1000)
      // The library reads the system time. The window index makes the limit follow the injected clock.
      const windowIndex = Math.floor(nowSeconds / windowSeconds)
      const reservation = getReservation(key, windowIndex)
      try {
        while (reservation.remainingCount === 0) {
          reservation.pendingRefill ??= refillReservation(reservation, key, windowIndex)
          await reservation.pendingRefill
        }
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error
        throw new RateLimitError(limitName, (windowIndex + 1) * windowSeconds - nowSeconds)
      }
      reservation.remainingCount--
    },
  }
}
