import { pushDueReminders } from '@memory-companion/server/push/pushDueReminders'
import { describe, expect, vi } from 'vitest'
import { test } from '../../harness/test'
import {
  createPushScenario,
  DUE_AT,
  listAlerts,
  listDeviceTokens,
  runUntilTime,
} from './reminderScenario'

const RETRY_TIME = '2027-01-07T12:03:00Z'
const RECEIPT_TIME = '2027-01-07T12:17:00Z'

describe('the due-time job', () => {
  test("sends the title, a body in the account's language and the reminder's id", async ({
    harness,
  }) => {
    const { user, id } = await createPushScenario(harness)
    await user.pushMutation('account.update', { language: 'es' })

    await runUntilTime(harness, DUE_AT)

    expect(harness.push.listMessages()).toMatchObject([
      { title: 'Vet', body: 'Es la hora.', data: { reminderId: id } },
    ])
  })

  test('sends nothing before the due time', async ({ harness }) => {
    await createPushScenario(harness)

    await runUntilTime(harness, '2027-01-07T12:01:59Z')

    expect(harness.push.listMessages()).toEqual([])
  })

  test.for(['reminder.complete', 'reminder.delete'])(
    'sends nothing after %s',
    async (type, { harness }) => {
      const { user, id } = await createPushScenario(harness)

      await user.pushMutation(type, { id })
      await runUntilTime(harness, DUE_AT)

      expect(harness.push.listMessages()).toEqual([])
    },
  )

  test('sends once although four workers run it concurrently', async ({ harness }) => {
    await createPushScenario(harness)
    await harness.setTime(DUE_AT)

    await Promise.all(Array.from({ length: 4 }, () => pushDueReminders(harness.services)))

    expect(harness.push.listMessages()).toHaveLength(1)
  })

  test('does not send again after an overdue reminder is renamed', async ({ harness }) => {
    const { user, id } = await createPushScenario(harness)
    await runUntilTime(harness, DUE_AT)

    await user.pushMutation('reminder.edit', { id, title: 'Dentist', editedAt: DUE_AT })
    await runUntilTime(harness, RECEIPT_TIME)

    expect(harness.push.listMessages()).toHaveLength(1)
  })

  test('does not send an occurrence that passed before the reminder was reopened', async ({
    harness,
  }) => {
    const { user, id } = await createPushScenario(harness)
    await user.pushMutation('reminder.complete', { id })
    await runUntilTime(harness, RETRY_TIME)

    await user.pushMutation('reminder.reopen', { id })
    await harness.runUntilIdle()

    expect(harness.push.listMessages()).toEqual([])
  })

  test('sends only the latest repeat after an outage of three days', async ({ harness }) => {
    const { phone } = await createPushScenario(harness, { repeat: 'daily' })

    await runUntilTime(harness, '2027-01-10T13:00:00Z')

    expect(listAlerts(harness, phone).pushed).toEqual(['2027-01-10T12:02:00.000Z'])
  })

  test('sends nothing that is overdue by more than a day', async ({ harness }) => {
    await createPushScenario(harness)

    await runUntilTime(harness, '2027-01-08T13:00:00Z')

    expect(harness.push.listMessages()).toEqual([])
  })

  test('stores no delivery if push is not configured', async ({ createHarness }) => {
    const harness = await createHarness({ push: null })
    await createPushScenario(harness)

    await runUntilTime(harness, DUE_AT)

    expect(await harness.services.db.selectFrom('pushDeliveries').selectAll().execute()).toEqual([])
  })
})

describe('a failure of the push service', () => {
  test('for the whole request is retried', async ({ harness }) => {
    await createPushScenario(harness)
    vi.spyOn(harness.push, 'sendMessages').mockRejectedValueOnce(new Error('Status 503'))
    await runUntilTime(harness, DUE_AT)

    await runUntilTime(harness, RETRY_TIME)

    expect(harness.push.listMessages()).toHaveLength(1)
  })

  test('for one message is retried', async ({ harness }) => {
    await createPushScenario(harness)
    vi.spyOn(harness.push, 'sendMessages').mockResolvedValueOnce([
      { status: 'failed', code: 'MessageRateExceeded' },
    ])
    await runUntilTime(harness, DUE_AT)

    await runUntilTime(harness, RETRY_TIME)

    expect(harness.push.listMessages()).toHaveLength(1)
  })

  test('is not retried once the reminder is done', async ({ harness }) => {
    const { user, id } = await createPushScenario(harness)
    vi.spyOn(harness.push, 'sendMessages').mockRejectedValueOnce(new Error('Status 503'))
    await runUntilTime(harness, DUE_AT)

    await user.pushMutation('reminder.complete', { id })
    await runUntilTime(harness, RETRY_TIME)

    expect(harness.push.listMessages()).toEqual([])
  })
})

describe('tickets and receipts', () => {
  test('a token rejected in the ticket is deleted', async ({ harness }) => {
    await createPushScenario(harness)
    vi.spyOn(harness.push, 'sendMessages').mockResolvedValue([{ status: 'tokenRejected' }])

    await runUntilTime(harness, DUE_AT)

    expect(await listDeviceTokens(harness)).toEqual([])
  })

  test('a token rejected in a receipt that was not ready at first is deleted', async ({
    harness,
  }) => {
    await createPushScenario(harness)
    vi.spyOn(harness.push, 'getReceipts')
      .mockResolvedValueOnce(new Map())
      .mockImplementation(
        async (ids) => new Map(ids.map((id) => [id, { status: 'tokenRejected' }])),
      )
    await runUntilTime(harness, DUE_AT)
    await runUntilTime(harness, RECEIPT_TIME)
    expect(await listDeviceTokens(harness)).toHaveLength(1)

    await runUntilTime(harness, '2027-01-07T12:30:00Z')

    expect(await listDeviceTokens(harness)).toEqual([])
  })

  test('a receipt is read once', async ({ harness }) => {
    await createPushScenario(harness)
    const getReceipts = vi.spyOn(harness.push, 'getReceipts')

    for (const time of [DUE_AT, RECEIPT_TIME, '2027-01-07T18:00:00Z'])
      await runUntilTime(harness, time)

    expect(getReceipts).toHaveBeenCalledOnce()
  })
})
