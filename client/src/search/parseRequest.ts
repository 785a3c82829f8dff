import { AppError } from '@memory-companion/domain/appError'
import type { z } from 'zod'

/** Validates a search or a question as the server does, so that both sides reject the same ones. */
export function parseRequest<Request>(schema: z.ZodType<Request>, input: unknown): Request {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const paths = result.error.issues.map(({ path }) => path.join('.')).join(', ')
  throw new AppError('invalid_input', `Invalid request fields: ${paths}`)
}
