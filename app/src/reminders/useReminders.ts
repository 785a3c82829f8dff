import type { ReminderFilter } from '@memory-companion/client/reminders/reminderQueries'
import type { Reminder } from '@memory-companion/domain/reminder'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useLibrary } from '../data/contexts'

export function useReminders(filter: ReminderFilter): UseQueryResult<Reminder[]> {
  const { reminders } = useLibrary()
  return useQuery({
    queryKey: ['reminders', filter],
    queryFn: () => reminders.listReminders(filter),
    meta: { topics: ['reminders'] },
  })
}
