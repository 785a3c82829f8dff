import type { StorePurchase } from '@memory-companion/client/billing/purchases'
import { finishTransaction, type Purchase } from 'expo-iap'

export function selectPaidPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) => {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return []
    return {
      receipt: purchase.purchaseToken,
      finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
    }
  })
}
