import { createHash } from 'node:crypto'
import { addHours } from 'date-fns/addHours'
import type { Database } from '../db/connectDatabase'

// Nothing of a deleted account may remain after 30 days.
const MARKER_LIFETIME_HOURS = 28 * 24

export async function insertDeletionMarker(
  db: Database,
  userId: string,
  now: string,
): Promise<void> {
  const expiresAt = addHours(now, MARKER_LIFETIME_HOURS).toISOString()
  await db
    .insertInto('deletionMarkers')
    .values({ userIdHash: hashUserId(userId), expiresAt })
    .execute()
}

/**
 * A device erases its data when its account is deleted, so only a marker counts as a deletion.
 * A missing user does not: a restored or different database may never have contained the user.
 */
export async function hasDeletionMarker(db: Database, userId: string): Promise<boolean> {
  const marker = await db
    .selectFrom('deletionMarkers')
    .select('userIdHash')
    .where('userIdHash', '=', hashUserId(userId))
    .executeTakeFirst()
  return marker !== undefined
}

function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex')
}
