import { AppError } from '@memory-companion/domain/appError'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { defineStatement, type Expressions } from '../db/preparedStatements'

export interface SessionKey {
  userId: string
  sessionId: string
}

/** Evaluates to `userId`, or to null once the session is revoked. */
export function buildActiveUserId({
  userId,
  sessionId,
}: Expressions<SessionKey>): RawBuilder<string | null> {
  return sql`(select user_id from sessions where user_id = ${userId} and id = ${sessionId})`
}

const selectActiveUserId = defineStatement((session: Expressions<SessionKey>, db) =>
  db.selectNoFrom(buildActiveUserId(session).as('userId')),
)

/** Throws `unauthorized` if the session is revoked. */
export async function assertSessionIsActive(db: Database, session: SessionKey): Promise<void> {
  const [row] = await selectActiveUserId(db, session)
  if (!row?.userId) throw new AppError('unauthorized', 'The session of the token is revoked')
}
