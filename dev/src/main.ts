import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { pino } from 'pino'
import { loadRealAiServices } from './ai/loadRealAiServices'
import { createOffsetClock } from './clock/offsetClock'
import { startDevConsole } from './console/startDevConsole'
import { prepareDatabase } from './database/prepareDatabase'
import { startBackend, type BackendOptions } from './startBackend'
import { createCleanupStack } from './startup/cleanupStack'
import { loadSecret } from './startup/loadSecret'
import { LOOPBACK_HOST, LOOPBACK_HOSTNAMES } from './startup/ports'
import { loadSettings, type Settings } from './startup/settings'
import { SetupError } from './startup/setupError'
import { startMetro } from './web/expoCli'
import { createMetroProxy } from './web/metroProxy'
import { redirectLocalhost } from './web/redirectLocalhost'

const SHUTDOWN_TIMEOUT_MS = 10_000

const cleanups = createCleanupStack()
let isStopping = false

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopProcess(0))

try {
  await startDevelopment()
} catch (error) {
  if (!isStopping) console.error(error instanceof SetupError ? error.message : error)
  await stopProcess(1)
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({ options: { 'api-only': { type: 'boolean' } } })
  const settings = loadSettings()
  const overrides = await loadRealAiServices()
  const databaseUrl = await prepareDatabase(settings.DATABASE_URL)
  const backend = await startBackend(
    { ...createBackendOptions(settings, databaseUrl), overrides },
    cleanups,
  )
  const worker = await startWorker(backend.services)
  cleanups.addCleanup(worker.stop)
  const devConsole = await startDevConsole(backend, settings.DEV_CONSOLE_PORT)
  cleanups.addCleanup(devConsole.close)

  const { publicUrl } = backend.services.config
  if (flags['api-only']) return printAddresses('API', publicUrl, devConsole.url)

  const metro = startMetro({ apiUrl: publicUrl, isLoopbackOnly: isLoopbackOnly(settings) })
  cleanups.addCleanup(metro.stop)
  const webApp = createMetroProxy(metro.ready)
  backend.mountWebApp(settings.PUBLIC_URL ? webApp : redirectLocalhost(webApp, publicUrl))
  await metro.ready
  printAddresses('App', publicUrl, devConsole.url)
  await metro.exited
  throw new SetupError('Expo has exited. Run `npm run dev` again.')
}

function createBackendOptions(settings: Settings, databaseUrl: string): BackendOptions {
  const { DATA_DIR, MEDIA_DIR, PUBLIC_URL, PORT, LOG_LEVEL } = settings
  return {
    databaseUrl,
    mediaDirectory: MEDIA_DIR ?? join(DATA_DIR, 'media'),
    address: { host: isLoopbackOnly(settings) ? LOOPBACK_HOST : '0.0.0.0', port: PORT },
    clock: createOffsetClock(),
    logger: pino({ level: LOG_LEVEL, base: null }),
    config: {
      publicUrl: PUBLIC_URL,
      tokenSecret: loadSecret(join(DATA_DIR, 'token-secret')),
      mediaSecret: loadSecret(join(DATA_DIR, 'media-secret')),
    },
  }
}

function isLoopbackOnly({ PUBLIC_URL }: Settings): boolean {
  return !PUBLIC_URL || LOOPBACK_HOSTNAMES.includes(new URL(PUBLIC_URL).hostname)
}

function printAddresses(label: 'App' | 'API', publicUrl: string, consoleUrl: string): void {
  console.log(`
Memory Companion is running. Ctrl-C stops it.

  ${label}          ${publicUrl}
  Dev console  ${consoleUrl}

Sign in with any e-mail address. The mail arrives in the dev console.
`)
}

async function stopProcess(exitCode: number): Promise<void> {
  // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
  if (isStopping) return
  isStopping = true
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS)
  await cleanups.runCleanups()
  process.exit(exitCode)
}
