import type { Api } from '@memory-companion/server/http/api'
import type { Billing } from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'
import { fakeProductIdSchema, type FakeStore } from './fakeStore'

const LEGAL_PAGE_PATH = '/dev/store/legal'

const purchaseSchema = z.object({ productId: fakeProductIdSchema, userId: z.uuid() })
const statusChangeSchema = z.object({
  receipt: z.string(),
  status: z.enum(['renewing', 'cancelled', 'gracePeriod', 'billingRetry', 'ended']),
})

/** Configures `store` as the App Store, which the fake purchase sheet uses on every platform. */
export function createFakeBilling(store: FakeStore, publicUrl: string): Billing {
  return {
    stores: { appStore: store },
    termsUrl: publicUrl + LEGAL_PAGE_PATH,
    privacyPolicyUrl: publicUrl + LEGAL_PAGE_PATH,
  }
}

/** The routes that the fake purchase sheet calls. Phones reach only the API's port. */
export function registerFakeStoreRoutes(api: Api, store: FakeStore): void {
  api.get(
    LEGAL_PAGE_PATH,
    { schema: { hide: true } },
    () => 'In production, this link opens TERMS_URL or PRIVACY_POLICY_URL.',
  )

  api.post('/dev/store/purchase', { schema: { hide: true, body: purchaseSchema } }, ({ body }) => ({
    receipt: store.createPurchase(body.productId, body.userId),
  }))

  api.post(
    '/dev/store/status',
    { schema: { hide: true, body: statusChangeSchema } },
    async ({ body: { receipt, status } }) => {
      store.setStatus(receipt, status)
      await api.inject().post('/v1/billing/notifications/appStore').body({ receipt })
      return { receipt }
    },
  )
}
