import { AppError } from '@memory-companion/domain/appError'
import type { ReceiptSubmission } from '@memory-companion/domain/subscription'
import { findSubscription } from './subscriptionRows'
import { getStore, syncSubscription, type BillingServices } from './syncSubscription'
import { isEntitled } from './updatePlan'

/** Resolves if the purchase in `receipt` now grants `userId` the paid plan. It is idempotent. */
export async function redeemReceipt(
  services: BillingServices,
  userId: string,
  { store, receipt }: ReceiptSubmission,
): Promise<void> {
  const key = { store, purchaseId: await getStore(services, store).verifyReceipt(receipt) }
  const isKnownPurchase = await syncSubscription(services, key, userId)
  if (!isKnownPurchase) throw new AppError('invalid_receipt', `${store} has no such subscription`)

  const row = await findSubscription(services.db, key)
  if (row && !isEntitled(row, services.clock.now().toISOString())) {
    throw new AppError(
      'subscription_inactive',
      `The subscription has status ${row.status} and expiresAt ${row.expiresAt}`,
    )
  }
  if (row?.userId !== userId) {
    throw new AppError('purchase_already_claimed', 'The purchase belongs to another account')
  }
}
