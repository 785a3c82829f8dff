import { createPrivateKey, type KeyObject } from 'node:crypto'
import { createAppleIdentityProvider } from '@memory-companion/adapters/identity/appleIdentityProvider'
import { createGoogleIdentityProvider } from '@memory-companion/adapters/identity/googleIdentityProvider'
import type { Services } from '@memory-companion/server/services'
import { z } from 'zod'
import { createOptionalGroupSchema, fileContentSchema } from '../settings/settingSchemas'

const APPLE_BASE_URL = 'https://appleid.apple.com'
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs'

export const appleIdSchema = z
  .string('Expected 10 upper-case letters or digits')
  .regex(/^[A-Z\d]{10}$/)

export const privateKeySchema = fileContentSchema.transform((pem, context) => {
  const key = parsePrivateKey(pem)
  if (key?.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key
  context.addIssue('Expected a .p8 file with a P-256 private key')
  return z.NEVER
})

const googleClientIdSchema = z
  .string('Expected a client id that ends with .apps.googleusercontent.com')
  .endsWith('.apps.googleusercontent.com')

export const appleSignInSettingsSchema = createOptionalGroupSchema(
  z.object({
    APPLE_SIGN_IN_CLIENT_ID: z.string("Expected the app's bundle identifier"),
    APPLE_SIGN_IN_TEAM_ID: appleIdSchema,
    APPLE_SIGN_IN_KEY_ID: appleIdSchema,
    APPLE_SIGN_IN_KEY_FILE: privateKeySchema,
  }),
)

export const googleSignInSettingsSchema = createOptionalGroupSchema(
  z.object({
    GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
    GOOGLE_IOS_CLIENT_ID: googleClientIdSchema.optional(),
  }),
)

export function createAppleIdentity(
  settings: z.infer<typeof appleSignInSettingsSchema>,
): Services['appleIdentity'] {
  if (!settings) return null
  return createAppleIdentityProvider({
    baseUrl: APPLE_BASE_URL,
    clientId: settings.APPLE_SIGN_IN_CLIENT_ID,
    teamId: settings.APPLE_SIGN_IN_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_KEY_FILE,
  })
}

export function createGoogleIdentity(
  settings: z.infer<typeof googleSignInSettingsSchema>,
): Services['googleIdentity'] {
  if (!settings) return null
  return createGoogleIdentityProvider({
    keysUrl: GOOGLE_KEYS_URL,
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
  })
}

function parsePrivateKey(pem: string): KeyObject | null {
  try {
    return createPrivateKey(pem)
  } catch {
    return null
  }
}
