import { z } from 'zod'

const MIN_SECRET_LENGTH = 32
const PUBLIC_URL_ERROR = 'Expected an HTTPS origin without a path, such as https://example.com'

const secretSchema = z
  .string(`Expected at least ${MIN_SECRET_LENGTH} random characters`)
  .min(MIN_SECRET_LENGTH)

export const coreSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected postgres://USER:PASSWORD@HOST/DATABASE',
  }),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: PUBLIC_URL_ERROR, abort: true })
    .refine((url) => new URL(url).pathname === '/', PUBLIC_URL_ERROR)
    .transform((url) => new URL(url).origin),
  TOKEN_SECRET: secretSchema,
  MEDIA_SECRET: secretSchema,
})
