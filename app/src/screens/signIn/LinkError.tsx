import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'

interface LinkErrorProps {
  error: Error
  onRetry: () => void
  onDismiss: () => void
}

export function LinkError({ error, onRetry, onDismiss }: LinkErrorProps): ReactElement {
  const { t } = useTranslation()
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={MonitorSmartphone}
        title={t('signIn.otherDeviceTitle')}
        message={t('signIn.otherDeviceMessage')}
      >
        <Button variant="outline" label={t('signIn.signInHere')} onPress={onDismiss} />
      </EmptyState>
    )
  }
  if (hasErrorCode(error, 'invalid_sign_in_code', 'invalid_input')) {
    return (
      <EmptyState
        icon={Link2Off}
        title={t('signIn.linkInvalidTitle')}
        message={t('signIn.linkInvalidMessage')}
      >
        <Button label={t('signIn.backToSignIn')} onPress={onDismiss} />
      </EmptyState>
    )
  }
  return (
    <EmptyState icon={CircleAlert} title={t('common.errorTitle')} message={getErrorMessage(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="outline" label={t('signIn.backToSignIn')} onPress={onDismiss} />
    </EmptyState>
  )
}
