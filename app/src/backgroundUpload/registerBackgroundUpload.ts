import type { Library } from '@memory-companion/client/library'
import type { Platform } from '@memory-companion/client/platform'
import { AppError } from '@memory-companion/domain/appError'
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { preparePhoto } from '../device/photo/preparePhoto'
import { openSharedClient } from '../shell/openSharedClient'

const TASK_NAME = 'background-upload'
/** The shortest interval that Android's WorkManager accepts. */
const MIN_INTERVAL_MINUTES = 15

/** Call this outside React: the system can run the task without rendering the app. */
export function registerBackgroundUpload(platform: Platform): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runUploadTask(platform)
      return BackgroundTaskResult.Success
    } catch (error) {
      if (!(error instanceof AppError)) platform.reportError(error)
      return BackgroundTaskResult.Failed
    }
  })
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    platform.reportError,
  )
}

async function runUploadTask(platform: Platform): Promise<void> {
  const client = await openSharedClient(platform)
  try {
    const { library } = client.getState()
    if (!library) return
    // The system can end the task at any time, so saved captures are sent before a batch resumes.
    await uploadPendingChanges(library)
    await library.photoBatches.storeRemainingSources()
    await library.photoBatches.savePendingPhotos(preparePhoto)
    await uploadPendingChanges(library)
  } finally {
    await client.close()
  }
}

async function uploadPendingChanges({ sync }: Library): Promise<void> {
  await sync.refreshNetworkState()
  await sync.pushPending()
  await sync.uploadPendingPhotos()
}
