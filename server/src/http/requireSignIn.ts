import { authenticateRequest } from '../auth/authenticateRequest'
import type { Services } from '../services'
import type { Api } from './api'
import { createRateLimiter } from './rateLimiter'

/** Makes `api` a `SignedInApi`. The token is checked before the request body is read. */
export function requireSignIn(api: Api, services: Services): void {
  const rateLimiter = createRateLimiter(services, 'requestsPerUser')
  api.decorateRequest('userId', '')
  api.decorateRequest('sessionId', '')

  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] }
  })
  api.addHook('onRequest', async (request) => {
    const { userId, sessionId } = await authenticateRequest(services, request.headers.authorization)
    request.userId = userId
    request.sessionId = sessionId
    await rateLimiter.countRequest(userId)
  })
}
