import { expect } from 'vitest'
import { test } from '../../harness/test'
import { buildCapture, buildCreateMutations, pullPage, pushBatch } from './support/syncRequests'

test('a batch is accepted up to the free limit', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 98 })

  const results = await pushBatch(user, buildCreateMutations(3))

  const errors = results.map((result) => result.error)
  expect(errors).toEqual([undefined, undefined, 'memory_limit_reached'])
})

test('concurrent saves never exceed the free limit', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 95 })

  await Promise.all(buildCreateMutations(20).map((mutation) => pushBatch(user, [mutation])))

  expect((await pullPage(user)).memories).toHaveLength(100)
})

test('saving the same memory id twice at the limit is not a rejection', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const id = await user.saveMemory(buildCapture())

  expect((await user.pushMutation('memory.create', buildCapture({ id }))).error).toBeUndefined()
})

test('deleting a memory twice frees capacity for one save', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })
  await user.pushMutation('memory.delete', { id })

  const results = await pushBatch(user, buildCreateMutations(2))

  expect(results.map((result) => result.error)).toEqual([undefined, 'memory_limit_reached'])
})

test('a restore at the limit is rejected', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })
  await user.saveMemory(buildCapture())

  expect((await user.pushMutation('memory.restore', { id })).error).toBe('memory_limit_reached')
})

test('a restored memory counts towards the limit', async ({ harness }) => {
  const user = await harness.createUser({ memoryCount: 99 })
  const id = await user.saveMemory(buildCapture())
  await user.pushMutation('memory.delete', { id })
  await user.pushMutation('memory.restore', { id })

  const result = await user.pushMutation('memory.create', buildCapture())

  expect(result.error).toBe('memory_limit_reached')
})

test('an expired plan rejects new saves and still accepts edits', async ({ harness }) => {
  const user = await harness.createUser({ plan: 'paid', memoryCount: 100 })
  const id = await user.saveMemory(buildCapture())
  const planExpiresAt = harness.clock.now().toISOString()
  await harness.services.db.updateTable('users').set({ planExpiresAt }).execute()

  const saveResult = await user.pushMutation('memory.create', buildCapture())
  const editResult = await user.pushMutation('memory.edit', { id, changes: { note: 'Top shelf' } })

  expect(saveResult.error).toBe('memory_limit_reached')
  expect(editResult.error).toBeUndefined()
})
