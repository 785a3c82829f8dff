import { AppError } from '@memory-companion/domain/appError'
import { recoverReminder } from '@memory-companion/domain/recovery'
import type { Reminder } from '@memory-companion/domain/reminder'
import {
  completeReminder,
  createReminder,
  deleteReminder,
  editReminder,
  reopenReminder,
  snoozeReminder,
} from '@memory-companion/domain/reminderLifecycle'
import type { EntityMutation, SyncedEntity } from '../sync/syncedEntity'

export const reminderEntity: SyncedEntity<Reminder, EntityMutation<'reminder'>> = {
  tableName: 'reminders',
  topics: ['reminders'],
  getPulledRows: (page) => page.reminders,

  applyMutation(reminder, { type, args }, now) {
    if (type === 'reminder.create') return reminder ?? createReminder(args)
    if (type === 'reminder.recover') return recoverReminder(args)
    if (!reminder) throw new AppError('not_found', `No reminder has id ${args.id}`)
    switch (type) {
      case 'reminder.edit':
        return editReminder(reminder, args)
      case 'reminder.complete':
        return completeReminder(reminder, now, args.dueAt)
      case 'reminder.reopen':
        return reopenReminder(reminder, args.dueAt)
      case 'reminder.snooze':
        return snoozeReminder(reminder, args.until)
      case 'reminder.delete':
        return deleteReminder(reminder, now)
    }
  },
}
