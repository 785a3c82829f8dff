import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a `SignedInApi` only. */
    userId: string
    /** Set on the routes of a `SignedInApi` only. */
    sessionId: string
  }
}

/** A Fastify scope whose routes declare zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** A scope whose routes require an access token. */
export type SignedInApi = Api
