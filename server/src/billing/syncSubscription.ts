import { AppError } from '@memory-companion/domain/appError'
import type { StoreName } from '@memory-companion/domain/subscription'
import { z } from 'zod'
import type { Database } from '../db/connectDatabase'
import type { SubscriptionStore } from '../interfaces/subscriptionStore'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import type { UserWriteServices } from '../sync/userWrite'
import { getRefreshDueAt } from './getRefreshDueAt'
import {
  findSubscription,
  isActiveUser,
  removePreviousOwner,
  upsertSubscription,
} from './subscriptionRows'
import type { PurchaseKey, SubscriptionRow } from './tables'
import { isEntitled } from './updatePlan'

export type BillingServices = UserWriteServices & Pick<Services, 'billing'>

/**
 * Copies the store's current state of a purchase to its owner's account, and returns false if the
 * store has no such purchase. Receipts and notifications only name the purchase, so replaying or
 * reordering them has no effect. `claimantId` becomes the owner only if the purchase has none.
 */
export async function syncSubscription(
  services: BillingServices,
  { store, purchaseId }: PurchaseKey,
  claimantId?: string,
): Promise<boolean> {
  const { db, clock, logger } = services
  const fetchedAt = clock.now().toISOString()
  const subscription = await getStore(services, store).fetchSubscription(purchaseId)
  if (!subscription) return false

  const { productId, status, expiresAt, purchaserId, previousPurchaseId } = subscription
  const storedRow = await findSubscription(db, { store, purchaseId })
  const previousRow = previousPurchaseId
    ? await findSubscription(db, { store, purchaseId: previousPurchaseId })
    : undefined
  const ownerIdsByPriority = [purchaserId, storedRow?.userId, previousRow?.userId, claimantId]
  const userId = await findFirstActiveUserId(db, ownerIdsByPriority)
  if (!userId) return true

  const row: SubscriptionRow = {
    store,
    purchaseId,
    userId,
    productId,
    status,
    expiresAt,
    fetchedAt,
    refreshDueAt: getRefreshDueAt(subscription, fetchedAt),
  }
  // Only the owner that `userId` outranks is removed. A concurrent claim that came first stays.
  if (storedRow && storedRow.userId !== userId) {
    await removePreviousOwner(services, storedRow, fetchedAt)
  }
  await upsertSubscription(services, row)
  if (!isEntitled(row, fetchedAt)) return true

  if (previousPurchaseId) {
    // A purchase that was never submitted gets a row too, so that nobody can claim it later.
    await markAsReplaced(services, previousRow ?? { ...row, purchaseId: previousPurchaseId })
  }
  await subscription.acknowledgePurchase?.().catch((error: unknown) => {
    logger.warn({ store, error: describeError(error) }, 'Purchase acknowledgement failed')
  })
  return true
}

export function getStore({ billing }: BillingServices, storeName: StoreName): SubscriptionStore {
  const store = billing?.stores[storeName]
  if (!store) throw new AppError('not_found', `Store ${storeName} is not configured`)
  return store
}

async function findFirstActiveUserId(db: Database, candidates: unknown[]): Promise<string | null> {
  for (const candidate of candidates) {
    const userId = z.uuid().toLowerCase().safeParse(candidate).data
    if (userId && (await isActiveUser(db, userId))) return userId
  }
  return null
}

function markAsReplaced(services: BillingServices, row: SubscriptionRow): Promise<void> {
  const fetchedAt = services.clock.now().toISOString()
  return upsertSubscription(services, { ...row, status: 'replaced', fetchedAt, refreshDueAt: null })
}
