import { getSuccessBody, sendApiRequest } from '@memory-companion/dev/api/sendApiRequest'
import type { MailCatcher } from '@memory-companion/dev/mail/mailCatcher'
import { parseSignInMail, type SignInCredentials } from '@memory-companion/dev/mail/parseSignInMail'
import type { AccountUpdate } from '@memory-companion/domain/account'
import {
  emailSchema,
  emailStartResponseSchema,
  sessionSchema,
  type Session,
} from '@memory-companion/domain/auth'

/** Returns the credentials in the latest mail to `email`. */
export function readSignInMail(mail: MailCatcher, email: string): SignInCredentials {
  const recipient = emailSchema.parse(email)
  return parseSignInMail(mail.listMail().findLast(({ to }) => to === recipient))
}

/** Requests a mail and verifies its code. `language` and `timeZone` apply to a new account. */
export async function signIn(
  { url, mail }: { url: string; mail: MailCatcher },
  email: string,
  { language, timeZone }: AccountUpdate = {},
): Promise<Session> {
  const startResponse = await sendApiRequest(url, {
    method: 'POST',
    path: '/v1/auth/email/start',
    body: { email, language },
  })
  const { requestId } = emailStartResponseSchema.parse(getSuccessBody(startResponse))
  const verifyResponse = await sendApiRequest(url, {
    method: 'POST',
    path: '/v1/auth/email/verify',
    body: { requestId, code: readSignInMail(mail, email).code, timeZone },
  })
  return sessionSchema.parse(getSuccessBody(verifyResponse))
}
