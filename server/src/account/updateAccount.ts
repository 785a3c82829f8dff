import type { AccountUpdate } from '@memory-companion/domain/account'
import type { UserWrite } from '../sync/userWrite'

export async function updateAccount(
  { tx, userId }: UserWrite,
  update: AccountUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return
  await tx.updateTable('users').set(update).where('id', '=', userId).execute()
}
