import { fileURLToPath } from 'node:url'
import { migrateDatabase } from '@memory-companion/server/db/migrateDatabase'
import { createServices } from './createServices'
import { formatErrorChain } from './formatErrorChain'
import { startApi } from './http/startApi'
import { exitOnCrash, exitOnSignal } from './processExit'
import { createMonitoring } from './services/monitoring'
import { loadEnvironment } from './settings/loadEnvironment'
import { parseSettings } from './settings/settings'

// The build writes the web app beside the bundle of this file.
const WEB_DIRECTORY = fileURLToPath(new URL('web', import.meta.url))

try {
  await startProcess()
} catch (error) {
  console.error(`Start-up failed: ${formatErrorChain(error)}`)
  process.exit(1)
}

async function startProcess(): Promise<void> {
  const settings = parseSettings(loadEnvironment())
  const monitoring = await createMonitoring(settings.monitoring)
  exitOnCrash(monitoring)

  const services = await createServices(settings, monitoring.logger)
  await migrateDatabase(services).catch((cause: unknown) => {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause })
  })

  const role = settings.process.PROCESS_ROLE
  const api = role === 'worker' ? null : await startApi(services, settings, WEB_DIRECTORY)
  // A process without a worker does not load the libraries of the jobs.
  const workerModule =
    role === 'api' ? null : await import('@memory-companion/server/jobs/startWorker')
  const worker = await workerModule?.startWorker(services)
  exitOnSignal(monitoring, async () => {
    await Promise.all([api?.close(), worker?.stop()])
    await services.pool.end()
  })
  monitoring.logger.info({ role, url: api?.listeningOrigin }, 'Process started')
}
