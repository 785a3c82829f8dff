import type { ErrorDescription } from '@memory-companion/server/logging/describeError'
import {
  defaultStackParser,
  makeNodeTransport,
  NodeClient,
  type Event,
  type Exception,
  type SeverityLevel,
} from '@sentry/node'

const FLUSH_TIMEOUT_MS = 2000
const SEVERITY_BY_LOG_LEVEL: Partial<Record<number, SeverityLevel>> = {
  40: 'warning',
  50: 'error',
  60: 'fatal',
}

/** The only fields of a log line that a report contains. */
interface LogEntry {
  level: number
  msg: string
  error?: ErrorDescription
  aiStateTransition?: string
  attemptIndex?: number
  method?: string
  route?: string
  task?: string
}

interface SentryLogStream {
  write(line: string): void
  flushReports(): Promise<void>
  /** Flushes, and removes the client's listeners from `process`. */
  close(): Promise<void>
}

/**
 * A pino destination that reports errors, and warnings that have an `error` field. The client has
 * no integration and never receives an `Error`, so a report is as free of content as the log.
 */
export function createSentryLogStream(dsn: string): SentryLogStream {
  const client = new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    // The hooks serve only integrations, and run in a thread of their own.
    enableRuntimeChannelInjection: false,
  })
  return {
    write(line) {
      const entry = JSON.parse(line) as LogEntry
      const level = SEVERITY_BY_LOG_LEVEL[entry.level]
      if (!level || (level === 'warning' && !entry.error)) return
      client.captureEvent({ ...createEvent(entry), level })
    },
    async flushReports() {
      await client.flush(FLUSH_TIMEOUT_MS)
    },
    async close() {
      await client.close(FLUSH_TIMEOUT_MS)
    },
  }
}

function createEvent(entry: LogEntry): Event {
  const { msg, error, aiStateTransition, attemptIndex, method, route, task } = entry
  return {
    message: msg,
    tags: { aiStateTransition, attemptIndex, method, route, task },
    exception: error && { values: listExceptions(error) },
  }
}

/** Sentry expects the innermost cause first. */
function listExceptions({ name, code, stackFrames = [], cause }: ErrorDescription): Exception[] {
  const frames = defaultStackParser(stackFrames.join('\n'))
  const exception = { type: name, value: code, stacktrace: frames.length ? { frames } : undefined }
  return cause ? [...listExceptions(cause), exception] : [exception]
}
