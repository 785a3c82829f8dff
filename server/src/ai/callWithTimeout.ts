import type { Clock } from '@memory-companion/domain/clock'

const AI_TIMEOUT_MS = 20_000

export class TimeoutError extends Error {}

/** Runs a provider call. Rejects at the timeout even if the provider ignores `signal`. */
export async function callWithTimeout<Result>(
  clock: Clock,
  callProvider: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = AI_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController()
  const timeoutError = new TimeoutError(`The call exceeded timeoutMs ${timeoutMs}`)
  const cancelTimer = clock.setTimer(() => controller.abort(timeoutError), timeoutMs)
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(timeoutError))
  })
  try {
    return await Promise.race([callProvider(controller.signal), timeout])
  } finally {
    cancelTimer()
  }
}
