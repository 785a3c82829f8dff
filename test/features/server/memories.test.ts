import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { test } from '../../harness/test'
import { buildCapture, pullMemory, pullPage, saveCollection } from './support/syncRequests'

const REQUIRED_COLUMNS_BY_TABLE = {
  users: `id email created_at plan plan_expires_at questions_today questions_day
    deletion_requested_at`,
  memories: `id user_id kind text note place_name lat lng person_name detail photo_key thumb_key
    ai_state ai_summary tags collection_id created_at updated_at deleted_at`,
  collections: 'id user_id name created_at',
  reminders: 'id user_id memory_id title kind due_at done push_scheduled',
  questions: 'id user_id text answer cited_memory_ids created_at',
  device_tokens: 'id user_id token platform',
}

test('the migrations create every column of the data model', async ({ harness }) => {
  for (const [table, columns] of Object.entries(REQUIRED_COLUMNS_BY_TABLE)) {
    const { fields } = await harness.services.pool.query(`SELECT * FROM ${table} LIMIT 0`)

    const columnNames = fields.map(({ name }) => name)
    expect(columnNames, table).toEqual(expect.arrayContaining(columns.split(/\s+/)))
  }
})

test('every field of a capture is stored as sent', async ({ harness }) => {
  const user = await harness.createUser()
  const fields = {
    createdAt: '1850-03-01T16:45:00.123Z',
    text: `Robert'); drop table memories; -- 🔑`,
    note: 'Line 1\nLine 2',
    placeName: 'Lisboa',
    lat: 38.722252,
    lng: -9.139337,
    personName: 'Daisy',
    detail: 'C:\\keys',
    kind: 'product',
    tags: ['a,b', '{"c"}', 'null'],
    takenAt: '2026-07-14T22:40:00',
    collectionId: await saveCollection(user),
  }

  const id = await user.saveMemory(buildCapture(fields))

  expect(await pullMemory(user, id)).toMatchObject({ ...fields, aiState: 'pending' })
})

test('the value overwritten by a concurrent edit is kept until it is dismissed', async ({
  harness,
}) => {
  const user = await harness.createUser()
  const id = await user.saveMemory({ text: 'Desk' })
  const previous = { text: 'Desk' }
  const conflict = { field: 'text', value: 'Safe' } as const

  await user.pushMutation('memory.edit', { id, previous, changes: { text: 'Safe' } })
  await user.pushMutation('memory.edit', { id, previous, changes: { text: 'Suitcase' } })
  expect(await pullMemory(user, id)).toMatchObject({ text: 'Suitcase', conflicts: [conflict] })

  await user.pushMutation('memory.dismissConflict', { id, ...conflict })
  expect((await pullMemory(user, id)).conflicts).toEqual([])
})

test('a deleted memory can be neither edited, retried nor created again', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })

  const results = [
    await user.pushMutation('memory.edit', { id, changes: { text: 'Moved' } }),
    await user.pushMutation('memory.retry', { id }),
    await user.pushMutation('memory.create', buildCapture({ id })),
  ]

  for (const result of results) expect(result.error).toBe('memory_deleted')
})

test('a capture for an unknown or deleted collection is saved without it', async ({ harness }) => {
  const user = await harness.createUser()
  const deletedCollectionId = await saveCollection(user)
  await user.pushMutation('collection.delete', { id: deletedCollectionId })

  await user.saveMemory(buildCapture({ collectionId: randomUUID() }))
  await user.saveMemory(buildCapture({ collectionId: deletedCollectionId }))

  const { memories } = await pullPage(user)
  expect(memories).toMatchObject([{ collectionId: null }, { collectionId: null }])
})

test('an edit that names an unknown collection keeps its other changes', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await user.saveMemory(buildCapture())

  await user.pushMutation('memory.edit', {
    id,
    changes: { note: 'Top shelf', collectionId: randomUUID() },
  })

  expect(await pullMemory(user, id)).toMatchObject({ note: 'Top shelf', collectionId: null })
})

test('a renamed collection reaches the next pull', async ({ harness }) => {
  const user = await harness.createUser()
  const id = await saveCollection(user, 'Garage')
  const { cursor } = await pullPage(user)

  await user.pushMutation('collection.rename', { id, name: 'Workshop' })

  expect((await pullPage(user, cursor)).collections).toMatchObject([{ id, name: 'Workshop' }])
})

test('deleting a collection keeps its memories', async ({ harness }) => {
  const user = await harness.createUser()
  const collectionId = await saveCollection(user)
  const id = await user.saveMemory(buildCapture({ collectionId }))
  const { cursor } = await pullPage(user)

  await user.pushMutation('collection.delete', { id: collectionId })

  expect(await pullPage(user, cursor)).toMatchObject({
    collections: [{ id: collectionId, name: '', deletedAt: harness.clock.now().toISOString() }],
    memories: [{ id, collectionId: null, deletedAt: null }],
  })
})

test('an account update changes only the fields that it names', async ({ harness }) => {
  const user = await harness.createUser({ timeZone: 'Europe/Lisbon' })

  await user.pushMutation('account.update', { language: 'de' })
  await user.pushMutation('account.update', { plan: 'paid' })

  const { account } = await pullPage(user)
  expect(account).toMatchObject({ language: 'de', timeZone: 'Europe/Lisbon', plan: 'free' })
})
