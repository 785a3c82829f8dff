import type { Memory } from '@memory-companion/domain/memory'
import Camera from 'lucide-react-native/icons/camera'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatFullDate } from '../../locales/formatDate'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { formatPosition } from '../../memories/formatPosition'
import { useCollectionName } from '../../memories/useCollectionName'
import { Card } from '../../ui/Card'
import { ValueRow } from '../../ui/ValueRow'

/** One row for each context field that has a value. Renders nothing if none has. */
export function ContextCard({ memory }: { memory: Memory }): ReactElement | null {
  const { t } = useTranslation()
  const collectionName = useCollectionName(memory.collectionId)
  const textFields = (['personName', 'note', 'detail', 'placeName'] as const).map((field) => ({
    icon: FIELD_ICONS[field],
    label: t(`memoryLabel.field.${field}`),
    value: memory[field],
  }))
  const fields = [
    ...textFields,
    { icon: LocateFixed, label: t('memory.position'), value: formatPosition(memory) },
    {
      icon: FIELD_ICONS.collection,
      label: t('memoryLabel.field.collection'),
      value: collectionName,
    },
    {
      icon: Camera,
      label: t('memory.takenAt'),
      value: memory.takenAt && formatFullDate(memory.takenAt),
    },
  ]
  if (fields.every(({ value }) => value === null)) return null
  return (
    <Card>
      {fields.map(
        ({ icon, label, value }) =>
          value !== null && <ValueRow key={label} icon={icon} label={label} value={value} />,
      )}
    </Card>
  )
}
