import { AppError } from './appError'
import type { NewReminder, Reminder, ReminderEdit, ReminderSchedule } from './reminder'
import { getCurrentOccurrence, getNextRepeat } from './reminderOccurrences'

type ScheduleFields = Pick<Reminder, 'dueAt' | 'firstDueAt' | 'repeat' | 'timeZone'>

export function createReminder(input: NewReminder): Reminder {
  return {
    id: input.id,
    memoryId: input.memoryId ?? null,
    title: input.title,
    kind: input.kind ?? (input.dueAt ? 'reminder' : 'task'),
    ...buildScheduleFields(input, input.createdAt),
    done: false,
    doneAt: null,
    pushScheduled: false,
    createdAt: input.createdAt,
    deletedAt: null,
  }
}

/** Merges `edit` field by field. A new due time reopens a reminder that is done. */
export function editReminder(reminder: Reminder, edit: ReminderEdit): Reminder {
  assertNotDeleted(reminder)
  const { title = reminder.title, kind = reminder.kind, memoryId = reminder.memoryId } = edit
  const edited = { ...reminder, title, kind, memoryId }
  if (!edit.schedule) return edited

  const rescheduled = { ...edited, ...buildScheduleFields(edit.schedule, edit.editedAt) }
  return rescheduled.dueAt ? reopenReminder(rescheduled) : rescheduled
}

/**
 * A repeating reminder stays open and advances past the occurrence at `dueAt` and any snooze of it.
 * Naming the occurrence makes the completion idempotent when two devices send it.
 */
export function completeReminder(reminder: Reminder, now: string, dueAt?: string | null): Reminder {
  assertNotDeleted(reminder)
  if (!reminder.repeat) return { ...reminder, done: true, doneAt: reminder.doneAt ?? now }
  const completedDueAt = dueAt ?? getCurrentOccurrence(reminder, now)
  const nextRepeat = completedDueAt && getNextRepeat(reminder, completedDueAt)
  return nextRepeat ? postponeDueTime(reminder, nextRepeat) : reminder
}

/** Reverses `completeReminder`. A repeating reminder returns to the occurrence at `dueAt`. */
export function reopenReminder(reminder: Reminder, dueAt?: string | null): Reminder {
  assertNotDeleted(reminder)
  const reopened = { ...reminder, done: false, doneAt: null }
  const isEarlierOccurrence = reminder.repeat && dueAt && reminder.dueAt && dueAt < reminder.dueAt
  return isEarlierOccurrence ? { ...reopened, dueAt } : reopened
}

/** Only ever postpones `dueAt`, so it cannot reverse another device's completion or snooze. */
export function snoozeReminder(reminder: Reminder, until: string): Reminder {
  assertNotDeleted(reminder)
  return postponeDueTime(reminder, until)
}

/** Returns the tombstone: the id and timestamps, and no content. */
export function deleteReminder({ id, createdAt, deletedAt }: Reminder, now: string): Reminder {
  return { ...createReminder({ id, createdAt, title: '' }), deletedAt: deletedAt ?? now }
}

/** `setAt` is the device's time, so a schedule set offline is valid however late it syncs. */
function buildScheduleFields(schedule: ReminderSchedule, setAt: string): ScheduleFields {
  const { dueAt = null, repeat = null, timeZone = 'UTC' } = schedule
  if (dueAt && dueAt <= setAt) {
    throw new AppError('due_time_in_past', `dueAt ${dueAt} must be later than ${setAt}`)
  }
  return { dueAt, repeat: dueAt ? repeat : null, firstDueAt: dueAt, timeZone }
}

function postponeDueTime(reminder: Reminder, until: string): Reminder {
  if (reminder.done || !reminder.dueAt || until <= reminder.dueAt) return reminder
  return { ...reminder, dueAt: until }
}

function assertNotDeleted({ id, deletedAt }: Reminder): void {
  if (deletedAt) throw new AppError('not_found', `Reminder ${id} is deleted`)
}
