import { prepareExport } from './account/prepareExport'
import { selectAccount } from './account/selectAccount'
import { createAlertScheduler } from './alerts/alertScheduler'
import type { ApiClient } from './api/apiClient'
import { createAsk } from './ask/createAsk'
import { submitReceipt } from './billing/submitReceipt'
import type { ChangeTopic } from './changeTopic'
import { createCollections } from './collections/createCollections'
import { createLocalDatabase } from './db/localDatabase'
import { runMigrations } from './db/migrations'
import { createCaptureQueue } from './drafts/captureQueue'
import { createDrafts } from './drafts/createDrafts'
import { createEmitter } from './emitter'
import { createImports } from './imports/createImports'
import type { Library } from './library'
import type { CoreContext, LibraryContext } from './libraryContext'
import { createMemories } from './memories/createMemories'
import { MEMORY_CHANGE_LOG_SQL } from './memories/memoryChangeLog'
import { createPhotoBatches } from './photoBatches/createPhotoBatches'
import { deleteClosedBatches } from './photoBatches/photoBatchQueries'
import { createPhotos } from './photos/createPhotos'
import { createPhotoDownloader } from './photos/photoDownloader'
import { createPhotoFiles } from './photos/photoFiles'
import { resumeFailedUploads } from './photos/uploadQueries'
import type { Platform, SqliteConnection } from './platform'
import { adoptSessionEpoch } from './recovery/adoptSessionEpoch'
import { createReminders } from './reminders/createReminders'
import { createSearch } from './search/createSearch'
import { commitMutation } from './sync/outbox'
import { createSyncEngine } from './sync/syncEngine'

interface LibraryOptions {
  libraryId: string
  userId: string
  email: string
  epoch: string | null
  api: ApiClient
}

export interface LibraryHandle {
  library: Library
  /** Stops sync, completes the writes in progress, and closes the database. */
  close(): Promise<void>
}

export async function openLibrary(
  platform: Platform,
  options: LibraryOptions,
): Promise<LibraryHandle> {
  const connection = await platform.databases.openDatabase(getDatabaseName(options.libraryId))
  try {
    await runMigrations(connection)
    await connection.executeScript(MEMORY_CHANGE_LOG_SQL)
    return await createLibrary(platform, connection, options)
  } catch (error) {
    await connection.close()
    throw error
  }
}

/** The library must be closed. The database goes first, so that no row outlives its file. */
export async function deleteLibrary(platform: Platform, libraryId: string): Promise<void> {
  await platform.databases.deleteDatabase(getDatabaseName(libraryId))
  await platform.files.deletePath(libraryId)
  await platform.files.deleteTemporaryFiles()
  await platform.notifier.clearAlerts()
}

function getDatabaseName(libraryId: string): string {
  return `${libraryId}.db`
}

async function createLibrary(
  platform: Platform,
  connection: SqliteConnection,
  { libraryId, userId, email, epoch, api }: LibraryOptions,
): Promise<LibraryHandle> {
  const changes = createEmitter<ChangeTopic[]>((error) => platform.reportError(error))
  const db = createLocalDatabase(connection, changes.emit)
  await db.runTransaction((tx) => adoptSessionEpoch(tx, { userId, epoch }))
  await db.runTransaction(resumeFailedUploads)
  await db.runTransaction(deleteClosedBatches)

  const closeController = new AbortController()
  const coreContext: CoreContext = {
    userId,
    libraryId,
    platform,
    db,
    api,
    closeSignal: closeController.signal,
  }
  const photoFiles = createPhotoFiles(coreContext)
  const captureQueue = createCaptureQueue(coreContext, photoFiles)
  const downloader = createPhotoDownloader(coreContext, photoFiles)
  const alertScheduler = createAlertScheduler(coreContext)
  const { sync, retryUpload } = await createSyncEngine(coreContext, {
    changes,
    photoFiles,
    downloader,
    alertScheduler,
  })
  const context: LibraryContext = { ...coreContext, pushPending: sync.pushPending }

  return {
    library: {
      userId,
      email,
      subscribe: changes.subscribe,
      memories: createMemories(context, captureQueue, retryUpload),
      drafts: createDrafts(context, captureQueue),
      photos: createPhotos(context, downloader),
      photoBatches: createPhotoBatches(context, captureQueue, photoFiles),
      collections: createCollections(context),
      reminders: createReminders(context),
      alerts: alertScheduler,
      account: {
        getAccount: () => db.runRead(selectAccount),
        updateAccount: (update) => commitMutation(context, 'account.update', update),
        submitReceipt: (submission) => submitReceipt(context, submission),
        prepareExport: () => prepareExport(api, sync),
      },
      imports: createImports(context),
      sync,
      search: createSearch(context),
      ask: createAsk(context),
    },
    async close() {
      closeController.abort()
      await captureQueue.waitUntilIdle()
      await alertScheduler.waitUntilIdle()
      await db.close()
      await photoFiles.waitForWrites()
    },
  }
}
