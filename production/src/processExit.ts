import { describeError } from '@memory-companion/server/logging/describeError'
import type { Monitoring } from './services/monitoring'

// Longer than the timeout of a model call.
const SHUTDOWN_TIMEOUT_MS = 25_000

/** Replaces Node's crash output, which prints the error's message and properties. */
export function exitOnCrash(monitoring: Monitoring): void {
  // Node raises this event for unhandled rejections too.
  process.on('uncaughtException', (error) => {
    monitoring.logger.fatal({ error: describeError(error) }, 'Process crashed')
    void exitProcess(monitoring, 1)
  })
}

/** On SIGTERM or SIGINT, waits for `stopServices` and exits. */
export function exitOnSignal(monitoring: Monitoring, stopServices: () => Promise<void>): void {
  const { logger } = monitoring
  let isStopping = false

  async function stopProcess(signal: string): Promise<void> {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) return
    isStopping = true
    logger.info({ signal }, 'Process stopping')
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out')
      void exitProcess(monitoring, 1)
    }, SHUTDOWN_TIMEOUT_MS)

    await stopServices()
    logger.info('Process stopped')
    await exitProcess(monitoring, 0)
  }

  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void stopProcess(signal))
}

async function exitProcess({ flushReports }: Monitoring, exitCode: number): Promise<never> {
  try {
    await flushReports()
  } finally {
    process.exit(exitCode)
  }
}
