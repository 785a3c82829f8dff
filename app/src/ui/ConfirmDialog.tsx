import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Dialog } from './Dialog'

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  isLoading?: boolean
  onConfirm: () => void
  onClose: () => void
}

/** Asks for confirmation of a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  isLoading,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog {...dialogProps}>
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="outline" label={t('common.cancel')} onPress={dialogProps.onClose} />
    </Dialog>
  )
}
