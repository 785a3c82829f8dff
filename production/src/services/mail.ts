import { createSmtpMailer } from '@memory-companion/adapters/mail/smtpMailer'
import type { Mailer } from '@memory-companion/server/interfaces/mailer'
import { z } from 'zod'

export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'Expected smtp://USER:PASSWORD@HOST:587 or smtps://USER:PASSWORD@HOST:465',
  }),
  MAIL_FROM: z.string('Expected a sender such as Name <hello@example.com>').includes('@'),
})

export function createMailer({ SMTP_URL, MAIL_FROM }: z.infer<typeof mailSettingsSchema>): Mailer {
  return createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM })
}
