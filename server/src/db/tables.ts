import type { Language, Plan } from '@memory-companion/domain/account'
import type { AiConsent } from '@memory-companion/domain/aiConsent'
import type { Collection } from '@memory-companion/domain/collection'
import type { Memory } from '@memory-companion/domain/memory'
import type { MutationType } from '@memory-companion/domain/mutation'
import type { Subscription } from '@memory-companion/domain/subscription'
import type { Generated, JSONColumnType } from 'kysely'
import type { AccountTables } from '../account/tables'
import type { AskTables } from '../ask/tables'
import type { AuthTables } from '../auth/tables'
import type { BillingTables } from '../billing/tables'
import type { EmbeddingTables } from '../embeddings/tables'
import type { ImportTables } from '../import/tables'
import type { PushTables } from '../push/tables'
import type { ReminderTables } from '../reminders/tables'
import type { SearchTables } from '../search/tables'

export type Tables = CoreTables &
  AccountTables &
  AuthTables &
  BillingTables &
  SearchTables &
  EmbeddingTables &
  AskTables &
  ImportTables &
  ReminderTables &
  PushTables

/** The columns of every table that pull reads. */
export interface SyncColumns {
  userId: string
  /** The user's version at the last change of the row. */
  version: number
}

interface CoreTables {
  users: UsersTable
  memories: MemoriesTable
  collections: Collection & SyncColumns
  mutationOutcomes: SyncColumns & { id: string; error: string | null }
  /** The version at which each type of mutation last changed a row. */
  rowChanges: SyncColumns & { rowId: string; mutationType: MutationType }
  /** `baseVersion` is the first version of the epoch, and exceeds those of all earlier epochs. */
  syncEpoch: { epoch: string; baseVersion: number; restoredAt: string | null }
}

interface UsersTable {
  id: string
  email: string
  createdAt: string
  plan: Generated<Plan>
  planExpiresAt: string | null
  subscription: Subscription | null
  questionsToday: Generated<number>
  questionsDay: string | null
  questionsResetAt: string | null
  deletionRequestedAt: string | null
  language: Generated<Language>
  timeZone: Generated<string>
  aiConsent: AiConsent | null
  /** True from a grant of consent until the memories skipped without it are queued. */
  isBackfillPending: Generated<boolean>
  version: Generated<number>
  /** The number of memories that are not deleted. Triggers maintain it. */
  memoryCount: Generated<number>
}

interface MemoriesTable extends Omit<Memory, 'conflicts'>, SyncColumns {
  conflicts: JSONColumnType<Memory['conflicts']>
  /** The memory's jobs run behind those of ordinary captures. */
  isBulk: Generated<boolean>
  organizeAttemptCount: Generated<number>
  /** Identifies the running attempt. The result of any other attempt is discarded. */
  organizeLeaseId: string | null
  /** No attempt starts before this time: the expiry of the lease, or the end of the retry delay. */
  organizeDueAt: string | null
  /** Null unless the photo awaits reading. No attempt to read it starts before this time. */
  photoTextDueAt: string | null
  photoTextAttemptCount: Generated<number>
  isMediaPurged: Generated<boolean>
}
