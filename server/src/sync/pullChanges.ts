import type { Account } from '@memory-companion/domain/account'
import { AppError } from '@memory-companion/domain/appError'
import type { PullResponse } from '@memory-companion/domain/sync'
import { ACCOUNT_COLUMNS, buildAccount } from '../account/buildAccount'
import { defineStatement, type Expressions } from '../db/preparedStatements'
import type { Services } from '../services'
import { assertCursorMatches, encodeCursor, type Cursor } from './cursor'
import { groupRowsByTable, readChangedRows, type ChangedRow } from './readChangedRows'

const PAGE_SIZE = 500

export type PullServices = Pick<Services, 'db' | 'clock' | 'config' | 'ai'>

interface SyncState {
  epoch: string
  userId: string
  version: number
  account: Account
  memoryCount: number
}

const selectSyncState = defineStatement(({ userId }: Expressions<{ userId: string }>, db) =>
  db
    .selectFrom(['users', 'syncEpoch'])
    .select([...ACCOUNT_COLUMNS, 'version', 'memoryCount', 'epoch'])
    .where('users.id', '=', userId)
    .where('deletionRequestedAt', 'is', null),
)

/** Returns one page of the rows that changed after `cursor`, read in one snapshot. */
export async function pullChanges(
  services: PullServices,
  userId: string,
  cursor: Cursor | null,
): Promise<PullResponse> {
  // Most pulls find no change, and that takes one query.
  if (cursor && !cursor.lastRow) {
    const state = await readSyncState(services, userId, cursor)
    if (state.version === cursor.version) return buildPage(state, [])
  }
  return services.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const state = await readSyncState({ ...services, db: tx }, userId, cursor)
      // The extra row shows whether another page follows.
      return buildPage(state, await readChangedRows(tx, userId, cursor, PAGE_SIZE + 1))
    })
}

/** Throws as `readSyncState` does. */
export async function assertCursorIsValid(
  services: PullServices,
  userId: string,
  cursor: Cursor,
): Promise<void> {
  await readSyncState(services, userId, cursor)
}

/** Throws `invalid_cursor` if `cursor` is not a position in the user's current history. */
async function readSyncState(
  { db, clock, config, ai }: PullServices,
  userId: string,
  cursor: Cursor | null,
): Promise<SyncState> {
  const [row] = await selectSyncState(db, { userId })
  if (!row) throw new AppError('account_deleted', `User ${userId} is deleted`)

  const { epoch, version, memoryCount } = row
  if (cursor) assertCursorMatches({ epoch, userId, version }, cursor)
  const account = buildAccount({ config, ai }, row, clock.now().toISOString())
  return { epoch, userId, version, account, memoryCount }
}

function buildPage(
  { epoch, version, account, memoryCount }: SyncState,
  rows: ChangedRow[],
): PullResponse {
  const pageRows = rows.slice(0, PAGE_SIZE)
  const more = rows.length > PAGE_SIZE
  const cursor: Cursor = { epoch, userId: account.id, version, lastRow: null }
  const lastRow = pageRows.at(-1)
  if (more && lastRow) {
    cursor.version = lastRow.version
    cursor.lastRow = { tableIndex: lastRow.tableIndex, id: lastRow.fields.id }
  }
  return {
    ...groupRowsByTable(pageRows),
    account,
    cursor: encodeCursor(cursor),
    more,
    memoryCount,
    version,
  }
}
