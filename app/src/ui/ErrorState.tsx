import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../locales/getErrorMessage'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState icon={CircleAlert} title={t('common.errorTitle')} message={getErrorMessage(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}
