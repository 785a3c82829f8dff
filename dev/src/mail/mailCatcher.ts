import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const HOST = '127.0.0.1'
const CLOSE_TIMEOUT_MS = 100

export interface CaughtMail {
  to: string
  subject: string
  text: string
}

export interface MailCatcher {
  smtpUrl: string
  /** Oldest first. A mail is listed before its sender receives the acknowledgement. */
  listMail(): CaughtMail[]
  close(): Promise<void>
}

/**
 * Starts an SMTP server on loopback that keeps mail in memory and delivers none. It
 * offers STARTTLS only with a `certificate`. The default `listenPort` selects a free port.
 */
export async function startMailCatcher(
  certificate?: {
    cert: string
    key: string
  },
  listenPort = 0,
): Promise<MailCatcher> {
  const mails: CaughtMail[] = []
  const smtpServer = new SMTPServer({
    ...certificate,
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) mails.push({ to: address, subject, text })
        callback()
      }, callback)
    },
  })
  // Without a listener, a client that resets its connection would terminate the process.
  smtpServer.on('error', (error) => console.error(`Mail catcher error: ${error.message}`))

  const tcpServer = smtpServer.listen(listenPort, HOST)
  await once(tcpServer, 'listening')
  const { port } = tcpServer.address() as AddressInfo

  return {
    smtpUrl: `smtp://${HOST}:${port}`,
    listMail: () => [...mails],
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
}
