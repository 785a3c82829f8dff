import type { Account } from '@memory-companion/domain/account'
import type { SqlReader } from '../db/localDatabase'

/** Returns null before the first pull. */
export async function selectAccount(reader: SqlReader): Promise<Account | null> {
  const [row] = await reader.queryRows<{ data: string }>('SELECT data FROM account')
  return row ? (JSON.parse(row.data) as Account) : null
}
