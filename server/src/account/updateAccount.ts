import type { AccountUpdate } from '@memory-companion/domain/account'
import type { UserWrite } from '../sync/userWrite'

export async function updateAccount(
  { tx, userId }: UserWrite,
  update: AccountUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return
  const isBackfillPending = update.aiConsent?.isGranted
  await tx
    .updateTable('users')
    .set({ ...update, isBackfillPending })
    .where('id', '=', userId)
    .execute()
}
