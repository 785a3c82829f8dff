import { z } from 'zod'
import { removeUnstorableCharacters } from './fieldSchemas'
import { MAX_LENGTH, MAX_TAG_COUNT } from './limits'
import { getDefaultKind, memoryKindSchema, type Memory } from './memory'
import { tagSchema } from './tags'

/** A model's reply. It is invalid without a summary or a tag list; other defects are repaired. */
export const organizeResultSchema = z.object({
  summary: z
    .string()
    .trim()
    // Truncation can split a surrogate pair, so it comes first.
    .overwrite((summary) => removeUnstorableCharacters(summary.slice(0, MAX_LENGTH.aiSummary)))
    .min(1),
  tags: z.array(z.unknown()).transform((tags) => tags.flatMap(parseModelTag)),
  kind: memoryKindSchema.nullish().catch(null),
})
export type OrganizeResult = z.infer<typeof organizeResultSchema>

/** True if `memory` has all its input and has reached neither `done` nor `failed`. */
export function needsOrganizing(memory: Memory): boolean {
  const isUnfinished = memory.aiState === 'pending' || memory.aiState === 'processing'
  const isAwaitingUpload = memory.hasPhoto && !memory.photoKey
  return isUnfinished && !isAwaitingUpload && !memory.deletedAt
}

/**
 * Returns `memory` with `result` applied. The user's tags, tag removals and kind take priority.
 * `libraryTags` is ordered by frequency, and its spellings replace the model's variants.
 */
export function applyOrganizeResult(
  memory: Memory,
  result: OrganizeResult,
  libraryTags: string[],
): Memory {
  const libraryTagsByKey = indexTagsByKey(libraryTags)
  const userDecidedTagsByKey = indexTagsByKey([...memory.userTags, ...memory.removedTags])
  const aiTags = [...indexTagsByKey(result.tags)]
    .filter(([key]) => !userDecidedTagsByKey.has(key))
    .map(([key, tag]) => libraryTagsByKey.get(key) ?? tag)
  return {
    ...memory,
    aiState: 'done',
    aiSummary: result.summary,
    tags: [...memory.userTags, ...aiTags].slice(0, MAX_TAG_COUNT),
    kind: memory.isKindAuto ? (result.kind ?? getDefaultKind(memory.hasPhoto)) : memory.kind,
  }
}

/** Returns the normalized tag, or an empty list if `value` is not a valid tag. */
function parseModelTag(value: unknown): string[] {
  if (typeof value !== 'string') return []
  const { data: tag } = tagSchema.safeParse(value.replaceAll('_', ' '))
  return tag && /[\p{L}\p{N}]/u.test(tag) ? [tag] : []
}

/** Maps each comparison key to its first tag. The key ignores separators and plural endings. */
function indexTagsByKey(tags: string[]): Map<string, string> {
  const tagsByKey = new Map<string, string>()
  for (const tag of tags) {
    const key = tag
      .split(/[\s_-]+/)
      .map(foldPlural)
      .join('')
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag)
  }
  return tagsByKey
}

// Narrower than a stemmer, which would merge `glasses` with `glass` and `parking` with `park`.
function foldPlural(word: string): string {
  if (word.length <= 3) return word
  return word
    .replace(/(x|ch|sh)es?$/, '$1')
    .replace(/ies?$/, 'y')
    .replace(/([^s])s$/, '$1')
}
