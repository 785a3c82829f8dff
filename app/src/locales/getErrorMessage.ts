import { AppError } from '@memory-companion/domain/appError'
import { ZodError } from 'zod'
import { errorMessages } from './errorMessages'
import { i18n } from './i18n'

/** Returns the user-facing sentence for a thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError) return translateErrorCode(error.code)
  if (error instanceof ZodError)
    return getValidationMessage(error.issues) ?? i18n.t('error.unknown')
  return i18n.t('error.unknown')
}

/** Returns the user-facing sentence for the first of a field's schema issues, if it has any. */
export function getValidationMessage(
  issues: readonly ({ message: string; maximum?: unknown } | undefined)[],
): string | undefined {
  const [issue] = issues
  return issue && translateErrorCode(issue.message, issue.maximum)
}

export function translateErrorCode(code: string, maximum?: unknown): string {
  const key = code in errorMessages.en ? (code as keyof typeof errorMessages.en) : 'unknown'
  return i18n.t(`error.${key}`, { maximum: Number(maximum) })
}
