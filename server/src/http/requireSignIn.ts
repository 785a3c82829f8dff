import { LRUCache } from 'lru-cache'
import { assertSessionIsActive } from '../auth/activeSession'
import { verifyAuthorizationHeader } from '../auth/authenticateRequest'
import type { Services } from '../services'
import type { Api } from './api'
import { createRateLimiter } from './rateLimiter'

const MAX_ACCEPTED_SESSION_COUNT = 5000

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler rejects a revoked session within one of its statements, to save a round trip. */
    handlerChecksSession?: boolean
  }
}

/** Makes `api` a `SignedInApi`. The token is checked before the request body is read. */
export function requireSignIn(api: Api, services: Services): void {
  const rateLimiter = createRateLimiter(services, 'requestsPerUser')
  // Only these sessions are left to a handler's check. Any failure removes one, so a revoked token
  // cannot go on sending bodies or using up the user's rate limit.
  const acceptedSessionIds = new LRUCache<string, true>({ max: MAX_ACCEPTED_SESSION_COUNT })
  api.decorateRequest('userId', '')
  api.decorateRequest('sessionId', '')

  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] }
  })
  api.addHook('onRequest', async (request) => {
    const session = await verifyAuthorizationHeader(services, request.headers.authorization)
    request.userId = session.userId
    request.sessionId = session.sessionId

    const { handlerChecksSession } = request.routeOptions.config
    if (!handlerChecksSession || !acceptedSessionIds.get(session.sessionId)) {
      await assertSessionIsActive(services.db, session)
      acceptedSessionIds.set(session.sessionId, true)
    }
    await rateLimiter.countRequest(session.userId)
  })
  api.addHook('onError', (request, _reply, _error, done) => {
    acceptedSessionIds.delete(request.sessionId)
    done()
  })
}
