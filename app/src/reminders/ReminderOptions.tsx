import type { Reminder } from '@memory-companion/domain/reminder'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import type { SheetAction } from '../ui/ActionSheet'
import { OptionsMenu } from '../ui/OptionsMenu'
import { showToast } from '../ui/toast'
import { getQuickChoices } from './getQuickChoices'
import { useReminderActions } from './useReminderActions'

/** A reminder's options button, with the sheet and the dialog that it opens. */
export function ReminderOptions({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation()
  const { reminders } = useLibrary()
  const { snoozeReminder } = useReminderActions()
  const { id, title, kind, dueAt, done } = reminder
  const deletion = useMutation({
    mutationFn: () => reminders.deleteReminder(id),
    onSuccess: () => showToast(t('reminder.deleted')),
  })

  function buildActions(): SheetAction[] {
    const snoozeChoices = getQuickChoices(new Date()).filter(
      (choice) => !done && dueAt !== null && choice.dueAt > new Date(dueAt),
    )
    return [
      { label: t('common.edit'), icon: Pencil, onPress: () => router.navigate(`/reminder/${id}`) },
      ...snoozeChoices.map((choice) => ({
        label: t(`reminder.snoozeChoice.${choice.name}`),
        icon: AlarmClock,
        onPress: () => snoozeReminder({ id, until: choice.dueAt }),
      })),
    ]
  }

  return (
    <OptionsMenu
      title={title}
      actions={buildActions()}
      deleteTitle={t(`reminder.deleteTitle.${kind}`)}
      deleteMessage={t('reminder.deleteMessage')}
      buttonProps={{
        icon: EllipsisVertical,
        label: t('reminder.optionsFor', { title }),
        variant: 'plain',
        color: 'muted',
      }}
      onDelete={() => deletion.mutate()}
    />
  )
}
