import type { StoreSubscription } from '../interfaces/subscriptionStore'

const REFRESH_INTERVAL_MS = 24 * 3_600_000
export const REFRESH_RETRY_DELAY_MS = 15 * 60_000

/** Returns when to fetch `subscription` again, in case its next notification is lost. */
export function getRefreshDueAt(subscription: StoreSubscription, now: string): string | null {
  if (subscription.status === 'ended') return null
  return new Date(Date.parse(now) + getRefreshDelayMs(subscription, now)).toISOString()
}

function getRefreshDelayMs(
  { status, expiresAt, acknowledgePurchase }: StoreSubscription,
  now: string,
): number {
  if (status === 'pending' || status === 'billingRetry' || !expiresAt) return REFRESH_INTERVAL_MS
  const remainingMs = Date.parse(expiresAt) - Date.parse(now)
  // The store is still processing the renewal, or the acknowledgement may need a retry.
  if (remainingMs <= 0 || acknowledgePurchase) return REFRESH_RETRY_DELAY_MS
  return Math.min(remainingMs, REFRESH_INTERVAL_MS)
}
