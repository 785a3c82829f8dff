import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { createCleanupStack, type CleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { loadSettings, ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'
import { exitOnSetupError, SetupError } from '@memory-companion/dev/startup/setupError'
import { exportWebApp } from '@memory-companion/dev/web/expoCli'
import { createTemplateDatabase } from '../../harness/acquireDatabase'
import { findChromium } from './findChromium'

export default async function setUpBrowserRun(): Promise<() => Promise<void>> {
  const cleanups = createCleanupStack()
  try {
    await prepareRun(cleanups)
  } catch (error) {
    await cleanups.runCleanups()
    exitOnSetupError(error)
  }
  return cleanups.runCleanups
}

async function prepareRun({ addCleanup }: CleanupStack): Promise<void> {
  const { CHROMIUM_PATH, E2E_METRO_URL, E2E_WEB_DIR } = loadSettings()
  findChromium(CHROMIUM_PATH)
  const template = await createTemplateDatabase()
  addCleanup(template.drop)

  if (E2E_METRO_URL) return assertMetroIsRunning(E2E_METRO_URL)
  if (E2E_WEB_DIR) return assertExportExists(E2E_WEB_DIR)

  const outputDirectory = join(ROOT_DIRECTORY, `dev/app/.cache/web-${process.pid}`)
  addCleanup(() => rm(outputDirectory, { recursive: true, force: true }))
  console.log('Exporting the web app. This takes minutes while the Metro cache is empty.')
  await exportWebApp(outputDirectory)
  process.env.E2E_WEB_DIR = outputDirectory
}

async function assertMetroIsRunning(metroUrl: string): Promise<void> {
  const response = await fetch(`${metroUrl}/status`).catch(() => null)
  if (!response?.ok) {
    throw new SetupError(`Metro is not running at ${metroUrl}. Start it, or unset E2E_METRO_URL.`)
  }
}

function assertExportExists(directory: string): void {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new SetupError(
      `${directory} has no index.html. Export the web app there, or unset E2E_WEB_DIR.`,
    )
  }
}
