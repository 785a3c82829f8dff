import type { Plan, PlanLimits } from '@memory-companion/domain/account'
import type { Clock } from '@memory-companion/domain/clock'
import type { Logger } from 'pino'
import type { LinkAssociations } from './auth/linkAssociationRoutes'
import type { DatabaseConnection } from './db/connectDatabase'
import type { RateLimits } from './http/rateLimits'
import type { AiProvider } from './interfaces/aiProvider'
import type { EmbeddingProvider } from './interfaces/embeddingProvider'
import type { AppleIdentityProvider, GoogleIdentityProvider } from './interfaces/identityProvider'
import type { Mailer } from './interfaces/mailer'
import type { MediaStore } from './interfaces/mediaStore'
import type { PhotoTextReader } from './interfaces/photoTextReader'
import type { PushSender } from './interfaces/pushSender'
import type { Billing } from './interfaces/subscriptionStore'

export interface ServerConfig {
  /** The origin that devices, signed links and mail use, without a trailing slash. */
  publicUrl: string
  /** The HMAC key of tokens, sign-in credentials and rate limit keys. */
  tokenSecret: string
  /** The HMAC key of media links. */
  mediaSecret: string
  planLimits: Record<Plan, PlanLimits>
  rateLimits: RateLimits
  /** Origins other than `publicUrl` from which a browser may call the API. */
  allowedOrigins: string[]
  linkAssociations: LinkAssociations
}

/** Every dependency of the API and the worker. An entry point constructs them. */
export interface Services extends DatabaseConnection {
  clock: Clock
  ai: AiProvider
  /** Null if no embedding model is configured. Search and Ask then use keywords only. */
  embeddings: EmbeddingProvider | null
  mailer: Mailer
  media: MediaStore
  photoTextReader: PhotoTextReader
  /** Null if push is not configured. Devices then use local notifications only. */
  push: PushSender | null
  /** Null if Sign in with Apple is not configured. */
  appleIdentity: AppleIdentityProvider | null
  /** Null if Google sign-in is not configured. */
  googleIdentity: GoogleIdentityProvider | null
  /** Null if no store is configured. */
  billing: Billing | null
  logger: Logger
  config: ServerConfig
}
