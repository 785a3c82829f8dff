import type { Services } from '../services'
import { deleteExpiredAttempts } from './addressLimits'

export async function deleteExpiredAuthRows({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock.now()
  await deleteExpiredAttempts(db, now)
  await db.deleteFrom('usedIdentityTokens').where('expiresAt', '<=', now.toISOString()).execute()
  await db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute()
}
