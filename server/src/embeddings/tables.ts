import type { Generated } from 'kysely'

export interface EmbeddingTables {
  /** A trigger deletes the row when its memory is edited, deleted or kept from AI. */
  memoryEmbeddings: {
    userId: string
    memoryId: string
    model: string
    signBits: string
    /** A unit vector of little-endian 32-bit floats. */
    vector: Buffer
  }
  /** Each account's position in its memories, ordered by `(version, id)`. */
  embeddingProgress: {
    userId: string
    model: string
    cursorVersion: Generated<number>
    cursorMemoryId: Generated<string>
    /** The user's version when the cursor last reached the end. */
    completedVersion: Generated<number>
    batchSize: number
    /** The number of consecutive failures of a batch with a single text. */
    attemptCount: Generated<number>
    /** Identifies the running batch. The result of any other batch is discarded. */
    leaseId: string | null
    /** No batch starts before this time: the expiry of the lease, or the end of the retry delay. */
    dueAt: string
  }
}
