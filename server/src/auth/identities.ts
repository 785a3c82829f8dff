import type { Database } from '../db/connectDatabase'
import type { IdentityKey } from './tables'

/** Locks the identity's row, so that an account deletion cannot miss the session that follows. */
export function findIdentityOwner(
  tx: Database,
  { provider, subject }: IdentityKey,
): Promise<{ userId: string; email: string } | undefined> {
  return tx
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .select(['identities.userId', 'users.email'])
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .forUpdate('identities')
    .executeTakeFirst()
}

/** Links the identity to `userId`. A linked identity keeps its user and gets `refreshToken`. */
export async function storeIdentity(
  tx: Database,
  userId: string,
  { provider, subject }: IdentityKey,
  refreshToken: string | null = null,
): Promise<void> {
  await tx
    .insertInto('identities')
    .values({ userId, provider, subject, refreshToken })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ refreshToken }),
    )
    .execute()
}
