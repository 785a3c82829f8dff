import { AppError } from '@memory-companion/domain/appError'
import type { SubscriptionStore } from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'
import { createGoogleIdentityProvider } from '../identity/googleIdentityProvider'

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) })
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional()
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
})

export interface PlayNotificationOptions {
  packageName: string
  keysUrl: string
  /** The audience that the Pub/Sub push subscription puts in its tokens. */
  pushAudience: string
  /** The service account that the push subscription authenticates as. */
  pushAccountEmail: string
}

/** A Pub/Sub push carries a Google ID token. Anyone can obtain one, so its e-mail must match. */
export function createPlayNotificationVerifier({
  packageName,
  keysUrl,
  pushAudience,
  pushAccountEmail,
}: PlayNotificationOptions): SubscriptionStore['verifyNotification'] {
  const google = createGoogleIdentityProvider({ keysUrl, webClientId: pushAudience })

  return async ({ body, authorizationHeader = '' }, now) => {
    try {
      const token = authorizationHeader.replace(/^Bearer /, '')
      const { email } = await google.verifyIdentityToken(token, now)
      if (email !== pushAccountEmail) throw new Error('email differs from pushAccountEmail')

      const notification = parsePushBody(body)
      if (notification.packageName !== packageName) throw new Error('packageName differs')
      const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification
      return event?.purchaseToken ?? null
    } catch (cause) {
      if (cause instanceof AppError && cause.code === 'identity_provider_unavailable') {
        throw new AppError('store_unavailable', "Google's signing keys are unavailable", { cause })
      }
      throw new AppError('invalid_notification', 'The push failed verification', { cause })
    }
  }
}

function parsePushBody(body: unknown): z.infer<typeof developerNotificationSchema> {
  const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString()
  return developerNotificationSchema.parse(JSON.parse(json))
}
