import type { Clock } from '@memory-companion/domain/clock'

const WINDOW_MS = 1500
/** More calls than a few ordinary actions and their sync cause. */
const MAX_IMMEDIATE_CALL_COUNT = 30

export interface BurstThrottle {
  requestCall(): void
  cancel(): void
}

/**
 * Calls `callback` immediately, except in a long burst of requests, when it calls it once at the
 * end of each window. A window without a request ends the burst.
 */
export function createBurstThrottle(clock: Clock, callback: () => void): BurstThrottle {
  let requestCount = 0
  let cancelTimer: (() => void) | null = null

  function startWindow(): void {
    const initialCount = requestCount
    cancelTimer = clock.setTimer(() => {
      if (requestCount === initialCount) {
        requestCount = 0
        return
      }
      startWindow()
      if (requestCount > MAX_IMMEDIATE_CALL_COUNT) callback()
    }, WINDOW_MS)
  }

  return {
    requestCall() {
      requestCount += 1
      if (requestCount === 1) startWindow()
      if (requestCount <= MAX_IMMEDIATE_CALL_COUNT) callback()
    },
    cancel: () => cancelTimer?.(),
  }
}
