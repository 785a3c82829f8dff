import { AppError } from '@memory-companion/domain/appError'
import type { SqlReader, Transaction } from '../db/localDatabase'
import type { CaptureQueue } from '../drafts/captureQueue'
import type { DeletedMemory, LibraryMemories } from '../library'
import type { CoreContext } from '../libraryContext'
import { commitMutation, enqueueMutation } from '../sync/outbox'
import { commitEdit } from './commitEdit'
import { createMemoryList } from './createMemoryList'
import { hasFreeCapacity } from './hasFreeCapacity'
import { countMemories, selectMemories, selectMemory } from './memoryQueries'
import { saveCapture } from './saveCapture'
import { selectAnniversaries } from './selectAnniversaries'
import { selectMemoryPage } from './selectMemoryPage'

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
    createMemoryList: (filter = {}) => createMemoryList(db, filter),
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
