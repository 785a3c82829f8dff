import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'
import type { TestProject } from 'vitest/node'
import { buildServerOnly } from '../../support/buildServerOnly'

declare module 'vitest' {
  interface ProvidedContext {
    serverBuildDirectory: string
  }
}

export default async function buildServer(project: TestProject) {
  const buildDirectory = join(ROOT_DIRECTORY, '.cache', `server-build-${process.pid}`)
  await buildServerOnly(buildDirectory)
  project.provide('serverBuildDirectory', buildDirectory)
  return () => rm(buildDirectory, { recursive: true })
}
