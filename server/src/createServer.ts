import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import { AppError } from '@memory-companion/domain/appError'
import Fastify from 'fastify'
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod'
import { registerAccountRoutes } from './account/accountRoutes'
import { registerAskRoutes } from './ask/askRoutes'
import { registerAuthRoutes } from './auth/authRoutes'
import { registerLinkAssociationRoutes } from './auth/linkAssociationRoutes'
import { registerExportFileRoute, registerExportRoutes } from './export/exportRoutes'
import { registerReceiptRoute, registerStoreNotificationRoute } from './billing/billingRoutes'
import type { Api, SignedInApi } from './http/api'
import { compileSerializer } from './http/compileSerializer'
import { registerFeaturesRoute } from './http/featuresRoute'
import { registerHealthRoute } from './http/healthRoute'
import { limitJsonBodies } from './http/limitJsonBodies'
import { registerOpenApi } from './http/openApi'
import { requireSignIn } from './http/requireSignIn'
import { sendError } from './http/sendError'
import { registerImportRoutes } from './import/importRoutes'
import { registerMediaFileRoutes } from './media/mediaFileRoutes'
import { registerMediaRoutes } from './media/mediaRoutes'
import { registerSearchRoutes } from './search/searchRoutes'
import type { Services } from './services'
import { registerSyncRoutes } from './sync/syncRoutes'

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024
const REQUEST_TIMEOUT_MS = 300_000
const CORS_MAX_AGE_SECONDS = 7200

export interface TransportOptions {
  /** The PEM certificate chain and private key. Without them the server speaks plain HTTP. */
  https?: { cert: string; key: string }
  /** The addresses and CIDR ranges whose `X-Forwarded-*` headers are trusted. */
  trustProxy?: string[]
}

/** Builds the API. The caller may register more plugins, and then calls `listen`. */
export async function createServer(
  services: Services,
  transport: TransportOptions = {},
): Promise<Api> {
  const { logger, config } = services
  // Fastify's own logger stays off, because it prints URLs and error messages.
  const server = Fastify({
    ...transport,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(logger, reply, error),
  }).withTypeProvider<ZodTypeProvider>()

  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(compileSerializer)
  server.removeContentTypeParser('text/plain')
  limitJsonBodies(server)
  server.setErrorHandler((error, _request, reply) => sendError(logger, reply, error))
  server.setNotFoundHandler((_request, reply) =>
    sendError(logger, reply, new AppError('not_found', 'No route matches the method and path')),
  )
  server.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const durationMs = Math.round(elapsedTime)
    logger.debug({ method, route: routeOptions.url, statusCode, durationMs }, 'Request completed')
  })
  closeConnectionsOnShutdown(server)

  await server.register(cors, {
    origin: config.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: CORS_MAX_AGE_SECONDS,
  })
  await registerOpenApi(server)
  registerHealthRoute(server, services)
  registerLinkAssociationRoutes(server, config.linkAssociations)
  await server.register((api: Api) => registerApiRoutes(api, services), { prefix: '/v1' })
  return server
}

async function registerApiRoutes(api: Api, services: Services): Promise<void> {
  await api.register(helmet)
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store')
  })

  registerFeaturesRoute(api, services)
  registerAuthRoutes(api, services)
  registerStoreNotificationRoute(api, services)
  registerExportFileRoute(api, services)
  await api.register((mediaApi: Api, _options, done) => {
    registerMediaFileRoutes(mediaApi, services)
    done()
  })
  await api.register((signedInApi: SignedInApi, _options, done) => {
    requireSignIn(signedInApi, services)
    registerSyncRoutes(signedInApi, services)
    registerMediaRoutes(signedInApi, services)
    registerSearchRoutes(signedInApi, services)
    registerAskRoutes(signedInApi, services)
    registerReceiptRoute(signedInApi, services)
    registerAccountRoutes(signedInApi, services)
    registerExportRoutes(signedInApi, services)
    registerImportRoutes(signedInApi, services)
    done()
  })
}

/** Without this, a request in flight at `close()` delays it until the keep-alive timeout. */
function closeConnectionsOnShutdown(server: Api): void {
  let isClosing = false
  server.addHook('preClose', (done) => {
    isClosing = true
    done()
  })
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close')
    done()
  })
}
