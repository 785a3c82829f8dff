import { describe, expect } from 'vitest'
import type { Harness } from '../../harness/createHarness'
import { test } from '../../harness/test'
import {
  createRegisteredDevice,
  DUE_AT,
  HOUR_MS,
  listAlerts,
  pushReminder,
  runUntilTime,
} from './reminderScenario'

const PAST = '2027-01-07T11:59:00.000Z'

describe('validation', () => {
  test('the device rejects a due time in the past', async ({ harness }) => {
    const phone = await (await harness.createUser()).createDevice()

    const creation = phone.reminders.createReminder({ title: 'Vet', dueAt: PAST })

    await expect(creation).rejects.toMatchObject({ code: 'due_time_in_past' })
  })

  test.for([
    ['a due time in the past', { dueAt: PAST }, 'due_time_in_past'],
    ['a title of 201 characters', { title: 'a'.repeat(201) }, 'invalid_input'],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'invalid_input'],
  ] as const)('the server rejects %s', async ([, fields, code], { harness }) => {
    await expect(pushReminder(await harness.createUser(), fields)).rejects.toThrow(code)
  })
})

describe('two devices', () => {
  async function createDevices(harness: Harness) {
    const user = await harness.createUser()
    const id = await pushReminder(user, { repeat: 'daily' })
    return { id, phone: await user.createDevice(), tablet: await user.createDevice() }
  }

  test('that complete the same occurrence advance a repeat once', async ({ harness }) => {
    const { id, phone, tablet } = await createDevices(harness)

    await phone.reminders.completeReminder(id, DUE_AT)
    await tablet.reminders.completeReminder(id, DUE_AT)
    await harness.runUntilIdle()

    expect(await phone.reminders.getReminder(id)).toMatchObject({
      dueAt: '2027-01-08T12:02:00.000Z',
    })
  })

  test('that edit different fields keep both edits', async ({ harness }) => {
    const { id, phone, tablet } = await createDevices(harness)

    await phone.reminders.editReminder({ id, title: 'Dentist' })
    await tablet.reminders.editReminder({ id, schedule: { dueAt: DUE_AT, repeat: 'weekly' } })
    await harness.runUntilIdle()

    expect(await phone.reminders.getReminder(id)).toMatchObject({
      title: 'Dentist',
      repeat: 'weekly',
    })
  })
})

describe('the reminders of a deleted memory', () => {
  async function createDeletedMemory(harness: Harness) {
    const user = await harness.createUser()
    const offlineTablet = await createRegisteredDevice(user)
    offlineTablet.network.disconnect()
    const memoryId = await user.saveMemory({ text: 'Daisy limps' })
    await pushReminder(user, { memoryId })
    const phone = await createRegisteredDevice(user)
    await phone.memories.deleteMemory(memoryId)
    await harness.runUntilIdle()
    return { user, phone, offlineTablet, memoryId }
  }

  test('are not listed', async ({ harness }) => {
    const { phone } = await createDeletedMemory(harness)

    expect(await phone.reminders.listReminders()).toEqual([])
  })

  test('alert on no device', async ({ harness }) => {
    const { phone } = await createDeletedMemory(harness)

    await runUntilTime(harness, DUE_AT)

    expect(phone.notifier.firedAlerts).toEqual([])
    expect(harness.push.listMessages()).toEqual([])
  })

  test('alert again after Undo', async ({ harness }) => {
    const { phone, offlineTablet, memoryId } = await createDeletedMemory(harness)

    await phone.memories.restoreMemory(memoryId)
    await runUntilTime(harness, DUE_AT)

    expect(listAlerts(harness, phone)).toEqual({ local: [DUE_AT], pushed: [] })
    expect(listAlerts(harness, offlineTablet)).toEqual({ local: [], pushed: [DUE_AT] })
  })

  test('are erased by the purge', async ({ harness }) => {
    const { user } = await createDeletedMemory(harness)

    await harness.advanceTime(24 * HOUR_MS)
    await harness.runUntilIdle()

    expect((await user.pullAll()).reminders).toMatchObject([
      { title: '', deletedAt: expect.any(String) },
    ])
  })

  test('are erased even if they sync after the purge', async ({ harness }) => {
    const { user, memoryId } = await createDeletedMemory(harness)
    await harness.advanceTime(24 * HOUR_MS)
    await harness.runUntilIdle()

    await pushReminder(user, { memoryId })

    expect((await user.pullAll()).reminders).toMatchObject([{ title: '' }, { title: '' }])
  })

  test('move to the memory saved from text that was typed into it', async ({ harness }) => {
    const { phone, memoryId } = await createDeletedMemory(harness)
    const edit = phone.memories.editMemory({ id: memoryId, changes: { text: 'Left paw' } })
    await expect(edit).rejects.toMatchObject({ code: 'memory_deleted' })

    const { id } = await phone.memories.saveMemory({ id: memoryId, text: 'Left paw' })
    await harness.runUntilIdle()

    expect(await phone.reminders.listReminders()).toMatchObject([
      { memoryId: id, pushScheduled: true },
    ])
  })
})

describe('the reminders of a capture rejected at the free limit', () => {
  async function createUnsentCapture(harness: Harness) {
    const user = await harness.createUser({ memoryCount: 99 })
    const phone = await user.createDevice()
    const lastMemoryId = await user.saveMemory({ text: 'Passport in the desk' })
    const { id: memoryId } = await phone.memories.saveMemory({ text: 'Daisy limps' })
    await phone.reminders.createReminder({ title: 'Vet', dueAt: DUE_AT, memoryId })
    return { user, phone, memoryId, lastMemoryId }
  }

  test('alert while it is a draft', async ({ harness }) => {
    const { phone } = await createUnsentCapture(harness)

    await runUntilTime(harness, DUE_AT)

    expect(await phone.drafts.listDrafts()).toHaveLength(1)
    expect(phone.notifier.firedAlerts).toMatchObject([{ title: 'Vet' }])
  })

  test('belong to the memory once the draft is saved', async ({ harness }) => {
    const { phone, memoryId, lastMemoryId } = await createUnsentCapture(harness)
    await harness.runUntilIdle()

    await phone.memories.deleteMemory(lastMemoryId)
    const { id } = await phone.memories.saveMemory({ id: memoryId, text: 'Daisy limps' })
    await harness.runUntilIdle()

    expect(await phone.reminders.listReminders({ memoryId: id })).toMatchObject([{ title: 'Vet' }])
  })

  test('are erased when the draft is discarded', async ({ harness }) => {
    const { user, phone, memoryId } = await createUnsentCapture(harness)
    await harness.runUntilIdle()

    await phone.drafts.deleteDraft(memoryId)
    await harness.runUntilIdle()

    expect((await user.pullAll()).reminders).toMatchObject([{ title: '' }])
  })

  test('are erased if the user had already deleted the capture', async ({ harness }) => {
    const { user, phone, memoryId } = await createUnsentCapture(harness)

    await phone.memories.deleteMemory(memoryId)
    await harness.runUntilIdle()

    expect((await user.pullAll()).reminders).toMatchObject([{ title: '' }])
  })
})
