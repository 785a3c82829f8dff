import type { Reminder } from '@memory-companion/domain/reminder'
import { getNextOccurrence } from '@memory-companion/domain/reminderOccurrences'

/** iOS keeps at most 64 pending notifications. Push covers the occurrences beyond these. */
export const MAX_LOCAL_ALERT_COUNT = 60

interface Occurrence {
  reminder: Reminder
  dueAt: string
}

/** Returns the soonest occurrences of `reminders` after `now`, in order. */
export function planAlerts(reminders: Reminder[], now: string): Occurrence[] {
  const plan: Occurrence[] = []
  const candidates = reminders.flatMap((reminder) => findOccurrence(reminder, now) ?? [])
  while (plan.length < MAX_LOCAL_ALERT_COUNT) {
    const soonest = candidates.sort(compareDueTimes).shift()
    if (!soonest) break
    plan.push(soonest)
    const nextRepeat = findOccurrence(soonest.reminder, soonest.dueAt)
    if (nextRepeat) candidates.push(nextRepeat)
  }
  return plan
}

function findOccurrence(reminder: Reminder, after: string): Occurrence | null {
  const dueAt = getNextOccurrence(reminder, after)
  return dueAt ? { reminder, dueAt } : null
}

function compareDueTimes(first: Occurrence, second: Occurrence): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt)
}
