import type { Offer, SheetResult } from '@memory-companion/client/billing/purchases'
import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap'
import { getStoreErrorCode } from './getStoreErrorCode'
import { selectPaidPurchases } from './selectPaidPurchases'

const RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, SheetResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
  [ErrorCode.DuplicatePurchase]: { status: 'alreadyOwned' },
}

export async function showPurchaseSheet(offer: Offer, userId: string): Promise<SheetResult> {
  try {
    const [purchase] = selectPaidPurchases([await waitForPurchase(offer, userId)])
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' }
  } catch (error) {
    const result = RESULT_BY_ERROR_CODE[getStoreErrorCode(error)]
    if (!result) throw error
    return result
  }
}

/**
 * expo-iap reports the outcome through its listeners. On iOS they omit a transaction that they have
 * reported before, so the value that `requestPurchase` returns counts too.
 */
async function waitForPurchase(offer: Offer, userId: string): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = []
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        purchaseErrorListener(reject),
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === offer.productId) resolve(purchase)
        }),
      )
      requestSubscription(offer, userId).then((purchase) => {
        if (purchase) resolve(purchase)
      }, reject)
    })
  } finally {
    for (const subscription of subscriptions) subscription.remove()
  }
}

async function requestSubscription(
  { id: offerToken, productId: sku }: Offer,
  userId: string,
): Promise<Purchase | null | undefined> {
  const result = await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken }],
        obfuscatedAccountId: userId,
      },
    },
  })
  return Array.isArray(result) ? result[0] : result
}
