import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import type { Environment } from '@memory-companion/production/settings/parseSettingGroups'
import manifest from '../../../package.json' with { type: 'json' }

/** The process runs with the Node flags of `npm start`. */
const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'))

// The fault tests start about 15 processes at once, possibly on a busy machine.
const STARTUP_TIMEOUT_MS = 240_000

export interface ServerProcess {
  pid: number
  /** The origin that the process listens on. Undefined for a worker. */
  url: string | undefined
  /** Every line of stdout and stderr so far. */
  outputLines: string[]
  /** Sends `signal` (default SIGTERM) and resolves to the exit code, or null after a kill. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Runs the production build with only `environment`. Rejects with its output if start-up fails. */
export function startServerProcess(
  buildDirectory: string,
  workingDirectory: string,
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS, join(buildDirectory, 'main.js')], {
    cwd: workingDirectory,
    env: environment,
  })
  const closed = once(child, 'close')
  const startupTimer = setTimeout(() => child.kill('SIGKILL'), STARTUP_TIMEOUT_MS).unref()
  const outputLines: string[] = []
  const stdout = createInterface(child.stdout).on('line', (line) => outputLines.push(line))
  createInterface(child.stderr).on('line', (line) => outputLines.push(line))

  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    await closed
    return child.exitCode
  }

  return new Promise((resolve, reject) => {
    stdout.on('line', (line) => {
      if (!line.includes('"msg":"Process started"')) return
      clearTimeout(startupTimer)
      const { pid, url } = JSON.parse(line)
      resolve({ pid, url, outputLines, stop: stopProcess })
    })
    closed.then(() => {
      reject(new Error(`The server exited with code ${child.exitCode}: ${outputLines.join('\n')}`))
    }, reject)
  })
}
