import {
  emailStartRequestSchema,
  emailStartResponseSchema,
  emailVerifyRequestSchema,
  refreshRequestSchema,
  sessionSchema,
} from '@memory-companion/domain/auth'
import {
  identitySignInRequestSchema,
  identitySignInResponseSchema,
} from '@memory-companion/domain/identitySignIn'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { Api } from '../http/api'
import { createRateLimiter, type RateLimiter } from '../http/rateLimiter'
import type { Services } from '../services'
import { getClientNetwork } from './getClientNetwork'
import { refreshSession, revokeSession } from './sessions'
import { signInWithIdentity } from './signInWithIdentity'
import { startEmailSignIn } from './startEmailSignIn'
import { verifyEmailSignIn } from './verifyEmailSignIn'
import type { IdentityServices } from './verifyIdentity'

export function registerAuthRoutes(
  api: Api,
  services: IdentityServices & Pick<Services, 'pool' | 'config' | 'mailer'>,
): void {
  const limitMails = createIpLimitHook(createRateLimiter(services, 'signInMailsPerIp'))
  const limitAttempts = createIpLimitHook(createRateLimiter(services, 'signInAttemptsPerIp'))
  const limitTokenRequests = createIpLimitHook(createRateLimiter(services, 'tokenRequestsPerIp'))

  api.post(
    '/auth/email/start',
    {
      onRequest: limitMails,
      schema: {
        summary: 'Send a mail with a sign-in code and link',
        body: emailStartRequestSchema,
        response: { 200: emailStartResponseSchema },
      },
    },
    (request) => startEmailSignIn(services, request.body),
  )

  api.post(
    '/auth/email/verify',
    {
      onRequest: limitAttempts,
      schema: {
        summary: "Exchange the mail's code or link secret for a session",
        body: emailVerifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => verifyEmailSignIn(services, request.body),
  )

  api.post(
    '/auth/identity',
    {
      onRequest: limitAttempts,
      schema: {
        summary: 'Sign in with an Apple or Google identity token',
        body: identitySignInRequestSchema,
        response: { 200: identitySignInResponseSchema },
      },
    },
    (request) => signInWithIdentity(services, request.body),
  )

  api.post(
    '/auth/refresh',
    {
      onRequest: limitTokenRequests,
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(services, request.body.refreshToken),
  )

  api.post(
    '/auth/sign-out',
    {
      onRequest: limitTokenRequests,
      schema: {
        summary: "Revoke a refresh token's session",
        body: refreshRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await revokeSession(services, request.body.refreshToken)
      return reply.status(204).send()
    },
  )
}

function createIpLimitHook(rateLimiter: RateLimiter): (request: FastifyRequest) => Promise<void> {
  return (request) => rateLimiter.countRequest(getClientNetwork(request.ip))
}
