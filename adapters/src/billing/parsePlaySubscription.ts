import type { androidpublisher_v3 } from '@googleapis/androidpublisher'
import type { StoreSubscription } from '@memory-companion/server/interfaces/subscriptionStore'

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem

/** Returns null if `purchase` includes none of `productIds`. */
export function parsePlaySubscription(
  purchase: PlayPurchase,
  productIds: string[],
): StoreSubscription | null {
  if (!purchase.lineItems) throw new TypeError('The response has no lineItems')
  // After a deferred change of product there are two items, and the current one expires last.
  const [item] = purchase.lineItems
    .filter(({ productId }) => productId && productIds.includes(productId))
    .sort((first, second) => getExpiryMs(second) - getExpiryMs(first))
  if (!item?.productId) return null

  // A resubscription made in the Play Store names only the expired purchase and its account.
  const resubscription = purchase.outOfAppPurchaseContext
  const account =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers
  return {
    productId: item.productId,
    status: mapStatus(purchase),
    expiresAt: item.expiryTime ? new Date(item.expiryTime).toISOString() : null,
    purchaserId: account?.obfuscatedExternalAccountId ?? null,
    previousPurchaseId:
      purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? null,
  }
}

function getExpiryMs({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0
}

function mapStatus({ subscriptionState }: PlayPurchase): StoreSubscription['status'] {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'renewing'
    case 'SUBSCRIPTION_STATE_CANCELED':
      return 'cancelled'
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'gracePeriod'
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return 'billingRetry'
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return 'pending'
    default:
      return 'ended'
  }
}
