import { REPEAT_INTERVALS, type RepeatInterval } from '@memory-companion/domain/reminder'
import Repeat from 'lucide-react-native/icons/repeat'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DisclosureRow } from '../../ui/DisclosureRow'
import { OptionSheet } from '../../ui/OptionSheet'

interface RepeatFieldProps {
  value: RepeatInterval | null
  onChange: (repeat: RepeatInterval | null) => void
}

export function RepeatField({ value, onChange }: RepeatFieldProps): ReactElement {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function getLabel(repeat: RepeatInterval | null): string {
    return t(`reminder.repeat.${repeat ?? 'never'}`)
  }

  return (
    <>
      <DisclosureRow
        icon={Repeat}
        label={t('reminder.field.repeat')}
        description={getLabel(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('reminder.field.repeat')}
          options={[null, ...REPEAT_INTERVALS].map((repeat) => ({
            value: repeat,
            label: getLabel(repeat),
          }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
