import { receiptSubmissionSchema, storeNameSchema } from '@memory-companion/domain/subscription'
import { z } from 'zod'
import { getClientNetwork } from '../auth/getClientNetwork'
import type { Api, SignedInApi } from '../http/api'
import { createRateLimiter } from '../http/rateLimiter'
import type { Services } from '../services'
import { redeemReceipt } from './redeemReceipt'
import { getStore, syncSubscription, type BillingServices } from './syncSubscription'

export function registerReceiptRoute(
  api: SignedInApi,
  services: BillingServices & Pick<Services, 'pool'>,
): void {
  const rateLimiter = createRateLimiter(services, 'receiptsPerUser')
  const schema = {
    summary: 'Verify a store receipt, and set the plan',
    body: receiptSubmissionSchema,
    response: { 204: z.undefined() },
  }
  api.post('/billing/receipts', { schema }, async ({ userId, body }, reply) => {
    await rateLimiter.countRequest(userId)
    await redeemReceipt(services, userId, body)
    return reply.status(204).send()
  })
}

/** The stores redeliver a notification after any error status. */
export function registerStoreNotificationRoute(
  api: Api,
  services: BillingServices & Pick<Services, 'pool'>,
): void {
  const rateLimiter = createRateLimiter(services, 'storeNotificationsPerIp')
  const schema = {
    summary: "Receive a store's signed notification that a subscription changed",
    params: z.object({ store: storeNameSchema }),
    response: { 204: z.undefined() },
  }
  api.post('/billing/notifications/:store', { schema }, async (request, reply) => {
    await rateLimiter.countRequest(getClientNetwork(request.ip))
    const { store } = request.params
    const purchaseId = await getStore(services, store).verifyNotification(
      { body: request.body, authorizationHeader: request.headers.authorization },
      services.clock.now(),
    )
    if (purchaseId) await syncSubscription(services, { store, purchaseId })
    return reply.status(204).send()
  })
}
