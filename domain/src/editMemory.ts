import { z } from 'zod'
import { AppError } from './appError'
import { memoryFieldsSchema, type MemoryFields } from './createMemory'
import { idSchema } from './fieldSchemas'
import { MAX_TAG_COUNT } from './limits'
import { getDefaultKind, TEXT_FIELDS, type Memory } from './memory'
import { mergeTags, tagListSchema } from './tags'

// Both bound the size of a row. The oldest entries are dropped first.
export const MAX_CONFLICT_COUNT = 50
export const MAX_REMOVED_TAG_COUNT = 100

export const memoryEditSchema = z.object({
  id: idSchema,
  changes: memoryFieldsSchema.optional(),
  previous: z
    .partialRecord(z.enum(TEXT_FIELDS), z.string().nullable())
    .optional()
    .describe('Values of the changed text fields when editing began, for conflict detection'),
  addTags: tagListSchema.optional(),
  removeTags: tagListSchema.optional(),
})
export type MemoryEdit = z.infer<typeof memoryEditSchema>

/** Merges `edit` into `memory` field by field. Throws an `AppError` if the edit is rejected. */
export function editMemory(memory: Memory, edit: MemoryEdit, now: string): Memory {
  if (memory.deletedAt) throw new AppError('memory_deleted')

  let edited = applyTextChanges(memory, edit)
  if (!edited.text && !edited.hasPhoto) throw new AppError('photo_or_text_required')

  edited = applyAttributeChanges(edited, edit.changes ?? {})
  if (hasAiInputChanged(memory, edited)) edited = clearAiOutput(edited)
  return { ...applyTagChanges(edited, edit), updatedAt: now }
}

/** True if the organize result for `before` does not apply to `after`. */
export function hasAiInputChanged(before: Memory, after: Memory): boolean {
  return (
    before.keepFromAi !== after.keepFromAi ||
    TEXT_FIELDS.some((field) => before[field] !== after[field])
  )
}

function applyTextChanges(memory: Memory, { changes = {}, previous = {} }: MemoryEdit): Memory {
  const edited = { ...memory }
  const conflicts = [...memory.conflicts]
  for (const field of TEXT_FIELDS) {
    if (changes[field] === undefined) continue
    const newValue = changes[field] || null
    const storedValue = memory[field]
    const previousValue = previous[field] === undefined ? storedValue : previous[field] || null
    // A field that the user did not change must not overwrite another device's edit.
    if (newValue === previousValue) continue

    edited[field] = newValue
    if (storedValue && storedValue !== previousValue && storedValue !== newValue) {
      conflicts.push({ field, value: storedValue })
    }
  }
  return { ...edited, conflicts: conflicts.slice(-MAX_CONFLICT_COUNT) }
}

function applyAttributeChanges(memory: Memory, changes: MemoryFields): Memory {
  const {
    lat = memory.lat,
    lng = memory.lng,
    collectionId = memory.collectionId,
    keepFromAi = memory.keepFromAi,
  } = changes
  const kind = changes.kind ?? memory.kind
  const isKindAuto = changes.kind === undefined ? memory.isKindAuto : changes.kind === null
  return { ...memory, lat, lng, collectionId, keepFromAi, kind, isKindAuto }
}

function clearAiOutput(memory: Memory): Memory {
  const isAwaitingUpload = memory.hasPhoto && !memory.photoKey
  return {
    ...memory,
    aiState: isAwaitingUpload ? memory.aiState : 'pending',
    aiSummary: null,
    tags: memory.userTags,
    kind: memory.isKindAuto ? getDefaultKind(memory.hasPhoto) : memory.kind,
  }
}

function applyTagChanges(memory: Memory, { addTags = [], removeTags = [] }: MemoryEdit): Memory {
  const userTags = mergeTags(memory.userTags, addTags, removeTags)
  if (userTags.length > MAX_TAG_COUNT) throw new AppError('too_many_tags')

  // AI tags can arrive while an addition is queued. The user's tags take priority at the limit.
  const mergedTags = mergeTags(memory.tags, addTags, removeTags)
  const aiTags = mergedTags.filter((tag) => !userTags.includes(tag))
  const excessAiTags = aiTags.slice(MAX_TAG_COUNT - userTags.length)
  return {
    ...memory,
    tags: mergedTags.filter((tag) => !excessAiTags.includes(tag)),
    userTags,
    removedTags: mergeTags(memory.removedTags, removeTags, addTags).slice(-MAX_REMOVED_TAG_COUNT),
  }
}
