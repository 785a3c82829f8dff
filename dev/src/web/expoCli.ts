import { spawn, type ChildProcessByStdio } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import type { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { stripVTControlCharacters } from 'node:util'
import { addPwaFiles } from '@memory-companion/production/build/addPwaFiles'
import { EXPO_OFFLINE_ENVIRONMENT } from '@memory-companion/production/build/expoOfflineEnvironment'
import { ROOT_DIRECTORY } from '../startup/settings'
import { SetupError } from '../startup/setupError'
import { minifyScripts } from './minifyScripts'

const PROJECT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/app')
const READY_LINE_PATTERN = /^Waiting on (http\S+)/
const STOP_TIMEOUT_MS = 5000

interface Metro {
  /** Resolves to Metro's URL. Rejects if Expo exits first. */
  ready: Promise<string>
  exited: Promise<unknown>
  stop(): Promise<void>
}

/** Runs `expo start` for `dev/app`, on the first free port from 8081. Phones call `apiUrl`. */
export function startMetro({
  apiUrl,
  isLoopbackOnly,
}: {
  apiUrl: string
  isLoopbackOnly: boolean
}): Metro {
  const expo = spawnExpo(['start', '--port', '0', '--host', isLoopbackOnly ? 'localhost' : 'lan'], {
    EXPO_PUBLIC_API_URL: apiUrl,
    // app/tsconfig.json covers dev/app. Expo would generate a second one.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  })
  expo.stderr.pipe(process.stderr)
  const exited = once(expo, 'exit')
  process.once('exit', () => expo.kill())

  const ready = new Promise<string>((resolve, reject) => {
    createInterface(expo.stdout).on('line', (line) => {
      const metroUrl = READY_LINE_PATTERN.exec(stripVTControlCharacters(line))?.[1]
      // Metro's URL is not printed: a page opened there has no API on its origin.
      if (metroUrl) resolve(metroUrl)
      else if (line.trim()) console.log(`[expo] ${line}`)
    })
    expo.once('exit', () =>
      reject(new SetupError('Expo exited during start-up. See its output above.')),
    )
  })

  return {
    ready,
    exited,
    async stop() {
      expo.kill()
      const killTimer = setTimeout(() => expo.kill('SIGKILL'), STOP_TIMEOUT_MS)
      await exited
      clearTimeout(killTimer)
    },
  }
}

/** Writes the web build of `dev/app` to `outputDirectory`. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  // Metro's minifier takes 40% of an export with an empty cache. esbuild takes a second or two.
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory]
  const expo = spawnExpo(['export', ...options])
  const [stdout, stderr] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, 'exit'),
  ])
  if (expo.exitCode !== 0) {
    throw new Error(`expo export exited with code ${expo.exitCode}:\n${stdout}${stderr}`)
  }
  await minifyScripts(outputDirectory)
  await addPwaFiles(outputDirectory)
}

function spawnExpo(
  args: string[],
  environment: Record<string, string> = {},
): ChildProcessByStdio<null, Readable, Readable> {
  const cliPath = createRequire(join(PROJECT_DIRECTORY, 'package.json')).resolve('expo/bin/cli')
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_OFFLINE_ENVIRONMENT, ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
}
