import { z } from 'zod'
import type { Plan } from './account'
import { createRequiredTextSchema, timestampSchema } from './fieldSchemas'

export const IMPORT_LIMITS = {
  fileCount: 1000,
  /** With `entryCount`, the paid plan admits our own export of 100,000 photos of 400 kB. */
  uploadBytes: { free: 4_000_000_000, paid: 45_000_000_000 },
  /** The entries of all archives together, including directories. */
  entryCount: 110_000,
  /** What the archives may inflate to, beyond the size of the upload. */
  uncompressedBytes: 8_000_000_000,
  /** Memories, collections, reminders, questions and skipped items together. */
  itemCount: 200_000,
  noteBytes: 2_000_000,
  pictureBytes: 32_000_000,
  picturePixels: 64_000_000,
} as const

/** The upload is the concatenation of the files, sent in chunks of this size. */
export const IMPORT_CHUNK_BYTES = 2 * 1024 * 1024

const importFileSchema = z.object({
  name: createRequiredTextSchema(255),
  size: z.int().nonnegative(),
  modifiedAt: timestampSchema.optional().describe('The date of a note that contains none'),
})
export type ImportFile = z.infer<typeof importFileSchema>

export const newImportSchema = z.object({ files: z.array(importFileSchema).min(1) })

export function sumFileSizes(files: { size: number }[]): number {
  return files.reduce((total, { size }) => total + size, 0)
}

export function exceedsUploadLimits(files: ImportFile[], plan: Plan): boolean {
  return (
    files.length > IMPORT_LIMITS.fileCount || sumFileSizes(files) > IMPORT_LIMITS.uploadBytes[plan]
  )
}

const skipReasonSchema = z.enum([
  'plan_limit',
  'trashed',
  'deleted',
  'empty',
  'unsupported_file',
  'nested_archive',
  'newer_export',
  'corrupt',
  'encrypted',
  'not_utf8',
  'invalid_front_matter',
  'invalid_date',
  'too_large',
  'missing_picture',
  'invalid_picture',
  'unsupported_attachment',
])
export type SkipReason = z.infer<typeof skipReasonSchema>

const importSummarySchema = z.object({
  memoryCount: z.int(),
  photoCount: z.int(),
  collectionCount: z.int(),
  reminderCount: z.int(),
  questionCount: z.int(),
  duplicateCount: z.int().describe('Memories that the account already has'),
  skipped: z.array(
    z.object({
      reason: skipReasonSchema,
      count: z.int(),
      names: z.array(z.string()).describe('The first 200'),
    }),
  ),
})
export type ImportSummary = z.infer<typeof importSummarySchema>

export function createEmptySummary(): ImportSummary {
  return {
    memoryCount: 0,
    photoCount: 0,
    collectionCount: 0,
    reminderCount: 0,
    questionCount: 0,
    duplicateCount: 0,
    skipped: [],
  }
}

const importFailureSchema = z.enum([
  'too_many_entries',
  'archive_too_large',
  'too_many_items',
  'server_error',
])
export type ImportFailure = z.infer<typeof importFailureSchema>

export const importStatusSchema = z.object({
  id: z.uuid(),
  state: z.enum(['uploading', 'scanning', 'ready', 'importing', 'done', 'failed']),
  failure: importFailureSchema.nullable(),
  summary: importSummarySchema.describe('The preview until the start, and then the result'),
  itemCount: z.int().describe('Known once the state is `ready`'),
  processedItemCount: z.int(),
  freeCapacity: z.int().nullable().describe('Memories that the plan still allows. Null: unlimited'),
})
export type ImportStatus = z.infer<typeof importStatusSchema>

export const currentImportSchema = z.object({ status: importStatusSchema.nullable() })
