import { readFileSync } from 'node:fs'
import { z } from 'zod'

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]']

/** True if traffic to `url` is encrypted or does not leave the host. */
export function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname)
}

export const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'Expected a URL that starts with https://',
  abort: true,
})

export const secureUrlSchema = httpUrlSchema.refine(
  isSecureUrl,
  'Expected https://, except for a loopback host',
)

/** The variable is a path, and the result is the text of that file. */
export const fileContentSchema = z.string('Expected a file path').transform((path, context) => {
  try {
    return readFileSync(path, 'utf8')
  } catch (error) {
    context.addIssue(`Cannot read the file: ${(error as NodeJS.ErrnoException).code}`)
    return z.NEVER
  }
})

export const commaSeparatedListSchema = z
  .string('Expected a comma-separated list')
  .transform((list) => list.split(',').flatMap((item) => item.trim() || []))

/** Parses to null if none of `names` is set. Otherwise every required variable must be. */
export function createOptionalGroupSchema<Schema extends z.ZodObject>(
  schema: Schema,
  names = Object.keys(schema.shape),
): z.ZodType<z.output<Schema> | null> {
  return z.preprocess(
    (variables: object) => (names.some((name) => name in variables) ? variables : null),
    schema.nullable(),
  )
}
