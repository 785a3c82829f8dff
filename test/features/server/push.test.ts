import { sql } from 'kysely'
import { expect, vi } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import {
  buildCapture,
  buildCreateMutations,
  buildMutation,
  pullMemory,
  pullPage,
  pushBatch,
} from './support/syncRequests'

/** Makes PostgreSQL raise `condition` at the insert of a memory with `text`. Returns the undo. */
async function injectInsertError({ services }: Harness, text: string, condition: string) {
  await sql`
    create function raise_error() returns trigger language plpgsql
      as $$ begin raise ${sql.raw(condition)}; end $$;
    create trigger raise_error before insert on memories
      for each row when (new.text = ${sql.lit(text)}) execute function raise_error()
  `.execute(services.db)
  return () => sql`drop function raise_error cascade`.execute(services.db)
}

test('a save replayed at the limit gives one memory, one AI call and no rejection', async ({
  harness,
}) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const organize = vi.spyOn(harness.ai, 'organize')
  const mutations = buildCreateMutations(1)

  const firstResults = await pushBatch(user, mutations)
  await harness.runUntilIdle()
  const replayResults = await pushBatch(user, mutations)
  await harness.runUntilIdle()

  expect(firstResults[0]?.error).toBeUndefined()
  expect(replayResults).toEqual(firstResults)
  expect((await pullPage(user)).memories).toHaveLength(100)
  expect(organize).toHaveBeenCalledOnce()
})

test('a replayed edit does not overwrite a later edit', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  const firstEdit = buildMutation('memory.edit', { id, changes: { text: 'First' } })
  const secondEdit = buildMutation('memory.edit', { id, changes: { text: 'Second' } })

  await pushBatch(user, [firstEdit, secondEdit, firstEdit])
  await pushBatch(user, [{ ...firstEdit, id: firstEdit.id.toUpperCase() }])

  expect((await pullMemory(user, id)).text).toBe('Second')
})

test('concurrent copies of one push return the same results', async ({ harness }) => {
  const user = await harness.createUser()
  const mutations = buildCreateMutations(3)

  const [first, second] = await Promise.all([
    pushBatch(user, mutations),
    pushBatch(user, mutations),
  ])

  expect(second).toEqual(first)
})

test('a replay returns the recorded rejection after its cause is gone', async ({ harness }) => {
  const user = await harness.createUser()
  const capture = buildCapture()
  const prematureDelete = buildMutation('memory.delete', { id: capture.id })
  await pushBatch(user, [prematureDelete])
  await user.saveMemory(capture)

  expect(await pushBatch(user, [prematureDelete])).toMatchObject([{ error: 'not_found' }])
  expect((await pullMemory(user, capture.id)).deletedAt).toBeNull()
})

test('a push with a cursor of an earlier epoch is rejected and records no outcome', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const { cursor } = await pullPage(user)
  const mutations = buildCreateMutations(1)
  await sql`update sync_epoch set epoch = gen_random_uuid()`.execute(harness.services.db)

  const response = await user.request('POST', '/v1/sync/push', { cursor, mutations })
  await pushBatch(user, mutations)

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_cursor' } })
  expect((await pullPage(user)).memories).toHaveLength(1)
})

test('malformed mutations are rejected without blocking the next one', async ({ harness }) => {
  const user = await harness.createUser()
  const invalidFields = [
    { text: ' ' },
    { text: 'x'.repeat(2001) },
    { text: 'NUL \0' },
    { text: 'Unpaired surrogate \ud83d' },
    { text: 7 },
    { id: 'not-a-uuid' },
    { createdAt: '0000-01-01T00:00:00Z' },
    { createdAt: '2027-02-30T00:00:00Z' },
    { takenAt: 'yesterday' },
    { lat: 91 },
    { kind: 'gadget' },
    { tags: ['x'.repeat(31)] },
    { tags: [...'abcdefghijk'] },
  ]
  const malformedMutations = [
    null,
    { type: 'memory.create', args: buildCapture() },
    { id: 'not-a-uuid', type: 'memory.create', args: buildCapture() },
    buildMutation('memory.unknown', {}),
    buildMutation('constructor', {}),
    buildMutation(undefined, undefined),
    buildMutation('memory.create', null),
    buildMutation('collection.create', buildCapture({ name: 'x'.repeat(61) })),
    buildMutation('account.update', { timeZone: 'Mars/Olympus' }),
    ...invalidFields.map((fields) => buildMutation('memory.create', buildCapture(fields))),
  ]

  const results = await pushBatch(user, [...malformedMutations, ...buildCreateMutations(1)])

  const expectedErrors = [...malformedMutations.map(() => 'invalid_input'), undefined]
  expect(results.map((result) => result.error)).toEqual(expectedErrors)
  expect((await pullPage(user)).memories).toHaveLength(1)
})

test('a value that PostgreSQL rejects does not block the other mutations', async ({ harness }) => {
  const user = await harness.createUser()
  await injectInsertError(harness, 'Second', 'program_limit_exceeded')
  const mutations = ['First', 'Second', 'Third'].flatMap((text) =>
    buildCreateMutations(1, { text }),
  )

  const results = await pushBatch(user, mutations)

  expect(results.map((result) => result.error)).toEqual([undefined, 'invalid_input', undefined])
  expect((await pullPage(user)).memories).toMatchObject([{ text: 'First' }, { text: 'Third' }])
})

test('a transient fault is a 503, and the same mutation succeeds afterwards', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const mutations = buildCreateMutations(1, { text: 'Passport' })
  const removeFault = await injectInsertError(harness, 'Passport', 'disk_full')

  const response = await user.request('POST', '/v1/sync/push', { mutations })
  await removeFault()
  await pushBatch(user, mutations)

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } })
  expect((await pullPage(user)).memories).toMatchObject([{ text: 'Passport' }])
})

test('a full batch of captures with the longest fields is accepted', async ({ harness }) => {
  const user = await harness.createUser()
  const longestText = '护'.repeat(2000)

  await pushBatch(user, buildCreateMutations(100, { text: longestText, note: longestText }))

  expect((await pullPage(user)).memories).toHaveLength(100)
})
