import { X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import type {
  Billing,
  SubscriptionStore,
} from '@memory-companion/server/interfaces/subscriptionStore'
import { z } from 'zod'
import {
  commaSeparatedListSchema,
  createOptionalGroupSchema,
  fileContentSchema,
  secureUrlSchema,
} from '../settings/settingSchemas'
import { appleIdSchema, GOOGLE_KEYS_URL, privateKeySchema } from './signIn'

const APP_STORE_API_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
}

const productIdsSchema = commaSeparatedListSchema.pipe(z.array(z.string()).min(1))

/** The stores require both links wherever a subscription is offered. */
const LEGAL_URL_SCHEMAS = { TERMS_URL: secureUrlSchema, PRIVACY_POLICY_URL: secureUrlSchema }

const certificateFileSchema = z.string().transform((path, context) => {
  try {
    return new X509Certificate(readFileSync(path)).raw
  } catch {
    context.addIssue('Expected the paths of readable DER or PEM certificates')
    return z.NEVER
  }
})

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() })
const serviceAccountFileSchema = fileContentSchema.transform((json, context) => {
  try {
    const account = serviceAccountSchema.parse(JSON.parse(json))
    return { email: account.client_email, privateKey: account.private_key }
  } catch {
    context.addIssue("Expected a service account's JSON key, with client_email and private_key")
    return z.NEVER
  }
})

const appStoreVariablesSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string("Expected the app's bundle identifier"),
  APP_STORE_APPLE_ID: z.coerce.number("Expected the app's numeric Apple ID").int().positive(),
  APP_STORE_ISSUER_ID: z.guid('Expected the issuer id of the In-App Purchase key'),
  APP_STORE_KEY_ID: appleIdSchema,
  APP_STORE_KEY_FILE: privateKeySchema,
  APP_STORE_ROOT_CERT_FILES: commaSeparatedListSchema.pipe(z.array(certificateFileSchema).min(1)),
  APP_STORE_PRODUCT_IDS: productIdsSchema,
})

const googlePlayVariablesSchema = z.object({
  GOOGLE_PLAY_PACKAGE: z.string("Expected the app's package name"),
  GOOGLE_PLAY_KEY_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email("Expected the push subscription's service account address"),
  GOOGLE_PLAY_PRODUCT_IDS: productIdsSchema,
})

export const appStoreSettingsSchema = createOptionalGroupSchema(
  appStoreVariablesSchema.extend(LEGAL_URL_SCHEMAS),
  Object.keys(appStoreVariablesSchema.shape),
)

export const googlePlaySettingsSchema = createOptionalGroupSchema(
  googlePlayVariablesSchema.extend(LEGAL_URL_SCHEMAS),
  Object.keys(googlePlayVariablesSchema.shape),
)

interface BillingSettings {
  appStore: z.infer<typeof appStoreSettingsSchema>
  googlePlay: z.infer<typeof googlePlaySettingsSchema>
}

export async function createBilling(
  { appStore, googlePlay }: BillingSettings,
  publicUrl: string,
): Promise<Billing | null> {
  const legalUrls = appStore ?? googlePlay
  if (!legalUrls) return null
  const stores: Billing['stores'] = {}
  if (appStore) stores.appStore = await loadAppStore(appStore)
  if (googlePlay) stores.googlePlay = await loadGooglePlay(googlePlay, publicUrl)
  return { stores, termsUrl: legalUrls.TERMS_URL, privacyPolicyUrl: legalUrls.PRIVACY_POLICY_URL }
}

async function loadAppStore(
  settings: z.infer<typeof appStoreVariablesSchema>,
): Promise<SubscriptionStore> {
  const { createAppStore } = await import('@memory-companion/adapters/billing/appStore')
  return createAppStore({
    apiUrls: APP_STORE_API_URLS,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APPLE_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
    rootCertificates: settings.APP_STORE_ROOT_CERT_FILES,
    productIds: settings.APP_STORE_PRODUCT_IDS,
    checksRevocation: true,
  })
}

async function loadGooglePlay(
  settings: z.infer<typeof googlePlayVariablesSchema>,
  publicUrl: string,
): Promise<SubscriptionStore> {
  const { createGooglePlay } = await import('@memory-companion/adapters/billing/googlePlay')
  return createGooglePlay({
    fetch,
    keysUrl: GOOGLE_KEYS_URL,
    packageName: settings.GOOGLE_PLAY_PACKAGE,
    serviceAccount: settings.GOOGLE_PLAY_KEY_FILE,
    pushAccountEmail: settings.GOOGLE_PLAY_PUSH_ACCOUNT,
    // Pub/Sub's default audience is the URL of the push endpoint.
    pushAudience: `${publicUrl}/v1/billing/notifications/googlePlay`,
    productIds: settings.GOOGLE_PLAY_PRODUCT_IDS,
  })
}
