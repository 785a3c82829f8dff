import { AppError } from '@memory-companion/domain/appError'

/** Logs keep an error's `code` and omit its message, so the code carries the HTTP status. */
class StoreResponseError extends Error {
  readonly code: string

  constructor(httpStatus: number, cause: unknown) {
    super(`The store responded with status ${httpStatus}`, { cause })
    this.code = `http_${httpStatus}`
  }
}

/** Wraps the failure of a store request. `httpStatus` is undefined if no response arrived. */
export function createStoreError(error: unknown, httpStatus: number | undefined): AppError {
  const cause = httpStatus === undefined ? error : new StoreResponseError(httpStatus, error)
  return new AppError('store_unavailable', "The request to the store's API failed", { cause })
}
