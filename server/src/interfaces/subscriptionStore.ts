import type { StoreName, Subscription } from '@memory-companion/domain/subscription'

export interface Billing {
  /** The stores that are configured. */
  stores: Partial<Record<StoreName, SubscriptionStore>>
  termsUrl: string
  privacyPolicyUrl: string
}

/** A store's server API. Each method throws `store_unavailable` if it cannot reach a verdict. */
export interface SubscriptionStore {
  /** The products that grant the paid plan. */
  productIds: string[]
  /** Returns the purchase id in `receipt`, or throws `invalid_receipt`. It may have expired. */
  verifyReceipt(receipt: string): Promise<string>
  /**
   * Returns the id of the purchase that changed, or null if `notification` concerns none.
   * Throws `invalid_notification` unless the store sent it for this app.
   */
  verifyNotification(notification: StoreNotification, now: Date): Promise<string | null>
  /** Returns the current state, or null if the store has no such purchase of `productIds`. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>
}

export interface StoreNotification {
  body: unknown
  authorizationHeader?: string
}

export interface StoreSubscription {
  productId: string
  /** `pending`: awaiting its first payment, or paused. `ended`: expired, refunded or revoked. */
  status: Subscription['status'] | 'pending' | 'ended'
  /** An ISO timestamp: the end of the paid period or of the grace period. */
  expiresAt: string | null
  /** The user id that the app attached to the purchase. It is unvalidated client input. */
  purchaserId: string | null
  /** The purchase that this one replaces. */
  previousPurchaseId: string | null
  /** Present while the store awaits an acknowledgement, without which it refunds the purchase. */
  acknowledgePurchase?: () => Promise<void>
}
