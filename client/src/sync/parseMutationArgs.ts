import { AppError } from '@memory-companion/domain/appError'
import {
  MUTATION_ARGS_SCHEMAS,
  type MutationArgs,
  type MutationType,
} from '@memory-companion/domain/mutation'

/** The validation codes that are also error codes. */
const SPECIFIC_ERROR_CODES = ['photo_or_text_required', 'too_many_tags'] as const

/** Validates and normalizes `args` as the server will. Throws an `AppError` if they are invalid. */
export function parseMutationArgs<Type extends MutationType>(
  type: Type,
  args: MutationArgs<Type>,
): MutationArgs<Type> {
  const result = MUTATION_ARGS_SCHEMAS[type].safeParse(args)
  if (result.success) return result.data as MutationArgs<Type>

  const { issues } = result.error
  const errorCode = SPECIFIC_ERROR_CODES.find((code) =>
    issues.some(({ message }) => message === code),
  )
  const paths = issues.map(({ path }) => path.join('.')).join(', ')
  throw new AppError(errorCode ?? 'invalid_input', `Invalid args of ${type}: ${paths}`)
}
