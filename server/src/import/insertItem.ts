import type { Memory } from '@memory-companion/domain/memory'
import { needsOrganizing } from '@memory-companion/domain/organizeMemory'
import { REDACTED_ANSWER, type Question } from '@memory-companion/domain/question'
import { hasAllSources } from '../ask/handleAnswerReport'
import { handleCollectionCreate } from '../collections/collectionMutations'
import { resolveCollectionId } from '../collections/collectionRows'
import { insertMemory } from '../memories/memoryRows'
import { enqueueOrganizeJob } from '../organize/organizeQueue'
import { requestPhotoText } from '../photoText/photoTextQueue'
import { storeReminder } from '../reminders/reminderRows'
import type { UserWrite } from '../sync/userWrite'
import type { RecordItem } from './importItem'

/** The caller has checked, in the same transaction, that the id is unused and the plan has room. */
export function insertItem(write: UserWrite, { type, record }: RecordItem): Promise<void> {
  switch (type) {
    case 'memory':
      return insertImportedMemory(write, record)
    case 'collection':
      return handleCollectionCreate(write, record)
    case 'reminder':
      // An occurrence from before the import is not pushed.
      return storeReminder(write, record, write.now)
    case 'question':
      return insertQuestion(write, record)
  }
}

async function insertImportedMemory(write: UserWrite, memory: Memory): Promise<void> {
  const collectionId = await resolveCollectionId(write, memory.collectionId)
  await insertMemory(write, { ...memory, collectionId }, { isBulk: true })
  if (!needsOrganizing(memory)) return
  if (memory.hasPhoto && !memory.photoText) await requestPhotoText(write, memory.id)
  else await enqueueOrganizeJob(write.tx, { userId: write.userId, memoryId: memory.id })
}

async function insertQuestion(write: UserWrite, question: Question): Promise<void> {
  const { tx, userId, version } = write
  const redaction = (await hasAllSources(write, question)) ? {} : REDACTED_ANSWER
  await tx
    .insertInto('questions')
    .values({ ...question, ...redaction, userId, version })
    .execute()
}
