import { describe, expect } from 'vitest'
import type { createHarness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import { pullMemory } from '../server/support/syncRequests'
import { redeemPurchase } from './redeemPurchase'

const NOTE = 'Garage remote in blue drawer'

async function createFullAccount(startHarness: typeof createHarness) {
  const harness = await startHarness({
    planLimits: { free: { maxMemories: 1, maxQuestionsPerDay: 20 } },
  })
  const user = await harness.createUser({ memoryCount: 1 })
  const device = await user.createDevice()

  async function upgradePlan() {
    const receipt = await redeemPurchase(harness, user)
    await device.sync.syncNow()
    return receipt
  }
  return { harness, user, device, upgradePlan }
}

/** The account has saved `NOTE`, above the free limit, during a subscription that has expired. */
async function createLapsedAccount(startHarness: typeof createHarness) {
  const { harness, user, device, upgradePlan } = await createFullAccount(startHarness)
  harness.store.setStatus(await upgradePlan(), 'cancelled')
  const memoryId = await user.saveMemory({ text: NOTE })
  await harness.advanceTime(30 * 86_400_000)
  await harness.runUntilIdle()
  return { harness, user, device, memoryId }
}

test('an upgrade reaches an open device without a clock advance', async ({ harness }) => {
  const user = await harness.createUser()
  const device = await user.createDevice()
  const longPollStart = new Promise<void>((resolve) => {
    device.network.intercept((request, forward) => {
      if (Number(new URL(request.url).searchParams.get('wait')) > 0) resolve()
      return forward()
    })
  })
  device.sync.startBackgroundSync()
  await longPollStart

  await redeemPurchase(harness, user)

  await expect.poll(() => device.account.getAccount()).toMatchObject({ plan: 'paid' })
})

describe('saveHeldDrafts', () => {
  test('saves a held draft with its photo and original time', async ({ createHarness }) => {
    const { harness, user, device, upgradePlan } = await createFullAccount(createHarness)
    const createdAt = harness.clock.now().toISOString()
    const { id } = await device.memories.saveMemory({
      text: NOTE,
      photo: await harness.createPhoto(),
    })
    await harness.advanceTime(60_000)
    await upgradePlan()

    await device.drafts.saveHeldDrafts()
    await harness.runUntilIdle()

    expect(await pullMemory(user, id)).toMatchObject({
      text: NOTE,
      createdAt,
      photoKey: expect.any(String),
    })
    expect(await device.drafts.listDrafts()).toEqual([])
  })

  test('skips a draft that the user never tried to save', async ({ createHarness }) => {
    const { device, upgradePlan } = await createFullAccount(createHarness)
    await device.drafts.saveDraft(device.drafts.generateDraftId(), { text: NOTE })
    await upgradePlan()

    expect(await device.drafts.saveHeldDrafts()).toBe(0)
  })

  test('skips a draft while it is being edited', async ({ createHarness }) => {
    const { device, upgradePlan } = await createFullAccount(createHarness)
    const { id } = await device.memories.saveMemory({ text: NOTE })
    const unlockDraft = device.drafts.lockDraft(id)
    await upgradePlan()

    expect(await device.drafts.saveHeldDrafts()).toBe(0)
    unlockDraft()
    expect(await device.drafts.saveHeldDrafts()).toBe(1)
  })

  test('continues past a draft that an edit made invalid', async ({ createHarness }) => {
    const { device, upgradePlan } = await createFullAccount(createHarness)
    const { id } = await device.memories.saveMemory({ text: 'Passport in the desk' })
    await device.drafts.saveDraft(id, { text: '' })
    await device.memories.saveMemory({ text: NOTE })
    await upgradePlan()

    await device.drafts.saveHeldDrafts()

    expect(await device.drafts.listDrafts()).toMatchObject([{ id }])
  })
})

describe('a lapsed plan above the free limit', () => {
  test('syncs every memory to a new device', async ({ createHarness }) => {
    const { user } = await createLapsedAccount(createHarness)

    expect(await (await user.createDevice()).memories.countMemories()).toBe(2)
  })

  test('answers from every memory', async ({ createHarness }) => {
    const { device, memoryId } = await createLapsedAccount(createHarness)

    const question = await device.ask.askQuestion('Where is the garage remote?')

    expect(question.citedMemoryIds).toEqual([memoryId])
  })

  test('accepts edits', async ({ createHarness }) => {
    const { harness, user, device, memoryId } = await createLapsedAccount(createHarness)

    await device.memories.editMemory({ id: memoryId, changes: { note: 'Top drawer' } })
    await harness.runUntilIdle()

    expect(await pullMemory(user, memoryId)).toMatchObject({ note: 'Top drawer' })
  })

  test('holds a new capture as a draft', async ({ createHarness }) => {
    const { device } = await createLapsedAccount(createHarness)

    const result = await device.memories.saveMemory({ text: 'Passport in the desk' })

    expect(result.status).toBe('limitReached')
  })
})
