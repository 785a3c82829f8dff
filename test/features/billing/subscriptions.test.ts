import { AppError } from '@memory-companion/domain/appError'
import { REFRESH_RETRY_DELAY_MS } from '@memory-companion/server/billing/getRefreshDueAt'
import { redeemReceipt } from '@memory-companion/server/billing/redeemReceipt'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import { describe, expect, vi } from 'vitest'
import type { TestUser } from '../../harness/createTestUser'
import { test } from '../../harness/test'
import { pullPage } from '../server/support/syncRequests'
import { redeemPurchase, submitReceipt } from './redeemPurchase'

const DAY_MS = 86_400_000

async function getPlan(user: TestUser) {
  return (await pullPage(user)).account.plan
}

describe('ownership', () => {
  test('submitting a receipt twice succeeds twice', async ({ harness }) => {
    const user = await harness.createUser()
    const receipt = await redeemPurchase(harness, user)

    expect(await submitReceipt(user, receipt)).toMatchObject({ status: 204 })
  })

  test('a receipt submitted first by another account upgrades only its buyer', async ({
    harness,
  }) => {
    const [buyer, otherUser] = [await harness.createUser(), await harness.createUser()]

    await submitReceipt(otherUser, harness.store.createPurchase('plus_monthly', buyer.id))

    expect([await getPlan(buyer), await getPlan(otherUser)]).toEqual(['paid', 'free'])
  })

  test('concurrent claims of a purchase without a buyer upgrade one account', async ({
    harness,
  }) => {
    const users = await Promise.all([1, 2, 3, 4].map(() => harness.createUser()))
    const receipt = harness.store.createPurchase('plus_monthly', null)

    const responses = await Promise.all(users.map((user) => submitReceipt(user, receipt)))

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409])
    expect((await Promise.all(users.map(getPlan))).sort()).toEqual(['free', 'free', 'free', 'paid'])
  })

  test('a claim does not take a purchase that was claimed after its first query', async ({
    harness,
  }) => {
    const [firstUser, secondUser] = [await harness.createUser(), await harness.createUser()]
    const receipt = harness.store.createPurchase('plus_monthly', null)
    const afterQuery = vi.fn().mockImplementationOnce(() => submitReceipt(firstUser, receipt))
    const db = harness.services.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        await afterQuery()
        return result
      },
    })

    const claim = redeemReceipt({ ...harness.services, db }, secondUser.id, {
      store: 'appStore',
      receipt,
    })

    await expect(claim).rejects.toMatchObject({ code: 'purchase_already_claimed' })
    expect([await getPlan(firstUser), await getPlan(secondUser)]).toEqual(['paid', 'free'])
  })

  test("a new account can restore a deleted account's purchase", async ({ harness }) => {
    const [deletedUser, newUser] = [await harness.createUser(), await harness.createUser()]
    const receipt = await redeemPurchase(harness, deletedUser)
    await deletedUser.request('DELETE', '/v1/account')

    await submitReceipt(newUser, receipt)
    await harness.runUntilIdle()

    expect(await getPlan(newUser)).toBe('paid')
  })

  test("a notification about a deleted account's purchase is accepted", async ({ harness }) => {
    const user = await harness.createUser()
    const receipt = await redeemPurchase(harness, user)
    await user.request('DELETE', '/v1/account')

    const response = await user.request('POST', '/v1/billing/notifications/appStore', { receipt })

    expect(response.status).toBe(204)
  })
})

describe('without a notification', () => {
  test('a renewal applies at the expiry time', async ({ harness }) => {
    const user = await harness.createUser()
    await redeemPurchase(harness, user)

    await harness.advanceTime(30 * DAY_MS)
    await harness.runUntilIdle()

    expect((await pullPage(user)).account.planExpiresAt).toBe('2027-03-08T12:00:00.000Z')
  })

  test('a refund applies within a day', async ({ harness }) => {
    const user = await harness.createUser()
    harness.store.setStatus(await redeemPurchase(harness, user), 'ended')

    await harness.advanceTime(DAY_MS)
    await harness.runUntilIdle()

    expect(await getPlan(user)).toBe('free')
  })

  test('a refresh that fails during an outage is retried', async ({ harness }) => {
    const user = await harness.createUser()
    await redeemPurchase(harness, user)
    vi.spyOn(harness.store, 'fetchSubscription').mockRejectedValueOnce(
      new AppError('store_unavailable'),
    )
    await harness.advanceTime(30 * DAY_MS)
    await harness.runUntilIdle()

    await harness.advanceTime(REFRESH_RETRY_DELAY_MS)
    await harness.runUntilIdle()

    expect(await getPlan(user)).toBe('paid')
  })

  test('a purchase that the store stops recognizing keeps its paid period', async ({ harness }) => {
    const user = await harness.createUser()
    await redeemPurchase(harness, user)
    vi.spyOn(harness.store, 'fetchSubscription').mockResolvedValue(null)

    await harness.advanceTime(29 * DAY_MS)
    await harness.runUntilIdle()

    expect(await getPlan(user)).toBe('paid')
  })
})

test('a slow response from before a refund does not undo the refund', async ({ harness }) => {
  const user = await harness.createUser()
  const receipt = await redeemPurchase(harness, user)
  const staleState = await harness.store.fetchSubscription(receipt)
  vi.spyOn(harness.store, 'fetchSubscription').mockImplementationOnce(async () => {
    await harness.advanceTime(1000)
    await user.request('POST', '/dev/store/status', { receipt, status: 'ended' })
    return staleState
  })

  await submitReceipt(user, receipt)

  expect(await getPlan(user)).toBe('free')
})

test('a refund of one subscription leaves another in effect', async ({ harness }) => {
  const user = await harness.createUser()
  await redeemPurchase(harness, user)
  const receipt = await redeemPurchase(harness, user)

  await user.request('POST', '/dev/store/status', { receipt, status: 'ended' })

  expect(await getPlan(user)).toBe('paid')
})

test('a server without a store offers no billing', async ({ createHarness }) => {
  const user = await (await createHarness({ billing: null })).createUser()

  expect((await user.request('GET', '/v1/features')).body.billing).toBeNull()
  expect((await submitReceipt(user, 'receipt')).body.code).toBe('not_found')
})

test("an account's receipts are rate-limited", async ({ createHarness }) => {
  const receiptsPerUser = { maxRequests: 1, windowSeconds: 3600 }
  const harness = await createHarness({
    config: { rateLimits: { ...DEFAULT_RATE_LIMITS, receiptsPerUser } },
  })
  const user = await harness.createUser()
  const receipt = await redeemPurchase(harness, user)

  expect((await submitReceipt(user, receipt)).body.code).toBe('rate_limited')
})
