import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import type { FlashListRef } from '@shopify/flash-list'
import { useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useToday } from '../data/useToday'
import { formatMonth } from '../locales/formatDate'
import { useScrollToTop } from '../shell/scrollToTop'
import { Text } from '../ui/Text'
import { spacing } from '../ui/theme'
import { useGridColumns } from '../ui/useGridColumns'
import { VirtualList } from '../ui/VirtualList'
import { buildGridRows, type GridRow, type Period } from './buildGridRows'
import { MemoryTile } from './MemoryTile'

interface MemoryGridProps {
  /** Newest first. */
  memories: MemoryPreview[]
  header?: ReactElement
  empty: ReactElement
  onEndReached: () => void
}

/** A virtualized grid of memories, grouped by date. */
export function MemoryGrid({
  memories,
  header,
  empty,
  onEndReached,
}: MemoryGridProps): ReactElement {
  const { columnCount, handleLayout } = useGridColumns()
  const today = useToday()
  const rows = useMemo(
    () => buildGridRows(memories, columnCount, today),
    [memories, columnCount, today],
  )
  const listRef = useRef<FlashListRef<GridRow>>(null)
  useScrollToTop(listRef)

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'heading' ? (
            <PeriodHeading period={row.period} />
          ) : (
            <TileRow memories={row.memories} columnCount={columnCount} today={today} />
          )
        }
        // The default would insert a new memory above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
    </View>
  )
}

function PeriodHeading({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation()
  const labels = {
    today: t('common.today'),
    yesterday: t('common.yesterday'),
    pastWeek: t('memoryLabel.pastWeek'),
    month: formatMonth(period.startsAt),
  }
  return (
    <Text role="heading" variant="section" color="muted" style={styles.heading}>
      {labels[period.name]}
    </Text>
  )
}

function TileRow({
  memories,
  columnCount,
  today,
}: {
  memories: MemoryPreview[]
  columnCount: number
  today: Date
}): ReactElement {
  return (
    <View style={styles.row}>
      {memories.map((memory, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its tiles.
        <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <MemoryTile memory={memory} today={today} />
        </View>
      ))}
    </View>
  )
}

const CELL_PADDING = spacing.md / 2

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingBottom: spacing.xl },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
})
