import { MEMORY_KINDS, type MemoryKind } from '@memory-companion/domain/memory'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '../../ui/Chip'
import { spacing } from '../../ui/theme'

export type KindFilter = MemoryKind | 'all'

const KIND_FILTERS: KindFilter[] = ['all', ...MEMORY_KINDS]

interface KindChipsProps {
  value: KindFilter
  onChange: (value: KindFilter) => void
}

export function KindChips({ value, onChange }: KindChipsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('memoryLabel.field.kind')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {KIND_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          aria-checked={filter === value}
          label={t(`home.filter.${filter}`)}
          variant={filter === value ? 'selected' : 'outline'}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } })
