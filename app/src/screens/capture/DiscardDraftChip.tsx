import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../ui/Chip'
import { ConfirmDialog } from '../../ui/ConfirmDialog'

interface DiscardDraftChipProps {
  deleteDraft: () => Promise<void>
  disabled: boolean
  onDiscarded: () => void
}

export function DiscardDraftChip({
  deleteDraft,
  disabled,
  onDiscarded,
}: DiscardDraftChipProps): ReactElement {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useMutation({
    mutationFn: deleteDraft,
    onSuccess: onDiscarded,
  })
  return (
    <>
      <Chip
        variant="plain"
        icon={Trash}
        label={t('capture.discardDraft')}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('capture.discardTitle')}
          message={t('capture.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => {
            setIsConfirming(false)
            deletion.mutate()
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
