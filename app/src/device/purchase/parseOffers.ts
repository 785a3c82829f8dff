import type { Offer } from '@memory-companion/client/billing/purchases'
import type {
  Product,
  ProductSubscription,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap'

type Period = Offer['period']

/** Google Play's `RecurrenceMode.INFINITE_RECURRING`. */
const AUTO_RENEWING_MODE = 1
const UNIT_BY_ISO_DESIGNATOR: Partial<Record<string, Period['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
}
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 }

/** Returns the regular price of each auto-renewing plan, with the shortest period first. */
export function parseOffers(products: (Product | ProductSubscription)[]): Offer[] {
  const offers = products.flatMap((product) => {
    if (product.type !== 'subs') return []
    if (product.platform === 'ios') return parseAppStoreProduct(product) ?? []
    return product.subscriptionOffers.flatMap((offer) => parseBasePlan(product.id, offer) ?? [])
  })
  return offers.sort((first, second) => countDays(first.period) - countDays(second.period))
}

function parseAppStoreProduct(product: ProductSubscriptionIOS): Offer | null {
  const { id, displayPrice, subscriptionPeriodUnitIOS: unit, subscriptionPeriodNumberIOS } = product
  if (!unit || unit === 'empty') return null
  const period = { unit, count: Number(subscriptionPeriodNumberIOS ?? 1) }
  return { id, productId: id, price: displayPrice, period }
}

/** Returns null for a promotion, a prepaid plan or an installment plan, which need other terms. */
function parseBasePlan(productId: string, offer: SubscriptionOffer): Offer | null {
  const firstPhase = offer.pricingPhasesAndroid?.pricingPhaseList[0]
  if (firstPhase?.recurrenceMode !== AUTO_RENEWING_MODE) return null
  const period = parseIsoPeriod(firstPhase.billingPeriod)
  if (!period || !offer.offerTokenAndroid || offer.installmentPlanDetailsAndroid) return null
  return { id: offer.offerTokenAndroid, productId, price: firstPhase.formattedPrice, period }
}

/** `duration` has one unit, as in `P3M`. */
function parseIsoPeriod(duration: string): Period | null {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? []
  const unit = UNIT_BY_ISO_DESIGNATOR[designator]
  return unit ? { unit, count: Number(count) } : null
}

function countDays({ unit, count }: Period): number {
  return DAYS_PER_UNIT[unit] * count
}
