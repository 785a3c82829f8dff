import type { Account, AccountUpdate } from '@memory-companion/domain/account'
import type { Collection } from '@memory-companion/domain/collection'
import type { MemoryEdit } from '@memory-companion/domain/editMemory'
import type { ExportLink } from '@memory-companion/domain/exportLink'
import type { Memory, MemoryKind } from '@memory-companion/domain/memory'
import type { MemoryPreview } from '@memory-companion/domain/memoryPreview'
import type { PhotoVariant } from '@memory-companion/domain/photo'
import type { ReceiptSubmission } from '@memory-companion/domain/subscription'
import type { LibraryAlerts } from './alerts/alertScheduler'
import type { createAsk } from './ask/createAsk'
import type { ChangeListener } from './changeTopic'
import type { Draft, DraftFields } from './drafts/draft'
import type { LibraryPhotoBatches } from './photoBatches/photoBatch'
import type { LibraryImports } from './imports/createImports'
import type { Anniversary } from './memories/selectAnniversaries'
import type { PreparedPhoto } from './photos/preparedPhoto'
import type { LibraryReminders } from './reminders/createReminders'
import type { createSearch } from './search/createSearch'
import type { RevertedChange } from './sync/syncedEntity'

/** One account's data on this device. Reads and writes are local, and throw an `AppError`. */
export interface Library {
  userId: string
  email: string
  /** Returns a function that removes the listener. */
  subscribe(listener: ChangeListener): () => void
  memories: LibraryMemories
  drafts: LibraryDrafts
  photos: LibraryPhotos
  photoBatches: LibraryPhotoBatches
  collections: LibraryCollections
  reminders: LibraryReminders
  alerts: LibraryAlerts
  account: LibraryAccount
  imports: LibraryImports
  sync: LibrarySync
  search: ReturnType<typeof createSearch>
  ask: ReturnType<typeof createAsk>
}

export interface Capture extends DraftFields {
  /** With a draft's id, `photo`, `tags` and `replacesId` default to the draft's. */
  id?: string
  photo?: PreparedPhoto
  /** Pushes, uploads and organizes the memory behind ordinary captures. */
  isBulk?: boolean
}

export interface SaveResult {
  /** `limitReached`: the capture is stored as a draft. */
  status: 'saved' | 'limitReached'
  /** Differs from `Capture.id` only for a draft recovered from a deleted memory. */
  id: string
}

export interface MemoryFilter {
  kind?: MemoryKind
  collectionId?: string
  hasPhoto?: boolean
}

export interface MemoryListOptions extends MemoryFilter {
  /** The last memory of the previous page. */
  before?: Pick<Memory, 'createdAt' | 'id'>
  /** Default: no limit. */
  limit?: number
}

export interface MemoryList {
  /** Returns the newest `count` memories. One that has not changed keeps its identity. */
  readMemories(count: number): Promise<MemoryPreview[]>
}

export type DeletedMemory = Memory & { deletedAt: string }

export interface LibraryMemories {
  /** Replaces the draft with the same id, if any. Saving an id twice creates one memory. */
  saveMemory(capture: Capture): Promise<SaveResult>
  /** Returns null for an unknown or deleted memory. */
  getMemory(id: string): Promise<Memory | null>
  /** Newest first, without deleted memories. */
  listMemories(options?: MemoryListOptions): Promise<Memory[]>
  /** Has the order of `listMemories`, but each read loads only new and changed rows. */
  createMemoryList(filter?: MemoryFilter): MemoryList
  /** The memories that can still be restored, most recently deleted first. */
  listDeletedMemories(): Promise<DeletedMemory[]>
  /** The memories of today's local date in earlier years, newest first. */
  listAnniversaries(): Promise<Anniversary[]>
  countMemories(): Promise<number>
  /**
   * `edit.previous` defaults to the current values of the changed text fields. Before throwing
   * `memory_deleted` or `not_found`, this stores any typed text in a draft with the memory's id.
   */
  editMemory(edit: MemoryEdit): Promise<void>
  deleteMemory(id: string): Promise<void>
  restoreMemory(id: string): Promise<void>
  /** Retries the photo upload if one is outstanding, and otherwise the organize job. */
  retryMemory(id: string): Promise<void>
  dismissConflict(id: string, conflict: Memory['conflicts'][number]): Promise<void>
}

export interface LibraryDrafts {
  generateDraftId(): string
  /** Most recently updated first. */
  listDrafts(): Promise<Draft[]>
  getDraft(id: string): Promise<Draft | null>
  /** Creates the draft or merges `fields` into it, unvalidated. Ignored once `id` is saved. */
  saveDraft(id: string, fields: DraftFields): Promise<void>
  /** Creates the draft if necessary, and replaces its photo. Ignored once `id` is saved. */
  attachPhoto(id: string, photo: PreparedPhoto): Promise<void>
  removePhoto(id: string): Promise<void>
  deleteDraft(id: string): Promise<void>
  /** Saves the drafts that the memory limit rejected, while there is room. Returns their number. */
  saveHeldDrafts(): Promise<number>
  /** Excludes a draft that is being edited from `saveHeldDrafts`. Returns the unlock function. */
  lockDraft(id: string): () => void
}

export interface LibraryPhotos {
  /**
   * Returns a local URI, downloading the file if necessary, or null if it is unavailable now.
   * `signal` cancels a download that has not started.
   */
  getPhotoUri(
    memoryOrDraftId: string,
    variant: PhotoVariant,
    signal?: AbortSignal,
  ): Promise<string | null>
}

export interface CollectionSummary extends Collection {
  memoryCount: number
  /** The collection's newest memory with a photo. */
  coverMemoryId: string | null
}

export interface LibraryCollections {
  /** Sorted by name. */
  listCollections(): Promise<CollectionSummary[]>
  /** Returns the new collection's id. */
  createCollection(name: string): Promise<string>
  renameCollection(id: string, name: string): Promise<void>
  /** Keeps the collection's memories. */
  deleteCollection(id: string): Promise<void>
}

export interface PreparedExport extends ExportLink {
  /** The drafts and photos that only this device has, and the archive therefore lacks. */
  omittedItemCount: number
}

export interface LibraryAccount {
  /** Returns null before the first pull. */
  getAccount(): Promise<Account | null>
  updateAccount(update: AccountUpdate): Promise<void>
  /** Needs the network. Resolves once the server has granted the paid plan. */
  submitReceipt(submission: ReceiptSubmission): Promise<void>
  /** Sends the pending changes and photos, and then requests a link to the archive. */
  prepareExport(): Promise<PreparedExport>
}

export interface SyncStatus {
  /** False while the device is offline or the server is unreachable. */
  isOnline: boolean
  /** True during a push or pull request, except a long poll. */
  isSyncing: boolean
  /** True once a pull has completed on this device. */
  hasPulled: boolean
  /** Counts memories. Null except between the pages of this device's first pull. */
  firstPullProgress: { pulledCount: number; totalCount: number } | null
}

export interface LibrarySync {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus
  /** Runs push, uploads, pull and photo maintenance once. Resolves even if they fail. */
  syncNow(): Promise<void>
  /** Reads the network state again, because a suspended app can miss a change. */
  refreshNetworkState(): Promise<void>
  /** Sends the outbox, and throws an `AppError` if the server did not receive all of it. */
  pushPending(): Promise<void>
  /** Attempts each photo upload that is due. Resolves even if they fail. */
  uploadPendingPhotos(): Promise<void>
  /** Counts drafts, unsaved batch photos, and rows with unsent changes or an unconfirmed photo. */
  countUnsyncedItems(): Promise<number>
  /** Reports each rejected change that leaves no draft. Returns a function that unsubscribes. */
  subscribeToRevertedChanges(listener: (change: RevertedChange) => void): () => void
  /** Syncs automatically until `stopBackgroundSync`. */
  startBackgroundSync(): void
  stopBackgroundSync(): void
  /** Stops the long poll and the thumbnail prefetch until the next `startBackgroundSync`. */
  pauseDownloads(): void
}
