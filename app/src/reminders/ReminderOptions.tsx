import type { Reminder } from '@memory-companion/domain/reminder'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { ActionSheet } from '../ui/ActionSheet'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { IconButton } from '../ui/IconButton'
import { showToast } from '../ui/toast'
import { getQuickChoices } from './getQuickChoices'
import { useReminderActions } from './useReminderActions'

/** A reminder's options button, with the sheet and the dialog that it opens. */
export function ReminderOptions({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation()
  const { reminders } = useLibrary()
  const { snoozeReminder } = useReminderActions()
  const { id, title, kind, dueAt, done } = reminder
  const [overlay, setOverlay] = useState<'actions' | 'delete' | null>(null)
  const deletion = useMutation({
    mutationFn: () => reminders.deleteReminder(id),
    onSuccess: () => showToast(t('reminder.deleted')),
  })

  function closeOverlay(): void {
    setOverlay(null)
  }

  function buildActions(): ComponentProps<typeof ActionSheet>['actions'] {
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
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setOverlay('delete'),
      },
    ]
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('reminder.optionsFor', { title })}
        variant="plain"
        color="muted"
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet title={title} actions={buildActions()} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t(`reminder.deleteTitle.${kind}`)}
          message={t('reminder.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeOverlay()
            deletion.mutate()
          }}
          onClose={closeOverlay}
        />
      )}
    </>
  )
}
