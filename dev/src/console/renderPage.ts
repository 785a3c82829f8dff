import { fileURLToPath } from 'node:url'
import type { PushMessage } from '@memory-companion/server/interfaces/pushSender'
import { Eta } from 'eta'
import type { CaughtMail } from '../mail/mailCatcher'
import { SAMPLE_MEMORIES } from '../samples/sampleMemories'

const MAX_MAIL_COUNT = 20
const MAX_PUSH_COUNT = 10

// Eta escapes every `<%= %>` interpolation.
const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true })

interface PageState {
  publicUrl: string
  notice: string | undefined
  /** Oldest first. */
  mails: CaughtMail[]
  /** Oldest first. */
  pushes: PushMessage[]
  users: { email: string }[]
  isAiFailing: boolean
  isAiExternal: boolean
  now: Date
}

export function renderPage({ mails, pushes, now, ...state }: PageState): string {
  return eta.render('page', {
    ...state,
    sampleCount: SAMPLE_MEMORIES.length,
    serverTime: now.toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'medium' }),
    pushes: pushes.slice(-MAX_PUSH_COUNT).reverse(),
    mails: mails
      .slice(-MAX_MAIL_COUNT)
      .reverse()
      .map((mail) => ({ ...mail, lines: parseLines(mail.text) })),
  })
}

function parseLines(mailText: string): { type: 'link' | 'code' | 'text'; text: string }[] {
  const lines = mailText.split('\n').filter((line) => line.trim())
  return lines.map((text) => {
    if (/^https?:\/\/\S+$/.test(text)) return { type: 'link', text }
    return { type: /^\d+$/.test(text) ? 'code' : 'text', text }
  })
}
