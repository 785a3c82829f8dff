import { describeError } from '../logging/describeError'
import { REFRESH_RETRY_DELAY_MS } from './getRefreshDueAt'
import { upsertSubscription } from './subscriptionRows'
import { syncSubscription, type BillingServices } from './syncSubscription'
import type { SubscriptionRow } from './tables'
import { isEntitled } from './updatePlan'

const BATCH_SIZE = 10

/** Applies the renewals, refunds and expiries whose notification never arrived. */
export async function refreshDueSubscriptions(services: BillingServices): Promise<void> {
  if (!services.billing) return
  const rows = await claimDueRows(services)
  await Promise.all(rows.map((row) => refreshSubscription(services, row)))
}

/** Postponing `refreshDueAt` hides the rows from other workers, and schedules the retry. */
function claimDueRows({ db, clock }: BillingServices): Promise<SubscriptionRow[]> {
  const now = clock.now()
  const dueKeys = db
    .selectFrom('subscriptions')
    .select(['store', 'purchaseId'])
    .where('refreshDueAt', '<=', now.toISOString())
    .orderBy('refreshDueAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .$asTuple('store', 'purchaseId')
  return db
    .updateTable('subscriptions')
    .set({ refreshDueAt: new Date(now.getTime() + REFRESH_RETRY_DELAY_MS).toISOString() })
    .where((eb) => eb(eb.refTuple('store', 'purchaseId'), 'in', dueKeys))
    .returningAll()
    .execute()
}

async function refreshSubscription(services: BillingServices, row: SubscriptionRow): Promise<void> {
  try {
    const isKnownPurchase = await syncSubscription(services, row)
    if (!isKnownPurchase) await endAtExpiry(services, row)
  } catch (error) {
    const fields = { store: row.store, error: describeError(error) }
    services.logger.warn(fields, 'Subscription refresh failed')
  }
}

/** A wrong setting also makes a purchase unknown, and must not cut a paid period short. */
function endAtExpiry(services: BillingServices, row: SubscriptionRow): Promise<void> {
  if (isEntitled(row, services.clock.now().toISOString())) {
    return upsertSubscription(services, { ...row, refreshDueAt: row.expiresAt })
  }
  return upsertSubscription(services, { ...row, status: 'ended', refreshDueAt: null })
}
