import type { Account } from '@memory-companion/domain/account'
import type { Database } from '../db/connectDatabase'

/** Returns the number of memories that the plan still allows, or `Infinity`. */
export async function getFreeCapacity(db: Database, { id, limits }: Account): Promise<number> {
  if (limits.maxMemories === null) return Infinity
  const user = await db
    .selectFrom('users')
    .select('memoryCount')
    .where('id', '=', id)
    .executeTakeFirst()
  return user ? Math.max(0, limits.maxMemories - user.memoryCount) : 0
}
