import { getUserDirectoryKey } from '../media/mediaKeys'
import type { Services } from '../services'

/** Deletes files that no row refers to, or the user's whole directory after an account purge. */
export async function deleteOrphanedDirectory(
  { db, media }: Pick<Services, 'db' | 'media'>,
  userId: string,
  directoryKey: string,
): Promise<void> {
  const user = await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst()
  await media.deleteDirectory(user ? directoryKey : getUserDirectoryKey(userId))
}
