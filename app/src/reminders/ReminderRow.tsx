import type { Reminder } from '@memory-companion/domain/reminder'
import { getCurrentOccurrence } from '@memory-companion/domain/reminderOccurrences'
import Repeat from 'lucide-react-native/icons/repeat'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatDueTime } from '../locales/formatDate'
import { CheckIndicator } from '../ui/CheckIndicator'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { spacing } from '../ui/theme'
import { Touchable } from '../ui/Touchable'
import { ReminderOptions } from './ReminderOptions'
import { useReminderActions } from './useReminderActions'

interface ReminderRowProps extends PropsWithChildren {
  reminder: Reminder
  now: Date
}

/** A tap toggles done. `children` are shown before the options button. */
export function ReminderRow({ reminder, now, children }: ReminderRowProps): ReactElement {
  const { t } = useTranslation()
  const { completeReminder, reopenReminder } = useReminderActions()
  const { id, title, kind, repeat, done } = reminder
  const dueAt = getCurrentOccurrence(reminder, now.toISOString())
  const isOverdue = !done && dueAt !== null && new Date(dueAt) <= now
  const detailColor = isOverdue ? 'danger' : 'muted'
  const details = [
    dueAt ? formatDueTime(dueAt, now) : t(`reminder.kind.${kind}`),
    ...(repeat ? [t(`reminder.repeat.${repeat}`)] : []),
  ]
  const toggleDone = done ? reopenReminder : completeReminder

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        style={styles.checkbox}
        onPress={() => toggleDone({ id, dueAt })}
      >
        <CheckIndicator isChecked={done} />
        <View style={styles.labels}>
          <Text color={done ? 'muted' : 'ink'} style={done && styles.doneTitle}>
            {title}
          </Text>
          <View style={styles.details}>
            {repeat && <Icon icon={Repeat} color={detailColor} size={12} />}
            <Text variant="caption" color={detailColor} style={styles.labels}>
              {details.join(' · ')}
            </Text>
          </View>
        </View>
      </Touchable>
      {children}
      {/* The key closes the sheet if a list recycles this row for another reminder. */}
      <ReminderOptions key={id} reminder={reminder} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
