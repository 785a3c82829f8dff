import { z } from 'zod'

export const MEMORY_KINDS = [
  'photo',
  'storedItem',
  'note',
  'place',
  'product',
  'detail',
  'other',
] as const
export const memoryKindSchema = z.enum(MEMORY_KINDS)
export type MemoryKind = z.infer<typeof memoryKindSchema>

const aiStateSchema = z.enum(['pending', 'uploading', 'processing', 'done', 'failed'])
export type AiState = z.infer<typeof aiStateSchema>

/** The fields that hold text typed by the user. */
export const TEXT_FIELDS = ['text', 'note', 'placeName', 'personName', 'detail'] as const
export type TextField = (typeof TEXT_FIELDS)[number]

export const memorySchema = z.object({
  id: z.uuid(),
  kind: memoryKindSchema,
  isKindAuto: z.boolean().describe('AI may set `kind` only while this is true'),
  text: z.string().nullable(),
  note: z.string().nullable(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  personName: z.string().nullable(),
  detail: z.string().nullable(),
  hasPhoto: z.boolean(),
  photoKey: z.string().nullable().describe('Null until the server has confirmed both files'),
  thumbKey: z.string().nullable(),
  photoHash: z.string().nullable().describe('SHA-256 of the source file, for skipping duplicates'),
  takenAt: z.string().nullable().describe('Wall-clock time of the photo, without an offset'),
  photoText: z.string().nullable().describe('Text recognized in the photo, line by line'),
  aiState: aiStateSchema,
  aiSummary: z.string().nullable(),
  keepFromAi: z.boolean(),
  tags: z.array(z.string()),
  userTags: z.array(z.string()).describe('The subset of `tags` that the user added'),
  removedTags: z.array(z.string()).describe('Tags that the user removed and AI may not add'),
  collectionId: z.uuid().nullable(),
  replacesId: z.uuid().nullable().describe('The memory that this one supersedes'),
  conflicts: z
    .array(z.object({ field: z.enum(TEXT_FIELDS), value: z.string() }))
    .describe('Values overwritten by a concurrent edit, kept until dismissed'),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
  isPurged: z.boolean().describe('True for a tombstone whose content has been erased'),
})
export type Memory = z.infer<typeof memorySchema>

/** The kind of a memory that neither the user nor AI has classified. */
export function getDefaultKind(hasPhoto: boolean): MemoryKind {
  return hasPhoto ? 'photo' : 'note'
}
