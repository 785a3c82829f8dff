import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useClient } from '../../data/contexts'
import { createPrivateParam } from '../../shell/createPrivateParam'

export const linkSecretParam = createPrivateParam()

/** Verifies the secret that `SignInLinkScreen` has passed, when the calling screen gains focus. */
export function useLinkVerification(): UseMutationResult<void, Error, string> {
  const { auth } = useClient()
  const verification = useMutation({
    mutationFn: (secret: string) => auth.verifyLinkSecret(secret),
    meta: { showsErrorInline: true },
  })
  const { mutate: verifySecret } = verification

  useFocusEffect(
    useCallback(() => {
      const secret = linkSecretParam.consumeValue()
      if (secret) verifySecret(secret)
    }, [verifySecret]),
  )

  return verification
}
