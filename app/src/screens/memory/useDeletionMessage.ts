import { useTranslation } from 'react-i18next'
import { useReminders } from '../../reminders/useReminders'

/** The text of the delete confirmation, which names the reminders that the deletion cancels. */
export function useDeletionMessage(memoryId: string): string {
  const { t } = useTranslation()
  const { data: reminders = [] } = useReminders({ memoryId, done: false })
  if (reminders.length === 0) return t('memory.deleteMessage')

  const titles = reminders.map(({ title }) => t('reminder.quotedTitle', { title })).join(', ')
  const cancellation = t('reminder.cancelledWithMemory', { count: reminders.length, titles })
  return `${t('memory.deleteMessage')}\n\n${cancellation}`
}
