import type { Api } from '@memory-companion/server/http/api'
import { levels, pino, type Logger } from 'pino'

export interface ErrorRecorder {
  logger: Logger
  /** Every line that the server has logged, as JSON. */
  logLines: string[]
  reportError(error: unknown): void
  watchApi(api: Api): void
  /** Returns and clears the 500 responses, crashed jobs and `reportError` calls so far. */
  takeErrors(): unknown[]
}

export function createErrorRecorder(): ErrorRecorder {
  const errors: unknown[] = []
  const logLines: string[] = []

  function writeLogLine(line: string): void {
    logLines.push(line)
    const { level, task } = JSON.parse(line)
    if (task && level === levels.values.error) errors.push(new Error(`Task ${task} threw: ${line}`))
  }

  return {
    logger: pino({ level: 'debug' }, { write: writeLogLine }),
    logLines,
    reportError: (error) => void errors.push(error),
    watchApi(api) {
      // The log omits error messages, so the original error is kept for the test report.
      const errorsByRequest = new WeakMap<object, Error>()
      api.addHook('onError', (request, _reply, error, done) => {
        errorsByRequest.set(request, error)
        done()
      })
      api.addHook('onSend', (request, reply, _payload, done) => {
        if (reply.statusCode === 500) {
          const cause = errorsByRequest.get(request)
          errors.push(new Error(`${request.method} ${request.url} returned 500`, { cause }))
        }
        done()
      })
    },
    takeErrors: () => errors.splice(0),
  }
}
