import type { Services } from '../services'
import { deleteExpiredAttempts } from './addressLimits'

export async function deleteExpiredAuthRows({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock.now()
  await deleteExpiredAttempts(db, now)
  for (const table of ['usedIdentityTokens', 'sessions', 'deletionMarkers'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute()
  }
}
