import type { Purchases, StorePurchase } from '@memory-companion/client/billing/purchases'
import { AppError } from '@memory-companion/domain/appError'
import Constants from 'expo-constants'
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap'
import { Platform } from 'react-native'
import { getStoreErrorCode } from './purchase/getStoreErrorCode'
import { parseOffers } from './purchase/parseOffers'
import { selectPaidPurchases } from './purchase/selectPaidPurchases'
import { showPurchaseSheet } from './purchase/showPurchaseSheet'

/** StoreKit or Google Play Billing. It connects at the first call. */
export function createPurchases(): Purchases | undefined {
  let connection: Promise<boolean> | null = null

  async function callStore<Result>(
    operation: () => Promise<Result>,
    errorCode: 'store_unavailable' | 'purchase_failed' = 'store_unavailable',
  ): Promise<Result> {
    try {
      connection ??= initConnection()
      await connection
      return await operation()
    } catch (cause) {
      // Google Play's service disconnects when it updates, so the next call connects again.
      connection = null
      throw new AppError(errorCode, `The store failed with ${getStoreErrorCode(cause)}`, { cause })
    }
  }

  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',

    async listOffers(productIds) {
      const products = await callStore(() => fetchProducts({ skus: productIds, type: 'subs' }))
      return parseOffers(products ?? [])
    },
    requestPurchase: (offer, userId) =>
      callStore(() => showPurchaseSheet(offer, userId), 'purchase_failed'),
    listUnfinishedPurchases: () => callStore(listUnfinishedPurchases),
    restorePurchases: () => callStore(restoreActivePurchases),
    openSubscriptionSettings: (productId) =>
      callStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: productId,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),

    subscribe(listener) {
      const subscription = purchaseUpdatedListener(listener)
      return () => subscription.remove()
    },
  }
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  if (Platform.OS === 'ios') return selectPaidPurchases(await getPendingTransactionsIOS())
  const unacknowledgedPurchases = (await getAvailablePurchases()).filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  )
  return selectPaidPurchases(unacknowledgedPurchases)
}

async function restoreActivePurchases(): Promise<StorePurchase[] | null> {
  try {
    await restorePurchases()
  } catch (error) {
    if (getStoreErrorCode(error) === ErrorCode.UserCancelled) return null
    throw error
  }
  return selectPaidPurchases(await getAvailablePurchases())
}
