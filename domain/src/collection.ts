import { z } from 'zod'
import { AppError } from './appError'
import { createRequiredTextSchema, idSchema, timestampSchema } from './fieldSchemas'
import { MAX_LENGTH } from './limits'

export const collectionSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
})
export type Collection = z.infer<typeof collectionSchema>

export const collectionNameSchema = createRequiredTextSchema(MAX_LENGTH.collectionName)

export const newCollectionSchema = z.object({
  id: idSchema,
  name: collectionNameSchema,
  createdAt: timestampSchema,
})

export function createCollection(input: z.infer<typeof newCollectionSchema>): Collection {
  return { ...input, deletedAt: null }
}

export function renameCollection(collection: Collection, name: string): Collection {
  if (collection.deletedAt) throw new AppError('not_found')
  return { ...collection, name }
}

/** Returns the tombstone. The caller also clears `collectionId` on the collection's memories. */
export function deleteCollection(collection: Collection, now: string): Collection {
  return { ...collection, name: '', deletedAt: collection.deletedAt ?? now }
}
