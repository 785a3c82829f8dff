import type { Mutation, MutationType } from '@memory-companion/domain/mutation'
import { accountEntity } from '../account/accountEntity'
import { collectionEntity } from '../collections/collectionEntity'
import { memoryEntity } from '../memories/memoryEntity'
import { questionEntity } from '../questions/questionEntity'
import { reminderEntity } from '../reminders/reminderEntity'
import type { SyncedEntity } from './syncedEntity'

type EntityName<Type = MutationType> = Type extends `${infer Name}.${string}` ? Name : never

// Keyed by the prefix of the mutation type. A new entity needs an entry here and a table.
const ENTITIES_BY_NAME: Record<EntityName, SyncedEntity> = {
  account: accountEntity,
  collection: collectionEntity,
  memory: memoryEntity,
  question: questionEntity,
  reminder: reminderEntity,
}

export const SYNCED_ENTITIES: SyncedEntity[] = Object.values(ENTITIES_BY_NAME)

export function getMutatedEntity({ type }: Mutation): SyncedEntity {
  return ENTITIES_BY_NAME[type.split('.')[0] as EntityName]
}
