import { emailSchema } from '@memory-companion/domain/auth'
import { createSession, revokeSession } from '@memory-companion/server/auth/sessions'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import { createApiSession } from '../api/apiSession'
import { skipAhead } from '../clock/skipAhead'
import { loadSampleLibrary } from '../samples/loadSampleLibrary'
import type { Backend } from '../startBackend'
import { renderPage } from './renderPage'

const MAX_LISTED_USER_COUNT = 20
const MAX_SKIP_SECONDS = 366 * 86_400

const NOTICES = {
  loaded: 'Samples loaded. Try asking “Where are the passports?”',
  unchanged: 'That account already has every sample.',
  limitReached: 'That account’s plan is full, so some samples were left out.',
  unknownAccount: 'No account has that address. Sign in to the app with it first.',
}
type NoticeKey = keyof typeof NOTICES

const pageQuerySchema = z.object({ notice: z.enum(Object.keys(NOTICES) as NoticeKey[]).optional() })
const aiFormSchema = z.object({ isFailing: z.stringbool() })
const externalAiFormSchema = z.object({ isExternal: z.stringbool() })
const clockFormSchema = z.object({ seconds: z.coerce.number().positive().max(MAX_SKIP_SECONDS) })
const samplesFormSchema = z.object({ email: emailSchema })

export function registerConsoleRoutes(server: FastifyInstance, backend: Backend): void {
  const { services, mail, clock, ai } = backend
  let isAiFailing = false

  server.get('/', async (request, reply) => {
    const { notice } = pageQuerySchema.parse(request.query)
    const users = await services.db
      .selectFrom('users')
      .select('email')
      .orderBy('createdAt', 'desc')
      .limit(MAX_LISTED_USER_COUNT)
      .execute()
    const html = renderPage({
      publicUrl: services.config.publicUrl,
      notice: notice && NOTICES[notice],
      mails: mail.listMail(),
      pushes: backend.push.listMessages(),
      users,
      isAiFailing,
      isAiExternal: ai.externalName !== null,
      now: clock.now(),
    })
    return reply.type('text/html; charset=utf-8').send(html)
  })

  server.get('/mail.json', () => mail.listMail())

  server.post('/ai', (request, reply) => {
    isAiFailing = aiFormSchema.parse(request.body).isFailing
    ai.setFailing(isAiFailing)
    return reply.redirect('/', 303)
  })

  server.post('/ai/external', (request, reply) => {
    ai.externalName = externalAiFormSchema.parse(request.body).isExternal ? 'Example AI' : null
    return reply.redirect('/', 303)
  })

  server.post('/clock', async (request, reply) => {
    await skipAhead(backend, clockFormSchema.parse(request.body).seconds * 1000)
    return reply.redirect('/', 303)
  })

  server.post('/samples', async (request, reply) => {
    const notice = await loadSamples(backend, samplesFormSchema.parse(request.body).email)
    return reply.redirect(`/?notice=${notice}`, 303)
  })
}

async function loadSamples({ url, services, clock }: Backend, email: string): Promise<NoticeKey> {
  const user = await services.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst()
  if (!user) return 'unknownAccount'

  const session = await createSession(services, { userId: user.id, email })
  try {
    const result = await loadSampleLibrary(createApiSession(url, session), clock.now())
    if (result.isLimitReached) return 'limitReached'
    return result.addedCount > 0 ? 'loaded' : 'unchanged'
  } finally {
    await revokeSession(services, session.refreshToken)
  }
}
