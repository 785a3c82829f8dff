import { z } from 'zod'
import { languageSchema } from './account'
import { idSchema, timeZoneSchema, type ValidationCode } from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const SIGN_IN_CODE_LENGTH = 8

/** How long the code and the link of one mail are valid. */
export const SIGN_IN_LIFETIME_MS = 10 * 60_000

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
  language: languageSchema.optional().describe('Language of a new account and of its mail'),
  requestId: idSchema
    .optional()
    .describe('A random id, generated if omitted. Repeat it to keep earlier mails valid'),
})
export type EmailStartRequest = z.infer<typeof emailStartRequestSchema>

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
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>

/** Body of `POST /v1/auth/refresh` and `POST /v1/auth/sign-out`. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512) })

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.uuid(),
  email: z.string(),
  epoch: z.string().optional().describe('Changes when the server is restored from a backup'),
})
export type Session = z.infer<typeof sessionSchema>

/** Returns the digits of a typed or pasted code. Full-width digits become ASCII. */
export function normalizeSignInCode(code: string): string {
  return code.normalize('NFKC').replace(/\D/g, '')
}
