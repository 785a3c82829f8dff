import { z } from 'zod'
import { languageSchema } from './account'
import { sessionSchema } from './auth'
import { timeZoneSchema } from './fieldSchemas'

const commonFields = {
  identityToken: z.string().max(8192),
  language: languageSchema.optional().describe('Language of a new account'),
  timeZone: timeZoneSchema.optional().describe('Time zone of a new account'),
}

export const identitySignInRequestSchema = z.discriminatedUnion('provider', [
  z.object({
    ...commonFields,
    provider: z.literal('apple'),
    authorizationCode: z.string().min(1).max(1024),
    nonce: z.string().min(16).max(128).describe("The token's nonce is the hex SHA-256 of this"),
  }),
  z.object({ ...commonFields, provider: z.literal('google') }),
])
export type IdentitySignInRequest = z.infer<typeof identitySignInRequestSchema>
export type IdentityProviderName = IdentitySignInRequest['provider']

export const identitySignInResponseSchema = z.discriminatedUnion('status', [
  sessionSchema.extend({ status: z.literal('signedIn') }),
  z
    .object({ status: z.literal('mailSent'), requestId: z.uuid(), email: z.string() })
    .describe('`POST /v1/auth/email/verify` completes the sign-in and links the identity'),
])
export type IdentitySignInResponse = z.infer<typeof identitySignInResponseSchema>
