import type { MutationArgs } from '@memory-companion/domain/mutation'
import type { NewReminder, ReminderEdit } from '@memory-companion/domain/reminder'
import {
  completeReminder,
  createReminder,
  deleteReminder,
  editReminder,
  reopenReminder,
  snoozeReminder,
} from '@memory-companion/domain/reminderLifecycle'
import type { UserWrite } from '../sync/userWrite'
import { findReminder, getReminder, storeReminder } from './reminderRows'

export async function handleReminderCreate(write: UserWrite, input: NewReminder): Promise<void> {
  if (await findReminder(write, input.id)) return
  await storeReminder(write, createReminder(input), null)
}

export async function handleReminderEdit(write: UserWrite, edit: ReminderEdit): Promise<void> {
  const stored = await getReminder(write, edit.id)
  await storeReminder(write, editReminder(stored, edit), stored.pushedUntil)
}

export async function handleReminderComplete(
  write: UserWrite,
  { id, dueAt }: MutationArgs<'reminder.complete'>,
): Promise<void> {
  const stored = await getReminder(write, id)
  await storeReminder(write, completeReminder(stored, write.now, dueAt), stored.pushedUntil)
}

export async function handleReminderReopen(
  write: UserWrite,
  { id, dueAt }: MutationArgs<'reminder.reopen'>,
): Promise<void> {
  // An occurrence that passed while the reminder was done is not pushed.
  await storeReminder(write, reopenReminder(await getReminder(write, id), dueAt), write.now)
}

export async function handleReminderSnooze(
  write: UserWrite,
  { id, until }: MutationArgs<'reminder.snooze'>,
): Promise<void> {
  const stored = await getReminder(write, id)
  await storeReminder(write, snoozeReminder(stored, until), stored.pushedUntil)
}

export async function handleReminderDelete(
  write: UserWrite,
  { id }: MutationArgs<'reminder.delete'>,
): Promise<void> {
  await storeReminder(write, deleteReminder(await getReminder(write, id), write.now), null)
}
