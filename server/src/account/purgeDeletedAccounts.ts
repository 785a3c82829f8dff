import { deleteUserJobs } from '../jobs/memoryJobs'
import { describeError } from '../logging/describeError'
import { getUserDirectoryKey } from '../media/mediaKeys'
import type { Services } from '../services'

type PurgeServices = Pick<Services, 'db' | 'media' | 'logger'>

/** Deletes the rows, jobs and files of every deleted account. */
export async function purgeDeletedAccounts(services: PurgeServices): Promise<void> {
  const users = await services.db
    .selectFrom('users')
    .select('id as userId')
    .where('deletionRequestedAt', 'is not', null)
    .execute()

  for (const { userId } of users) {
    try {
      await purgeAccount(services, userId)
    } catch (error) {
      services.logger.error({ userId, error: describeError(error) }, 'Account purge failed')
    }
  }
}

async function purgeAccount({ db, media }: PurgeServices, userId: string): Promise<void> {
  // Without memories no job or upload can start, and without reminders none becomes due.
  await db.deleteFrom('reminders').where('userId', '=', userId).execute()
  await db.deleteFrom('memories').where('userId', '=', userId).execute()
  // A chunk that is stored after its import is gone deletes itself.
  await db.deleteFrom('imports').where('userId', '=', userId).execute()
  await deleteUserJobs(db, userId)
  await media.deleteDirectory(getUserDirectoryKey(userId))
  // This cascades to all other tables. It is last, so that an interrupted purge is repeated.
  await db.deleteFrom('users').where('id', '=', userId).execute()
}
