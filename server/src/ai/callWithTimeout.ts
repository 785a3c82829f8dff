import type { Clock } from '@memory-companion/domain/clock'

const AI_TIMEOUT_MS = 20_000

class AiTimeoutError extends Error {}

/** Runs a provider call. Rejects at the timeout even if the provider ignores `signal`. */
export async function callWithTimeout<Result>(
  clock: Clock,
  callProvider: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController()
  const timeoutError = new AiTimeoutError(`The AI provider exceeded ${AI_TIMEOUT_MS} ms`)
  const cancelTimer = clock.setTimer(() => controller.abort(timeoutError), AI_TIMEOUT_MS)
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(timeoutError))
  })
  try {
    return await Promise.race([callProvider(controller.signal), timeout])
  } finally {
    cancelTimer()
  }
}
