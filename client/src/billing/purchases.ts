import type { StoreName } from '@memory-companion/domain/subscription'

/** The device's store. Its methods throw `store_unavailable`, or `purchase_failed` if stated. */
export interface Purchases {
  store: StoreName
  /** Omits the products that the store does not sell. */
  listOffers(productIds: string[]): Promise<Offer[]>
  /** Shows the purchase sheet, and attaches `userId` to the purchase. Throws `purchase_failed`. */
  requestPurchase(offer: Offer, userId: string): Promise<SheetResult>
  /** Returns the paid purchases whose `finishPurchase` has not been called. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>
  /** Returns the store account's active purchases, or null if the user declined to sign in. */
  restorePurchases(): Promise<StorePurchase[] | null>
  openSubscriptionSettings(productId: string): Promise<void>
  /** Calls `listener` when a purchase or renewal arrives. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void
}

export interface Offer {
  /** Unique within a list: the product id on iOS, and the offer token on Android. */
  id: string
  productId: string
  /** Formatted by the store, in its currency. */
  price: string
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number }
}

export interface StorePurchase {
  receipt: string
  /** Tells the store that the purchase is delivered. */
  finishPurchase(): Promise<void>
}

/** `pending`: the payment awaits a parent's approval or a cash transfer. */
export type SheetResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' | 'pending' | 'alreadyOwned' }
