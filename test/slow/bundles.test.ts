import { execFile } from 'node:child_process'
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { EXPO_OFFLINE_ENVIRONMENT } from '@memory-companion/production/build/expoOfflineEnvironment'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

const EXPORT_TIMEOUT_MS = 15 * 60_000

const NATIVE_OPTIONS = [
  // Hermes publishes no bytecode compiler for Linux on Arm.
  '--no-bytecode',
  // A release build also leaves minification to Hermes.
  '--no-minify',
  // On two cores, Metro's default is one worker.
  '--max-workers=2',
]

let outputDirectory: string

async function exportApp(directoryName: string, options: string[]) {
  const outputOptions = ['--source-maps', '--output-dir', path.join(outputDirectory, directoryName)]
  await promisify(execFile)('npx', ['expo', 'export', ...options, ...outputOptions], {
    cwd: new URL('../../app', import.meta.url),
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, NODE_ENV: 'production' },
  })
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'memory-companion-bundles-'))
  // With the options of the production build, this export reuses its Metro cache.
  await exportApp('web', ['--platform=web'])
  await exportApp('native', ['--platform=ios', '--platform=android', ...NATIVE_OPTIONS])
}, EXPORT_TIMEOUT_MS)

afterAll(() => rm(outputDirectory, { recursive: true, force: true }))

/** Lists the modules of the chunks whose name starts with `chunkPrefix`, as `/app/main.tsx`. */
async function listModulePaths(platform: string, chunkPrefix = '') {
  const directoryName = platform === 'web' ? 'web' : 'native'
  const directory = path.join(outputDirectory, directoryName, '_expo/static/js', platform)
  const modulePaths: string[] = []
  for (const fileName of await readdir(directory)) {
    if (!fileName.startsWith(chunkPrefix) || !fileName.endsWith('.map')) continue
    const sourceMap = await readFile(path.join(directory, fileName), 'utf8')
    modulePaths.push(...(JSON.parse(sourceMap) as { sources: string[] }).sources)
  }
  return modulePaths
}

describe.each(['ios', 'android', 'web'])('the %s production bundle', (platform) => {
  test('contains the production entry point, the routes and the client', async () => {
    expect(await listModulePaths(platform)).toEqual(
      expect.arrayContaining([
        '/app/main.tsx',
        '/app/src/routes/_layout.tsx',
        '/client/src/createClient.ts',
      ]),
    )
  })

  test('contains no development, test or server module', async () => {
    const forbiddenPattern = /^\/(dev|test|app\/test|bench|server|adapters)\/|\.test\.tsx?$/

    const modulePaths = await listModulePaths(platform)

    expect(modulePaths.filter((modulePath) => forbiddenPattern.test(modulePath))).toEqual([])
  })
})

test('the web app loads the HEIC decoder only on demand', async () => {
  const decoderPath: unknown = expect.stringContaining('/heic-to/')

  expect(await listModulePaths('web', 'heic-to')).toContainEqual(decoderPath)
  expect(await listModulePaths('web', 'main')).not.toContainEqual(decoderPath)
})

test('the web app does not include Sentry in its first load', async () => {
  expect(await listModulePaths('web', 'main')).not.toContainEqual(
    expect.stringContaining('/@sentry'),
  )
})
