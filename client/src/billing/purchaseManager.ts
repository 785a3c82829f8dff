import { AppError } from '@memory-companion/domain/appError'
import { Mutex } from 'async-mutex'
import { hasErrorCode, isTransientError } from '../api/apiErrors'
import type { Library } from '../library'
import type { Platform } from '../platform'
import { createRetryLoop } from '../sync/retryLoop'
import type { Offer, Purchases, StorePurchase } from './purchases'

/** `unverified`: the user has paid, and verification is retried until the server responds. */
export type PurchaseOutcome =
  'upgraded' | 'cancelled' | 'pending' | 'unverified' | 'nothingToRestore'

export interface PurchaseManager {
  purchaseOffer(offer: Offer): Promise<PurchaseOutcome>
  restorePurchases(): Promise<PurchaseOutcome>
  /** Completes the unfinished purchases in the background, with retries until `stopRecovery`. */
  startRecovery(): void
  stopRecovery(): void
}

/** Takes each purchase from the device's store to the server, and only then finishes it. */
export function createPurchaseManager(
  platform: Pick<Platform, 'clock' | 'reportError'>,
  library: Pick<Library, 'userId' | 'account' | 'sync'>,
  purchases: Purchases,
): PurchaseManager {
  // Without it, recovery would also complete the purchase that the open sheet is about to return.
  const mutex = new Mutex()
  const recoveryLoop = createRetryLoop(
    platform.clock,
    () => mutex.runExclusive(completeUnfinishedPurchases),
    (error) => {
      if (!(error instanceof AppError)) platform.reportError(error)
    },
  )

  /** Returns the server's rejection, or null if it granted the plan. Throws if it gave no verdict. */
  async function completePurchase(purchase: StorePurchase): Promise<AppError | null> {
    let rejection: AppError | null = null
    try {
      await library.account.submitReceipt({ store: purchases.store, receipt: purchase.receipt })
    } catch (error) {
      if (!(error instanceof AppError) || isRetryable(error)) throw error
      rejection = error
    }
    // A purchase that the server has not recorded stays unfinished, so that Google Play refunds it.
    const isRecorded =
      !rejection || hasErrorCode(rejection, 'subscription_inactive', 'purchase_already_claimed')
    if (isRecorded) await purchase.finishPurchase()
    return rejection
  }

  async function completeUnfinishedPurchases(): Promise<void> {
    const unfinishedPurchases = await purchases.listUnfinishedPurchases()
    for (const purchase of unfinishedPurchases) await completePurchase(purchase)
    if (unfinishedPurchases.length > 0) await library.sync.syncNow()
  }

  /** Throws the first rejection if none of `paidPurchases` grants the plan. */
  async function redeemPurchases(paidPurchases: StorePurchase[]): Promise<PurchaseOutcome> {
    let rejections: (AppError | null)[]
    try {
      rejections = await Promise.all(paidPurchases.map(completePurchase))
    } catch (error) {
      recoveryLoop.requestRun()
      throw error
    }
    const [firstRejection] = rejections
    if (firstRejection && !rejections.includes(null)) throw firstRejection
    await library.sync.syncNow()
    return 'upgraded'
  }

  async function purchaseOffer(offer: Offer): Promise<PurchaseOutcome> {
    const result = await purchases.requestPurchase(offer, library.userId)
    if (result.status !== 'purchased') {
      return result.status === 'alreadyOwned' ? restorePurchases() : result.status
    }
    try {
      return await redeemPurchases([result.purchase])
    } catch (error) {
      if (isRetryable(error)) return 'unverified'
      throw error
    }
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    const restoredPurchases = await purchases.restorePurchases()
    if (!restoredPurchases) return 'cancelled'
    if (restoredPurchases.length === 0) return 'nothingToRestore'
    return redeemPurchases(restoredPurchases)
  }

  return {
    purchaseOffer: (offer) => mutex.runExclusive(() => purchaseOffer(offer)),
    restorePurchases: () => mutex.runExclusive(restorePurchases),
    startRecovery: recoveryLoop.start,
    stopRecovery: recoveryLoop.stop,
  }
}

function isRetryable(error: unknown): boolean {
  return isTransientError(error) || hasErrorCode(error, 'store_unavailable')
}
