import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsFirstPullPending } from '../../data/libraryQueries'
import { useReminders } from '../../reminders/useReminders'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { IconButton } from '../../ui/IconButton'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { SegmentedControl } from '../../ui/SegmentedControl'
import { TabHeader } from '../../ui/TabHeader'
import { columnStyle, spacing } from '../../ui/theme'
import { NotificationsOffNotice } from './NotificationsOffNotice'
import { ReminderList } from './ReminderList'

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<'open' | 'done'>('open')
  return (
    <Screen hasTabBar avoidsKeyboard={false}>
      <View style={columnStyle}>
        <TabHeader wrapsTitle title={t('reminder.title')}>
          <IconButton icon={Plus} label={t('reminder.create')} onPress={openNewReminder} />
        </TabHeader>
        <View style={styles.filter}>
          <SegmentedControl
            label={t('reminder.filter')}
            options={[
              { value: 'open', label: t('reminder.openFilter') },
              { value: 'done', label: t('reminder.doneFilter') },
            ]}
            selectedValue={filter}
            onSelect={setFilter}
          />
        </View>
      </View>
      <FilteredReminders key={filter} done={filter === 'done'} />
    </Screen>
  )
}

function FilteredReminders({ done }: { done: boolean }): ReactElement {
  const { t } = useTranslation()
  const query = useReminders({ done })
  const isFirstPullPending = useIsFirstPullPending()

  if (query.data?.length) return <ReminderList reminders={query.data} />
  if (!query.data || isFirstPullPending) return <QueryFallback query={query} />
  return (
    <ScreenBody>
      <NotificationsOffNotice hasDueTimes={false} />
      {done ? (
        <EmptyState
          icon={CircleCheck}
          title={t('reminder.noneDoneTitle')}
          message={t('reminder.noneDoneMessage')}
        />
      ) : (
        <EmptyState
          icon={Bell}
          title={t('reminder.emptyTitle')}
          message={t('reminder.emptyMessage')}
        >
          <Button label={t('reminder.emptyAction')} onPress={openNewReminder} />
        </EmptyState>
      )}
    </ScreenBody>
  )
}

function openNewReminder(): void {
  router.navigate('/reminder/new')
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
