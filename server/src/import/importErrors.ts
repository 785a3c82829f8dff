import type { ImportFailure, SkipReason } from '@memory-companion/domain/import'

/** Skips one file, note or picture. */
export class SkipError extends Error {
  readonly reason: SkipReason

  constructor(reason: SkipReason) {
    super(`The item is skipped with reason ${reason}`)
    this.reason = reason
  }
}

/** Fails the whole import, without a retry. */
export class ImportFailedError extends Error {
  readonly failure: ImportFailure

  constructor(failure: ImportFailure) {
    super(`The import failed with ${failure}`)
    this.failure = failure
  }
}

/** The media store failed or the job was aborted. It says nothing about the file's content. */
export class UploadReadError extends Error {}

/** Classifies an error from reading a file. Rethrows it if the file did not cause it. */
export function getSkipReason(error: unknown): SkipReason {
  if (error instanceof UploadReadError || error instanceof ImportFailedError) throw error
  return error instanceof SkipError ? error.reason : 'corrupt'
}
