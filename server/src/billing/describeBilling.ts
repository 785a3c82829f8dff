import type { BillingFeature } from '@memory-companion/domain/features'
import type { Services } from '../services'

/** Returns what the app needs in order to offer the paid plan, or null if no store is configured. */
export function describeBilling({
  billing,
  config,
}: Pick<Services, 'billing' | 'config'>): BillingFeature | null {
  if (!billing) return null
  const { stores, termsUrl, privacyPolicyUrl } = billing
  return {
    productIds: {
      appStore: stores.appStore?.productIds ?? [],
      googlePlay: stores.googlePlay?.productIds ?? [],
    },
    paidLimits: config.planLimits.paid,
    termsUrl,
    privacyPolicyUrl,
  }
}
