import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'

interface AiConsentDialogProps {
  providerName: string
  onClose: () => void
}

/** Names the provider and what it receives. Closing it without an answer changes nothing. */
export function AiConsentDialog({ providerName, onClose }: AiConsentDialogProps): ReactElement {
  const { t } = useTranslation()
  const { account } = useLibrary()
  const answer = useMutation({
    mutationFn: (isGranted: boolean) =>
      account.updateAccount({ aiConsent: { providerName, isGranted } }),
    onSuccess: onClose,
  })
  return (
    <Dialog
      title={t('aiConsent.title')}
      message={t('aiConsent.message', { providerName })}
      onClose={onClose}
    >
      <Button label={t('common.allow')} onPress={() => answer.mutate(true)} />
      <Button
        variant="secondary"
        label={t('aiConsent.decline')}
        onPress={() => answer.mutate(false)}
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
