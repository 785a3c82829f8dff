import { idSchema } from '@memory-companion/domain/fieldSchemas'
import { MAX_MUTATIONS_PER_PUSH } from '@memory-companion/domain/limits'
import { MUTATION_ARGS_SCHEMAS } from '@memory-companion/domain/mutation'
import {
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@memory-companion/domain/sync'
import { z } from 'zod'
import { assertSessionIsActive } from '../auth/activeSession'
import type { SignedInApi } from '../http/api'
import { createOpenApiTransform } from '../http/openApi'
import { storeDeviceReport } from '../push/storeDeviceReport'
import type { Services } from '../services'
import { createChangeListener } from './changeListener'
import { decodeCursor } from './cursor'
import { assertCursorIsValid, pullChanges } from './pullChanges'
import { pushMutations } from './pushMutations'
import type { UserWriteServices } from './userWrite'
import { waitForChanges } from './waitForChanges'

// Fits 100 edits that carry the new and previous value of every field at 6 bytes per character.
const PUSH_BODY_LIMIT_BYTES = 8 * 1024 * 1024

type SyncServices = UserWriteServices & Pick<Services, 'pool'>

const mutationSchemas = Object.entries(MUTATION_ARGS_SCHEMAS).map(([type, args]) =>
  z.object({ id: idSchema, type: z.literal(type), args }).meta({ title: type }),
)
const documentedPushRequestSchema = pushRequestSchema.extend({
  mutations: z.array(z.union(mutationSchemas)).max(MAX_MUTATIONS_PER_PUSH),
})

export function registerSyncRoutes(api: SignedInApi, services: SyncServices): void {
  registerPushRoute(api, services)
  registerPullRoute(api, services)
}

function registerPushRoute(api: SignedInApi, services: SyncServices): void {
  api.post(
    '/sync/push',
    {
      bodyLimit: PUSH_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Apply mutations in order, each exactly once',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
      config: {
        handlerChecksSession: true,
        swaggerTransform: createOpenApiTransform({ body: documentedPushRequestSchema }),
      },
    },
    async ({ userId, sessionId, body: { cursor, device, mutations } }) => {
      const source = { userId, sessionId, cursor: cursor ? decodeCursor(cursor) : null }
      // Otherwise the first statement of `pushMutations` makes these checks.
      if (device || mutations.length === 0) {
        await assertSessionIsActive(services.db, source)
        if (source.cursor) await assertCursorIsValid(services, userId, source.cursor)
      }
      // The report is stored first, so an overdue reminder is not pushed to the device that fired it.
      if (device) await storeDeviceReport(services.db, source, device)
      return { results: await pushMutations(services, source, mutations) }
    },
  )
}

function registerPullRoute(api: SignedInApi, services: SyncServices): void {
  const listener = createChangeListener(services.pool)
  const longPolls = new Set<AbortController>()
  let isClosing = false
  api.addHook('preClose', (done) => {
    isClosing = true
    for (const longPoll of longPolls) longPoll.abort()
    done()
  })
  api.addHook('onClose', () => listener.close())

  const schema = {
    summary: 'Get the rows that changed after the cursor',
    querystring: pullRequestSchema,
    response: { 200: pullResponseSchema },
  }
  api.get('/sync/pull', { schema }, async ({ userId, query }, reply) => {
    const cursor = query.cursor ? decodeCursor(query.cursor) : null
    if (!cursor || !query.wait || isClosing) return pullChanges(services, userId, cursor)

    const longPoll = new AbortController()
    const cancelTimer = services.clock.setTimer(() => longPoll.abort(), query.wait * 1000)
    reply.raw.once('close', () => longPoll.abort())
    longPolls.add(longPoll)
    try {
      return await waitForChanges(services, listener, { userId, cursor, signal: longPoll.signal })
    } finally {
      cancelTimer()
      longPolls.delete(longPoll)
    }
  })
}
