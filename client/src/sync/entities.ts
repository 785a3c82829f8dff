import type { Mutation, MutationType } from '@memory-companion/domain/mutation'
import { accountEntity } from '../account/accountEntity'
import { collectionEntity } from '../collections/collectionEntity'
import { memoryEntity } from '../memories/memoryEntity'
import { questionEntity } from '../questions/questionEntity'
import { reminderEntity } from '../reminders/reminderEntity'
import type { MutableEntity, SyncedEntity } from './syncedEntity'

type EntityName<Type = MutationType> = Type extends `${infer Name}.${string}` ? Name : never

// Keyed by the prefix of the mutation type. A new entity needs an entry here and a table.
const MUTABLE_ENTITIES: Record<EntityName, MutableEntity> = {
  account: accountEntity,
  collection: collectionEntity,
  memory: memoryEntity,
  question: questionEntity,
  reminder: reminderEntity,
}

export const SYNCED_ENTITIES: SyncedEntity[] = Object.values(MUTABLE_ENTITIES)

export function getMutatedEntity({ type }: Mutation): MutableEntity {
  return MUTABLE_ENTITIES[type.split('.')[0] as EntityName]
}
