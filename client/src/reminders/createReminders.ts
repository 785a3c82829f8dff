import { timeZoneSchema } from '@memory-companion/domain/fieldSchemas'
import type { NewReminder, Reminder, ReminderEdit } from '@memory-companion/domain/reminder'
import type { CoreContext } from '../libraryContext'
import { commitMutation } from '../sync/outbox'
import { selectReminders, type ReminderFilter } from './reminderQueries'

/** Reads omit deleted reminders and those of deleted memories. Repeats use the device's time zone. */
export interface LibraryReminders {
  listReminders(filter?: ReminderFilter): Promise<Reminder[]>
  getReminder(id: string): Promise<Reminder | null>
  /** Returns the new reminder's id. `memoryId` may be the id of a draft. */
  createReminder(input: Omit<NewReminder, 'id' | 'createdAt'>): Promise<string>
  editReminder(edit: Omit<ReminderEdit, 'editedAt'>): Promise<void>
  /** `dueAt` is the occurrence that the user saw, or null if the reminder has no due time. */
  completeReminder(id: string, dueAt: string | null): Promise<void>
  reopenReminder(id: string, dueAt: string | null): Promise<void>
  snoozeReminder(id: string, until: string): Promise<void>
  deleteReminder(id: string): Promise<void>
}

export function createReminders(context: CoreContext): LibraryReminders {
  const { db, platform } = context
  const getTimestamp = (): string => platform.clock.now().toISOString()
  const getTimeZone = (): string => timeZoneSchema.catch('UTC').parse(platform.getTimeZone())

  return {
    listReminders: (filter = {}) => db.runRead((reader) => selectReminders(reader, filter)),
    async getReminder(id) {
      const [reminder = null] = await db.runRead((reader) => selectReminders(reader, { id }))
      return reminder
    },
    async createReminder(input) {
      const id = platform.generateUuid()
      const args = { timeZone: getTimeZone(), ...input, id, createdAt: getTimestamp() }
      await commitMutation(context, 'reminder.create', args)
      return id
    },
    editReminder: ({ schedule, ...edit }) =>
      commitMutation(context, 'reminder.edit', {
        ...edit,
        schedule: schedule && { timeZone: getTimeZone(), ...schedule },
        editedAt: getTimestamp(),
      }),
    completeReminder: (id, dueAt) => commitMutation(context, 'reminder.complete', { id, dueAt }),
    reopenReminder: (id, dueAt) => commitMutation(context, 'reminder.reopen', { id, dueAt }),
    snoozeReminder: (id, until) => commitMutation(context, 'reminder.snooze', { id, until }),
    deleteReminder: (id) => commitMutation(context, 'reminder.delete', { id }),
  }
}
