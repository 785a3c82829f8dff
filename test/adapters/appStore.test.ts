import { UnsecuredJWT, type JWTPayload } from 'jose'
import { describe, expect, test } from 'vitest'
import { createAppleSigner } from '../loopback/createAppleSigner'
import { startAppStoreServer } from '../loopback/startAppStoreServer'
import { createStoreScenario } from './createStoreScenario'
import { defineStoreContractTests } from './storeContract'

type AppStoreServer = Awaited<ReturnType<typeof startAppStoreServer>>

const createScenario = () => createStoreScenario(startAppStoreServer)

async function encodeUnsigned(_server: AppStoreServer, payload: JWTPayload) {
  return new UnsecuredJWT(payload).encode()
}

async function signWithUntrustedRoot(server: AppStoreServer, payload: JWTPayload) {
  return (await createAppleSigner(server.url)).signPayload(payload)
}

async function signOtherPayload(server: AppStoreServer, payload: JWTPayload) {
  const [header, , signature] = (await server.signPayload({})).split('.')
  return [header, Buffer.from(JSON.stringify(payload)).toString('base64url'), signature].join('.')
}

defineStoreContractTests(startAppStoreServer)

describe.for([
  ['with no signature', encodeUnsigned],
  ['signed under an untrusted root', signWithUntrustedRoot],
  ['with the signature of another payload', signOtherPayload],
] as const)('%s', ([, forgePayload]) => {
  test('a receipt is rejected', async () => {
    const { server, purchase, submitReceipt } = await createScenario()
    const receipt = await forgePayload(server, purchase.transaction)

    expect(await submitReceipt(receipt)).toBe('invalid_receipt')
  })

  test('a notification is rejected', async () => {
    const { server, purchase, sendNotification } = await createScenario()
    const signedPayload = await forgePayload(server, await purchase.buildNotificationPayload())

    expect(await sendNotification({ body: { signedPayload } })).toBe('invalid_notification')
  })
})

test.for([
  { bundleId: 'com.example.other' },
  { productId: 'other_product' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { inAppOwnershipType: 'FAMILY_SHARED' },
  { originalTransactionId: '404' },
])('a signed receipt with %o is rejected', async (fields) => {
  const { server, purchase, submitReceipt } = await createScenario()
  const receipt = await server.signPayload({ ...purchase.transaction, ...fields })

  expect(await submitReceipt(receipt)).toBe('invalid_receipt')
})

test.for([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])(
  'a signed notification with %o is rejected',
  async (fields) => {
    const { purchase, sendNotification } = await createScenario()
    const notification = await purchase.buildNotification(fields)

    expect(await sendNotification(notification)).toBe('invalid_notification')
  },
)

test("App Review's Sandbox receipt is accepted", async () => {
  const { server, user, submitReceipt } = await createScenario()
  const { receipt } = await server.createPurchase(user.id, 'Sandbox')

  expect(await submitReceipt(receipt)).toBe('accepted')
})

test('a Sandbox notification applies although it has no appAppleId', async () => {
  const { server, user, sendNotification, getAccount } = await createScenario()
  const purchase = await server.createPurchase(user.id, 'Sandbox')

  await sendNotification(await purchase.buildNotification({ appAppleId: undefined }))

  expect(await getAccount()).toMatchObject({ plan: 'paid' })
})

test('a notification without a transaction is accepted', async () => {
  const { purchase, sendNotification } = await createScenario()
  const notification = await purchase.buildNotification({ signedTransactionInfo: undefined })

  expect(await sendNotification(notification)).toBe('accepted')
})

test('a reversed refund restores the plan', async () => {
  const { purchase, sendNotification, getAccount } = await createScenario()
  purchase.setState('refunded')
  await sendNotification(await purchase.buildNotification())

  purchase.setState('active')
  await sendNotification(await purchase.buildNotification())

  expect(await getAccount()).toMatchObject({ plan: 'paid' })
})

test('a subscription moves to the account that bought it last', async () => {
  const { harness, purchase, submitReceipt, getAccount } = await createScenario()
  const otherUser = await harness.createUser()
  await submitReceipt(purchase.receipt)

  purchase.transaction.appAccountToken = otherUser.id.toUpperCase()
  await submitReceipt(purchase.receipt, otherUser)

  expect(await getAccount(otherUser)).toMatchObject({ plan: 'paid' })
  expect(await getAccount()).toMatchObject({ plan: 'free' })
})

test('a failed revocation check is an outage, not a verdict', async () => {
  const { server, purchase } = await createScenario()
  const store = server.createAdapter({ checksRevocation: true })
  server.setFault({ path: '/ocsp', response: { status: 503 } })

  await expect(store.verifyReceipt(purchase.receipt)).rejects.toMatchObject({
    code: 'store_unavailable',
  })
})
