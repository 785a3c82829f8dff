import { useQuery } from '@tanstack/react-query'
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, type ReactElement } from 'react'
import { useClient, useDevice } from '../../data/contexts'
import { navigateBack } from '../../shell/navigateBack'
import { LoadingState } from '../../ui/LoadingState'
import { getSignInHref, loadNextPath } from './nextPath'
import { linkSecretParam } from './useLinkVerification'

/**
 * The target of the mailed link. It passes the secret in its URL fragment to `SignInScreen` and
 * leaves at once, so that the secret stays in neither the address bar nor the back stack.
 */
export function SignInLinkScreen(): ReactElement {
  const client = useClient()
  const { platform } = useDevice()
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>()
  const { data: nextPath, isPending } = useQuery({
    queryKey: ['nextPath'],
    queryFn: () => loadNextPath(platform.secrets),
    gcTime: 0,
  })

  useFocusEffect(
    useCallback(() => {
      if (isPending) return
      if (client.getState().library) return navigateBack()
      linkSecretParam.setValue(new URLSearchParams(fragment).get('secret'))
      router.dismissTo(getSignInHref(nextPath))
    }, [client, fragment, isPending, nextPath]),
  )

  return <LoadingState />
}
