import type {
  ImportFailure,
  ImportFile,
  ImportStatus,
  ImportSummary,
} from '@memory-companion/domain/import'
import type { Generated, JSONColumnType } from 'kysely'

export interface ImportTables {
  imports: {
    userId: string
    id: string
    state: ImportStatus['state']
    failure: ImportFailure | null
    files: JSONColumnType<ImportFile[]>
    summary: ImportSummary
    uploadedChunkCount: Generated<number>
    itemCount: Generated<number>
    /** The number of items that are committed. A resumed job continues after them. */
    processedItemCount: Generated<number>
    /** The number of attempts since the last commit. */
    attemptCount: Generated<number>
    /** Identifies the running attempt. No other attempt can write. */
    leaseId: string | null
    leaseExpiresAt: string | null
    /** True once the import is cancelled, replaced or expired, until it is purged. */
    isDiscarded: Generated<boolean>
    expiresAt: string
  }
}
