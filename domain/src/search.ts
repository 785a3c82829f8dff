import { z } from 'zod'
import { createTextSchema, idSchema } from './fieldSchemas'
import { MAX_LENGTH } from './limits'
import { memoryKindSchema, memorySchema } from './memory'

export const searchRequestSchema = z.object({
  query: createTextSchema(MAX_LENGTH.searchQuery).describe('Empty lists by the filters alone'),
  kind: memoryKindSchema.optional(),
  collectionId: idSchema.optional(),
  fromDate: z.iso.date().optional().describe("Inclusive, in the account's time zone"),
  toDate: z.iso.date().optional().describe("Inclusive, in the account's time zone"),
  limit: z.int().min(1).max(500).optional().describe('Default: 50'),
})
export type SearchRequest = z.infer<typeof searchRequestSchema>

export const searchResponseSchema = z.object({ memories: z.array(memorySchema) })
