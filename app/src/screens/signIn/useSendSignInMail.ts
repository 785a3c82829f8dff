import { emailSchema } from '@memory-companion/domain/auth'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useClient, useDevice } from '../../data/contexts'
import { saveNextPath } from './nextPath'

/** Sends the sign-in mail to the given address. Its link continues to `nextPath`. */
export function useSendSignInMail(nextPath: string): UseMutationResult<void, Error, string> {
  const { auth } = useClient()
  const { platform } = useDevice()
  return useMutation({
    async mutationFn(emailInput) {
      const email = emailSchema.parse(emailInput)
      await saveNextPath(platform.secrets, nextPath)
      await auth.startEmailSignIn(email)
    },
    meta: { showsErrorInline: true },
  })
}
