import type { MemoryFields } from '@memory-companion/domain/createMemory'
import type { PreparedPhoto } from '../photos/preparedPhoto'

/** An original image from a picker, a share or a drop. */
export interface SourcePhoto {
  uri: string
  /** The file name, which identifies the photo to the user if it is skipped. */
  name: string
}

export type PreparePhoto = (sourceUri: string) => Promise<PreparedPhoto>

export type SkipReason = 'duplicate' | 'unreadable' | 'tooLarge' | 'storageFull' | 'interrupted'
export type PauseReason = 'limitReached' | 'storageFull'

/** Photos that become one memory each, all with the same `fields`. */
export interface PhotoBatch {
  id: string
  status: 'draft' | 'saving' | 'finished' | PauseReason
  fields: MemoryFields
  totalCount: number
  /** The photos that `storeSources` has yet to copy. */
  unstoredCount: number
  savedCount: number
  skippedCount: number
}

export interface SkippedPhoto {
  name: string
  reason: SkipReason
}

export interface LibraryPhotoBatches {
  /**
   * Creates a batch with status `draft`, and returns its id. Call `storeSources` next. If an open
   * batch already has `photos`, as after a restart during a share, returns that batch's id.
   */
  createBatch(photos: SourcePhoto[], fields: MemoryFields): Promise<string>
  /** Moves the batch's source files to durable storage, where they survive a restart. */
  storeSources(id: string): Promise<void>
  /** Continues each `storeSources` that a restart interrupted, and skips the missing files. */
  storeRemainingSources(): Promise<void>
  /** Oldest first, without closed batches. */
  listBatches(): Promise<PhotoBatch[]>
  listSkippedPhotos(id: string): Promise<SkippedPhoto[]>
  /** Returns the URIs of the first stored photos that are not saved yet. */
  listPreviewUris(id: string, limit: number): Promise<string[]>
  /** Stores `fields` unvalidated. Ignored once the batch has started. */
  saveBatchDraft(id: string, fields: MemoryFields): Promise<void>
  /** Starts a draft or resumes a paused batch. `savePendingPhotos` does the work. */
  startBatch(id: string, fields: MemoryFields): Promise<void>
  /** Removes the batch and its unsaved photos. The saved memories stay. */
  closeBatch(id: string): Promise<void>
  /** Saves the stored photos of every started batch, one at a time. */
  savePendingPhotos(preparePhoto: PreparePhoto): Promise<void>
}
