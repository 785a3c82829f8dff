import type { Memory } from '@memory-companion/domain/memory'
import type { FlashListRef } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { MemoryCard } from '../../memories/MemoryCard'
import { EmptyState } from '../../ui/EmptyState'
import { QueryFallback } from '../../ui/QueryFallback'
import { ScreenBody } from '../../ui/ScreenBody'
import { Text } from '../../ui/Text'
import { columnStyle, spacing } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { hasActiveFilter, type SearchFilters } from './searchFilters'
import { useSearchResults } from './useSearchResults'

interface SearchResultsProps {
  query: string
  filters: SearchFilters
}

export function SearchResults({ query, filters }: SearchResultsProps): ReactElement {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<Memory>>(null)
  const { localSearch, memories, hasMore, loadMore } = useSearchResults(query, filters)
  // The previous results stay while the next ones load, and keep their own highlights.
  const matchedQuery = localSearch.data?.query

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  const renderMemory = useCallback(
    ({ item }: { item: Memory }) => (
      <View style={styles.row}>
        <MemoryCard memory={item} query={matchedQuery} />
      </View>
    ),
    [matchedQuery],
  )

  if (!localSearch.data) return <QueryFallback query={localSearch} />
  if (memories.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={SearchX}
          title={t('search.noResultsTitle')}
          message={t(
            hasActiveFilter(filters)
              ? 'search.noFilteredResultsMessage'
              : 'search.noResultsMessage',
          )}
        />
      </ScreenBody>
    )
  }
  return (
    <>
      <Text role="status" aria-live="polite" variant="section" color="muted" style={styles.row}>
        {hasMore
          ? t('search.firstResults', { resultCount: memories.length })
          : t('search.results', { count: memories.length })}
      </Text>
      <VirtualList
        ref={listRef}
        data={memories}
        renderItem={renderMemory}
        keyExtractor={(memory) => memory.id}
        // By default the list would follow the previous first result as the ranking changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onEndReached={loadMore}
      />
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  row: { ...columnStyle, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
