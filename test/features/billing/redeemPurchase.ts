import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'

export function submitReceipt(user: TestUser, receipt: string) {
  return user.request('POST', '/v1/billing/receipts', { store: 'appStore', receipt })
}

/** Buys 30 days in the fake store for `user`, submits the receipt, and returns it. */
export async function redeemPurchase(harness: Harness, user: TestUser) {
  const receipt = harness.store.createPurchase('plus_monthly', user.id)
  const { status } = await submitReceipt(user, receipt)
  if (status !== 204) throw new Error(`The receipt was rejected with status ${status}`)
  return receipt
}
