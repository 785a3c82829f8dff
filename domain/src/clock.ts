/** The time source of client and server. Tests inject one that they advance manually. */
export interface Clock {
  now(): Date
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void
}

export const systemClock: Clock = {
  now: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  },
}
