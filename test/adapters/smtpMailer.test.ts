import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { inspect } from 'node:util'
import { createSmtpMailer } from '@memory-companion/adapters/mail/smtpMailer'
import { startMailCatcher } from '@memory-companion/dev/mail/mailCatcher'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'

const from = 'Memory Companion <sign-in@example.com>'
const mail = { to: 'ilse@example.com', subject: 'Sign in', text: 'Code', html: '<p>Code</p>' }

async function startCatcher() {
  const catcher = await startMailCatcher()
  onTestFinished(() => catcher.close())
  return catcher
}

async function startSmtpServer(options: SMTPServerOptions) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
  })
  const tcpServer = smtpServer.listen(0, '127.0.0.1')
  await once(tcpServer, 'listening')
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)))
  return `127.0.0.1:${(tcpServer.address() as AddressInfo).port}`
}

test('accents, a long link and an unusual address arrive unchanged', async () => {
  const catcher = await startCatcher()
  const expected = {
    to: "o'neil+memories@example.com",
    subject: 'Connectez-vous à Memory Companion',
    text: `Öffne:\n\nhttps://example.com/sign-in/link#secret=${'a'.repeat(100)}`,
  }

  await createSmtpMailer({ url: catcher.smtpUrl, from, requireTls: false }).sendMail({
    ...mail,
    ...expected,
  })

  expect(catcher.listMail()).toEqual([expected])
})

test('the mailer authenticates with the credentials in the URL', async () => {
  const logins: unknown[] = []
  const host = await startSmtpServer({
    allowInsecureAuth: true,
    onAuth(login, _session, callback) {
      logins.push(login)
      callback(null, { user: 'sender' })
    },
  })

  await createSmtpMailer({ url: `smtp://sender:p%40ss@${host}`, from, requireTls: false }).sendMail(
    mail,
  )

  expect(logins).toMatchObject([{ username: 'sender', password: 'p@ss' }])
})

test.for(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'by default nothing is sent to a server without TLS (URL query "%s")',
  async (query) => {
    const catcher = await startCatcher()
    const mailer = createSmtpMailer({ url: catcher.smtpUrl + query, from })

    await expect(mailer.sendMail(mail)).rejects.toThrow('code=ETLS')
    expect(catcher.listMail()).toEqual([])
  },
)

test('the error for a rejected recipient does not contain the address', async () => {
  const host = await startSmtpServer({
    authOptional: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown user ${address}`)),
  })
  const mailer = createSmtpMailer({ url: `smtp://${host}`, from, requireTls: false })

  const error = await mailer.sendMail(mail).catch((error: unknown) => error)

  expect(inspect(error)).toContain('responseCode=550')
  expect(inspect(error)).not.toContain(mail.to)
})
