import { AppError } from '@memory-companion/domain/appError'
import { sql, type Transaction } from 'kysely'
import { assertSessionIsActive, buildActiveUserId, type SessionKey } from '../auth/activeSession'
import { defineStatement, type Expressions } from '../db/preparedStatements'
import type { Tables } from '../db/tables'
import { buildNotifyCall } from './changeListener'
import { assertCursorMatches, type Cursor } from './cursor'
import {
  buildLockQuery,
  createUserWrite,
  type LockedUser,
  type UserWrite,
  type UserWriteServices,
} from './userWrite'

export type Outcome = Omit<Tables['mutationOutcomes'], 'userId'>

export interface PushSource extends SessionKey {
  cursor: Cursor | null
}

// The statement's snapshot predates its wait for the lock, so a `select` would miss the outcomes of
// a concurrent push. `do update` changes nothing, and returns the existing row whatever the snapshot.
const lockUserAndRecordOutcomes = defineStatement(
  ({ userId, sessionId, idsJson }: Expressions<SessionKey & { idsJson: string }>) =>
    sql<LockedUser & { epoch: string; outcomes: Outcome[] | null }>`
      with locked_user as (${buildLockQuery(buildActiveUserId({ userId, sessionId }))}),
      outcomes as (
        insert into mutation_outcomes (user_id, id, version)
        select id, json_array_elements_text(${idsJson})::uuid, version from locked_user
        on conflict (user_id, id) do update set error = mutation_outcomes.error
        returning id, version, error
      )
      select locked_user.*, (select epoch from sync_epoch),
        (select json_agg(outcomes) as outcomes from outcomes), ${buildNotifyCall(userId)}
      from locked_user`,
)

/**
 * In one statement: locks the user as `withUserWrite` does, records a success for each of
 * `mutationIds` that has no outcome, and queues the change notification. Returns all outcomes.
 * Throws `unauthorized`, `account_deleted` or `invalid_cursor`, after which `tx` must be rolled back.
 */
export async function beginPush(
  services: UserWriteServices,
  tx: Transaction<Tables>,
  { userId, sessionId, cursor }: PushSource,
  mutationIds: string[],
): Promise<{ write: UserWrite; outcomes: Outcome[] }> {
  const idsJson = JSON.stringify([...new Set(mutationIds)])
  const [row] = await lockUserAndRecordOutcomes(tx, { userId, sessionId, idsJson })
  if (!row) {
    await assertSessionIsActive(tx, { userId, sessionId })
    throw new AppError('account_deleted', `User ${userId} is deleted`)
  }
  if (cursor) assertCursorMatches({ epoch: row.epoch, userId, version: row.version - 1 }, cursor)
  return { write: createUserWrite(services, tx, row), outcomes: row.outcomes ?? [] }
}
