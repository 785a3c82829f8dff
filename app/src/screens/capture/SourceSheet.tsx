import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionSheet } from '../../ui/ActionSheet'
import { useSourceOptions, type CaptureSource } from './useSourceOptions'

interface SourceSheetProps {
  hasPhoto: boolean
  onSelect: (source: CaptureSource) => void
  onRemovePhoto: () => void
  onClose: () => void
}

export function SourceSheet({
  hasPhoto,
  onSelect,
  onRemovePhoto,
  onClose,
}: SourceSheetProps): ReactElement {
  const { t } = useTranslation()
  const sourceActions = useSourceOptions()
    .filter(({ value }) => value !== 'text')
    .map(({ value, label, icon }) => ({ label, icon, onPress: () => onSelect(value) }))
  const removeAction = {
    label: t('capture.removePhoto'),
    icon: Trash,
    isDestructive: true,
    onPress: onRemovePhoto,
  }
  return (
    <ActionSheet
      title={t(hasPhoto ? 'capture.changePhoto' : 'capture.addPhoto')}
      actions={hasPhoto ? [...sourceActions, removeAction] : sourceActions}
      onClose={onClose}
    />
  )
}
