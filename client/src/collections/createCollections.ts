import type { Collection } from '@memory-companion/domain/collection'
import type { SqlReader } from '../db/localDatabase'
import type { CollectionSummary, LibraryCollections } from '../library'
import type { CoreContext } from '../libraryContext'
import { commitMutation } from '../sync/outbox'

type CollectionRow = Pick<CollectionSummary, 'memoryCount' | 'coverMemoryId'> & { data: string }

export function createCollections(context: CoreContext): LibraryCollections {
  const { db, platform } = context
  return {
    async listCollections() {
      const collections = await db.runRead(selectCollections)
      const collator = new Intl.Collator(platform.getLanguage())
      return collections.sort((first, second) => collator.compare(first.name, second.name))
    },
    async createCollection(name) {
      const id = platform.generateUuid()
      const createdAt = platform.clock.now().toISOString()
      await commitMutation(context, 'collection.create', { id, name, createdAt })
      return id
    },
    renameCollection: (id, name) => commitMutation(context, 'collection.rename', { id, name }),
    deleteCollection: (id) => commitMutation(context, 'collection.delete', { id }),
  }
}

async function selectCollections(reader: SqlReader): Promise<CollectionSummary[]> {
  const rows = await reader.queryRows<CollectionRow>(
    `SELECT data,
       (SELECT count(*) FROM memories WHERE collection_id = collections.id AND deleted_at IS NULL)
         AS memoryCount,
       (SELECT id FROM memories
        WHERE collection_id = collections.id AND deleted_at IS NULL AND has_photo
        ORDER BY created_at DESC, id DESC LIMIT 1) AS coverMemoryId
     FROM collections WHERE deleted_at IS NULL ORDER BY id`,
  )
  return rows.map(({ data, ...summary }) => ({ ...(JSON.parse(data) as Collection), ...summary }))
}
