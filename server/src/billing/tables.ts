import type { StoreName } from '@memory-companion/domain/subscription'
import type { StoreSubscription } from '../interfaces/subscriptionStore'

export interface BillingTables {
  subscriptions: SubscriptionRow
}

export interface PurchaseKey {
  store: StoreName
  /** The store's identifier of a subscription. Renewals do not change it. */
  purchaseId: string
}

export interface SubscriptionRow extends PurchaseKey {
  userId: string
  productId: string
  /** `replaced` is final: a later purchase took over, whatever the store reports for this one. */
  status: StoreSubscription['status'] | 'replaced'
  expiresAt: string | null
  /** When the request for this state started. An earlier request's state never overwrites it. */
  fetchedAt: string
  /** When to fetch the state again. Null once the subscription has ended. */
  refreshDueAt: string | null
}
