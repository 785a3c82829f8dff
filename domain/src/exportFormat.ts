import { z } from 'zod'
import { accountSchema } from './account'
import { collectionSchema } from './collection'
import { memorySchema } from './memory'
import { questionSchema } from './question'
import { reminderSchema } from './reminder'

export const EXPORT_FORMAT = 'memory-companion-export'
/** Incremented for a change that an existing reader cannot ignore. A new field is not one. */
export const EXPORT_VERSION = 1

export const EXPORT_MANIFEST_PATH = 'manifest.json'
export const EXPORT_CSV_PATH = 'memories.csv'

/** Bounds the memory that writing or reading one part takes, at any library size. */
export const MAX_RECORDS_PER_PART = 500

/** In import order: a record refers only to records of its own or an earlier section. */
const exportSectionSchema = z.enum(['collections', 'memories', 'reminders', 'questions'])
export type ExportSection = z.infer<typeof exportSectionSchema>

/** The fields are listed, so that a field added to an entity does not change the format. */
export const EXPORT_RECORD_SCHEMAS = {
  collections: collectionSchema.pick({ id: true, name: true, createdAt: true }),
  memories: memorySchema
    .pick({
      id: true,
      kind: true,
      isKindAuto: true,
      text: true,
      note: true,
      placeName: true,
      lat: true,
      lng: true,
      personName: true,
      detail: true,
      takenAt: true,
      photoText: true,
      aiSummary: true,
      keepFromAi: true,
      tags: true,
      userTags: true,
      removedTags: true,
      collectionId: true,
      replacesId: true,
      conflicts: true,
      createdAt: true,
      updatedAt: true,
      hasPhoto: true,
    })
    .extend({
      photoPath: z.string().nullable().describe('Null unless the archive contains the photo'),
    }),
  reminders: reminderSchema.pick({
    id: true,
    memoryId: true,
    title: true,
    kind: true,
    dueAt: true,
    repeat: true,
    firstDueAt: true,
    timeZone: true,
    done: true,
    doneAt: true,
    createdAt: true,
  }),
  questions: questionSchema.pick({
    id: true,
    text: true,
    answer: true,
    answerType: true,
    citedMemoryIds: true,
    earlierMemoryIds: true,
    reportReason: true,
    createdAt: true,
  }),
} satisfies Record<ExportSection, z.ZodObject>

export type ExportRecord<Section extends ExportSection> = z.infer<
  (typeof EXPORT_RECORD_SCHEMAS)[Section]
>

const sectionSummarySchema = z.object({
  recordCount: z.int().nonnegative(),
  partCount: z.int().nonnegative(),
})
export type SectionSummary = z.infer<typeof sectionSummarySchema>

export const exportManifestSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.iso.datetime(),
  account: accountSchema.pick({
    email: true,
    plan: true,
    planExpiresAt: true,
    language: true,
    timeZone: true,
    aiConsent: true,
  }),
  sections: z.record(exportSectionSchema, sectionSummarySchema),
})

/** A part is a JSON array of the section's records. `partNumber` runs from 1 to `partCount`. */
export function getExportPartPath(section: ExportSection, partNumber: number): string {
  return `data/${section}-${String(partNumber).padStart(4, '0')}.json`
}

export function getExportPhotoPath(memoryId: string): string {
  return `photos/${memoryId}.jpg`
}
