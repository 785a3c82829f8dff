import { randomUUID } from 'node:crypto'
import type { Language } from '@memory-companion/domain/account'
import type { Services } from '../services'

interface UserProfile {
  /** A verified address. */
  email: string
  language?: Language
  timeZone?: string
}

/** Returns the user's id. An existing user is not changed. The caller holds the address lock. */
export async function findOrCreateUser(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { email, language, timeZone }: UserProfile,
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst()
  if (user) return user.id

  const id = randomUUID()
  const version = db.selectFrom('syncEpoch').select('baseVersion')
  await db
    .insertInto('users')
    .values({ id, email, language, timeZone, version, createdAt: clock.now().toISOString() })
    .execute()
  return id
}
