import type { Reminder, ReminderEdit } from '@memory-companion/domain/reminder'
import { getCurrentOccurrence } from '@memory-companion/domain/reminderOccurrences'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { useIsFirstPullPending } from '../../data/libraryQueries'
import { navigateBack } from '../../shell/navigateBack'
import { Button } from '../../ui/Button'
import { CloseButton } from '../../ui/CloseButton'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'
import { ReminderForm } from './ReminderForm'
import { hasScheduleChanged, type ReminderValues } from './useReminderForm'

export function EditReminderScreen(): ReactElement {
  const { t } = useTranslation()
  const { reminders } = useLibrary()
  const { id } = useLocalSearchParams<{ id: string }>()
  // A snapshot without topics: a change by another device must not reset the form.
  const query = useQuery({
    queryKey: ['reminderValues', id],
    async queryFn() {
      const reminder = await reminders.getReminder(id)
      return reminder && getFormValues(reminder)
    },
    enabled: !useIsFirstPullPending(),
    gcTime: 0,
  })
  const initialValues = query.data

  if (initialValues) {
    return (
      <ReminderForm
        key={id}
        isNew={false}
        initialValues={initialValues}
        saveValues={(values) =>
          reminders.editReminder({ id, ...getChanges(initialValues, values) })
        }
      />
    )
  }
  return (
    <Screen>
      <StackHeader title={t('reminder.editTitle.reminder')} leading={<CloseButton />} />
      {initialValues === null ? (
        <EmptyState
          icon={BellOff}
          title={t('reminder.missingTitle')}
          message={t('reminder.missingMessage')}
        >
          <Button label={t('common.back')} onPress={navigateBack} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  )
}

function getFormValues(reminder: Reminder): ReminderValues {
  const { title, kind, repeat, memoryId } = reminder
  const dueAt = getCurrentOccurrence(reminder, new Date().toISOString())
  return { title, kind, dueAt, repeat, memoryId }
}

/** Omits the unchanged fields, so that they cannot overwrite another device's edit. */
function getChanges(
  initial: ReminderValues,
  current: ReminderValues,
): Omit<ReminderEdit, 'id' | 'editedAt'> {
  const { title, kind, memoryId, dueAt, repeat } = current
  return {
    title: title === initial.title ? undefined : title,
    kind: kind === initial.kind ? undefined : kind,
    memoryId: memoryId === initial.memoryId ? undefined : memoryId,
    schedule: hasScheduleChanged(initial, current) ? { dueAt, repeat } : undefined,
  }
}
