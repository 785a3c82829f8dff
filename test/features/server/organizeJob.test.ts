import type { AiProvider } from '@memory-companion/server/interfaces/aiProvider'
import { runDueJobs } from '@memory-companion/server/jobs/runDueJobs'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { sql } from 'kysely'
import pg from 'pg'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { createManualClock } from '../../harness/manualClock'
import { test } from '../../harness/test'
import { createJpeg, savePhotoMemory } from './support/mediaRequests'
import {
  buildCapture,
  buildCreateMutations,
  pullMemory,
  pullPage,
  pushBatch,
} from './support/syncRequests'

const POLL_OPTIONS = { timeout: 30_000 }
const LATE_REPLY = { summary: 'Late summary', tags: ['late'], kind: 'other' }

function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => {}
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}

/**
 * Starts a worker and resolves once it is blocked in the provider call. With the default clock its
 * timers never fire, so the database sees what a killed worker leaves: a locked job and a lease.
 */
async function startBlockedWorker(
  harness: Harness,
  clock = createManualClock(harness.clock.now()),
) {
  const call = createDeferred<AbortSignal>()
  const reply = createDeferred<unknown>()
  const organize = vi
    .fn<AiProvider['organize']>((...args) => harness.ai.organize(...args))
    .mockImplementationOnce((_image, _context, signal) => {
      call.resolve(signal)
      return reply.promise
    })
  const services = { ...harness.services, clock, ai: { ...harness.ai, organize } }
  // A second job slot could take a job that is added later.
  const completion = runDueJobs(services, { concurrency: 1 })
  return {
    signal: await call.promise,
    completion,
    async sendLateReply() {
      reply.resolve(LATE_REPLY)
      await completion
    },
  }
}

async function runJobsAfter(harness: Harness, delayMs: number) {
  await harness.advanceTime(delayMs)
  await harness.runUntilIdle()
}

async function exhaustRetries(harness: Harness) {
  for (const delayMs of [0, 30_000, 120_000, 600_000]) await runJobsAfter(harness, delayMs)
}

test('a failing provider is retried after 30 s, 2 min and 10 min, then the memory fails', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const organize = vi.spyOn(harness.ai, 'organize').mockRejectedValue(new Error('Unavailable'))
  const id = await user.saveMemory(buildCapture())
  await harness.runUntilIdle()

  for (const delayMs of [30_000, 120_000, 600_000]) {
    organize.mockClear()
    await runJobsAfter(harness, delayMs - 1)
    expect(organize).not.toHaveBeenCalled()
    expect((await pullMemory(user, id)).aiState).toBe('processing')
    await runJobsAfter(harness, 1)
    expect(organize).toHaveBeenCalledOnce()
  }

  expect((await pullMemory(user, id)).aiState).toBe('failed')
})

test('a manual retry of a failed memory re-enters processing and reaches done', async ({
  harness,
}) => {
  const user = await harness.createUser()
  harness.ai.setFailing(true)
  const id = await user.saveMemory(buildCapture())
  await exhaustRetries(harness)
  harness.ai.setFailing(false)

  await user.pushMutation('memory.retry', { id })
  expect((await pullMemory(user, id)).aiState).toBe('processing')

  await harness.runUntilIdle()
  expect((await pullMemory(user, id)).aiState).toBe('done')
})

test('an invalid reply counts as a failed attempt', async ({ harness }) => {
  const user = await harness.createUser()
  vi.spyOn(harness.ai, 'organize')
    .mockResolvedValueOnce('{"summary": "Truncat')
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ summary: ' ', tags: [] })
    .mockResolvedValueOnce({ summary: 'No tag list' })

  const id = await user.saveMemory(buildCapture())
  await exhaustRetries(harness)

  expect((await pullMemory(user, id)).aiState).toBe('failed')
})

test('a provider call is aborted after 20 s and retried', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const worker = await startBlockedWorker(harness, harness.clock)

  await harness.advanceTime(19_999)
  expect(worker.signal.aborted).toBe(false)
  await harness.advanceTime(1)
  expect(worker.signal.aborted).toBe(true)

  await worker.completion
  await runJobsAfter(harness, 30_000)
  expect((await pullMemory(user, id)).aiState).toBe('done')
})

test('memories that are processing with no job reach done', async ({ harness }) => {
  const user = await harness.createUser()
  await pushBatch(user, buildCreateMutations(3))
  await sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs;
    update memories set ai_state = 'processing'`.execute(harness.services.db)

  await harness.runUntilIdle()

  const { memories } = await pullPage(user)
  expect(memories.map((memory) => memory.aiState)).toEqual(['done', 'done', 'done'])
})

test('a memory whose worker died stays searchable and is organized when the lease expires', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Tent pegs in the loft' })
  const deadWorker = await startBlockedWorker(harness)

  await runJobsAfter(harness, 44_999)
  const { body } = await user.request('POST', '/v1/search', { query: 'pegs' })
  await runJobsAfter(harness, 1)
  const memory = await pullMemory(user, id)
  await deadWorker.sendLateReply()

  expect(body).toMatchObject({ memories: [{ id, aiState: 'processing' }] })
  expect(memory.aiState).toBe('done')
})

test('a memory whose worker dies in every attempt reaches failed', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const deadWorkers = []
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
    deadWorkers.push(await startBlockedWorker(harness))
    await harness.advanceTime(45_000)
  }

  await harness.runUntilIdle()
  for (const worker of deadWorkers) await worker.sendLateReply()

  expect((await pullMemory(user, id)).aiState).toBe('failed')
})

test('a slow attempt renews its lease', async ({ harness }) => {
  const user = await harness.createUser()
  await savePhotoMemory(user)
  const photo = createDeferred<Uint8Array>()
  // The first read is that of the photo text job.
  const readFile = vi
    .spyOn(harness.services.media, 'readFile')
    .mockResolvedValueOnce(await createJpeg())
    .mockReturnValue(photo.promise)
  const completion = runDueJobs(harness.services)
  await vi.waitFor(() => expect(readFile).toHaveBeenCalledTimes(2), POLL_OPTIONS)

  await harness.advanceTime(15_000)

  const organizeDueAt = new Date(harness.clock.now().getTime() + 45_000).toISOString()
  const leaseQuery = harness.services.db.selectFrom('memories').select('organizeDueAt')
  await expect.poll(() => leaseQuery.execute(), POLL_OPTIONS).toEqual([{ organizeDueAt }])
  photo.resolve(await createJpeg())
  await completion
})

test('a running worker resumes the job of a dead worker within 90 s', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const deadWorker = await startBlockedWorker(harness)
  await harness.advanceTime(60_000)
  const worker = await startWorker(harness.services)

  await harness.advanceTime(30_000)

  await expect.poll(() => pullMemory(user, id), POLL_OPTIONS).toMatchObject({ aiState: 'done' })
  await worker.stop()
  await deadWorker.sendLateReply()
})

test('the result for text that was edited during the call is discarded', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const worker = await startBlockedWorker(harness)
  vi.spyOn(harness.ai, 'organize').mockResolvedValue({ summary: 'New summary', tags: [] })

  await user.pushMutation('memory.edit', { id, changes: { text: 'Remote in the car' } })
  await harness.runUntilIdle()
  await worker.sendLateReply()

  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done', aiSummary: 'New summary' })
})

test('tags and a kind set during the call are merged with the result', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const worker = await startBlockedWorker(harness)

  await user.pushMutation('memory.edit', { id, changes: { kind: 'product' }, addTags: ['spare'] })
  await worker.sendLateReply()

  expect(await pullMemory(user, id)).toMatchObject({ kind: 'product', tags: ['spare', 'late'] })
})

test('a memory deleted during the call gets no result, and is organized once restored', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const worker = await startBlockedWorker(harness)

  await user.pushMutation('memory.delete', { id })
  await worker.sendLateReply()
  expect((await pullMemory(user, id)).aiSummary).toBeNull()

  await user.pushMutation('memory.restore', { id })
  await harness.runUntilIdle()
  expect((await pullMemory(user, id)).aiState).toBe('done')
})

test("a provider's error message is not logged", async ({ harness }) => {
  const user = await harness.createUser()
  vi.spyOn(harness.ai, 'organize').mockRejectedValue(new Error('Invalid input:\n  at the padlock'))

  await user.saveMemory({ text: 'at the padlock' })
  await harness.runUntilIdle()

  expect(JSON.stringify(harness.logLines)).toContain('Organize attempt failed')
  expect(JSON.stringify(harness.logLines)).not.toContain('padlock')
})

test('a job with no attempt left is deleted from the queue', async ({ harness }) => {
  const { db } = harness.services
  await sql`select graphile_worker.add_job('organize', '{}', max_attempts => 1)`.execute(db)
  await runDueJobs(harness.services)
  expect(harness.takeErrors()).toHaveLength(1)

  await runDueJobs(harness.services)

  expect((await sql`select id from graphile_worker.jobs`.execute(db)).rows).toEqual([])
})

test("an idle worker holds no connection of the application's pool", async ({
  harness,
  onTestFinished,
}) => {
  const { pool } = harness.services

  onTestFinished((await startWorker(harness.services)).stop)

  expect(pool.totalCount - pool.idleCount).toBe(0)
})

test('a worker recovers from a database outage during a job', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const connect = vi.spyOn(pg.Pool.prototype, 'connect')
  vi.spyOn(harness.ai, 'organize').mockImplementationOnce(() => {
    connect.mockRejectedValue(new Error('Connection terminated unexpectedly'))
    return Promise.resolve(LATE_REPLY)
  })
  const worker = await startWorker(harness.services)
  await expect.poll(() => harness.logLines.join(), POLL_OPTIONS).toContain('Job runner exited')

  connect.mockRestore()

  await vi.waitFor(async () => {
    await harness.advanceTime(5000)
    expect((await pullMemory(user, id)).aiState).toBe('done')
  }, POLL_OPTIONS)
  await worker.stop()
  harness.takeErrors()
})
