import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { DateTimeField } from '../../ui/DateTimeField'
import { Sheet } from '../../ui/Sheet'
import { spacing } from '../../ui/theme'
import {
  DATE_PRESETS,
  findPreset,
  formatIsoDate,
  getPresetRange,
  parseIsoDate,
  type DateRange,
} from './dateRange'

interface DateRangeSheetProps {
  initialRange: DateRange
  onSelect: (range: DateRange) => void
  onClose: () => void
}

export function DateRangeSheet({
  initialRange,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation()
  const [fromDate, setFromDate] = useState(initialRange.fromDate)
  const [toDate, setToDate] = useState(initialRange.toDate)
  const selectedPreset = findPreset({ fromDate, toDate })
  const isReversed = fromDate !== undefined && toDate !== undefined && toDate < fromDate

  function selectRange(range: DateRange): void {
    onClose()
    onSelect(range)
  }

  return (
    <Sheet title={t('search.date')} onClose={onClose}>
      <View style={styles.content}>
        <ChipGroup role="radiogroup" aria-label={t('search.date')}>
          {DATE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              aria-checked={preset === selectedPreset}
              label={t(`search.datePreset.${preset}`)}
              variant={preset === selectedPreset ? 'selected' : 'outline'}
              onPress={() => selectRange(getPresetRange(preset))}
            />
          ))}
        </ChipGroup>
        <DateTimeField
          mode="date"
          label={t('search.from')}
          value={parseIsoDate(fromDate)}
          onChange={(date) => setFromDate(formatIsoDate(date))}
        />
        <DateTimeField
          mode="date"
          label={t('search.to')}
          value={parseIsoDate(toDate)}
          minimumDate={parseIsoDate(fromDate) ?? undefined}
          error={isReversed ? t('search.invalidRange') : null}
          onChange={(date) => setToDate(formatIsoDate(date))}
        />
        <Button
          label={t('search.showResults')}
          disabled={isReversed}
          onPress={() => selectRange({ fromDate, toDate })}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } })
