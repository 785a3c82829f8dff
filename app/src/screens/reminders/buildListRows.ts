import type { Reminder } from '@memory-companion/domain/reminder'
import { getCurrentOccurrence } from '@memory-companion/domain/reminderOccurrences'
import { isSameDay } from 'date-fns/isSameDay'

const SECTIONS = ['overdue', 'today', 'upcoming', 'undated', 'done'] as const
type Section = (typeof SECTIONS)[number]

export interface ReminderListRow {
  reminder: Reminder
  section: Section
  isFirstInSection: boolean
  isLastInSection: boolean
}

/** Groups `reminders` by section. Dated sections are in order of their current occurrences. */
export function buildListRows(reminders: Reminder[], now: Date): ReminderListRow[] {
  const entries = reminders
    .map((reminder) => {
      const dueAt = reminder.done ? null : getCurrentOccurrence(reminder, now.toISOString())
      const section = reminder.done ? 'done' : getOpenSection(dueAt, now)
      return { reminder, section, dueAtMs: dueAt ? Date.parse(dueAt) : 0 }
    })
    .sort((first, second) => first.dueAtMs - second.dueAtMs)

  return SECTIONS.flatMap((section) => {
    const sectionEntries = entries.filter((entry) => entry.section === section)
    return sectionEntries.map(({ reminder }, index) => ({
      reminder,
      section,
      isFirstInSection: index === 0,
      isLastInSection: index === sectionEntries.length - 1,
    }))
  })
}

function getOpenSection(dueAt: string | null, now: Date): Section {
  if (!dueAt) return 'undated'
  if (new Date(dueAt) <= now) return 'overdue'
  return isSameDay(dueAt, now) ? 'today' : 'upcoming'
}
