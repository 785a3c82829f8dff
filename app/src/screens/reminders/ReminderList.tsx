import type { Reminder } from '@memory-companion/domain/reminder'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ReminderRow } from '../../reminders/ReminderRow'
import { useNow } from '../../reminders/useNow'
import { Text } from '../../ui/Text'
import { columnStyle, createStyleHook, radii, spacing } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { buildListRows, type ReminderListRow } from './buildListRows'
import { ExactAlarmRow } from './ExactAlarmRow'
import { MemoryLink } from './MemoryLink'
import { NotificationsOffNotice } from './NotificationsOffNotice'

/** A virtualized list in which the rows of each section form one card. */
export function ReminderList({ reminders }: { reminders: Reminder[] }): ReactElement {
  const styles = useStyles()
  const now = useNow()
  const rows = useMemo(() => buildListRows(reminders, now), [reminders, now])
  const hasDueTimes = reminders.some(({ dueAt, done }) => dueAt && !done)
  return (
    <VirtualList
      data={rows}
      keyExtractor={({ reminder }) => reminder.id}
      renderItem={({ item }) => <SectionRow row={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<NotificationsOffNotice hasDueTimes={hasDueTimes} />}
      ListFooterComponent={hasDueTimes ? <ExactAlarmRow /> : null}
      contentContainerStyle={styles.content}
    />
  )
}

function SectionRow({ row, now }: { row: ReminderListRow; now: Date }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { reminder, section, isFirstInSection, isLastInSection } = row
  return (
    <View>
      {isFirstInSection && (
        <Text role="heading" variant="section" color="muted" style={styles.heading}>
          {t(`reminder.section.${section}`)}
        </Text>
      )}
      <View style={[styles.card, isFirstInSection && styles.top, isLastInSection && styles.bottom]}>
        {!isFirstInSection && <View style={styles.divider} />}
        <ReminderRow reminder={reminder} now={now}>
          {reminder.memoryId && (
            <MemoryLink memoryId={reminder.memoryId} reminderTitle={reminder.title} />
          )}
        </ReminderRow>
      </View>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { ...columnStyle, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  divider: { height: 1, backgroundColor: colors.line },
}))
