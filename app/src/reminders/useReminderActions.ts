import type { Reminder } from '@memory-companion/domain/reminder'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { formatDueTime } from '../locales/formatDate'
import { showToast } from '../ui/toast'

type Occurrence = Pick<Reminder, 'id' | 'dueAt'>

interface ReminderActions {
  completeReminder: (occurrence: Occurrence) => void
  reopenReminder: (occurrence: Occurrence) => void
  snoozeReminder: (snooze: { id: string; until: Date }) => void
}

/** The actions that a list row and a notification share, with their toasts. */
export function useReminderActions(): ReminderActions {
  const { t } = useTranslation()
  const { reminders } = useLibrary()

  const reopening = useMutation({
    mutationFn: ({ id, dueAt }: Occurrence) => reminders.reopenReminder(id, dueAt),
  })

  const completion = useMutation({
    async mutationFn({ id, dueAt }: Occurrence) {
      await reminders.completeReminder(id, dueAt)
      return reminders.getReminder(id)
    },
    onSuccess(reminder, occurrence) {
      const message =
        reminder?.repeat && reminder.dueAt
          ? t('reminder.markedDoneUntil', { time: formatDueTime(reminder.dueAt) })
          : t('reminder.markedDone')
      showToast(message, { label: t('common.undo'), onPress: () => reopening.mutate(occurrence) })
    },
  })

  const snooze = useMutation({
    async mutationFn({ id, until }: { id: string; until: Date }) {
      await reminders.snoozeReminder(id, until.toISOString())
      return reminders.getReminder(id)
    },
    onSuccess(reminder) {
      // A notification can outlive its reminder's completion on another device.
      if (!reminder?.dueAt || reminder.done) showToast(t('reminder.markedDone'))
      else showToast(t('reminder.snoozed', { time: formatDueTime(reminder.dueAt) }))
    },
  })

  return {
    completeReminder: completion.mutate,
    reopenReminder: reopening.mutate,
    snoozeReminder: snooze.mutate,
  }
}
