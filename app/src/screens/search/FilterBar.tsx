import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useCollections } from '../../data/libraryQueries'
import { CollectionSheet } from '../../memories/CollectionSheet'
import { KindSheet } from '../../memories/KindSheet'
import { Chip } from '../../ui/Chip'
import { spacing } from '../../ui/theme'
import { describeDateRange } from './dateRange'
import { DateRangeSheet } from './DateRangeSheet'
import type { SearchFilters } from './searchFilters'

interface FilterBarProps {
  filters: SearchFilters
  onChange: (filters: SearchFilters) => void
}

export const FilterBar = memo(function FilterBar({
  filters,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation()
  const collections = useCollections().data ?? []
  const [openSheet, setOpenSheet] = useState<'kind' | 'collection' | 'date' | null>(null)

  function closeSheet(): void {
    setOpenSheet(null)
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          name={t('memoryLabel.field.kind')}
          value={filters.kind && t(`memoryLabel.kind.${filters.kind}`)}
          onPress={() => setOpenSheet('kind')}
        />
        <FilterChip
          name={t('memoryLabel.field.collection')}
          value={collections.find(({ id }) => id === filters.collectionId)?.name}
          onPress={() => setOpenSheet('collection')}
        />
        <FilterChip
          name={t('search.date')}
          value={describeDateRange(filters)}
          onPress={() => setOpenSheet('date')}
        />
      </ScrollView>
      {openSheet === 'kind' && (
        <KindSheet
          nullLabel={t('search.anyKind')}
          selectedValue={filters.kind ?? null}
          onSelect={(kind) => onChange({ ...filters, kind: kind ?? undefined })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'collection' && (
        <CollectionSheet
          nullLabel={t('search.anyCollection')}
          selectedValue={filters.collectionId ?? null}
          onSelect={(id) => onChange({ ...filters, collectionId: id ?? undefined })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateRangeSheet
          initialRange={filters}
          onSelect={(range) => onChange({ ...filters, ...range })}
          onClose={closeSheet}
        />
      )}
    </View>
  )
})

interface FilterChipProps {
  name: string
  value: string | undefined
  onPress: () => void
}

function FilterChip({ name, value, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      aria-label={value ? `${name}: ${value}` : name}
      label={value ?? name}
      trailingIcon={ChevronDown}
      variant={value ? 'accent' : 'outline'}
      style={styles.chip}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chip: { maxWidth: 280 },
})
