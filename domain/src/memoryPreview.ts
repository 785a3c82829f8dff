import type { Memory } from './memory'

/** The fields that a list shows. A long list retains these instead of whole memories. */
export type MemoryPreview = Pick<
  Memory,
  | 'id'
  | 'text'
  | 'kind'
  | 'hasPhoto'
  | 'aiState'
  | 'collectionId'
  | 'placeName'
  | 'createdAt'
  | 'takenAt'
>

/** The preview's `text` is the result of `getTitleText`. */
export function createMemoryPreview(memory: Memory): MemoryPreview {
  const { id, kind, hasPhoto, aiState, collectionId, placeName, createdAt, takenAt } = memory
  const text = getTitleText(memory)
  return { id, text, kind, hasPhoto, aiState, collectionId, placeName, createdAt, takenAt }
}

/** Returns the user's text. A photo without a caption falls back to its summary or context. */
export function getTitleText(memory: Partial<Memory>): string | null {
  const { text, aiSummary, note, personName, placeName, detail } = memory
  return text ?? aiSummary ?? note ?? personName ?? placeName ?? detail ?? null
}
