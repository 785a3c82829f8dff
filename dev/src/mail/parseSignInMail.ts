import type { CaughtMail } from './mailCatcher'

export interface SignInCredentials {
  code: string
  link: string
  secret: string
}

export function parseSignInMail(mail: Pick<CaughtMail, 'text'> | undefined): SignInCredentials {
  const [code] = mail?.text.match(/^\d+$/m) ?? []
  const [link, secret] = mail?.text.match(/^http\S+#secret=(\S+)$/m) ?? []
  if (!code || !link || !secret) throw new Error('Expected a mail with a sign-in code and link')
  return { code, link, secret }
}
