import type { CollectionSummary } from '@memory-companion/client/library'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useScrollToTop } from '../../shell/scrollToTop'
import { spacing } from '../../ui/theme'
import { useGridColumns } from '../../ui/useGridColumns'
import { VirtualList } from '../../ui/VirtualList'
import { CollectionTile } from './CollectionTile'

export function CollectionGrid({
  collections,
}: {
  collections: CollectionSummary[]
}): ReactElement {
  const { columnCount, handleLayout } = useGridColumns()
  const listRef = useRef<FlashListRef<CollectionSummary>>(null)
  useScrollToTop(listRef)
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      <VirtualList
        ref={listRef}
        data={collections}
        numColumns={columnCount}
        keyExtractor={(collection) => collection.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CollectionTile collection={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const CELL_PADDING = spacing.md / 2

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xl },
  cell: { flexGrow: 1, padding: CELL_PADDING },
})
