import { randomUUID } from 'node:crypto'
import type { ApiSession } from '@memory-companion/dev/api/apiSession'
import { getSuccessBody, sendApiRequest } from '@memory-companion/dev/api/sendApiRequest'
import { createCleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest'
import { createPhotoFiles } from '../../harness/createPhoto'
import { startExpoServer } from '../../loopback/startExpoServer'
import { createEchoResponse } from '../../loopback/startModelServer'
import { createDeployment } from '../support/createDeployment'
import { getS3Settings } from './support/getS3Settings'
import {
  buildCreateMutation,
  listAiStates,
  listIntactPhotoIds,
  listMemoryIds,
  saveMemory,
} from './support/memoryRequests'
import { saveDuringLongPoll } from './support/saveDuringLongPoll'
import { startCluster, type Cluster } from './support/startCluster'
import { POLL_OPTIONS } from './support/test'

const MAX_MEMORY_COUNT = 25
const MAX_QUESTION_COUNT = 5
const BACKLOG_SIZE = 2000
const BACKLOG_TEXT = 'Backlog'

const { addCleanup, runCleanups } = createCleanupStack()
const pushedReminderIds: string[] = []
let cluster: Cluster

beforeAll(async () => {
  const s3Settings = getS3Settings()
  const expo = await startExpoServer(({ body: messages }) => {
    pushedReminderIds.push(...messages.map(({ data }: any) => data.reminderId))
    return { body: { data: messages.map(() => ({ status: 'ok', id: randomUUID() })) } }
  })
  addCleanup(expo.close)
  const deployment = await createDeployment(inject('serverBuildDirectory'))
  addCleanup(deployment.close)
  cluster = await startCluster(deployment, {
    ...s3Settings,
    FREE_MAX_MEMORIES: String(MAX_MEMORY_COUNT),
    FREE_MAX_QUESTIONS_PER_DAY: String(MAX_QUESTION_COUNT),
    PUSH_PROVIDER: 'expo',
    EXPO_PUSH_ORIGIN: expo.origin,
  })
})
afterAll(runCleanups)

/** Sends `requestCount` concurrent requests through each session. */
function sendConcurrently<Result>(
  sessions: readonly ApiSession[],
  requestCount: number,
  sendRequest: (session: ApiSession) => Promise<Result>,
) {
  const batches = Array.from({ length: requestCount }, () => sessions.map(sendRequest))
  return Promise.all(batches.flat())
}

function buildOverdueReminder() {
  const [createdAt, dueAt] = [new Date(Date.now() - 60_000), new Date(Date.now() - 1000)]
  return { type: 'reminder.create', args: { id: randomUUID(), title: 'Vet', createdAt, dueAt } }
}

test('the memory limit holds for concurrent saves through both APIs', async () => {
  const sessions = await cluster.createUser()

  await sendConcurrently(sessions, 20, (session) => session.pushMutations([buildCreateMutation()]))

  expect(await listMemoryIds(sessions[0])).toHaveLength(MAX_MEMORY_COUNT)
})

test('the question limit holds for concurrent questions through both APIs', async () => {
  const sessions = await cluster.createUser()
  await saveMemory(sessions[0])

  const responses = await sendConcurrently(sessions, MAX_QUESTION_COUNT, (session) =>
    session.request('POST', '/v1/ask', { text: 'Where is the garage remote?' }),
  )

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(MAX_QUESTION_COUNT)
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(MAX_QUESTION_COUNT)
})

test('a rate limit that is exceeded at one API applies at the other', async () => {
  const [firstUrl, secondUrl] = cluster.apiUrls
  const request = { method: 'POST', path: '/v1/auth/refresh', body: { refreshToken: 'expired' } }

  async function getStatusAfterLimit() {
    for (let index = 0; index < DEFAULT_RATE_LIMITS.tokenRequestsPerIp.maxRequests; index++) {
      if ((await sendApiRequest(firstUrl, request)).status === 429) break
    }
    return (await sendApiRequest(secondUrl, request)).status
  }

  // Another attempt is needed if the limit's window ends during the first.
  await expect.poll(getStatusAfterLimit, POLL_OPTIONS).toBe(429)
})

test('a save through one API ends a long poll at the other', async () => {
  const [writer, reader] = await cluster.createUser()
  // This opens the reader's LISTEN connection, which would otherwise delay its initial read.
  await saveDuringLongPoll(writer, reader)

  const { savedId, receivedIds } = await saveDuringLongPoll(writer, reader)

  expect(receivedIds).toContain(savedId)
})

test('a photo uploaded through one API reaches a worker and the other API', async () => {
  const [uploader, downloader] = await cluster.createUser()
  const id = await saveMemory(uploader, { hasPhoto: true })

  await uploader.uploadPhoto(id, await createPhotoFiles())

  expect(await listIntactPhotoIds(downloader)).toEqual([id])
  await expect.poll(() => listAiStates(downloader), POLL_OPTIONS).toEqual(['done'])
})

test('the workers push each reminder once, except one that the device alerts locally', async () => {
  const [firstSession, secondSession] = await cluster.createUser()
  const localReminder = buildOverdueReminder()
  const reminders = Array.from({ length: 99 }, buildOverdueReminder)
  const localAlerts = [{ reminderId: localReminder.args.id, dueAt: localReminder.args.dueAt }]
  const device = { token: 'ExponentPushToken[phone]', platform: 'ios', localAlerts }
  getSuccessBody(await firstSession.request('POST', '/v1/sync/push', { mutations: [], device }))

  await secondSession.pushMutations([localReminder, ...reminders])

  await vi.waitUntil(() => pushedReminderIds.length >= reminders.length, POLL_OPTIONS)
  // A graceful stop waits for any duplicate that a worker is still sending.
  await cluster.restartWorkers()
  expect(pushedReminderIds.sort()).toEqual(reminders.map(({ args }) => args.id).sort())
})

test.for([{ isBulk: true }, { isBulk: false }])(
  `a backlog of ${BACKLOG_SIZE} memories with %j does not delay another user's note`,
  async ({ isBulk }) => {
    cluster.model.setResponder((request) =>
      request.data.memory?.text === BACKLOG_TEXT
        ? new Promise(() => {})
        : createEchoResponse(request),
    )
    const [importer] = await cluster.createUser({ plan: 'paid' })
    const [, otherUser] = await cluster.createUser()
    const results = await importer.pushMutations(
      Array.from({ length: BACKLOG_SIZE }, () =>
        buildCreateMutation({ text: BACKLOG_TEXT, isBulk }),
      ),
    )
    expect(results.filter(({ error }) => error)).toEqual([])

    await saveMemory(otherUser)

    const startTime = performance.now()
    await expect.poll(() => listAiStates(otherUser), POLL_OPTIONS).toEqual(['done'])
    console.log(`The note was organized within ${Math.ceil(performance.now() - startTime)} ms`)
  },
)
