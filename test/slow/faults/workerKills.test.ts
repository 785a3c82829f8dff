import { readFile } from 'node:fs/promises'
import pg from 'pg'
import { vi } from 'vitest'
import { createPhotoFiles } from '../../harness/createPhoto'
import { createEchoResponse } from '../../loopback/startModelServer'
import { listAiStates, listMemoryIds, saveMemory } from './support/memoryRequests'
import { test as baseTest, POLL_OPTIONS } from './support/test'

const MODEL_CALL_KILL_COUNT = 13
const MAX_RECOVERY_DELAY_SECONDS = 90
const KILLED_WORKER_SETTINGS = { PROCESS_ROLE: 'worker', AI_MODEL: 'killed-worker' }

const test = baseTest.extend<{ pool: pg.Pool }>({
  pool: async ({ deployment }, use) => {
    const pool = new pg.Pool({ connectionString: deployment.environment.DATABASE_URL, max: 1 })
    await use(pool)
    await pool.end()
  },
})

async function measureSecondsUntil(condition: () => boolean | Promise<boolean>) {
  const startTime = performance.now()
  await vi.waitUntil(condition, POLL_OPTIONS)
  return Math.ceil((performance.now() - startTime) / 1000)
}

test.concurrent(
  `${MODEL_CALL_KILL_COUNT} kills of a worker during a model call lose no job`,
  async ({ deployment, pool, expect }) => {
    // A later kill can end the second attempt before its model call, so the database is queried.
    async function hasRetryStarted(text: string) {
      const query = 'SELECT FROM memories WHERE text = $1 AND organize_attempt_count > 1'
      return (await pool.query(query, [text])).rows.length > 0
    }
    const { model } = deployment
    const countCalls = (text: string) =>
      model.requests.filter(({ data }) => data.memory.text === text).length
    const unansweredTexts: string[] = []
    model.setResponder((request) => {
      const { text } = request.data.memory
      const isKilledWorker = request.body.model === KILLED_WORKER_SETTINGS.AI_MODEL
      if (!isKilledWorker || countCalls(text) > 1) return createEchoResponse(request)
      unansweredTexts.push(text)
      return new Promise(() => {})
    })
    await deployment.startProcess({ FREE_MAX_MEMORIES: 'unlimited' })
    const rounds = []

    for (let index = 0; index < MODEL_CALL_KILL_COUNT; index++) {
      const worker = await deployment.startProcess(KILLED_WORKER_SETTINGS)
      const user = await deployment.signIn(`user${index}@example.com`)
      const savedIds: string[] = []
      // The surviving worker takes some of these jobs.
      await vi.waitUntil(async () => {
        const text = `Note ${savedIds.length} of user ${index}`
        savedIds.push(await saveMemory(user, { text, isBulk: index % 2 === 1 }))
        return unansweredTexts.length > 0
      }, POLL_OPTIONS)

      await worker.stop('SIGKILL')
      const delays = unansweredTexts
        .splice(0)
        .map((text) => measureSecondsUntil(() => hasRetryStarted(text)))
      rounds.push({ user, savedIds, delays })
    }

    const delays = await Promise.all(rounds.flatMap((round) => round.delays))
    const worstDelay = Math.max(...delays)
    console.log(`${delays.length} interrupted model calls ran again. Worst delay: ${worstDelay} s`)
    expect(worstDelay).toBeLessThanOrEqual(MAX_RECOVERY_DELAY_SECONDS)
    for (const { user, savedIds } of rounds) {
      expect(await listMemoryIds(user)).toEqual(savedIds.sort())
      await expect.poll(() => listAiStates(user), POLL_OPTIONS).toEqual(['done'])
    }
  },
)

test.concurrent(
  'a kill of the only worker while it reads a photo loses no job',
  async ({ deployment, pool, expect }) => {
    async function hasAttemptStarted(attemptNumber: number) {
      const query = 'SELECT FROM memories WHERE photo_text_attempt_count = $1'
      return (await pool.query(query, [attemptNumber])).rows.length > 0
    }
    await deployment.startProcess({ PROCESS_ROLE: 'api' })
    const user = await deployment.signIn()
    const image = await readFile(new URL('../../fixtures/routerLabel.jpg', import.meta.url))
    const files = await createPhotoFiles({ image })
    const worker = await deployment.startProcess(KILLED_WORKER_SETTINGS)
    await user.uploadPhoto(await saveMemory(user, { hasPhoto: true }), files)
    // The first read also loads the OCR engine, which takes many times this interval.
    await vi.waitUntil(() => hasAttemptStarted(1), { ...POLL_OPTIONS, interval: 10 })

    await worker.stop('SIGKILL')

    const [delay] = await Promise.all([
      measureSecondsUntil(() => hasAttemptStarted(2)),
      deployment.startProcess({ PROCESS_ROLE: 'worker' }),
    ])
    console.log(`The interrupted photo job ran again after ${delay} s`)
    expect(delay).toBeLessThanOrEqual(MAX_RECOVERY_DELAY_SECONDS)
    await expect
      .poll(async () => (await user.pullAll()).memories, POLL_OPTIONS)
      .toMatchObject([{ aiState: 'done', photoText: expect.stringContaining('maple-otter-4821') }])
  },
)
