import { AppError } from '@memory-companion/domain/appError'
import { createMemory } from '@memory-companion/domain/createMemory'
import { editMemory } from '@memory-companion/domain/editMemory'
import type { Memory } from '@memory-companion/domain/memory'
import {
  deleteMemory,
  dismissConflict,
  restoreMemory,
  retryMemory,
} from '@memory-companion/domain/memoryLifecycle'
import { recoverMemory } from '@memory-companion/domain/recovery'
import { recoverRejectedInput } from '../drafts/recoverRejectedInput'
import { releasePhotos, updatePhotoRecords } from '../photos/photoRecords'
import { redactStoredQuestions } from '../questions/questionQueries'
import { indexMemories } from '../search/localTermIndex'
import type { EntityMutation, SyncedEntity } from '../sync/syncedEntity'

export const memoryEntity: SyncedEntity<Memory, EntityMutation<'memory'>> = {
  tableName: 'memories',
  // Collection summaries, redacted answers and cancelled reminders are computed on read.
  topics: ['memories', 'collections', 'questions', 'reminders'],
  getPulledRows: (page) => page.memories,

  applyMutation(memory, { type, args }, now) {
    // A pull can deliver the created row before the create is acknowledged.
    if (type === 'memory.create') return memory ?? createMemory(args)
    if (type === 'memory.recover') return recoverMemory(memory, args, now)
    if (!memory) throw new AppError('not_found', `No memory has id ${args.id}`)
    switch (type) {
      case 'memory.edit':
        return editMemory(memory, args, now)
      case 'memory.delete':
        return deleteMemory(memory, now)
      case 'memory.restore':
        return restoreMemory(memory, now)
      case 'memory.retry':
        return retryMemory(memory, now)
      case 'memory.dismissConflict':
        return dismissConflict(memory, args, now)
    }
  },

  async onRowsStored(tx, memories) {
    const purgedIds = memories.filter(({ isPurged }) => isPurged).map(({ id }) => id)
    await indexMemories(tx, memories)
    await updatePhotoRecords(tx, memories)
    await releasePhotos(tx, purgedIds)
    await redactStoredQuestions(tx, purgedIds)
  },

  async onRowsRemoved(tx, memories) {
    const ids = memories.map(({ id }) => id)
    const deletedMemories = memories.map((memory) => deleteMemory(memory, memory.updatedAt))
    await indexMemories(tx, deletedMemories)
    await releasePhotos(tx, ids)
    await redactStoredQuestions(tx, ids)
  },

  onMutationRejected: recoverRejectedInput,
}
