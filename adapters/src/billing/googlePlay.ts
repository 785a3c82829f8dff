import { androidpublisher, auth } from '@googleapis/androidpublisher'
import { AppError } from '@memory-companion/domain/appError'
import type {
  StoreSubscription,
  SubscriptionStore,
} from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'
import { createStoreError } from './createStoreError'
import { parsePlaySubscription } from './parsePlaySubscription'
import {
  createPlayNotificationVerifier,
  type PlayNotificationOptions,
} from './playNotificationVerifier'

const DEFAULT_TIMEOUT_MS = 10_000
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/

const httpErrorSchema = z.object({ status: z.number() })
// Matches the API's error body for an invalid, unknown or long-expired token. The OAuth endpoint
// also responds with 400, for a revoked key, but its `error` is a string.
const unknownPurchaseErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.literal([400, 404, 410]) }) }) }),
})

export interface GooglePlayOptions extends PlayNotificationOptions {
  productIds: string[]
  serviceAccount: { email: string; privateKey: string }
  /** Sends the OAuth and API requests, whose URLs Google's library determines. */
  fetch: typeof fetch
  timeoutMs?: number
}

/** A purchase id is the purchase token. It is opaque, so only `fetchSubscription` can verify it. */
export function createGooglePlay(options: GooglePlayOptions): SubscriptionStore {
  const { packageName, productIds, serviceAccount, timeoutMs = DEFAULT_TIMEOUT_MS } = options
  const { purchases } = androidpublisher({
    version: 'v3',
    // The app, Pub/Sub and the refresh task each retry by themselves.
    retry: false,
    auth: new auth.JWT({
      email: serviceAccount.email,
      key: serviceAccount.privateKey,
      scopes: [OAUTH_SCOPE],
      transporterOptions: { fetchImplementation: options.fetch, timeout: timeoutMs },
    }),
  })

  async function requestSubscription(token: string): Promise<StoreSubscription | null> {
    const { data: purchase } = await purchases.subscriptionsv2.get({ packageName, token })
    const subscription = parsePlaySubscription(purchase, productIds)
    if (subscription && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      subscription.acknowledgePurchase = () => acknowledgePurchase(token, subscription.productId)
    }
    return subscription
  }

  async function acknowledgePurchase(token: string, subscriptionId: string): Promise<void> {
    try {
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId,
        token,
        requestBody: {},
      })
    } catch (error) {
      throw createStoreError(error, getHttpStatus(error))
    }
  }

  return {
    productIds,
    verifyNotification: createPlayNotificationVerifier(options),

    async verifyReceipt(receipt) {
      if (PURCHASE_TOKEN_PATTERN.test(receipt)) return receipt
      throw new AppError('invalid_receipt', 'receipt is not a purchase token')
    },

    async fetchSubscription(token) {
      try {
        return await requestSubscription(token)
      } catch (error) {
        if (unknownPurchaseErrorSchema.safeParse(error).success) return null
        throw createStoreError(error, getHttpStatus(error))
      }
    },
  }
}

function getHttpStatus(error: unknown): number | undefined {
  return httpErrorSchema.safeParse(error).data?.status
}
