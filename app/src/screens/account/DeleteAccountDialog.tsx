import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient, useLibrary } from '../../data/contexts'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { Dialog } from '../../ui/Dialog'
import { ErrorText } from '../../ui/ErrorText'

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const client = useClient()
  const { email } = useLibrary()
  const deletion = useMutation({
    mutationFn: () => client.deleteAccount(),
    meta: { showsErrorInline: true },
  })

  // A request that has been sent cannot be cancelled.
  function closeUnlessPending(): void {
    if (!deletion.isPending) onClose()
  }

  return (
    <Dialog
      title={t('accountDeletion.confirmTitle')}
      message={t('accountDeletion.confirmMessage', { email })}
      onClose={closeUnlessPending}
    >
      <ErrorText message={deletion.error && getErrorMessage(deletion.error)} />
      <Button
        variant="danger"
        label={t('accountDeletion.confirm')}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        variant="outline"
        label={t('common.cancel')}
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </Dialog>
  )
}
