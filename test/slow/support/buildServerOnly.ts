import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { bundleServer } from '@memory-companion/production/build/bundleServer'

/** Builds the production server with an empty web app, because the web export takes minutes. */
export async function buildServerOnly(outputDirectory: string): Promise<void> {
  await bundleServer(outputDirectory)
  // The server does not start without an index page.
  await mkdir(join(outputDirectory, 'web'), { recursive: true })
  await writeFile(join(outputDirectory, 'web/index.html'), '<head></head>')
}
