import type { Reminder } from '@memory-companion/domain/reminder'

export interface ReminderTables {
  reminders: Reminder & {
    userId: string
    version: number
    /** The first occurrence after `pushedUntil`. Null if there is none, or it is cancelled. */
    nextPushAt: string | null
    /** No occurrence at or before this time is pushed again. */
    pushedUntil: string | null
  }
}
