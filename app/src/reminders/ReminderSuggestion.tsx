import { useMutation } from '@tanstack/react-query'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { formatDueTime } from '../locales/formatDate'
import { Notice } from '../ui/Notice'
import { useNotificationPermission } from './useNotificationPermission'
import { useSuggestion, type Suggestion, type SuggestionSource } from './useSuggestion'

interface ReminderSuggestionProps {
  /** The id of the memory or draft that `source` describes. */
  memoryId: string
  source: SuggestionSource
}

/** Offers a reminder for a future date in the user's text. Renders nothing if there is none. */
export function ReminderSuggestion({
  memoryId,
  source,
}: ReminderSuggestionProps): ReactElement | null {
  const { t } = useTranslation()
  const { reminders } = useLibrary()
  const { requestPermission } = useNotificationPermission()
  const suggestion = useSuggestion(source)
  const creation = useMutation({
    mutationFn: (accepted: Suggestion) => reminders.createReminder({ ...accepted, memoryId }),
    onSuccess: requestPermission,
  })

  if (!suggestion || creation.isPending || creation.isSuccess) return null
  return (
    <Notice
      icon={BellPlus}
      title={t('reminder.suggestion', { time: formatDueTime(suggestion.dueAt) })}
      action={{ label: t('reminder.add'), onPress: () => creation.mutate(suggestion) }}
    />
  )
}
