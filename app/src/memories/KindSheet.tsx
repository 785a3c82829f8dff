import { MEMORY_KINDS, type MemoryKind } from '@memory-companion/domain/memory'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '../ui/OptionSheet'
import { FIELD_ICONS } from './fieldIcons'
import { KIND_ICONS } from './kindIcons'

interface KindSheetProps {
  selectedValue: MemoryKind | null
  /** The label of the option that selects null. */
  nullLabel: string
  onSelect: (kind: MemoryKind | null) => void
  onClose: () => void
}

export function KindSheet({ nullLabel, ...sheetProps }: KindSheetProps): ReactElement {
  const { t } = useTranslation()
  const kindOptions = MEMORY_KINDS.map((kind) => ({
    value: kind,
    label: t(`memoryLabel.kind.${kind}`),
    icon: KIND_ICONS[kind],
  }))
  return (
    <OptionSheet
      title={t('memoryLabel.field.kind')}
      options={[{ value: null, label: nullLabel, icon: FIELD_ICONS.kind }, ...kindOptions]}
      {...sheetProps}
    />
  )
}
