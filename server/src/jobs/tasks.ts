import { revokeAppleTokens } from '../account/appleRevocations'
import { purgeDeletedAccounts } from '../account/purgeDeletedAccounts'
import { deleteExpiredAuthRows } from '../auth/deleteExpiredAuthRows'
import { refreshDueSubscriptions } from '../billing/refreshDueSubscriptions'
import { embedPendingMemories } from '../embeddings/embedPendingMemories'
import { purgeImports } from '../import/importLifecycle'
import { IMPORT_TASK, sweepImportJobs } from '../import/importQueue'
import { importKeySchema } from '../import/importRows'
import { runImportJob } from '../import/runImportJob'
import { purgeDeletedMemories } from '../memories/purgeDeletedMemories'
import { backfillSkippedMemories } from '../organize/backfillSkippedMemories'
import { ORGANIZE_QUEUE, sweepOrganizeJobs } from '../organize/organizeQueue'
import { runOrganizeJob } from '../organize/runOrganizeJob'
import { PHOTO_TEXT_QUEUE, sweepPhotoTextJobs } from '../photoText/photoTextQueue'
import { runPhotoTextJob } from '../photoText/runPhotoTextJob'
import { checkPushReceipts } from '../push/checkPushReceipts'
import { pushDueReminders } from '../push/pushDueReminders'
import type { Services } from '../services'
import { bulkJobSchema, runBulkJob } from './bulkJobs'
import { deleteFailedJobs } from './deleteFailedJobs'
import { memoryJobSchema, type MemoryJob } from './memoryJobs'
import type { MemoryQueue } from './memoryQueue'

type QueueTask = (
  services: Services,
  payload: unknown,
  shutdownSignal: AbortSignal,
) => Promise<void>

interface PeriodicTask {
  name: string
  intervalMs: number
  run: (services: Services) => Promise<void>
}

/** The handlers of queued jobs, by task identifier. */
export const QUEUE_TASKS: Record<string, QueueTask> = {
  ...createQueueTasks(ORGANIZE_QUEUE, runOrganizeJob),
  ...createQueueTasks(PHOTO_TEXT_QUEUE, runPhotoTextJob),
  [IMPORT_TASK]: (services, payload, shutdownSignal) =>
    runImportJob(services, importKeySchema.parse(payload), shutdownSignal),
}

/** Every worker process runs these, so each must be safe to repeat and to run concurrently. */
export const PERIODIC_TASKS: PeriodicTask[] = [
  { name: 'purgeDeletedAccounts', intervalMs: 5000, run: purgeDeletedAccounts },
  { name: 'revokeAppleTokens', intervalMs: 5000, run: revokeAppleTokens },
  { name: 'sweepPhotoTextJobs', intervalMs: 15_000, run: sweepPhotoTextJobs },
  { name: 'sweepOrganizeJobs', intervalMs: 15_000, run: sweepOrganizeJobs },
  { name: 'sweepImportJobs', intervalMs: 15_000, run: sweepImportJobs },
  { name: 'purgeImports', intervalMs: 15_000, run: purgeImports },
  { name: 'backfillSkippedMemories', intervalMs: 5000, run: backfillSkippedMemories },
  { name: 'embedPendingMemories', intervalMs: 5000, run: embedPendingMemories },
  { name: 'pushDueReminders', intervalMs: 5000, run: pushDueReminders },
  { name: 'checkPushReceipts', intervalMs: 60_000, run: checkPushReceipts },
  { name: 'refreshDueSubscriptions', intervalMs: 5000, run: refreshDueSubscriptions },
  { name: 'purgeDeletedMemories', intervalMs: 60_000, run: purgeDeletedMemories },
  { name: 'deleteFailedJobs', intervalMs: 3_600_000, run: deleteFailedJobs },
  { name: 'deleteExpiredAuthRows', intervalMs: 3_600_000, run: deleteExpiredAuthRows },
]

function createQueueTasks(
  queue: MemoryQueue,
  runJob: (services: Services, job: MemoryJob) => Promise<void>,
): Record<string, QueueTask> {
  return {
    [queue.taskName]: (services, payload) => runJob(services, memoryJobSchema.parse(payload)),
    [queue.bulkTaskName]: (services, payload) => {
      const { userId } = bulkJobSchema.parse(payload)
      return runBulkJob(services, queue, userId, (memoryId) =>
        runJob(services, { userId, memoryId }),
      )
    },
  }
}
