import { destination, multistream, pino, stdTimeFunctions, type Logger } from 'pino'
import { z } from 'zod'
import { secureUrlSchema } from '../settings/settingSchemas'

const dsnSchema = secureUrlSchema.regex(
  /^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/,
  'Expected a DSN such as https://KEY@HOST/PROJECT_ID',
)

export const monitoringSettingsSchema = z.object({
  LOG_LEVEL: z.enum(['debug', 'info', 'warn']).default('info'),
  SENTRY_DSN: dsnSchema.optional(),
  WEB_SENTRY_DSN: dsnSchema.optional(),
})

export interface Monitoring {
  logger: Logger
  /** Waits until the pending Sentry reports are sent, or until a short timeout. */
  flushReports(): Promise<void>
}

/** Creates a logger that writes JSON lines to stdout and, with a DSN, reports errors to Sentry. */
export async function createMonitoring({
  LOG_LEVEL,
  SENTRY_DSN,
}: z.infer<typeof monitoringSettingsSchema>): Promise<Monitoring> {
  const streams = multistream([{ level: LOG_LEVEL, stream: destination({ sync: true }) }])
  const logger = pino({ level: LOG_LEVEL, timestamp: stdTimeFunctions.isoTime }, streams)
  if (!SENTRY_DSN) return { logger, flushReports: () => Promise.resolve() }

  const { createSentryLogStream } =
    await import('@memory-companion/adapters/monitoring/sentryLogStream')
  const sentryStream = createSentryLogStream(SENTRY_DSN)
  streams.add({ level: 'warn', stream: sentryStream })
  return { logger, flushReports: sentryStream.flushReports }
}
