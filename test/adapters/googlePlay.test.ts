import { REFRESH_RETRY_DELAY_MS } from '@memory-companion/server/billing/getRefreshDueAt'
import { UnsecuredJWT } from 'jose'
import { expect, test } from 'vitest'
import { generateRsaKeyPair } from '../loopback/keyPairs'
import {
  buildApiError,
  buildPush,
  PUSH_CLAIMS,
  signPushToken,
  startGooglePlayServer,
} from '../loopback/startGooglePlayServer'
import { FIRST_EXPIRY } from '../loopback/storeServer'
import { createStoreScenario } from './createStoreScenario'
import { defineStoreContractTests } from './storeContract'

const PENDING_FIELDS = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }
const OTHER_KEYS = await generateRsaKeyPair()

const createScenario = () => createStoreScenario(startGooglePlayServer)

defineStoreContractTests(startGooglePlayServer)

test('a token that Google no longer serves is rejected', async () => {
  const { server, purchase, submitReceipt } = await createScenario()
  server.setFault({ path: '/subscriptionsv2', response: buildApiError(410) })

  expect(await submitReceipt(purchase.receipt)).toBe('invalid_receipt')
})

test('a purchase of another product is rejected', async () => {
  const { server, user, submitReceipt } = await createScenario()
  const lineItems = [{ productId: 'other_product', expiryTime: FIRST_EXPIRY }]
  const { receipt } = await server.createPurchase(user.id, { lineItems })

  expect(await submitReceipt(receipt)).toBe('invalid_receipt')
})

test('a revoked service account key is an outage, not a verdict', async () => {
  const { server, purchase, submitReceipt } = await createScenario()
  server.setFault({ path: '/token', response: { status: 400, body: { error: 'invalid_grant' } } })

  expect(await submitReceipt(purchase.receipt)).toBe('store_unavailable')
})

test('a granted purchase is acknowledged', async () => {
  const { purchase, submitReceipt } = await createScenario()

  await submitReceipt(purchase.receipt)

  expect(purchase.isAcknowledged()).toBe(true)
})

test('a failed acknowledgement is retried', async () => {
  const { server, harness, purchase, submitReceipt } = await createScenario()
  server.setFault({ path: ':acknowledge', response: buildApiError(503) })
  expect(await submitReceipt(purchase.receipt)).toBe('accepted')

  server.setFault(null)
  await harness.advanceTime(REFRESH_RETRY_DELAY_MS)
  await harness.runUntilIdle()

  expect(purchase.isAcknowledged()).toBe(true)
})

test('a pending purchase is neither granted nor acknowledged', async () => {
  const { server, user, submitReceipt } = await createScenario()
  const purchase = await server.createPurchase(user.id, PENDING_FIELDS)

  expect(await submitReceipt(purchase.receipt)).toBe('subscription_inactive')
  expect(purchase.isAcknowledged()).toBe(false)
})

test('a purchase that no account owns stays unacknowledged, so Google refunds it', async () => {
  const { server, sendNotification } = await createScenario()
  const purchase = await server.createPurchase('not a user id')

  expect(await sendNotification(await purchase.buildNotification())).toBe('accepted')
  expect(purchase.isAcknowledged()).toBe(false)
})

test("a replacement bought by another account ends the first account's plan", async () => {
  const { server, harness, purchase, submitReceipt, getAccount } = await createScenario()
  const otherUser = await harness.createUser()
  await submitReceipt(purchase.receipt)
  const fields = { linkedPurchaseToken: purchase.receipt }

  await submitReceipt((await server.createPurchase(otherUser.id, fields)).receipt, otherUser)

  expect(await getAccount(otherUser)).toMatchObject({ plan: 'paid' })
  expect(await getAccount()).toMatchObject({ plan: 'free' })
})

test('a replaced token is rejected although Google still reports it as active', async () => {
  const { server, user, purchase, submitReceipt } = await createScenario()
  const fields = { linkedPurchaseToken: purchase.receipt }
  await submitReceipt((await server.createPurchase(user.id, fields)).receipt)

  expect(await submitReceipt(purchase.receipt)).toBe('subscription_inactive')
})

test('an unpaid replacement leaves the current purchase in effect', async () => {
  const { server, user, purchase, submitReceipt, getAccount } = await createScenario()
  await submitReceipt(purchase.receipt)
  const fields = { ...PENDING_FIELDS, linkedPurchaseToken: purchase.receipt }

  await submitReceipt((await server.createPurchase(user.id, fields)).receipt)

  expect(await getAccount()).toMatchObject({ plan: 'paid' })
})

test("a resubscription in the Play Store upgrades the expired purchase's owner", async () => {
  const { server, purchase, sendNotification, getAccount } = await createScenario()
  purchase.setState('expired')
  await sendNotification(await purchase.buildNotification())
  const outOfAppPurchaseContext = { expiredPurchaseToken: purchase.receipt }
  const resubscription = await server.createPurchase(undefined, { outOfAppPurchaseContext })

  await sendNotification(await resubscription.buildNotification())

  expect(await getAccount()).toMatchObject({ plan: 'paid' })
})

test('a voided-purchase notification ends the plan', async () => {
  const { purchase, submitReceipt, sendNotification, getAccount } = await createScenario()
  await submitReceipt(purchase.receipt)
  purchase.setState('refunded')
  const voidedPurchaseNotification = { purchaseToken: purchase.receipt, productType: 1 }

  await sendNotification(await buildPush({ voidedPurchaseNotification }))

  expect(await getAccount()).toMatchObject({ plan: 'free' })
})

test.for([
  ['is empty', (): string => ''],
  ['is unsigned', () => new UnsecuredJWT(PUSH_CLAIMS).encode()],
  ['is signed with another key', () => signPushToken({}, OTHER_KEYS.privateKey)],
  ['has expired', () => signPushToken({ exp: Date.parse('2027-01-07T11:00Z') / 1000 })],
  ['has another audience', () => signPushToken({ aud: 'https://other.example.com' })],
  ['has another issuer', () => signPushToken({ iss: 'https://other.example.com' })],
  ['names another account', () => signPushToken({ email: 'other@example.com' })],
  ['has an unverified address', () => signPushToken({ email_verified: false })],
] as const)('a push whose token %s is rejected', async ([, createToken]) => {
  const { purchase, sendNotification } = await createScenario()
  const { body } = await purchase.buildNotification()
  const authorizationHeader = `Bearer ${await createToken()}`

  expect(await sendNotification({ body, authorizationHeader })).toBe('invalid_notification')
})

test("another app's notification is rejected", async () => {
  const { sendNotification } = await createScenario()
  const push = await buildPush({ packageName: 'com.example.other' })

  expect(await sendNotification(push)).toBe('invalid_notification')
})

test("the Play Console's test notification is accepted", async () => {
  const { sendNotification } = await createScenario()
  const push = await buildPush({ testNotification: { version: '1.0' } })

  expect(await sendNotification(push)).toBe('accepted')
})

test('unavailable signing keys are an outage, not a verdict', async () => {
  const { server, purchase, sendNotification } = await createScenario()
  server.setFault({ path: '/certs', response: { status: 503 } })

  expect(await sendNotification(await purchase.buildNotification())).toBe('store_unavailable')
})
