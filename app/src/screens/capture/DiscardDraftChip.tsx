import { useMutation } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { Chip } from '../../ui/Chip'
import { ConfirmDialog } from '../../ui/ConfirmDialog'

interface DiscardDraftChipProps {
  draftId: string
  disabled: boolean
  onDiscarded: () => void
}

export function DiscardDraftChip({
  draftId,
  disabled,
  onDiscarded,
}: DiscardDraftChipProps): ReactElement {
  const { t } = useTranslation()
  const { drafts } = useLibrary()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useMutation({
    mutationFn: () => drafts.deleteDraft(draftId),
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
          confirmLabel={t('capture.discard')}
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
