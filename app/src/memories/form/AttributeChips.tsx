import { useField } from '@tanstack/react-form'
import Check from 'lucide-react-native/icons/check'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../ui/Chip'
import { CollectionSheet } from '../CollectionSheet'
import { FIELD_ICONS } from '../fieldIcons'
import { KIND_ICONS } from '../kindIcons'
import { KindSheet } from '../KindSheet'
import { useCollectionName } from '../useCollectionName'
import type { MemoryForm } from './useMemoryForm'

/** The chips for the kind, the collection and "Keep from AI". */
export const AttributeChips = memo(function AttributeChips({
  form,
}: {
  form: MemoryForm
}): ReactElement {
  return (
    <>
      <KindChip form={form} />
      <CollectionChip form={form} />
      <KeepFromAiChip form={form} />
    </>
  )
})

function KindChip({ form }: { form: MemoryForm }): ReactElement {
  const { t } = useTranslation()
  const field = useField({ form, name: 'kind' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const kind = field.state.value ?? null
  return (
    <>
      <Chip
        icon={kind ? KIND_ICONS[kind] : FIELD_ICONS.kind}
        label={
          kind ? t('capture.kind', { kind: t(`memoryLabel.kind.${kind}`) }) : t('capture.kindAuto')
        }
        variant={kind ? 'accent' : 'outline'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <KindSheet
          selectedValue={kind}
          nullLabel={t('capture.autoOption')}
          onSelect={field.handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

function CollectionChip({ form }: { form: MemoryForm }): ReactElement {
  const { t } = useTranslation()
  const field = useField({ form, name: 'collectionId' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const collectionId = field.state.value ?? null
  const collectionName = useCollectionName(collectionId)
  return (
    <>
      <Chip
        icon={FIELD_ICONS.collection}
        label={collectionName ?? t('memoryLabel.field.collection')}
        variant={collectionName ? 'accent' : 'outline'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CollectionSheet
          canCreate
          selectedValue={collectionId}
          nullLabel={t('memoryLabel.noCollection')}
          onSelect={field.handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

function KeepFromAiChip({ form }: { form: MemoryForm }): ReactElement {
  const { t } = useTranslation()
  const field = useField({ form, name: 'keepFromAi' })
  const isChecked = field.state.value ?? false
  return (
    <Chip
      role="switch"
      aria-checked={isChecked}
      icon={FIELD_ICONS.keepFromAi}
      trailingIcon={isChecked ? Check : undefined}
      label={t('capture.keepFromAi')}
      variant={isChecked ? 'accent' : 'outline'}
      onPress={() => field.handleChange(!isChecked)}
    />
  )
}
