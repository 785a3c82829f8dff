import { createMemory, newMemorySchema } from '@memory-companion/domain/createMemory'
import { EXPORT_RECORD_SCHEMAS } from '@memory-companion/domain/exportFormat'
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  timeZoneSchema,
} from '@memory-companion/domain/fieldSchemas'
import { MAX_LENGTH } from '@memory-companion/domain/limits'
import { memoryKindSchema, TEXT_FIELDS, type Memory } from '@memory-companion/domain/memory'
import { answerReportSchema } from '@memory-companion/domain/question'
import { reminderTitleSchema } from '@memory-companion/domain/reminder'
import { tagListSchema, tagSchema } from '@memory-companion/domain/tags'
import { z } from 'zod'

// The format's own schemas check only types. An archive is untrusted, so these add the API's limits.

const MAX_PHOTO_TEXT_LENGTH = 100_000
const MAX_LIST_LENGTH = 1000

/** The fields of an exported memory that a capture does not have. */
const restoredFieldsSchema = z.object({
  kind: memoryKindSchema,
  isKindAuto: z.boolean(),
  photoText: createTextSchema(MAX_PHOTO_TEXT_LENGTH).nullable(),
  aiSummary: createTextSchema(MAX_LENGTH.aiSummary).nullable(),
  userTags: tagListSchema,
  removedTags: z.array(tagSchema).max(MAX_LIST_LENGTH),
  conflicts: z
    .array(z.object({ field: z.enum(TEXT_FIELDS), value: createTextSchema(MAX_LENGTH.text) }))
    .max(MAX_LIST_LENGTH),
  updatedAt: timestampSchema,
  photoPath: z.string().nullable(),
})

const compiledRestoredFieldsSchema = z.compile(restoredFieldsSchema)
const compiledNewMemorySchema = z.compile(newMemorySchema)

/** A memory with a summary is not organized again, so it keeps its tags and its kind. */
export function parseExportedMemory(record: unknown): { memory: Memory; photoPath: string | null } {
  const { photoPath, ...restoredFields } = compiledRestoredFieldsSchema.parse(record)
  const aiState = restoredFields.aiSummary ? 'done' : 'pending'
  const capture = createMemory(compiledNewMemorySchema.parse(record))
  return { memory: { ...capture, ...restoredFields, aiState }, photoPath }
}

export const exportedReminderSchema = EXPORT_RECORD_SCHEMAS.reminders
  .extend({
    id: idSchema,
    memoryId: idSchema.nullable(),
    title: reminderTitleSchema,
    dueAt: timestampSchema.nullable(),
    firstDueAt: timestampSchema.nullable(),
    timeZone: timeZoneSchema,
    doneAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .transform((reminder) => ({ ...reminder, pushScheduled: false, deletedAt: null }))

/** A report was made to the operator of the exporting server, so it is not restored. */
export const exportedQuestionSchema = answerReportSchema
  .omit({ reportReason: true })
  .transform((question) => ({ ...question, reportReason: null }))
