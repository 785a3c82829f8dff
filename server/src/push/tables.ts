import type { DeviceToken } from '@memory-companion/domain/alert'
import type { Generated } from 'kysely'

export interface PushTables {
  /** A row is deleted with its session, so signing out removes the device's token. */
  deviceTokens: DeviceToken & {
    userId: string
    id: Generated<string>
    sessionId: string
    localAlertIds: string[]
  }
  /** One occurrence for one device, from its due time until its receipt is read. */
  pushDeliveries: {
    userId: string
    id: Generated<number>
    deviceTokenId: string
    reminderId: string
    dueAt: string
    attemptCount: Generated<number>
    /** When to send the message or, once `receiptId` is set, to request its receipt. */
    nextAttemptAt: string
    receiptId: string | null
  }
}
