import { getCurrentOccurrence } from '@memory-companion/domain/reminderOccurrences'
import { sql } from 'kysely'
import { isAccountDeletedError } from '../account/isAccountDeletedError'
import { describeError } from '../logging/describeError'
import { getReminder, storeReminder } from '../reminders/reminderRows'
import type { Services } from '../services'
import { withUserWrite, type UserWrite, type UserWriteServices } from '../sync/userWrite'
import { sendDeliveries } from './sendDeliveries'

const BATCH_SIZE = 200

type PushServices = UserWriteServices & Pick<Services, 'push'>

/** The due-time job: creates a delivery of each due occurrence for each device, and sends them. */
export async function pushDueReminders(services: PushServices): Promise<void> {
  let processedCount: number
  do {
    processedCount = await processBatch(services)
    if (services.push) await sendDeliveries(services, services.push)
  } while (processedCount === BATCH_SIZE)
}

async function processBatch(services: PushServices): Promise<number> {
  const dueReminders = await services.db
    .selectFrom('reminders')
    .select(['userId', 'id as reminderId'])
    .where('nextPushAt', '<=', services.clock.now().toISOString())
    .orderBy('nextPushAt')
    .limit(BATCH_SIZE)
    .execute()

  let processedCount = 0
  for (const { userId, reminderId } of dueReminders) {
    try {
      await withUserWrite(services, userId, async (write) => {
        const dueAt = await claimOccurrence(write, reminderId)
        if (dueAt && services.push) await insertDeliveries(write, reminderId, dueAt)
      })
      processedCount++
    } catch (error) {
      if (isAccountDeletedError(error)) continue
      services.logger.error({ reminderId, error: describeError(error) }, 'Due reminder failed')
    }
  }
  return processedCount
}

/**
 * Returns the latest due occurrence, and schedules the next. Returns null if another worker or a
 * mutation changed the reminder before this write acquired the user's lock.
 */
async function claimOccurrence(write: UserWrite, reminderId: string): Promise<string | null> {
  const reminder = await getReminder(write, reminderId)
  if (!reminder.nextPushAt || reminder.nextPushAt > write.now) return null
  const dueAt = getCurrentOccurrence(reminder, write.now)
  await storeReminder(write, reminder, dueAt)
  return dueAt
}

async function insertDeliveries(
  { tx, userId, now }: UserWrite,
  reminderId: string,
  dueAt: string,
): Promise<void> {
  await sql`
    insert into push_deliveries (user_id, device_token_id, reminder_id, due_at, next_attempt_at)
    select user_id, id, ${reminderId}, ${dueAt}, ${now}
    from device_tokens where user_id = ${userId} for key share`.execute(tx)
}
