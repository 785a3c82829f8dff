import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { sendApiRequest } from '@memory-companion/dev/api/sendApiRequest'
import { getDatabaseName, replaceDatabaseName } from '@memory-companion/dev/database/databaseUrl'
import { ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'
import { expect, onTestFinished } from 'vitest'
import { test } from '../../harness/test'

/** Runs what `npm run dev:api` runs. */
async function spawnEntryPoint(settings: Record<string, string>) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
  onTestFinished(() => rm(dataDirectory, { recursive: true }))
  const defaults = {
    PORT: '0',
    DEV_CONSOLE_PORT: '0',
    PUBLIC_URL: '',
    MEDIA_DIR: '',
    DATA_DIR: dataDirectory,
  }
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/src/main.ts', '--api-only'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_NO_WARNINGS: '1', ...defaults, ...settings },
  })
  onTestFinished(() => void child.kill('SIGKILL'))
  const exited = Promise.all([text(child.stderr), once(child, 'exit')])

  return {
    interrupt: () => child.kill('SIGINT'),
    waitForExit: () => exited.then(([stderr]) => ({ exitCode: child.exitCode, stderr })),
    async readAddresses() {
      const urls: string[] = []
      for await (const line of createInterface(child.stdout)) {
        urls.push(...(line.match(/http:\S+/) ?? []))
        const [apiUrl, consoleUrl] = urls
        if (apiUrl && consoleUrl) return { apiUrl, consoleUrl }
      }
      throw new Error(`The process exited before printing its addresses: ${(await exited)[0]}`)
    },
  }
}

test('the first start creates the database and can send sign-in mail', async ({ harness }) => {
  const missingName = `${getDatabaseName(harness.databaseUrl)}_new`
  const entryPoint = await spawnEntryPoint({
    DATABASE_URL: replaceDatabaseName(harness.databaseUrl, missingName),
  })
  const { apiUrl, consoleUrl } = await entryPoint.readAddresses()

  const body = { email: 'ilse@example.com' }
  await sendApiRequest(apiUrl, { method: 'POST', path: '/v1/auth/email/start', body })

  const response = await fetch(`${consoleUrl}/mail.json`)
  expect(await response.json()).toMatchObject([
    { to: body.email, text: expect.stringContaining(apiUrl) },
  ])
})

test('Ctrl-C stops the process cleanly', async ({ harness }) => {
  const entryPoint = await spawnEntryPoint({ DATABASE_URL: harness.databaseUrl })
  await entryPoint.readAddresses()

  entryPoint.interrupt()

  expect(await entryPoint.waitForExit()).toEqual({ exitCode: 0, stderr: '' })
})

test.for(['PORT', 'DEV_CONSOLE_PORT'])(
  'a busy %s is reported in one line',
  async (settingName, { harness }) => {
    const { port } = new URL(harness.url)

    const entryPoint = await spawnEntryPoint({
      DATABASE_URL: harness.databaseUrl,
      [settingName]: port,
    })

    expect(await entryPoint.waitForExit()).toEqual({
      exitCode: 1,
      stderr: `Port ${port} is already in use. Set ${settingName} to a free port.\n`,
    })
  },
)
