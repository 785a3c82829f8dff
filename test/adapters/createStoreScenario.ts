import type { Account } from '@memory-companion/domain/account'
import type { StoreNotification } from '@memory-companion/server/interfaces/subscriptionStore'
import { onTestFinished } from 'vitest'
import { createHarness } from '../harness/createHarness'
import type { StoreServer } from '../loopback/storeServer'

const LEGAL_URL = 'https://example.com/legal'

/** Joins the real API to a loopback store through its real adapter. `purchase` is not redeemed. */
export async function createStoreScenario<Server extends StoreServer>(
  startServer: () => Promise<Server>,
) {
  const server = await startServer()
  onTestFinished(server.close)
  const { storeName } = server
  const stores = { [storeName]: server.createAdapter() }
  const harness = await createHarness({
    billing: { stores, termsUrl: LEGAL_URL, privacyPolicyUrl: LEGAL_URL },
  })
  onTestFinished(harness.close)
  const user = await harness.createUser()
  const purchase = (await server.createPurchase(user.id)) as Awaited<
    ReturnType<Server['createPurchase']>
  >

  /** Returns `accepted`, or the error code. */
  async function submitReceipt(receipt: string, submitter = user): Promise<string> {
    const submission = { store: storeName, receipt }
    const { status, body } = await submitter.request('POST', '/v1/billing/receipts', submission)
    return status === 204 ? 'accepted' : body.code
  }

  /** Returns `accepted`, or the error code. */
  async function sendNotification({ body, authorizationHeader }: StoreNotification) {
    const headers = new Headers({ 'content-type': 'application/json' })
    if (authorizationHeader) headers.set('authorization', authorizationHeader)
    const url = `${harness.url}/v1/billing/notifications/${storeName}`
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })
    return response.ok ? 'accepted' : ((await response.json()) as { code: string }).code
  }

  async function getAccount(owner = user): Promise<Account> {
    return (await owner.request('GET', '/v1/sync/pull')).body.account
  }

  return { server, harness, user, purchase, submitReceipt, sendNotification, getAccount }
}
