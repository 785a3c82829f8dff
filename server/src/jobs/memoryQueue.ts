import type { RawBuilder } from 'kysely'

/** A processing step whose state is stored on the rows of `memories`. */
export interface MemoryQueue {
  /** The task that processes one ordinary memory. */
  taskName: string
  /** The task that processes the next `bulkBatchSize` bulk memories of one user. */
  bulkTaskName: string
  bulkBatchSize: number
  /** The predicate of a partial index on `(is_bulk, user_id, dueAt)`. */
  isPending: RawBuilder<boolean>
  /** The time before which no attempt starts. */
  dueAt: RawBuilder<string>
}
