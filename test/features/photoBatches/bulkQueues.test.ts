import { RETRY_DELAYS_MS } from '@memory-companion/domain/limits'
import type { PhotoTextReader } from '@memory-companion/server/interfaces/photoTextReader'
import { startWorker } from '@memory-companion/server/jobs/startWorker'
import { sweepOrganizeJobs } from '@memory-companion/server/organize/organizeQueue'
import { sweepPhotoTextJobs } from '@memory-companion/server/photoText/photoTextQueue'
import { sql } from 'kysely'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { buildCreateMutations, pullMemory, pushBatch } from '../server/support/syncRequests'

const POLL_OPTIONS = { timeout: 30_000 }
const BACKLOG_SIZE = 5000
const BULK_NOTE = { text: 'Imported note', isBulk: true }
const BULK_PHOTO = { photo: {}, isBulk: true }

async function copyMemory({ services }: Harness, id: string, copyCount: number) {
  await services.pool.query(
    `INSERT INTO memories
     SELECT copy.* FROM memories original, generate_series(1, $2) number,
       jsonb_populate_record(original, jsonb_build_object(
         'id', gen_random_uuid(), 'created_at', original.created_at - number * interval '1 minute'
       )) copy
     WHERE original.id = $1`,
    [id, copyCount],
  )
}

/** Creates a user with `capture` and `copyCount` copies of its row. */
async function createBacklog(harness: Harness, capture: object, copyCount = BACKLOG_SIZE) {
  const user = await harness.createUser({ plan: 'paid' })
  const id = await user.saveMemory(capture)
  await copyMemory(harness, id, copyCount)
  return { user, id }
}

/** Makes every provider call for `BULK_NOTE` wait. Returns a function that ends the wait. */
function blockBulkNotes({ ai }: Harness) {
  const organize = ai.organize.bind(ai)
  let unblock = () => {}
  const unblocked = new Promise<void>((resolve) => (unblock = resolve))
  const spy = vi.spyOn(ai, 'organize').mockImplementation(async (image, context, signal) => {
    if (context.text === BULK_NOTE.text) await unblocked
    return organize(image, context, signal)
  })
  return {
    unblock,
    waitUntilBlocked: () => vi.waitUntil(() => spy.mock.calls.length, POLL_OPTIONS),
  }
}

test("stalled backlogs do not delay another user's note", async ({ harness, onTestFinished }) => {
  // One user more than the worker has slots for ordinary jobs.
  for (let index = 0; index < 5; index++) await createBacklog(harness, BULK_NOTE, 1000)
  const { unblock, waitUntilBlocked } = blockBulkNotes(harness)
  onTestFinished((await startWorker(harness.services)).stop)
  onTestFinished(unblock)
  await waitUntilBlocked()

  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Garage remote in blue drawer' })

  await expect.poll(() => pullMemory(user, id), POLL_OPTIONS).toMatchObject({ aiState: 'done' })
})

test('an edited bulk memory overtakes its backlog', async ({ harness, onTestFinished }) => {
  const { user, id } = await createBacklog(harness, BULK_NOTE, 10)
  const { unblock, waitUntilBlocked } = blockBulkNotes(harness)
  onTestFinished((await startWorker(harness.services)).stop)
  onTestFinished(unblock)
  await waitUntilBlocked()

  await user.pushMutation('memory.edit', { id, changes: { text: 'Passport in the desk' } })

  await expect.poll(() => pullMemory(user, id), POLL_OPTIONS).toMatchObject({ aiState: 'done' })
})

test('a single photo is read first, and backlogs alternate', async ({
  createHarness,
  onTestFinished,
}) => {
  const readLines = vi.fn<PhotoTextReader['readLines']>().mockResolvedValue([])
  const harness = await createHarness({ photoTextReader: { readLines } })
  // The reader's language argument identifies the user.
  await createBacklog(harness, BULK_PHOTO, 1000)
  await (await harness.createUser({ language: 'fr' })).saveMemory(BULK_PHOTO)
  await (await harness.createUser({ language: 'de' })).saveMemory({ photo: {} })

  onTestFinished((await startWorker(harness.services)).stop)

  const getFirstLanguages = () => readLines.mock.calls.slice(0, 4).map(([, language]) => language)
  await expect.poll(getFirstLanguages, POLL_OPTIONS).toEqual(['de', 'en', 'fr', 'en'])
})

test('a backlog is one job', async ({ harness }) => {
  const user = await harness.createUser()

  await pushBatch(user, buildCreateMutations(20, { isBulk: true }))

  const { rowCount } = await harness.services.pool.query('SELECT FROM graphile_worker.jobs')
  expect(rowCount).toBe(1)
})

test('the sweep restarts every backlog whose job is lost', async ({ harness }) => {
  const backlogs = [
    await createBacklog(harness, BULK_NOTE, 0),
    await createBacklog(harness, BULK_NOTE, 0),
    await createBacklog(harness, BULK_PHOTO, 0),
  ]
  await harness.services.pool.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  )

  await harness.runUntilIdle()

  for (const { user, id } of backlogs) {
    expect(await pullMemory(user, id)).toMatchObject({ aiState: 'done' })
  }
})

test('a bulk memory fails after the three retries', async ({ harness }) => {
  harness.ai.setFailing(true)
  const organize = vi.spyOn(harness.ai, 'organize')
  const { user, id } = await createBacklog(harness, BULK_NOTE, 0)

  const callCounts = []
  for (const delayMs of [0, ...RETRY_DELAYS_MS]) {
    await harness.advanceTime(delayMs)
    await harness.runUntilIdle()
    callCounts.push(organize.mock.calls.length)
  }

  expect(callCounts).toEqual([1, 2, 3, 4])
  expect(await pullMemory(user, id)).toMatchObject({ aiState: 'failed' })
})

test('the sweeps read a few blocks of a backlog of 10,000', async ({ harness }) => {
  const { db, clock, pool } = harness.services
  await createBacklog(harness, BULK_NOTE)
  await createBacklog(harness, BULK_PHOTO)
  // Finished ordinary memories make the planner overestimate the pending ordinary ones.
  const { id } = await createBacklog(harness, { text: 'Typed note' }, 0)
  // Updating the copies would leave dead rows, which VACUUM keeps while autovacuum has a snapshot.
  await pool.query(`UPDATE memories SET ai_state = 'done' WHERE id = $1`, [id])
  await copyMemory(harness, id, BACKLOG_SIZE)
  await pool.query('VACUUM ANALYZE memories')
  const blockCountQuery = sql<{ blockCount: number }>`
    SELECT sum(pg_stat_get_xact_blocks_fetched(oid))::integer AS block_count
    FROM pg_class WHERE relname LIKE 'memories%'`

  const blockCount = await db.transaction().execute(async (tx) => {
    const countBlocks = async () => Number((await blockCountQuery.execute(tx)).rows[0]?.blockCount)
    const countBefore = await countBlocks()
    await sweepOrganizeJobs({ db: tx, clock })
    await sweepPhotoTextJobs({ db: tx, clock })
    return (await countBlocks()) - countBefore
  })

  expect(blockCount).toBeGreaterThan(0)
  expect(blockCount).toBeLessThan(100)
})
