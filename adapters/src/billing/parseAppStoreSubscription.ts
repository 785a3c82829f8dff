import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library'
import type { StoreSubscription } from '@memory-companion/server/interfaces/subscriptionStore'

export function parseAppStoreSubscription(
  appleStatus: Status | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload,
): StoreSubscription {
  const isRefunded = transaction.revocationDate !== undefined
  const status = isRefunded ? 'ended' : mapStatus(appleStatus, renewalInfo)
  const expiryMs =
    status === 'gracePeriod' ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate
  return {
    productId: transaction.productId ?? '',
    status,
    expiresAt: expiryMs === undefined ? null : new Date(expiryMs).toISOString(),
    purchaserId: transaction.appAccountToken ?? null,
    previousPurchaseId: null,
  }
}

function mapStatus(
  appleStatus: Status | undefined,
  { autoRenewStatus }: JWSRenewalInfoDecodedPayload,
): StoreSubscription['status'] {
  switch (appleStatus) {
    case Status.ACTIVE:
      return autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'cancelled'
    case Status.BILLING_GRACE_PERIOD:
      return 'gracePeriod'
    case Status.BILLING_RETRY:
      return 'billingRetry'
    default:
      return 'ended'
  }
}
