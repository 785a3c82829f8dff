import type { AccountUpdate } from '@memory-companion/domain/account'
import { canUseAi } from '@memory-companion/domain/aiConsent'
import { deleteUserEmbeddings } from '../embeddings/deleteUserEmbeddings'
import type { UserWrite } from '../sync/userWrite'

export async function updateAccount(write: UserWrite, update: AccountUpdate): Promise<void> {
  const { tx, userId, account } = write
  if (Object.keys(update).length === 0) return
  const isBackfillPending = update.aiConsent?.isGranted
  await tx
    .updateTable('users')
    .set({ ...update, isBackfillPending })
    .where('id', '=', userId)
    .execute()
  if (update.aiConsent && !canUseAi({ ...account, aiConsent: update.aiConsent })) {
    await deleteUserEmbeddings(write)
  }
}
