import { createSmtpMailer } from '@memory-companion/adapters/mail/smtpMailer'
import { createDiskMediaStore } from '@memory-companion/adapters/media/diskMediaStore'
import { tesseractReader } from '@memory-companion/adapters/photoText/tesseractReader'
import { DEFAULT_PLAN_LIMITS } from '@memory-companion/domain/account'
import { createServer } from '@memory-companion/server/createServer'
import { connectDatabase } from '@memory-companion/server/db/connectDatabase'
import type { Api } from '@memory-companion/server/http/api'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import type { ServerConfig, Services } from '@memory-companion/server/services'
import { createFakeAiProvider, type FakeAiProvider } from './ai/fakeAiProvider'
import { createFakeStore, type FakeStore } from './billing/fakeStore'
import { createFakeBilling, registerFakeStoreRoutes } from './billing/fakeStoreRoutes'
import type { AdjustableClock } from './clock/offsetClock'
import { startMailCatcher, type MailCatcher } from './mail/mailCatcher'
import { registerFakePushRoute } from './push/fakePushRoute'
import { createFakePushSender, type FakePushSender } from './push/fakePushSender'
import type { CleanupStack } from './startup/cleanupStack'
import { LOOPBACK_HOST, LOOPBACK_HOSTNAMES } from './startup/ports'
import { startGateway, type Gateway } from './web/gateway'

const MAIL_SENDER = 'Memory Companion <hello@memory-companion.test>'

export interface BackendOptions {
  /** A migrated database. */
  databaseUrl: string
  mediaDirectory: string
  address: { host: string; port: number }
  clock: AdjustableClock
  logger: Services['logger']
  config: Pick<ServerConfig, 'tokenSecret' | 'mediaSecret'> & Partial<ServerConfig>
  /** Replacements for the default services. */
  overrides?: Partial<Omit<Services, 'db' | 'pool' | 'clock' | 'logger' | 'config'>>
  /** Called before the API accepts requests. */
  configureApi?: (api: Api) => void
}

export interface Backend extends Pick<Gateway, 'mountWebApp'> {
  /** The loopback address of the API. */
  url: string
  services: Services
  clock: AdjustableClock
  ai: FakeAiProvider
  mail: MailCatcher
  push: FakePushSender
  store: FakeStore
}

/** Starts the real API with the fakes, for both development and tests. It starts no worker. */
export async function startBackend(
  options: BackendOptions,
  { addCleanup }: CleanupStack,
): Promise<Backend> {
  const { clock, logger } = options
  const connection = connectDatabase(options.databaseUrl)
  addCleanup(() => connection.pool.end())
  const mail = await startMailCatcher()
  addCleanup(mail.close)
  const gateway = await startGateway(options.address)
  addCleanup(gateway.close)

  const url = `http://${LOOPBACK_HOST}:${gateway.port}`
  const publicUrl = options.config.publicUrl ?? url
  const ai = createFakeAiProvider()
  const push = createFakePushSender()
  const store = createFakeStore(clock)
  const { billing = createFakeBilling(store, publicUrl) } = options.overrides ?? {}
  const services: Services = {
    ...connection,
    clock,
    logger,
    ai: options.overrides?.ai ?? ai,
    embeddings: options.overrides?.embeddings ?? null,
    mailer:
      options.overrides?.mailer ??
      createSmtpMailer({ url: mail.smtpUrl, from: MAIL_SENDER, requireTls: false }),
    media: options.overrides?.media ?? createDiskMediaStore(options.mediaDirectory),
    photoTextReader: options.overrides?.photoTextReader ?? tesseractReader,
    push: options.overrides?.push === undefined ? push : options.overrides.push,
    appleIdentity: options.overrides?.appleIdentity ?? null,
    googleIdentity: options.overrides?.googleIdentity ?? null,
    billing,
    config: {
      planLimits: DEFAULT_PLAN_LIMITS,
      rateLimits: DEFAULT_RATE_LIMITS,
      linkAssociations: { iosAppId: null, android: null },
      // A page opened under any loopback name must reach the signed links at `publicUrl`.
      allowedOrigins: LOOPBACK_HOSTNAMES.map((hostname) => `http://${hostname}:${gateway.port}`),
      ...options.config,
      publicUrl,
    },
  }

  const api = await createServer(services)
  addCleanup(() => api.close())
  registerFakePushRoute(api, push)
  registerFakeStoreRoutes(api, store)
  options.configureApi?.(api)
  await api.ready()
  gateway.mountApi(api)
  return { url, services, clock, ai, mail, push, store, mountWebApp: gateway.mountWebApp }
}
