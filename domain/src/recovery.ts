import { z } from 'zod'
import { collectionSchema, type Collection } from './collection'
import { createMemory, newMemorySchema } from './createMemory'
import { MAX_CONFLICT_COUNT, MAX_REMOVED_TAG_COUNT } from './editMemory'
import { createTextSchema, idSchema, timestampSchema, timeZoneSchema } from './fieldSchemas'
import { MAX_LENGTH } from './limits'
import { TEXT_FIELDS, type Memory } from './memory'
import { purgeMemory } from './memoryLifecycle'
import { reminderSchema, type Reminder } from './reminder'
import { tagSchema } from './tags'

// A snapshot is the user's part of a row, as a device last pulled it. Devices send snapshots after
// the server's database has been restored from a backup.

const snapshotFields = {
  id: idSchema,
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  snapshotVersion: z.int().min(0).describe('The version of the last pull before the restore'),
}

const conflictSchema = z.object({
  field: z.enum(TEXT_FIELDS),
  value: createTextSchema(MAX_LENGTH.text),
})

export const memorySnapshotSchema = z
  .object({
    ...newMemorySchema.shape,
    ...snapshotFields,
    removedTags: z.array(tagSchema).max(MAX_REMOVED_TAG_COUNT),
    conflicts: z.array(conflictSchema).max(MAX_CONFLICT_COUNT),
    isPurged: z.boolean(),
  })
  .omit({ isBulk: true, isResent: true })
  .refine(
    ({ isPurged, deletedAt, hasPhoto, text }) => Boolean(isPurged ? deletedAt : hasPhoto || text),
    'Expected deletedAt if isPurged, and otherwise hasPhoto or text',
  )
export type MemorySnapshot = z.infer<typeof memorySnapshotSchema>

export const collectionSnapshotSchema = collectionSchema.extend({
  ...snapshotFields,
  name: createTextSchema(MAX_LENGTH.collectionName),
})
export type CollectionSnapshot = z.infer<typeof collectionSnapshotSchema>

export const reminderSnapshotSchema = reminderSchema.omit({ pushScheduled: true }).extend({
  ...snapshotFields,
  memoryId: idSchema.nullable(),
  title: createTextSchema(MAX_LENGTH.reminderTitle),
  dueAt: timestampSchema.nullable(),
  firstDueAt: timestampSchema.nullable(),
  timeZone: timeZoneSchema,
  doneAt: timestampSchema.nullable(),
})
export type ReminderSnapshot = z.infer<typeof reminderSnapshotSchema>

export function createMemorySnapshot(memory: Memory, snapshotVersion: number): MemorySnapshot {
  const { photoKey, thumbKey, photoText, aiState, aiSummary, updatedAt, ...userFields } = memory
  const { isKindAuto, kind, userTags, ...fields } = userFields
  return { ...fields, kind: isKindAuto ? null : kind, tags: userTags, snapshotVersion }
}

/** Replaces the user's part of `stored` with `snapshot`. The result needs organizing again. */
export function recoverMemory(
  stored: Memory | null,
  snapshot: MemorySnapshot,
  now: string,
): Memory {
  const { removedTags, conflicts, deletedAt } = snapshot
  if (stored?.isPurged && deletedAt) return stored

  const memory = { ...createMemory(snapshot), removedTags, conflicts, deletedAt, updatedAt: now }
  if (snapshot.isPurged) return purgeMemory(memory, now)
  if (!stored?.photoKey) return memory
  const { hasPhoto, photoKey, thumbKey, photoText } = stored
  return { ...memory, hasPhoto, photoKey, thumbKey, photoText }
}

/** Keeps the text of `stored`, and adds each text that only `snapshot` has as a conflict. */
export function addSnapshotConflicts(stored: Memory, snapshot: MemorySnapshot): Memory {
  if (stored.isPurged) return stored
  const snapshotTexts = TEXT_FIELDS.map((field) => ({ field, value: snapshot[field] ?? '' }))
  const conflicts = [...stored.conflicts]
  for (const { field, value } of [...snapshot.conflicts, ...snapshotTexts]) {
    const isKnown = conflicts.some((known) => known.field === field && known.value === value)
    if (value && value !== stored[field] && !isKnown) conflicts.push({ field, value })
  }
  return { ...stored, conflicts: conflicts.slice(-MAX_CONFLICT_COUNT) }
}

export function recoverCollection({ snapshotVersion, ...fields }: CollectionSnapshot): Collection {
  return fields
}

export function recoverReminder({ snapshotVersion, ...fields }: ReminderSnapshot): Reminder {
  return { ...fields, pushScheduled: false }
}
