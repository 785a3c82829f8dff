import type { Clock } from '@memory-companion/domain/clock'

const INITIAL_BACKOFF_MS = 1000
const MAX_BACKOFF_MS = 60_000

/** Runs a task on request, one run at a time, and retries a failed run with exponential backoff. */
interface RetryLoop {
  /** Enables runs, and starts one immediately. */
  start(): void
  /** Disables runs. A run in progress continues. */
  stop(): void
  /** Schedules one run after the current run or backoff delay. */
  requestRun(): void
  /** Aborts the run in progress, which does not count as a failure. */
  abortRun(): void
  /** Ends the current backoff delay. */
  skipBackoff(): void
}

export function createRetryLoop(
  clock: Clock,
  task: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): RetryLoop {
  let isStarted = false
  let isRunRequested = false
  let failureCount = 0
  let runController: AbortController | null = null
  let cancelBackoffTimer: (() => void) | null = null

  async function runIfReady(): Promise<void> {
    if (!isStarted || !isRunRequested || runController || cancelBackoffTimer) return
    isRunRequested = false
    runController = new AbortController()
    const { signal } = runController
    try {
      await task(signal)
      failureCount = 0
    } catch (error) {
      isRunRequested = true
      if (!signal.aborted) handleFailure(error)
    }
    runController = null
    void runIfReady()
  }

  function handleFailure(error: unknown): void {
    onError(error)
    if (isStarted) cancelBackoffTimer = clock.setTimer(skipBackoff, getBackoffMs(failureCount))
    failureCount += 1
  }

  function skipBackoff(): void {
    cancelBackoffTimer?.()
    cancelBackoffTimer = null
    void runIfReady()
  }

  return {
    start() {
      isStarted = true
      isRunRequested = true
      failureCount = 0
      skipBackoff()
    },
    stop() {
      isStarted = false
      skipBackoff()
    },
    requestRun() {
      isRunRequested = true
      void runIfReady()
    },
    abortRun: () => runController?.abort(),
    skipBackoff,
  }
}

/** Up to 25% of jitter keeps devices from retrying at the same moment after an outage. */
function getBackoffMs(previousFailureCount: number): number {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** previousFailureCount, MAX_BACKOFF_MS)
  return Math.ceil(delayMs * (1 - Math.random() / 4))
}
