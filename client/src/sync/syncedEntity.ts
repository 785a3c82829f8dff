import type { ErrorCode } from '@memory-companion/domain/appError'
import type { Mutation, MutationType } from '@memory-companion/domain/mutation'
import type { PullResponse } from '@memory-companion/domain/sync'
import type { ChangeTopic } from '../changeTopic'
import type { Transaction } from '../db/localDatabase'

export interface SyncedRow {
  id: string
}

/** The mutations whose type starts with `${Name}.`. */
export type EntityMutation<Name extends string> = Mutation<
  Extract<MutationType, `${Name}.${string}`>
>

export interface Rejection<Row, RowMutation> {
  mutation: RowMutation
  code: ErrorCode
  /** The server's copy of the row, with the earlier outbox entries applied. */
  previousRow: Row | null
  /** The outbox's later mutations of the same row. */
  laterMutations: RowMutation[]
  now: string
}

/** A mutation that the server rejected, and whose effect the device has therefore removed. */
export interface RevertedChange {
  type: MutationType
  code: ErrorCode
}

/** A kind of row that pull delivers, and that the device changes through the outbox. */
export interface SyncedEntity<
  Row extends SyncedRow = SyncedRow,
  RowMutation extends Mutation = Mutation,
> {
  /** A table with the columns `id` and `data`. */
  tableName: string
  /** Reported whenever a visible row changes. */
  topics: ChangeTopic[]
  getPulledRows(page: PullResponse): Row[]
  /** Updates derived data, in the transaction that stored the changed `rows`. */
  onRowsStored?(tx: Transaction, rows: Row[]): Promise<void>
  /** Deletes derived data, before the deletion of `rows` whose create was rejected. */
  onRowsRemoved?(tx: Transaction, rows: Row[]): Promise<void>
  /** Pure. `row` is null if it does not exist. Throws an `AppError` to reject `mutation`. */
  applyMutation(row: Row | null, mutation: RowMutation, now: string): Row | null
  /**
   * Preserves the user's input, in the transaction that removes the rejected mutation. Resolves to
   * true if the rejection is handled. Otherwise it is reported as a `RevertedChange`.
   */
  onMutationRejected?(tx: Transaction, rejection: Rejection<Row, RowMutation>): Promise<boolean>
}
