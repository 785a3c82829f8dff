import type { Memory } from '@memory-companion/domain/memory'
import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { getMemoryTitle } from '../../memories/getMemoryTitle'
import { getDefaultTitle } from '../../reminders/getDefaultTitle'
import { CloseButton } from '../../ui/CloseButton'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { StackHeader } from '../../ui/StackHeader'
import { ReminderForm } from './ReminderForm'
import type { ReminderValues } from './useReminderForm'

export function NewReminderScreen(): ReactElement {
  const { t } = useTranslation()
  const { memories, reminders } = useLibrary()
  const { memoryId } = useLocalSearchParams<{ memoryId?: string }>()
  // A snapshot without topics: a change to the memory must not reset the form.
  const query = useQuery({
    queryKey: ['newReminderValues', memoryId],
    queryFn: async () => getInitialValues(memoryId ? await memories.getMemory(memoryId) : null),
    gcTime: 0,
  })

  if (query.data) {
    return <ReminderForm isNew initialValues={query.data} saveValues={reminders.createReminder} />
  }
  return (
    <Screen>
      <StackHeader title={t('reminder.newTitle.reminder')} leading={<CloseButton />} />
      <QueryFallback query={query} />
    </Screen>
  )
}

function getInitialValues(memory: Memory | null): ReminderValues {
  return {
    title: memory ? getDefaultTitle(getMemoryTitle(memory)) : '',
    kind: 'reminder',
    dueAt: null,
    repeat: null,
    memoryId: memory?.id ?? null,
  }
}
