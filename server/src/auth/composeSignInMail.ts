import type { Language } from '@memory-companion/domain/account'
import { SIGN_IN_LIFETIME_MS, SIGN_IN_LINK_PATH } from '@memory-companion/domain/auth'
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes'
import type { Mail } from '../interfaces/mailer'
import { getServerText } from '../locales/getServerText'
import type { SignInCredentials } from './signInCredentials'

/** The body contains no user input, so it needs no HTML escaping. */
export function composeSignInMail(
  publicUrl: string,
  { email, language }: { email: string; language: Language },
  { code, secret }: SignInCredentials,
): Mail {
  const sentences = getServerText(language).signInMail
  const link = new URL(`${SIGN_IN_LINK_PATH}#secret=${secret}`, publicUrl).href
  const expiryNotice = sentences.formatExpiryNotice(millisecondsToMinutes(SIGN_IN_LIFETIME_MS))
  const footer = `${expiryNotice} ${sentences.securityNotice}`

  return {
    to: email,
    subject: sentences.subject,
    text: [sentences.codeInstruction, code, sentences.linkInstruction, link, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#FAF7F2;color:#1F1D1A;font:16px/1.5 sans-serif">
  <h1 style="font:24px Georgia,serif">${sentences.subject}</h1>
  <p>${sentences.codeInstruction}</p>
  <p style="font:bold 32px monospace;letter-spacing:4px">${code}</p>
  <p>${sentences.linkInstruction}</p>
  <p><a href="${link}" style="display:inline-block;padding:12px 24px;border-radius:16px;
    background:#1F6B5C;color:#FFFFFF;text-decoration:none">${sentences.linkLabel}</a></p>
  <p style="color:#67625A;font-size:14px">${footer}</p>
</body>
</html>`,
  }
}
