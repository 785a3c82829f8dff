import type { Memory } from '@memory-companion/domain/memory'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import type { Question } from '@memory-companion/domain/question'
import { redactIfSourceIsMissing } from '../ask/redactIfSourceIsMissing'
import { handleCollectionCreate } from '../collections/collectionMutations'
import { resolveCollectionId } from '../collections/collectionRows'
import { insertMemories } from '../memories/memoryRows'
import { enqueueOrganizeJob } from '../organize/organizeQueue'
import { requestPhotoText } from '../photoText/photoTextQueue'
import { storeReminder } from '../reminders/reminderRows'
import type { UserWrite } from '../sync/userWrite'
import type { RecordItem } from './importItem'

/** The caller has checked, in the same transaction, that the ids are unused and the plan has room. */
export async function insertItems(write: UserWrite, items: RecordItem[]): Promise<void> {
  // Each type follows the types that it refers to.
  for (const { type, record } of items) {
    if (type === 'collection') await handleCollectionCreate(write, record)
  }
  await insertImportedMemories(
    write,
    items.flatMap(({ type, record }) => (type === 'memory' ? [record] : [])),
  )
  for (const { type, record } of items) {
    // An occurrence from before the import is not pushed.
    if (type === 'reminder') await storeReminder(write, record, write.now)
    if (type === 'question') await insertQuestion(write, record)
  }
}

async function insertImportedMemories(write: UserWrite, records: Memory[]): Promise<void> {
  const memories: Memory[] = []
  for (const record of records) {
    memories.push({
      ...record,
      collectionId: await resolveCollectionId(write, record.collectionId),
    })
  }
  await insertMemories(write, memories, { isBulk: true })
  let pendingMemoryId: string | undefined
  for (const memory of memories.filter(needsOrganizing)) {
    if (memory.hasPhoto && !memory.photoText) await requestPhotoText(write, memory.id)
    else pendingMemoryId = memory.id
  }
  // The bulk memories of a user share one job, so enqueuing any of them covers all.
  if (pendingMemoryId) {
    await enqueueOrganizeJob(write.tx, { userId: write.userId, memoryId: pendingMemoryId })
  }
}

async function insertQuestion(write: UserWrite, record: Question): Promise<void> {
  const { tx, userId, version } = write
  const question = await redactIfSourceIsMissing(write, record)
  await tx
    .insertInto('questions')
    .values({ ...question, userId, version })
    .execute()
}
