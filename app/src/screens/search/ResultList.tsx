import type { Memory } from '@memory-companion/domain/memory'
import type { FlashListRef } from '@shopify/flash-list'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { MemoryCard } from '../../memories/MemoryCard'
import { EmptyState } from '../../ui/EmptyState'
import { Text } from '../../ui/Text'
import { columnStyle, spacing } from '../../ui/theme'
import { VirtualList } from '../../ui/VirtualList'
import { hasActiveFilter } from './searchFilters'
import { hasMoreResults, type SearchResult } from './useSearchResults'

interface ResultListProps {
  result: SearchResult | null
  onEndReached: () => void
}

/** The list stays mounted without results, because its first layout takes several passes. */
export const ResultList = memo(function ResultList({
  result,
  onEndReached,
}: ResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<Memory>>(null)
  const { query, filters, memories = [] } = result ?? {}

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  const renderMemory = useCallback(
    ({ item }: { item: Memory }) => (
      <View style={styles.row}>
        <MemoryCard memory={item} query={query} />
      </View>
    ),
    [query],
  )

  return (
    <>
      {result && memories.length > 0 && <ResultCount result={result} />}
      <VirtualList
        ref={listRef}
        data={memories}
        renderItem={renderMemory}
        keyExtractor={(memory) => memory.id}
        // By default the list would follow the previous first result as the ranking changes.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyResults result={result} />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onEndReached={onEndReached}
      />
    </>
  )
})

function ResultCount({ result }: { result: SearchResult }): ReactElement {
  const { t } = useTranslation()
  const resultCount = result.memories.length
  return (
    <Text role="status" aria-live="polite" variant="section" color="muted" style={styles.row}>
      {hasMoreResults(result)
        ? t('search.firstResults', { resultCount })
        : t('search.results', { count: resultCount })}
    </Text>
  )
}

function EmptyResults({ result }: { result: SearchResult | null }): ReactElement {
  const { t } = useTranslation()
  if (!result) {
    return (
      <EmptyState icon={Search} title={t('search.idleTitle')} message={t('search.idleMessage')} />
    )
  }
  const messageKey = hasActiveFilter(result.filters)
    ? 'search.noFilteredResultsMessage'
    : 'search.noResultsMessage'
  return <EmptyState icon={SearchX} title={t('search.noResultsTitle')} message={t(messageKey)} />
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: spacing.xl },
  row: { ...columnStyle, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
