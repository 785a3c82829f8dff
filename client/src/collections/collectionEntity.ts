import { AppError } from '@memory-companion/domain/appError'
import {
  createCollection,
  deleteCollection,
  renameCollection,
  type Collection,
} from '@memory-companion/domain/collection'
import { recoverCollection } from '@memory-companion/domain/recovery'
import type { EntityMutation, SyncedEntity } from '../sync/syncedEntity'

export const collectionEntity: SyncedEntity<Collection, EntityMutation<'collection'>> = {
  tableName: 'collections',
  // Deleting a collection changes the `collectionId` that its memories are read with.
  topics: ['collections', 'memories'],
  getPulledRows: (page) => page.collections,

  applyMutation(collection, { type, args }, now) {
    if (type === 'collection.create') return collection ?? createCollection(args)
    if (type === 'collection.recover') return recoverCollection(args)
    if (!collection) throw new AppError('not_found', `No collection has id ${args.id}`)
    switch (type) {
      case 'collection.rename':
        return renameCollection(collection, args.name)
      case 'collection.delete':
        return deleteCollection(collection, now)
    }
  },
}
