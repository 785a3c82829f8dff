import { createServer } from '@memory-companion/server/createServer'
import { sql } from 'kysely'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { buildCapture, pullPage, saveCollection } from './support/syncRequests'

const INVALID_CURSOR = { status: 400, body: { code: 'invalid_cursor' } }

/** Resolves to the backend PID of the `LISTEN` connection, which the first long poll opens. */
function waitForListener({ services }: Harness) {
  const query = sql<{ pid: number }>`
    select pid from pg_stat_activity
    where datname = current_database() and state = 'idle' and query = 'listen user_changed'`
  return vi.waitUntil(async () => (await query.execute(services.db)).rows[0]?.pid, {
    timeout: 30_000,
  })
}

test('a pull returns only the rows that changed after the cursor', async ({ harness }) => {
  const user = await harness.createUser()
  await user.saveMemory(buildCapture())
  const { cursor } = await pullPage(user)
  const id = await user.saveMemory(buildCapture())

  const page = await pullPage(user, cursor)

  expect(page).toMatchObject({ memories: [{ id }], more: false })
  expect(await pullPage(user, page.cursor)).toMatchObject({ memories: [], cursor: page.cursor })
})

test('paging delivers each row once when one version spans pages and tables', async ({
  harness,
}) => {
  const user = await harness.createUser({ plan: 'paid', memoryCount: 600 })
  const collectionId = await saveCollection(user)
  await harness.services.db.updateTable('memories').set({ collectionId }).execute()
  await user.pushMutation('collection.delete', { id: collectionId })

  const firstPage = await pullPage(user)
  const secondPage = await pullPage(user, firstPage.cursor)

  const memoryIds = [...firstPage.memories, ...secondPage.memories].map((memory) => memory.id)
  expect(firstPage).toMatchObject({ more: true, collections: [{ id: collectionId }] })
  expect(secondPage).toMatchObject({ more: false, collections: [] })
  expect(memoryIds).toHaveLength(600)
  expect(new Set(memoryIds).size).toBe(600)
})

test('pulls during concurrent pushes miss no row', async ({ harness }) => {
  const user = await harness.createUser()
  const pulledIds: string[] = []
  let isPushing = true
  const pushes = Promise.all(
    Array.from({ length: 30 }, () => user.saveMemory(buildCapture())),
  ).finally(() => {
    isPushing = false
  })

  let cursor = ''
  let isLastPull = false
  while (!isLastPull) {
    isLastPull = !isPushing
    const page = await pullPage(user, cursor)
    pulledIds.push(...page.memories.map((memory) => memory.id))
    cursor = page.cursor
  }

  expect(pulledIds.sort()).toEqual((await pushes).sort())
})

test('a malformed cursor is rejected', async ({ harness }) => {
  const user = await harness.createUser()

  expect(await user.request('GET', '/v1/sync/pull?cursor=abc%00')).toMatchObject(INVALID_CURSOR)
})

test('a cursor of an earlier epoch is rejected', async ({ harness }) => {
  const user = await harness.createUser()
  const { cursor } = await pullPage(user)

  await sql`update sync_epoch set epoch = gen_random_uuid()`.execute(harness.services.db)

  expect(await user.request('GET', `/v1/sync/pull?cursor=${cursor}`)).toMatchObject(INVALID_CURSOR)
})

test('a long poll returns as soon as a write commits', async ({ harness }) => {
  const user = await harness.createUser()
  const longPoll = pullPage(user, (await pullPage(user)).cursor, 25)
  await waitForListener(harness)

  const id = await user.saveMemory(buildCapture())

  expect((await longPoll).memories).toMatchObject([{ id }])
})

test('a long poll returns an empty page at its timeout', async ({ harness }) => {
  const user = await harness.createUser()
  const { cursor } = await pullPage(user)
  const longPoll = pullPage(user, cursor, 25)
  await waitForListener(harness)

  await harness.advanceTime(25_000)

  expect(await longPoll).toMatchObject({ memories: [], cursor, more: false })
})

test('more long polls than pool connections do not block a write', async ({ harness }) => {
  const user = await harness.createUser()
  const { cursor } = await pullPage(user)
  const pollCount = harness.services.pool.options.max * 2
  const longPolls = Array.from({ length: pollCount }, () => pullPage(user, cursor, 25))
  await waitForListener(harness)

  const id = await user.saveMemory(buildCapture())

  for (const page of await Promise.all(longPolls)) expect(page.memories).toMatchObject([{ id }])
})

test('a long poll survives the loss of the LISTEN connection', async ({ harness }) => {
  const user = await harness.createUser()
  const longPoll = pullPage(user, (await pullPage(user)).cursor, 25)
  const listenerPid = await waitForListener(harness)

  await sql`select pg_terminate_backend(${listenerPid}, 30000)`.execute(harness.services.db)
  await waitForListener(harness)
  const id = await user.saveMemory(buildCapture())

  expect((await longPoll).memories).toMatchObject([{ id }])
})

test('closing the server completes its long polls', async ({ harness }) => {
  const user = await harness.createUser()
  const { accessToken } = await harness.signIn(user.email)
  const { cursor } = await pullPage(user)
  const server = await createServer(harness.services)
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 })
  const longPoll = fetch(`${serverUrl}/v1/sync/pull?cursor=${cursor}&wait=25`, {
    headers: { authorization: `Bearer ${accessToken}` },
  })
  await waitForListener(harness)

  await server.close()

  expect((await longPoll).status).toBe(200)
})
