import { AppError } from '@memory-companion/domain/appError'
import type { Clock } from '@memory-companion/domain/clock'

/** Aborts `transfer` after `timeoutMs` or with `signal`, and then throws `network_unavailable`. */
export async function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  signal: AbortSignal | undefined,
  transfer: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController()
  const abortTransfer = (): void => controller.abort()
  const cancelTimer = clock.setTimer(abortTransfer, timeoutMs)
  signal?.addEventListener('abort', abortTransfer)
  if (signal?.aborted) abortTransfer()
  try {
    return await transfer(controller.signal)
  } catch (cause) {
    if (!controller.signal.aborted) throw cause
    throw new AppError('network_unavailable', 'The transfer timed out or was aborted', { cause })
  } finally {
    cancelTimer()
    signal?.removeEventListener('abort', abortTransfer)
  }
}
