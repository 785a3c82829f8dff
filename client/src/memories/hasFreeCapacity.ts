import { hasMemoryCapacity } from '@memory-companion/domain/account'
import { selectAccount } from '../account/selectAccount'
import type { SqlReader } from '../db/localDatabase'
import { countMemories } from './memoryQueries'

/** Predicts the server's limit check. True before the first pull, when the plan is unknown. */
export async function hasFreeCapacity(reader: SqlReader): Promise<boolean> {
  const account = await selectAccount(reader)
  // An unlimited plan skips the count, whose cost grows with the library.
  if (!account || account.limits.maxMemories === null) return true
  return hasMemoryCapacity(account.limits, await countMemories(reader))
}
