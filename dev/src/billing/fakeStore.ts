import { randomUUID } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import type { Clock } from '@memory-companion/domain/clock'
import type {
  StoreSubscription,
  SubscriptionStore,
} from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'

const DAY_MS = 86_400_000
const PERIOD_MS_BY_PRODUCT_ID = { plus_monthly: 30 * DAY_MS, plus_yearly: 365 * DAY_MS }

export const fakeProductIdSchema = z.enum(['plus_monthly', 'plus_yearly'])
type FakeProductId = z.infer<typeof fakeProductIdSchema>

interface FakePurchase {
  productId: FakeProductId
  purchaserId: string | null
  status: StoreSubscription['status']
  expiryMs: number
}

export interface FakeStore extends SubscriptionStore {
  /** Returns the receipt, which is also the purchase id. */
  createPurchase(productId: FakeProductId, purchaserId: string | null): string
  /** Sends no notification. Throws `not_found` for an unknown `receipt`. */
  setStatus(receipt: string, status: StoreSubscription['status']): void
}

/** An in-memory store whose subscriptions renew by `clock`. A notification is `{ receipt }`. */
export function createFakeStore(clock: Clock): FakeStore {
  const purchases = new Map<string, FakePurchase>()

  function applyRenewals(purchase: FakePurchase): void {
    while (purchase.status === 'renewing' && purchase.expiryMs <= clock.now().getTime()) {
      purchase.expiryMs += PERIOD_MS_BY_PRODUCT_ID[purchase.productId]
    }
  }

  return {
    productIds: fakeProductIdSchema.options,
    verifyReceipt: async (receipt) => receipt,

    async verifyNotification({ body }) {
      const notification = z.object({ receipt: z.string() }).safeParse(body).data
      if (!notification) throw new AppError('invalid_notification', 'body has no receipt')
      return notification.receipt
    },

    async fetchSubscription(receipt) {
      const purchase = purchases.get(receipt)
      if (!purchase) return null
      applyRenewals(purchase)
      const { expiryMs, ...fields } = purchase
      return { ...fields, expiresAt: new Date(expiryMs).toISOString(), previousPurchaseId: null }
    },

    createPurchase(productId, purchaserId) {
      const receipt = randomUUID()
      const expiryMs = clock.now().getTime() + PERIOD_MS_BY_PRODUCT_ID[productId]
      purchases.set(receipt, { productId, purchaserId, status: 'renewing', expiryMs })
      return receipt
    },

    setStatus(receipt, status) {
      const purchase = purchases.get(receipt)
      if (!purchase) throw new AppError('not_found', 'The fake store has no such receipt')
      applyRenewals(purchase)
      purchase.status = status
    },
  }
}
