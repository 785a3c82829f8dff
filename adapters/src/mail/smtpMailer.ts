import type { Mailer } from '@memory-companion/server/interfaces/mailer'
import { createTransport } from 'nodemailer'
import { z } from 'zod'

// Below the app's request timeout, so that it receives `mail_unavailable` from a stalled server.
const SMTP_TIMEOUT_MS = 10_000

const smtpErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
})

interface SmtpMailerOptions {
  /** `smtp://user:password@host:587` for STARTTLS, or `smtps://…:465` for implicit TLS. */
  url: string
  from: string
  /** Fail rather than send unencrypted. Default: true. */
  requireTls?: boolean
}

export function createSmtpMailer({ url, from, requireTls = true }: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })

  return {
    async sendMail({ to, subject, text, html }) {
      try {
        await transport.sendMail({
          from,
          // Nodemailer would parse a string as a list of addresses.
          to: { name: '', address: to },
          subject,
          text,
          html,
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
      } catch (error) {
        throw redactSmtpError(error)
      }
    },
  }
}

/** SMTP errors quote the recipient's address, so only their codes are kept. */
function redactSmtpError(error: unknown): Error {
  const { code = 'unknown', responseCode = 'none' } = smtpErrorSchema.safeParse(error).data ?? {}
  const message = `SMTP delivery failed: code=${code}, responseCode=${responseCode}`
  return Object.assign(new Error(message), { code })
}
