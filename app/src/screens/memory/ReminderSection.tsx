import type { Memory } from '@memory-companion/domain/memory'
import type { ReactElement } from 'react'
import { ReminderRow } from '../../reminders/ReminderRow'
import { ReminderSuggestion } from '../../reminders/ReminderSuggestion'
import { useNow } from '../../reminders/useNow'
import { useReminders } from '../../reminders/useReminders'
import { Card } from '../../ui/Card'

/** The memory's reminders, or a suggested one if it has none. */
export function ReminderSection({ memory }: { memory: Memory }): ReactElement | null {
  const now = useNow()
  const { data: reminders } = useReminders({ memoryId: memory.id })
  if (!reminders) return null
  if (reminders.length === 0) return <ReminderSuggestion memoryId={memory.id} source={memory} />
  return (
    <Card>
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} now={now} />
      ))}
    </Card>
  )
}
