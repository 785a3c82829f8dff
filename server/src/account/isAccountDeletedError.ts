import { AppError } from '@memory-companion/domain/appError'

/** Background work can overlap an account's deletion, which is not a failure. */
export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof AppError && error.code === 'account_deleted'
}
