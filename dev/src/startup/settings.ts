import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { SetupError } from './setupError'

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))

const PORT_ERROR = 'a port number from 0 to 65535'
const portSchema = z.coerce
  .number(PORT_ERROR)
  .int(PORT_ERROR)
  .min(0, PORT_ERROR)
  .max(65_535, PORT_ERROR)

const pathSchema = z.string().transform((path) => resolve(ROOT_DIRECTORY, path))

const originSchema = z
  .url({ protocol: /^https?$/, error: 'an HTTP address such as http://192.168.1.20:3000' })
  .transform((url) => new URL(url).origin)

const DATABASE_URL_ERROR = 'an address such as postgres://USER:PASSWORD@localhost:5432/DATABASE'
const databaseUrlSchema = z
  .url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_ERROR, abort: true })
  .refine((url) => new URL(url).pathname.length > 1, DATABASE_URL_ERROR)

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('postgres://localhost/memory_companion'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: originSchema.optional(),
  DEV_CONSOLE_PORT: portSchema.default(3001),
  DATA_DIR: pathSchema.prefault('.data'),
  MEDIA_DIR: pathSchema.optional(),
  AI_PROVIDER: z.enum(['fake', 'openai-compatible'], 'fake or openai-compatible').default('fake'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'debug, info, warn or error')
    .default('warn'),
  CHROMIUM_PATH: z.string().optional(),
  E2E_METRO_URL: originSchema.optional(),
  E2E_WEB_DIR: pathSchema.optional(),
})
export type Settings = z.infer<typeof settingsSchema>

/** Reads the environment and `.env`. A variable of the environment takes precedence. */
export function loadSettings(): Settings {
  const envFilePath = join(ROOT_DIRECTORY, '.env')
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath)
  return parseSettings(process.env)
}

/** An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value)
  const result = settingsSchema.safeParse(Object.fromEntries(variables))
  if (result.success) return result.data

  const sentences = result.error.issues.map(
    (issue) => `${issue.path.join('.')} is invalid. Set it to ${issue.message}.`,
  )
  throw new SetupError(sentences.join(' '))
}
