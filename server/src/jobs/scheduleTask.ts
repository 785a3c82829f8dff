import { describeError } from '../logging/describeError'
import type { Services } from '../services'

interface ScheduledTask {
  /** Cancels the next run and waits for the current one. */
  stop(): Promise<void>
}

/** Repeats `task.run`, with a delay of `task.intervalMs` before each run. Failures are logged. */
export function scheduleTask(
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
  task: { name: string; intervalMs: number; run: () => Promise<void> },
): ScheduledTask {
  let isStopped = false
  let currentRun = Promise.resolve()
  let cancelTimer = clock.setTimer(startRun, task.intervalMs)

  function startRun(): void {
    currentRun = runAndReschedule()
  }

  async function runAndReschedule(): Promise<void> {
    try {
      await task.run()
    } catch (error) {
      logger.error({ task: task.name, error: describeError(error) }, 'Periodic task failed')
    }
    if (!isStopped) cancelTimer = clock.setTimer(startRun, task.intervalMs)
  }

  return {
    stop() {
      isStopped = true
      cancelTimer()
      return currentRun
    },
  }
}
