import { AppError } from '@memory-companion/domain/appError'
import type { Memory } from '@memory-companion/domain/memory'
import type { SqlReader, Transaction } from '../db/localDatabase'
import type { CaptureQueue } from '../drafts/captureQueue'
import type { DeletedMemory, LibraryMemories, MemoryListOptions } from '../library'
import type { CoreContext } from '../libraryContext'
import type { SqlValue } from '../platform'
import { commitMutation, enqueueMutation } from '../sync/outbox'
import { commitEdit } from './commitEdit'
import { hasFreeCapacity } from './hasFreeCapacity'
import { countMemories, selectMemories, selectMemory } from './memoryQueries'
import { saveCapture } from './saveCapture'
import { selectAnniversaries } from './selectAnniversaries'

export function createMemories(
  context: CoreContext,
  captureQueue: CaptureQueue,
  retryUpload: (memoryId: string) => Promise<boolean>,
): LibraryMemories {
  const { db } = context
  return {
    saveMemory: (capture) =>
      captureQueue.runTransaction(
        (tx, importedPaths) => saveCapture(tx, context, capture, importedPaths),
        capture.photo,
      ),
    getMemory: (id) => db.runRead((reader) => selectMemory(reader, id)),
    listMemories: (options = {}) => db.runRead((reader) => selectMemoryPage(reader, options)),
    listDeletedMemories: () => db.runRead(selectDeletedMemories),
    listAnniversaries: () => db.runRead((reader) => selectAnniversaries(reader, context.platform)),
    countMemories: () => db.runRead(countMemories),
    editMemory: (edit) => commitEdit(context, edit),
    deleteMemory: (id) => commitMutation(context, 'memory.delete', { id }),
    restoreMemory: (id) => db.runTransaction((tx) => enqueueRestore(tx, context, id)),
    async retryMemory(id) {
      const hasUpload = await retryUpload(id)
      if (!hasUpload) await commitMutation(context, 'memory.retry', { id })
    },
    dismissConflict: (id, conflict) =>
      commitMutation(context, 'memory.dismissConflict', { id, ...conflict }),
  }
}

async function enqueueRestore(tx: Transaction, context: CoreContext, id: string): Promise<void> {
  if (await selectMemory(tx, id)) return
  if (!(await hasFreeCapacity(tx))) throw new AppError('memory_limit_reached')
  await enqueueMutation(tx, context, 'memory.restore', { id })
}

function selectDeletedMemories(reader: SqlReader): Promise<DeletedMemory[]> {
  return selectMemories(
    reader,
    `WHERE deleted_at IS NOT NULL AND NOT data ->> 'isPurged' ORDER BY deleted_at DESC, id DESC`,
    [],
  ) as Promise<DeletedMemory[]>
}

function selectMemoryPage(reader: SqlReader, options: MemoryListOptions): Promise<Memory[]> {
  // SQLite treats a negative LIMIT as no limit.
  const { kind, collectionId, hasPhoto, before, limit = -1 } = options
  const conditions = ['deleted_at IS NULL']
  const parameters: SqlValue[] = []

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql)
    parameters.push(...values)
  }

  if (kind) addCondition('kind = ?', kind)
  if (collectionId) addCondition('collection_id = ?', collectionId)
  if (hasPhoto !== undefined) addCondition('has_photo = ?', Number(hasPhoto))
  if (before) addCondition('(created_at, id) < (?, ?)', before.createdAt, before.id)
  return selectMemories(
    reader,
    `WHERE ${conditions.join(' AND ')} ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  )
}
