import { z } from 'zod'
import { languageSchema } from './account'
import { idSchema, timeZoneSchema, type ValidationCode } from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const SIGN_IN_CODE_LENGTH = 8

/** The mailed link is `{PUBLIC_URL}/sign-in/link#secret=…`. A fragment reaches no server log. */
export const SIGN_IN_LINK_PATH = '/sign-in/link'

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_LENGTH.email, 'too_long' satisfies ValidationCode)
  .check(
    z.email({ pattern: z.regexes.html5Email, error: 'invalid_email' satisfies ValidationCode }),
  )

export const emailStartRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional().describe('Language of the mail and of a new account'),
})
export const emailStartResponseSchema = z.object({ requestId: z.uuid() })

export const emailVerifyRequestSchema = z
  .object({
    requestId: idSchema,
    code: z.string().max(32).optional().describe('The digits in the mail'),
    secret: z.string().max(128).optional().describe('The secret in the mailed link'),
    timeZone: timeZoneSchema.optional().describe('Time zone of a new account'),
  })
  .refine(
    ({ code, secret }) => (code === undefined) !== (secret === undefined),
    'Exactly one of code and secret is required',
  )

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512) })

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.uuid(),
  email: z.string(),
})
export type Session = z.infer<typeof sessionSchema>
