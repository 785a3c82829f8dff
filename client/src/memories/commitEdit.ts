import type { MemoryEdit } from '@memory-companion/domain/editMemory'
import { TEXT_FIELDS } from '@memory-companion/domain/memory'
import { hasErrorCode } from '../api/apiErrors'
import type { Transaction } from '../db/localDatabase'
import { recoverRejectedEdit } from '../drafts/recoverRejectedInput'
import type { CoreContext } from '../libraryContext'
import { enqueueMutation } from '../sync/outbox'
import { selectMemories, selectMemory } from './memoryQueries'

/**
 * While the user types, sync can delete the memory or turn it into a draft. The edit is then stored
 * in the draft with the memory's id, and the error is rethrown.
 */
export async function commitEdit(context: CoreContext, edit: MemoryEdit): Promise<void> {
  const { db, platform } = context
  try {
    await db.runTransaction((tx) => enqueueEdit(tx, context, edit))
  } catch (error) {
    if (hasErrorCode(error, 'memory_deleted', 'not_found')) {
      const now = platform.clock.now().toISOString()
      await db.runTransaction(async (tx) => {
        const [deletedMemory = null] = await selectMemories(tx, 'WHERE id = ?', [edit.id])
        await recoverRejectedEdit(tx, deletedMemory, edit, 'memory_deleted', now)
      })
    }
    throw error
  }
}

/** Fields and tags are separate mutations, so that rejected tags cannot discard typed text. */
async function enqueueEdit(tx: Transaction, context: CoreContext, edit: MemoryEdit): Promise<void> {
  const { id, changes = {}, addTags = [], removeTags = [] } = edit
  if (Object.keys(changes).length > 0) {
    const memory = await selectMemory(tx, id)
    const changedFields = TEXT_FIELDS.filter((field) => changes[field] !== undefined)
    const currentValues = changedFields.map((field) => [field, memory?.[field] ?? null] as const)
    const previous = { ...Object.fromEntries(currentValues), ...edit.previous }
    await enqueueMutation(tx, context, 'memory.edit', { id, changes, previous })
  }
  if (addTags.length > 0 || removeTags.length > 0) {
    await enqueueMutation(tx, context, 'memory.edit', { id, addTags, removeTags })
  }
}
