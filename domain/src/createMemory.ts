import { z } from 'zod'
import { createTextSchema, idSchema, timestampSchema, type ValidationCode } from './fieldSchemas'
import { MAX_LENGTH } from './limits'
import { getDefaultKind, memoryKindSchema, type Memory } from './memory'
import { mergeTags, tagListSchema } from './tags'

/** The fields that the user sets at capture and may edit later. A null `kind` means auto. */
export const memoryFieldsSchema = z.object({
  text: createTextSchema(MAX_LENGTH.text).nullish(),
  note: createTextSchema(MAX_LENGTH.note).nullish(),
  placeName: createTextSchema(MAX_LENGTH.placeName).nullish(),
  personName: createTextSchema(MAX_LENGTH.personName).nullish(),
  detail: createTextSchema(MAX_LENGTH.detail).nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  kind: memoryKindSchema.nullish(),
  collectionId: idSchema.nullish(),
  keepFromAi: z.boolean().optional(),
})
export type MemoryFields = z.infer<typeof memoryFieldsSchema>

export const newMemorySchema = memoryFieldsSchema
  .extend({
    id: idSchema,
    createdAt: timestampSchema,
    hasPhoto: z.boolean().optional(),
    photoHash: z
      .string()
      .regex(/^[0-9a-f]{64}$/, 'Expected SHA-256 in lower-case hexadecimal')
      .nullish(),
    takenAt: z.iso
      .datetime({ local: true, precision: 0 })
      .regex(/^[12].*\d$/, 'Expected YYYY-MM-DDTHH:mm:ss without an offset')
      .nullish(),
    tags: tagListSchema.optional(),
    replacesId: idSchema.nullish(),
    isBulk: z.boolean().optional().describe('Processes the memory behind ordinary captures'),
    isResent: z.boolean().optional().describe('Saved before the server was restored from a backup'),
  })
  .refine((capture) => Boolean(capture.hasPhoto) || Boolean(capture.text), {
    message: 'photo_or_text_required' satisfies ValidationCode,
    path: ['text'],
  })
export type NewMemory = z.infer<typeof newMemorySchema>

export function createMemory(capture: NewMemory): Memory {
  const hasPhoto = capture.hasPhoto ?? false
  const tags = mergeTags([], capture.tags ?? [])
  return {
    id: capture.id,
    kind: capture.kind ?? getDefaultKind(hasPhoto),
    isKindAuto: !capture.kind,
    text: capture.text || null,
    note: capture.note || null,
    placeName: capture.placeName || null,
    lat: capture.lat ?? null,
    lng: capture.lng ?? null,
    personName: capture.personName || null,
    detail: capture.detail || null,
    hasPhoto,
    photoKey: null,
    thumbKey: null,
    photoHash: hasPhoto ? (capture.photoHash ?? null) : null,
    takenAt: capture.takenAt ?? null,
    photoText: null,
    aiState: 'pending',
    aiSummary: null,
    keepFromAi: capture.keepFromAi ?? false,
    tags,
    userTags: tags,
    removedTags: [],
    collectionId: capture.collectionId ?? null,
    replacesId: capture.replacesId ?? null,
    conflicts: [],
    createdAt: capture.createdAt,
    updatedAt: capture.createdAt,
    deletedAt: null,
    isPurged: false,
  }
}
