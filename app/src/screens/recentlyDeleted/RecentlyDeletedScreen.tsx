import { useQuery } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { useIsFirstPullPending } from '../../data/libraryQueries'
import { useMemoryRestoration } from '../../memories/useMemoryRestoration'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { StackHeader } from '../../ui/StackHeader'
import { Text } from '../../ui/Text'
import { columnStyle, spacing } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { DeletedMemoryRow } from './DeletedMemoryRow'

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const isFirstPullPending = useIsFirstPullPending()
  const restoreMemory = useMemoryRestoration()
  const query = useQuery({
    queryKey: ['deletedMemories'],
    queryFn: () => memories.listDeletedMemories(),
    meta: { topics: ['memories'] },
  })

  function renderMemories(): ReactElement {
    if (!query.data || isFirstPullPending) return <QueryFallback query={query} />
    if (query.data.length === 0) {
      return (
        <ScreenBody>
          <EmptyState
            icon={Trash}
            title={t('recentlyDeleted.emptyTitle')}
            message={t('recentlyDeleted.explanation')}
          />
        </ScreenBody>
      )
    }
    return (
      <VirtualList
        data={query.data}
        keyExtractor={(memory) => memory.id}
        renderItem={({ item }) => (
          <DeletedMemoryRow memory={item} onRestore={() => restoreMemory(item.id)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={
          <Text color="muted" style={styles.explanation}>
            {t('recentlyDeleted.explanation')}
          </Text>
        }
      />
    )
  }

  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('recentlyDeleted.title')} />
      {renderMemories()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
