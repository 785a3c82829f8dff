import { expect } from 'vitest'
import { test } from '../../harness/test'
import { dropRequests, getPath, PULL_PATH, PUSH_PATH } from '../client/interceptors'
import { createBackup, createScenario } from './restoreScenario'

const DAY_MS = 24 * 3_600_000
const ONE_MEMORY_PLAN = { planLimits: { free: { maxMemories: 1, maxQuestionsPerDay: 20 } } }

test('a restore ends every sign-in', async ({ harness }) => {
  const { phone } = await createScenario(harness)
  const restoreBackup = await createBackup(harness)

  await restoreBackup()
  await phone.sync.syncNow()

  expect(phone.client.getState()).toMatchObject({ library: null, isSessionExpired: true })
})

test('a memory, its collection and its reminder return to the server', async ({ harness }) => {
  const { user, phone, signInAgain } = await createScenario(harness)
  const restoreBackup = await createBackup(harness)
  const collectionId = await phone.collections.createCollection('Shed')
  const { id } = await phone.memories.saveMemory({
    text: 'Padlock 4417',
    tags: ['locks'],
    collectionId,
  })
  await phone.reminders.completeReminder(
    await phone.reminders.createReminder({ title: 'Oil it', memoryId: id }),
    null,
  )
  await harness.runUntilIdle()

  await restoreBackup()
  await signInAgain(phone)

  const laptop = await user.createDevice()
  expect(await laptop.memories.listMemories()).toMatchObject([
    { id, text: 'Padlock 4417', userTags: ['locks'], collectionId, aiState: 'done' },
  ])
  expect(await laptop.collections.listCollections()).toMatchObject([{ name: 'Shed' }])
  expect(await laptop.reminders.listReminders()).toMatchObject([{ memoryId: id, done: true }])
})

test('a device sends its deletions, then what the server lacks, then its pending changes', async ({
  harness,
}) => {
  const { user, phone, signInAgain } = await createScenario(harness)
  await user.saveMemory({ text: 'Unchanged' })
  const deletedId = await user.saveMemory({ text: 'Deleted' })
  const restoreBackup = await createBackup(harness)
  const missingId = await user.saveMemory({ text: 'Missing' })
  await user.pushMutation('memory.delete', { id: deletedId })
  await harness.runUntilIdle()
  await phone.memories.editMemory({ id: missingId, changes: { note: 'Pending' } })
  const acceptedMutations: unknown[] = []
  phone.network.intercept(async (request, forward) => {
    const response = await forward()
    if (getPath(request) === PUSH_PATH && response.ok)
      acceptedMutations.push(...(await request.json()).mutations)
    return response
  })

  await restoreBackup()
  await signInAgain(phone)

  expect(acceptedMutations).toMatchObject([
    { type: 'memory.recover', args: { id: deletedId, deletedAt: expect.any(String) } },
    { type: 'memory.recover', args: { id: missingId } },
    { type: 'memory.edit', args: { id: missingId } },
    { type: 'account.update' },
  ])
})

test('a library of several pages is recovered', async ({ harness }) => {
  const user = await harness.createUser({ plan: 'paid', memoryCount: 501 })
  const restoreBackup = await createBackup(harness)
  await user.saveMemory({ text: 'Missing' })
  const phone = await user.createDevice()

  await restoreBackup()
  await phone.sync.syncNow()
  await phone.signIn(user.email)
  await phone.sync.syncNow()

  expect(await harness.services.db.selectFrom('users').select('memoryCount').execute()).toEqual([
    { memoryCount: 502 },
  ])
  expect(await phone.memories.countMemories()).toBe(502)
})

for (const order of [
  ['phone', 'tablet'],
  ['tablet', 'phone'],
] as const) {
  test(`the latest edit and deletion win if the ${order[0]} signs in first`, async ({
    harness,
  }) => {
    const scenario = await createScenario(harness)
    const { user, phone, tablet } = scenario
    const id = await user.saveMemory({ text: 'In the backup' })
    const restoreBackup = await createBackup(harness)
    await user.pushMutation('memory.edit', { id, changes: { text: 'On the tablet' } })
    const deletedId = await user.saveMemory({ text: 'Deleted later' })
    await harness.runUntilIdle()
    tablet.network.disconnect()
    await phone.memories.editMemory({ id, changes: { text: 'Latest' } })
    await phone.memories.deleteMemory(deletedId)
    await harness.runUntilIdle()

    await restoreBackup()
    for (const deviceName of order) await scenario.signInAgain(scenario[deviceName])

    expect(await tablet.memories.listMemories()).toMatchObject([{ text: 'Latest', conflicts: [] }])
  })
}

test('a deletion that was undone after the backup stays undone', async ({ harness }) => {
  const { user, phone, tablet, signInAgain } = await createScenario(harness)
  const id = await user.saveMemory({ text: 'Deleted by mistake' })
  const restoreBackup = await createBackup(harness)
  await harness.advanceTime(1000)
  await user.pushMutation('memory.delete', { id })
  await tablet.sync.syncNow()
  await user.pushMutation('memory.restore', { id })
  await phone.sync.syncNow()

  await restoreBackup()
  await signInAgain(phone)
  await signInAgain(tablet)

  expect(await tablet.memories.countMemories()).toBe(1)
})

test('a device that is older than the backup reverts nothing', async ({ harness }) => {
  const { user, phone, signInAgain } = await createScenario(harness)
  const id = await user.saveMemory({ text: 'On the phone' })
  await phone.sync.syncNow()
  await user.pushMutation('memory.edit', { id, changes: { text: 'In the backup' } })
  const restoreBackup = await createBackup(harness)

  await restoreBackup()
  await signInAgain(phone)

  expect(await phone.memories.getMemory(id)).toMatchObject({ text: 'In the backup', conflicts: [] })
})

test('an edit after the restore keeps a recovered text as a conflict', async ({ harness }) => {
  const { user, phone, tablet, signInAgain } = await createScenario(harness)
  const id = await user.saveMemory({ text: 'In the backup' })
  const restoreBackup = await createBackup(harness)
  await user.pushMutation('memory.edit', { id, changes: { text: 'On the phone' } })
  await phone.sync.syncNow()
  await restoreBackup()
  await signInAgain(tablet)
  await tablet.memories.editMemory({ id, changes: { text: 'After the restore' } })
  await tablet.sync.syncNow()

  await signInAgain(phone)

  expect(await phone.memories.getMemory(id)).toMatchObject({
    text: 'After the restore',
    conflicts: [{ field: 'text', value: 'On the phone' }],
  })
})

test('a withdrawal of AI consent after the backup holds', async ({ harness }) => {
  const { user, phone, signInAgain } = await createScenario(harness)
  await user.pushMutation('account.update', {
    aiConsent: { providerName: 'Acme', isGranted: true },
  })
  const restoreBackup = await createBackup(harness)
  await phone.account.updateAccount({ aiConsent: { providerName: 'Acme', isGranted: false } })
  await phone.sync.syncNow()

  await restoreBackup()
  await signInAgain(phone)

  expect(await phone.account.getAccount()).toMatchObject({ aiConsent: { isGranted: false } })
})

for (const { dayCount, memoryCount, draftCount } of [
  { dayCount: 29, memoryCount: 2, draftCount: 0 },
  { dayCount: 31, memoryCount: 1, draftCount: 1 },
]) {
  test(`a memory above the plan's limit leaves ${draftCount} drafts ${dayCount} days after the restore`, async ({
    createHarness,
  }) => {
    const harness = await createHarness(ONE_MEMORY_PLAN)
    const { user, phone, signInAgain } = await createScenario(harness)
    await user.saveMemory({ text: 'Within the limit' })
    const restoreBackup = await createBackup(harness)
    await harness.services.db.updateTable('users').set({ plan: 'paid' }).execute()
    await user.saveMemory({ text: 'Saved after the purchase' })
    await phone.sync.syncNow()

    await restoreBackup()
    await harness.advanceTime(dayCount * DAY_MS)
    await signInAgain(phone)

    expect(await phone.memories.countMemories()).toBe(memoryCount)
    expect(await phone.drafts.listDrafts()).toHaveLength(draftCount)
  })
}

test('isResent does not lift the limit of a server that was never restored', async ({
  createHarness,
}) => {
  const user = await (await createHarness(ONE_MEMORY_PLAN)).createUser({ memoryCount: 1 })

  await expect(user.saveMemory({ text: 'Second', isResent: true })).rejects.toThrow(
    'memory_limit_reached',
  )
})

test('a capture above the restored limit that only another device has pulled is not duplicated', async ({
  createHarness,
}) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { user, phone, tablet, signInAgain } = await createScenario(harness)
  await user.saveMemory({ text: 'Within the limit' })
  const restoreBackup = await createBackup(harness)
  await harness.services.db.updateTable('users').set({ plan: 'paid' }).execute()
  const removeInterceptor = phone.network.intercept(dropRequests(PULL_PATH))
  await phone.memories.saveMemory({ text: 'Saved after the purchase' })
  await phone.sync.syncNow()
  await tablet.sync.syncNow()

  await restoreBackup()
  removeInterceptor()
  await signInAgain(phone)
  await signInAgain(tablet)

  expect(await phone.memories.countMemories()).toBe(2)
  expect(await phone.drafts.listDrafts()).toEqual([])
})
