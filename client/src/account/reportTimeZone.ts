import { timeZoneSchema } from '@memory-companion/domain/fieldSchemas'
import type { CoreContext } from '../libraryContext'
import { enqueueMutation } from '../sync/outbox'
import { selectSyncState } from '../sync/syncState'

/**
 * Enqueues the device's time zone if it changed since this device last reported it. Comparing with
 * the account's zone instead would make two devices in different zones overwrite it endlessly.
 */
export function reportTimeZone(context: CoreContext): Promise<void> {
  const timeZone = context.platform.getTimeZone()
  return context.db.runTransaction(async (tx) => {
    const { reportedTimeZone } = await selectSyncState(tx)
    if (timeZone === reportedTimeZone || !timeZoneSchema.safeParse(timeZone).success) return
    await enqueueMutation(tx, context, 'account.update', { timeZone })
    await tx.executeSql('UPDATE sync_state SET reported_time_zone = ?', [timeZone])
  })
}
