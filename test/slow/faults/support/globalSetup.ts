import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'
import { bundleServer } from '@memory-companion/production/build/bundleServer'
import type { TestProject } from 'vitest/node'

declare module 'vitest' {
  interface ProvidedContext {
    serverBuildDirectory: string
  }
}

/** Builds the production server with an empty web app, because the web export takes minutes. */
export default async function buildServer(project: TestProject) {
  const buildDirectory = join(ROOT_DIRECTORY, '.cache', `server-build-${process.pid}`)
  await bundleServer(buildDirectory)
  await mkdir(join(buildDirectory, 'web'), { recursive: true })
  await writeFile(join(buildDirectory, 'web/index.html'), '<head></head>')
  project.provide('serverBuildDirectory', buildDirectory)
  return () => rm(buildDirectory, { recursive: true })
}
