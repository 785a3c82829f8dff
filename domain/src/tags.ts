import { z } from 'zod'
import { createRequiredTextSchema, type ValidationCode } from './fieldSchemas'
import { MAX_LENGTH, MAX_TAG_COUNT } from './limits'

function normalizeTag(tag: string): string {
  return tag
    .normalize('NFC')
    .toLowerCase()
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
}

export const tagSchema = z
  .string()
  .overwrite(normalizeTag)
  .pipe(createRequiredTextSchema(MAX_LENGTH.tag))

export const tagListSchema = z
  .array(tagSchema)
  .max(MAX_TAG_COUNT, 'too_many_tags' satisfies ValidationCode)

/** Returns `tags` with `added` appended and `removed` left out, without duplicates. */
export function mergeTags(tags: string[], added: string[], removed: string[] = []): string[] {
  return [...new Set([...tags, ...added])].filter((tag) => !removed.includes(tag))
}
