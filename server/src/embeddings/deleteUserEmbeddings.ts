import type { UserWrite } from '../sync/userWrite'

/** Also invalidates a running batch, and makes a later grant of consent start from the beginning. */
export async function deleteUserEmbeddings({ tx, userId }: UserWrite): Promise<void> {
  await tx.deleteFrom('embeddingProgress').where('userId', '=', userId).execute()
  await tx.deleteFrom('memoryEmbeddings').where('userId', '=', userId).execute()
}
