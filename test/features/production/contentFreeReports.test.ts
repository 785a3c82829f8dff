import { randomUUID } from 'node:crypto'
import { PURGE_DELAY_MS, RETRY_DELAYS_MS } from '@memory-companion/domain/limits'
import { runDueJobs } from '@memory-companion/server/jobs/runDueJobs'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { expect, vi } from 'vitest'
import { test } from '../../harness/test'
import { listRoutes } from '../server/support/openApiRequests'
import {
  buildMarkedMutations,
  createMarkedUser,
  EMAIL,
  expectReportsWithoutContent,
  MARKER,
  reportLog,
} from './markerScenario'

/** Has the marker in its message, in a line that resembles a stack frame, a property and a cause. */
function createMarkedError() {
  const error = new Error(`${MARKER}\n    at ${MARKER} (${MARKER}.js:1:1)`, { cause: MARKER })
  return Object.assign(error, { detail: MARKER })
}

test.for([
  ['an error', () => Promise.reject(createMarkedError())],
  ['an invalid reply', () => Promise.resolve({ [MARKER]: MARKER, tags: MARKER })],
] as const)(
  '%s of the AI provider is reported without content',
  async ([, respond], { harness }) => {
    const user = await createMarkedUser(harness)
    vi.spyOn(harness.ai, 'organize').mockImplementation(respond)
    vi.spyOn(harness.ai, 'ask').mockImplementation(respond)

    await harness.runUntilIdle()
    await user.askQuestion()

    await expectReportsWithoutContent(harness, ['Organize attempt failed', 'AiProvider.ask failed'])
  },
)

test('an error of the photo text reader is reported without content', async ({ harness }) => {
  await createMarkedUser(harness)
  vi.spyOn(harness.services.photoTextReader, 'readLines').mockRejectedValue(createMarkedError())

  await harness.runUntilIdle()

  await expectReportsWithoutContent(harness, ['Reading photo text failed'])
})

test('an error of the mailer is reported without content', async ({ harness }) => {
  vi.spyOn(harness.services.mailer, 'sendMail').mockRejectedValue(createMarkedError())

  await expect(harness.signIn(EMAIL)).rejects.toThrow('mail_unavailable')

  await expectReportsWithoutContent(harness, ['Request failed'])
})

test('errors of the media store are reported without content', async ({ harness }) => {
  const user = await createMarkedUser(harness)
  for (const method of ['writeFile', 'readFile', 'deleteDirectory'] as const) {
    vi.spyOn(harness.services.media, method).mockRejectedValue(createMarkedError())
  }

  await expect(user.saveMemory({ photo: {} })).rejects.toThrow('500')
  const { body } = await user.request('POST', '/v1/media/download-links', {
    memoryIds: [user.photoId],
  })
  await fetch(body.links[0].full)
  await harness.runUntilIdle()
  await user.pushMutation('memory.delete', { id: user.photoId })
  await harness.advanceTime(PURGE_DELAY_MS)
  await runDueJobs(harness.services)

  await expectReportsWithoutContent(harness, ['Request failed', 'Job failed', 'Purge failed'])
})

test('an error of the push service is reported without content', async ({ harness }) => {
  const user = await createMarkedUser(harness)
  await user.registerDevice()
  vi.spyOn(harness.push, 'sendMessages').mockRejectedValue(createMarkedError())

  await harness.advanceTime(60_000)
  await harness.runUntilIdle()

  await expectReportsWithoutContent(harness, ['Push request failed'])
})

test.for([
  ['raise_exception', 'Request failed'],
  ['check_violation', 'PostgreSQL rejected a mutation'],
] as const)(
  'a PostgreSQL %s that quotes the row is reported without content',
  async ([condition, expectedMessage], { harness }) => {
    const user = await createMarkedUser(harness)
    const { pool } = harness.services
    await pool.query(`create function reject_row() returns trigger language plpgsql as $$
    begin raise ${condition} using message = new::text, detail = new::text; end $$`)
    for (const table of ['memories', 'collections', 'reminders', 'questions']) {
      await pool.query(`create trigger reject_row before insert or update on ${table}
      for each row execute function reject_row()`)
    }

    for (const mutation of buildMarkedMutations(harness)) {
      await user.request('POST', '/v1/sync/push', {
        mutations: [{ id: randomUUID(), ...mutation }],
      })
    }
    await user.askQuestion()
    const worker = await startWorker(harness.services)
    await vi.waitUntil(() => harness.logLines.join().includes('Job failed'), { timeout: 30_000 })
    await worker.stop()

    await expectReportsWithoutContent(harness, [expectedMessage, 'Job failed'])
  },
)

test('malformed requests to every route are logged without content', async ({ harness }) => {
  const { accessToken } = await harness.signIn(EMAIL)
  const routes = [...(await listRoutes(harness)), { method: 'GET', path: '/{unknown}' }]

  for (const { method, path } of routes) {
    for (const body of [MARKER, JSON.stringify({ [MARKER]: MARKER })]) {
      await fetch(`${harness.url}${path.replace(/{\w+}/g, MARKER)}?cursor=${MARKER}`, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          'content-type': 'application/json',
          'user-agent': MARKER,
        },
        body: ['GET', 'DELETE'].includes(method) ? undefined : body,
      })
    }
  }

  expect(harness.logLines.length).toBeGreaterThan(routes.length)
  await expectReportsWithoutContent(harness, [])
})

test('a database outage during a search is reported without content', async ({ harness }) => {
  const user = await createMarkedUser(harness)
  vi.spyOn(harness.services.pool, 'connect').mockRejectedValue(createMarkedError())

  await user.request('POST', '/v1/search', { query: MARKER })

  await expectReportsWithoutContent(harness, ['Request failed'])
})

test('each failed organize attempt is tagged with its aiState transition', async ({ harness }) => {
  harness.ai.setFailing(true)
  const user = await harness.createUser()
  await user.saveMemory({ text: MARKER })

  for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
    await harness.advanceTime(delayMs)
    await harness.runUntilIdle()
  }

  const sentry = await reportLog(harness)
  expect(sentry.listEvents().map(({ tags }) => tags.aiStateTransition)).toEqual([
    'processing->processing',
    'processing->processing',
    'processing->processing',
    'processing->failed',
  ])
})
