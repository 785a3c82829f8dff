import type { ApiClient } from './api/apiClient'
import type { LocalDatabase } from './db/localDatabase'
import type { Platform } from './platform'

/** The dependencies of a library feature, bound to one account. */
export interface LibraryContext {
  userId: string
  /** Names the database and the directory of the photos. */
  libraryId: string
  platform: Platform
  db: LocalDatabase
  api: ApiClient
  /** Aborted when the library closes. */
  closeSignal: AbortSignal
  /** Sends the outbox, and throws an `AppError` if the server did not receive all of it. */
  pushPending(): Promise<void>
}

/** The dependencies of sync itself, and of the features that do not call it. */
export type CoreContext = Omit<LibraryContext, 'pushPending'>
