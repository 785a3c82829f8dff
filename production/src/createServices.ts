import { tesseractReader } from '@memory-companion/adapters/photoText/tesseractReader'
import { systemClock } from '@memory-companion/domain/clock'
import { connectDatabase } from '@memory-companion/server/db/connectDatabase'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import type { Services } from '@memory-companion/server/services'
import type { Logger } from 'pino'
import { createAiProvider, createEmbeddingProvider } from './services/ai'
import { createBilling } from './services/billing'
import { createMailer } from './services/mail'
import { createMediaStore } from './services/media'
import { createPushSender } from './services/push'
import { createAppleIdentity, createGoogleIdentity } from './services/signIn'
import type { Settings } from './settings/settings'

export async function createServices(settings: Settings, logger: Logger): Promise<Services> {
  const { core } = settings
  return {
    ...connectDatabase(core.DATABASE_URL),
    clock: systemClock,
    logger,
    ai: await createAiProvider(settings.ai),
    embeddings: await createEmbeddingProvider(settings.ai),
    mailer: createMailer(settings.mail),
    media: await createMediaStore(settings.media),
    photoTextReader: tesseractReader,
    push: await createPushSender(settings.push),
    appleIdentity: createAppleIdentity(settings.appleSignIn),
    googleIdentity: createGoogleIdentity(settings.googleSignIn),
    billing: await createBilling(settings, core.PUBLIC_URL),
    config: {
      publicUrl: core.PUBLIC_URL,
      tokenSecret: core.TOKEN_SECRET,
      mediaSecret: core.MEDIA_SECRET,
      planLimits: settings.planLimits,
      rateLimits: DEFAULT_RATE_LIMITS,
      allowedOrigins: [],
      linkAssociations: {
        iosAppId: settings.iosLinks.APP_LINK_IOS_APP_ID ?? null,
        android: settings.androidLinks,
      },
    },
  }
}
