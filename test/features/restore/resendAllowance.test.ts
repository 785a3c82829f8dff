import { decodeCursor, encodeCursor } from '@memory-companion/server/sync/cursor'
import { expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { buildCapture } from '../server/support/syncRequests'
import { createBackup, createScenario } from './restoreScenario'

const DAY_MS = 24 * 3_600_000
const ONE_MEMORY_PLAN = { planLimits: { free: { maxMemories: 1, maxQuestionsPerDay: 20 } } }

/** Restores an account that is at its limit, and whose change of language the backup lacks. */
async function restoreFullAccount(harness: Harness) {
  const user = await harness.createUser({ memoryCount: 1 })
  const { cursor: cursorInBackup } = await user.pullAll()
  const restoreBackup = await createBackup(harness)
  await user.pushMutation('account.update', { language: 'de' })
  const { cursor: cursorAfterBackup } = await user.pullAll()
  await restoreBackup()
  return { email: user.email, cursorInBackup, cursorAfterBackup }
}

/** Signs in, pulls with `cursor`, resends three memories, and returns the size of the library. */
async function resendMemories(harness: Harness, email: string, cursor = '') {
  const user = await harness.createUser({ email })
  await user.request('GET', `/v1/sync/pull?cursor=${cursor}`)
  await user.pushMutations(
    [1, 2, 3].map(() => ({ type: 'memory.create', args: buildCapture({ isResent: true }) })),
  )
  return (await user.pullAll()).memoryCount
}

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

test('a cursor that is newer than the backup allows as many memories as it counted', async ({
  createHarness,
}) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { email, cursorAfterBackup } = await restoreFullAccount(harness)

  expect(await resendMemories(harness, email, cursorAfterBackup)).toBe(2)
})

test('an account that the backup lacks gets its allowance under its new id', async ({
  createHarness,
}) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const restoreBackup = await createBackup(harness)
  const user = await harness.createUser({ plan: 'paid', memoryCount: 3 })
  const { cursor } = await user.pullAll()

  await restoreBackup()

  expect(await resendMemories(harness, user.email, cursor)).toBe(3)
})

test('a device without a cursor gets no allowance', async ({ createHarness }) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { email } = await restoreFullAccount(harness)

  expect(await resendMemories(harness, email)).toBe(1)
})

test('a cursor that the backup includes gets no allowance', async ({ createHarness }) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { email, cursorInBackup } = await restoreFullAccount(harness)

  expect(await resendMemories(harness, email, cursorInBackup)).toBe(1)
})

test("another address's cursor gets no allowance", async ({ createHarness }) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { cursorAfterBackup } = await restoreFullAccount(harness)

  expect(await resendMemories(harness, 'other@example.com', cursorAfterBackup)).toBe(1)
})

test('a cursor with an altered count gets no allowance', async ({ createHarness }) => {
  const harness = await createHarness(ONE_MEMORY_PLAN)
  const { email, cursorAfterBackup } = await restoreFullAccount(harness)
  const cursor = decodeCursor(cursorAfterBackup)
  cursor.proof!.memoryCount = 1000

  expect(await resendMemories(harness, email, encodeCursor(cursor))).toBe(1)
})
