import type { Session } from '@memory-companion/domain/auth'
import { identitySignInResponseSchema } from '@memory-companion/domain/identitySignIn'
import { sendJsonRequest } from '../api/sendJsonRequest'
import type { Platform } from '../platform'
import { storeSentRequest } from './emailSignIn'

// The server calls the provider, and possibly the mailer, before it responds.
const SIGN_IN_TIMEOUT_MS = 30_000

/** The result of a platform's sign-in sheet. */
export type IdentityCredential =
  | { provider: 'apple'; identityToken: string; authorizationCode: string; nonce: string }
  | { provider: 'google'; identityToken: string }

/** After `mailSent`, `verifyCode` or `verifyLinkSecret` completes the sign-in. */
export type IdentitySignInResult = { status: 'signedIn' } | { status: 'mailSent'; email: string }

export async function signInWithIdentity(
  platform: Platform,
  credential: IdentityCredential,
  startSession: (session: Session) => Promise<void>,
): Promise<IdentitySignInResult> {
  const response = await sendJsonRequest(platform, {
    method: 'POST',
    path: '/v1/auth/identity',
    body: { ...credential, language: platform.getLanguage(), timeZone: platform.getTimeZone() },
    responseSchema: identitySignInResponseSchema,
    timeoutMs: SIGN_IN_TIMEOUT_MS,
  })
  if (response.status === 'mailSent') {
    await storeSentRequest(platform, response)
    return { status: 'mailSent', email: response.email }
  }
  await startSession(response)
  return { status: 'signedIn' }
}
