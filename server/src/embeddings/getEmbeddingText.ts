import type { Memory } from '@memory-companion/domain/memory'

const MAX_CODE_POINT_COUNT = 1500

/**
 * Returns the text to embed, which is empty if `memory` must have no vector. The trigger
 * `delete_stale_embedding` lists the same fields.
 */
export function getEmbeddingText(memory: Memory): string {
  if (memory.deletedAt || memory.keepFromAi) return ''
  const { personName, placeName, aiSummary, text, note, detail, tags, photoText } = memory
  // The names and the summary are first, so that truncation never removes them.
  const fields = [personName, placeName, aiSummary, text, note, detail, tags.join(', '), photoText]
  return [...fields.filter(Boolean).join('\n')].slice(0, MAX_CODE_POINT_COUNT).join('').trim()
}
