import { expect, onTestFinished, test } from 'vitest'
import {
  FIRST_EXPIRY,
  GRACE_EXPIRY,
  PRODUCT_ID,
  SECOND_EXPIRY,
  type StoreServer,
} from '../loopback/storeServer'
import { createStoreScenario } from './createStoreScenario'

const API_PATH = '/subscriptions'

/** Declares the tests that every store's adapter must pass. */
export function defineStoreContractTests(startServer: () => Promise<StoreServer>) {
  const createScenario = () => createStoreScenario(startServer)

  test('a verified receipt sets the paid plan', async () => {
    const { server, purchase, submitReceipt, getAccount } = await createScenario()

    expect(await submitReceipt(purchase.receipt)).toBe('accepted')

    expect(await getAccount()).toMatchObject({
      plan: 'paid',
      planExpiresAt: FIRST_EXPIRY,
      subscription: { store: server.storeName, productId: PRODUCT_ID, status: 'renewing' },
    })
  })

  test.for(['expired', 'refunded', 'billingRetry'] as const)(
    'a genuine receipt is rejected once its state is %s',
    async (state) => {
      const { purchase, submitReceipt, getAccount } = await createScenario()
      purchase.setState(state)

      expect(await submitReceipt(purchase.receipt)).toBe('subscription_inactive')
      expect(await getAccount()).toMatchObject({ plan: 'free' })
    },
  )

  test('a receipt replayed by another account is rejected', async () => {
    const { harness, purchase, submitReceipt, getAccount } = await createScenario()
    const otherUser = await harness.createUser()
    await submitReceipt(purchase.receipt)

    expect(await submitReceipt(purchase.receipt, otherUser)).toBe('purchase_already_claimed')
    expect(await getAccount(otherUser)).toMatchObject({ plan: 'free' })
    expect(await getAccount()).toMatchObject({ plan: 'paid' })
  })

  test('a notification upgrades a buyer whose app never sent the receipt', async () => {
    const { purchase, sendNotification, getAccount } = await createScenario()

    await sendNotification(await purchase.buildNotification())

    expect(await getAccount()).toMatchObject({ plan: 'paid' })
  })

  test.for([
    ['renewed', 'paid', SECOND_EXPIRY, { status: 'renewing' }],
    ['cancelled', 'paid', FIRST_EXPIRY, { status: 'cancelled' }],
    ['gracePeriod', 'paid', GRACE_EXPIRY, { status: 'gracePeriod' }],
    ['billingRetry', 'free', null, { status: 'billingRetry' }],
    ['expired', 'free', null, null],
    ['refunded', 'free', null, null],
  ] as const)(
    'after a notification of %s the plan is %s',
    async ([state, plan, planExpiresAt, subscription]) => {
      const { purchase, submitReceipt, sendNotification, getAccount } = await createScenario()
      await submitReceipt(purchase.receipt)
      purchase.setState(state)

      expect(await sendNotification(await purchase.buildNotification())).toBe('accepted')

      expect(await getAccount()).toMatchObject({ plan, planExpiresAt, subscription })
    },
  )

  test('a purchase notification replayed after a refund grants nothing', async () => {
    const { purchase, sendNotification, getAccount } = await createScenario()
    const purchaseNotification = await purchase.buildNotification()
    await sendNotification(purchaseNotification)
    purchase.setState('refunded')

    await sendNotification(purchaseNotification)

    expect(await getAccount()).toMatchObject({ plan: 'free' })
  })

  test('a notification fails during an outage, so that the store redelivers it', async () => {
    const { server, purchase, submitReceipt, sendNotification, getAccount } = await createScenario()
    await submitReceipt(purchase.receipt)
    server.setFault({ path: API_PATH, response: { status: 503 } })

    expect(await sendNotification(await purchase.buildNotification())).toBe('store_unavailable')
    expect(await getAccount()).toMatchObject({ plan: 'paid' })
  })

  test("a failed request logs the store's HTTP status, and not the receipt", async () => {
    const { server, harness, purchase, submitReceipt } = await createScenario()
    server.setFault({ path: API_PATH, response: { status: 403 } })

    await submitReceipt(purchase.receipt)

    expect(harness.logLines.join()).toContain('http_403')
    expect(harness.logLines.join()).not.toContain(purchase.receipt)
  })

  test.for([
    ['status 401', { status: 401 }],
    ['status 429', { status: 429 }],
    ['status 500', { status: 500 }],
    ["a proxy's 404 page", { status: 404, body: '<h1>Not found</h1>' }],
    ['a web page with status 200', { status: 200, body: '<h1>Welcome</h1>' }],
    ['a timeout', 'hang'],
  ] as const)('%s is an outage, not a verdict', async ([, response]) => {
    const server = await startServer()
    onTestFinished(server.close)
    const store = server.createAdapter({ timeoutMs: response === 'hang' ? 200 : undefined })
    const purchaseId = await store.verifyReceipt((await server.createPurchase()).receipt)
    server.setFault({ path: API_PATH, response })

    await expect(store.fetchSubscription(purchaseId)).rejects.toMatchObject({
      code: 'store_unavailable',
    })
  })

  test('malformed receipts are rejected', async () => {
    const { submitReceipt } = await createScenario()

    for (const receipt of ['a.b.c', '..', 'two words', '\u0000', 'a'.repeat(5000)]) {
      expect(await submitReceipt(receipt)).toBe('invalid_receipt')
    }
  })

  test('malformed notifications are rejected', async () => {
    const { purchase, sendNotification } = await createScenario()
    const notification = await purchase.buildNotification()

    for (const body of [null, {}, { signedPayload: 'a.b.c', message: { data: '%' } }]) {
      expect(await sendNotification({ ...notification, body })).toBe('invalid_notification')
    }
  })
}
