import type { Purchases } from '@memory-companion/client/billing/purchases'

/** A browser has no store. */
export function createPurchases(): Purchases | undefined {
  return undefined
}
