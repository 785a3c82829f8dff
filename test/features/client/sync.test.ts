import { randomUUID } from 'node:crypto'
import { MAX_MUTATIONS_PER_PUSH } from '@memory-companion/domain/limits'
import { describe, expect, vi } from 'vitest'
import { test } from '../../harness/test'
import { dropRequests, PULL_PATH, PUSH_PATH } from './interceptors'

test('an acknowledged capture stays visible until a pull includes it', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  phone.network.intercept(dropRequests(PULL_PATH))
  const { id } = await phone.memories.saveMemory({ text: 'Passport in the desk' })

  await phone.sync.syncNow()
  await phone.restart()

  expect(await phone.sync.countUnsyncedItems()).toBe(0)
  expect(await phone.memories.listMemories()).toMatchObject([{ id }])
})

test('a pull response older than an acknowledged edit does not revert it', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  const { id } = await phone.memories.saveMemory({ text: 'Passport in the desk' })
  phone.network.intercept(async (request, forward) => {
    const response = await forward()
    if (request.url.includes(PULL_PATH)) {
      await phone.memories.editMemory({ id, changes: { note: 'Top drawer' } })
      await phone.sync.pushPending()
    }
    return response
  })

  await phone.sync.syncNow()

  expect(await phone.memories.getMemory(id)).toMatchObject({ note: 'Top drawer' })
})

test('an unsent edit is applied on top of a pulled change', async ({ harness }) => {
  const user = await harness.createUser()
  const phone = await user.createDevice()
  const { id } = await phone.memories.saveMemory({ text: 'Passport in the desk' })
  await harness.runUntilIdle()
  phone.network.intercept(dropRequests(PUSH_PATH))

  await phone.memories.editMemory({ id, changes: { note: 'Top drawer' } })
  await user.pushMutation('memory.edit', { id, changes: { placeName: 'Study' } })
  await phone.sync.syncNow()

  expect(await phone.memories.getMemory(id)).toMatchObject({
    note: 'Top drawer',
    placeName: 'Study',
  })
})

test('an outbox that exceeds one request is sent completely', async ({ harness }) => {
  const user = await harness.createUser({ plan: 'paid' })
  const phone = await user.createDevice()
  const captureCount = MAX_MUTATIONS_PER_PUSH + 1
  for (let index = 0; index < captureCount; index++) {
    await phone.memories.saveMemory({ text: '€'.repeat(2000), note: '€'.repeat(2000) })
  }

  await phone.sync.pushPending()

  expect((await user.pullAll()).memories).toHaveLength(captureCount)
})

test('a library that exceeds one page is pulled completely', async ({ harness }) => {
  const phone = await (await harness.createUser({ plan: 'paid', memoryCount: 501 })).createDevice()

  await phone.sync.syncNow()

  expect(await phone.memories.countMemories()).toBe(501)
})

test('a cursor from another epoch restarts the pull', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()
  await harness.runUntilIdle()
  await harness.services.db.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute()

  const { id } = await phone.memories.saveMemory({ text: 'Passport in the desk' })
  await harness.runUntilIdle()

  expect(await phone.memories.getMemory(id)).toMatchObject({ aiState: 'done' })
})

test('unsynced items count each draft and each changed row once', async ({ harness }) => {
  const phone = await (await harness.createUser()).createDevice()

  const { id } = await phone.memories.saveMemory({ photo: await harness.createPhoto() })
  await phone.memories.editMemory({ id, changes: { note: 'Hallway' } })
  await phone.drafts.saveDraft(phone.drafts.generateDraftId(), { text: 'Spare key' })

  expect(await phone.sync.countUnsyncedItems()).toBe(2)
})

describe('account', () => {
  test('an update shows at once and reaches the server', async ({ harness }) => {
    const user = await harness.createUser()
    const phone = await user.createDevice()
    await harness.runUntilIdle()

    await phone.account.updateAccount({ language: 'es' })
    expect(await phone.account.getAccount()).toMatchObject({ language: 'es' })
    await harness.runUntilIdle()

    expect((await user.pullAll()).account.language).toBe('es')
  })

  test('a new time zone is reported, and a device in another zone does not revert it', async ({
    harness,
  }) => {
    const user = await harness.createUser({ timeZone: 'Europe/Lisbon' })
    const [phone, tablet] = [await user.createDevice(), await user.createDevice()]
    await harness.runUntilIdle()

    vi.spyOn(phone.platform, 'getTimeZone').mockReturnValue('Asia/Tokyo')
    await harness.runUntilIdle()

    expect(await tablet.account.getAccount()).toMatchObject({ timeZone: 'Asia/Tokyo' })
  })
})
