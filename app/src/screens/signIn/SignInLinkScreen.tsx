import { hasErrorCode } from '@memory-companion/client/api/apiErrors'
import { useMutation } from '@tanstack/react-query'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClient, useClientState, useDevice } from '../../data/contexts'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { LoadingState } from '../../ui/LoadingState'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { loadNextPath } from './nextPath'

/** The target of the mailed link, whose URL fragment holds the secret. */
export function SignInLinkScreen(): ReactElement {
  const { auth } = useClient()
  const { platform } = useDevice()
  const { library } = useClientState()
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>()
  const secret = library ? null : new URLSearchParams(fragment).get('secret')
  const verification = useMutation({
    async mutationFn(linkSecret: string) {
      const nextPath = await loadNextPath(platform.secrets)
      await auth.verifyLinkSecret(linkSecret)
      return nextPath
    },
    meta: { showsErrorInline: true },
  })
  const { mutate: verifySecret } = verification

  useEffect(() => {
    if (!secret) return
    verifySecret(secret)
    // A reload must neither verify the secret again nor take the database from another tab.
    router.setParams({ '#': undefined })
  }, [secret, verifySecret])

  if (verification.isSuccess) return <Redirect withAnchor href={verification.data} />
  if (verification.isIdle && !secret) return <Redirect href="/" />
  return (
    <Screen>
      <ScreenBody>
        {verification.isError ? (
          <LinkError
            error={verification.error}
            onRetry={() => verifySecret(verification.variables)}
          />
        ) : (
          <LoadingState />
        )}
      </ScreenBody>
    </Screen>
  )
}

function LinkError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={MonitorSmartphone}
        title={t('signIn.otherDeviceTitle')}
        message={t('signIn.otherDeviceMessage')}
      >
        <Button variant="outline" label={t('signIn.signInHere')} onPress={openSignIn} />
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
        <Button label={t('signIn.backToSignIn')} onPress={openSignIn} />
      </EmptyState>
    )
  }
  return (
    <EmptyState icon={CircleAlert} title={t('common.errorTitle')} message={getErrorMessage(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="outline" label={t('signIn.backToSignIn')} onPress={openSignIn} />
    </EmptyState>
  )
}

function openSignIn(): void {
  router.dismissTo('/sign-in')
}
