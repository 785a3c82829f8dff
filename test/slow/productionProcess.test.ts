import { randomUUID } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { startMailCatcher } from '@memory-companion/dev/mail/mailCatcher'
import { ROOT_DIRECTORY } from '@memory-companion/dev/startup/settings'
import { expect, vi } from 'vitest'
import { createPhotoFiles } from '../harness/createPhoto'
import { createEchoResponse } from '../loopback/startModelServer'
import { BUILD_DIRECTORY } from './support/buildProduction'
import type { Deployment } from './support/createDeployment'
import { POLL_OPTIONS, test } from './support/test'

const TEXT = 'Garage remote in blue drawer'
/** Captures a package's key in package-lock.json. */
const PACKAGE_IMPORT_PATTERN = /"\.\.\/\.\.\/([^"]*node_modules\/(?:@[^/]+\/)?[^/]+)\//g

async function saveMemory(deployment: Deployment, fields = {}) {
  const user = await deployment.signIn()
  const id = randomUUID()
  await user.pushMutation('memory.create', { id, createdAt: new Date(), text: TEXT, ...fields })
  return { user, id, pullMemory: async () => (await user.pullAll()).memories[0] }
}

async function readServerBundle() {
  const fileNames = (await readdir(BUILD_DIRECTORY)).filter((name) => name.endsWith('.js'))
  const chunks = await Promise.all(fileNames.map((name) => readFile(join(BUILD_DIRECTORY, name))))
  return chunks.join('\n')
}

test('the server bundle contains no development or test module', async () => {
  // esbuild precedes each module with a comment that holds its path.
  const matches = (await readServerBundle()).matchAll(/^\/\/ (\w+)\/\S+\.ts$/gm)

  const workspaces = new Set([...matches].map(([, workspace]) => workspace))
  expect(workspaces).toEqual(new Set(['production', 'adapters', 'server', 'recall', 'domain']))
})

test('the server bundle imports no development dependency', async () => {
  const { packages } = JSON.parse(await readFile(join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'))

  const matches = (await readServerBundle()).matchAll(PACKAGE_IMPORT_PATTERN)

  const packageKeys = [...matches].map(([, key = '']) => key)
  expect(packageKeys).toContain('node_modules/fastify')
  expect(packageKeys.filter((key) => packages[key].dev)).toEqual([])
})

test.for([
  [{ SMTP_URL: '' }, 'SMTP_URL is missing'],
  [{ MEDIA_DIR: 'cert.pem/media' }, 'MEDIA_DIR is not a writable directory'],
  [{ TLS_KEY_FILE: 'cert.pem' }, 'TLS_CERT_FILE and TLS_KEY_FILE are not a matching PEM pair'],
] as const)('%j stops start-up and is named', async ([overrides, message], { deployment }) => {
  await expect(deployment.startProcess(overrides)).rejects.toThrow(
    `code 1: Start-up failed: ${message}`,
  )
})

test('no mail is sent to an SMTP server without TLS', async ({ deployment, onTestFinished }) => {
  const plainMail = await startMailCatcher()
  onTestFinished(plainMail.close)
  await deployment.startProcess({ SMTP_URL: plainMail.smtpUrl })

  await expect(deployment.signIn()).rejects.toThrow('mail_unavailable')
})

test('an API and a worker that start together on an empty database organize a memory', async ({
  deployment,
}) => {
  const [, worker] = await Promise.all([
    deployment.startProcess({ PROCESS_ROLE: 'api', AI_MODEL: 'api-model' }),
    deployment.startProcess({ PROCESS_ROLE: 'worker', AI_MODEL: 'worker-model' }),
  ])

  const { pullMemory } = await saveMemory(deployment)

  await expect.poll(pullMemory, POLL_OPTIONS).toMatchObject({ aiState: 'done' })
  expect(deployment.model.requests).toMatchObject([{ body: { model: 'worker-model' } }])
  expect(worker.url).toBeUndefined()
})

test('the build reads the text of a photo and prints only JSON lines', async ({ deployment }) => {
  const server = await deployment.startProcess()
  const { user, id, pullMemory } = await saveMemory(deployment, { hasPhoto: true })
  const image = await readFile(new URL('../fixtures/routerLabel.jpg', import.meta.url))

  await user.uploadPhoto(id, await createPhotoFiles({ image }))

  await expect
    .poll(pullMemory, POLL_OPTIONS)
    .toMatchObject({ photoText: expect.stringContaining('maple-otter-4821') })
  expect(server.outputLines.filter((line) => !line.startsWith('{"level":'))).toEqual([])
})

test('SIGTERM lets a running job and a running request finish', async ({ deployment }) => {
  const { model } = deployment
  const server = await deployment.startProcess()
  model.setResponder(async (request) => {
    await vi.waitUntil(() => server.outputLines.join().includes('Process stopping'), POLL_OPTIONS)
    return createEchoResponse(request)
  })
  const { user, pullMemory } = await saveMemory(deployment)
  const response = user.request('POST', '/v1/ask', { text: 'Where is the garage remote?' })
  await vi.waitUntil(() => model.requests.length === 2, POLL_OPTIONS)

  expect(await server.stop('SIGTERM')).toBe(0)

  expect((await response).status).toBe(200)
  await deployment.startProcess({ PROCESS_ROLE: 'api' })
  expect(await pullMemory()).toMatchObject({ aiState: 'done' })
})

test('a crash is logged and reported without its message', async ({ deployment }) => {
  const crashScript = `process.on('SIGUSR2', () => Promise.reject(new RangeError('${TEXT}')))`
  const server = await deployment.startProcess({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(crashScript)}`,
  })

  expect(await server.stop('SIGUSR2')).toBe(1)

  expect(deployment.sentry.listEvents()).toMatchObject([
    { level: 'fatal', exception: { values: [{ type: 'RangeError' }] } },
  ])
  expect([...server.outputLines, ...deployment.sentry.envelopes].join()).not.toContain(TEXT)
})
