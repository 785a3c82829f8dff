import { TEXT_FIELDS, type Memory, type TextField } from '@memory-companion/domain/memory'
import { tokenizeText, type Token } from './tokenizeText'

export type SearchableField = TextField | 'photoText' | 'aiSummary' | 'tags'
export type MemoryContent = Pick<Memory, SearchableField>

/** One field of a memory, one line of its photo text, or one tag. */
export interface Passage {
  field: SearchableField
  text: string
  tokens: Token[]
}

/** Returns the searchable text of `memory`, the user's own words first. */
export function getPassages(memory: MemoryContent): Passage[] {
  const passages: Passage[] = []
  function addPassage(field: SearchableField, text: string | null): void {
    if (text) passages.push({ field, text, tokens: tokenizeText(text) })
  }

  for (const field of TEXT_FIELDS) addPassage(field, memory[field])
  for (const line of memory.photoText?.split('\n') ?? []) addPassage('photoText', line.trim())
  addPassage('aiSummary', memory.aiSummary)
  for (const tag of memory.tags) addPassage('tags', tag)
  return passages
}

/** False for the fields that a model may have written. */
export function isSourceField(field: SearchableField): boolean {
  return field !== 'aiSummary' && field !== 'tags'
}
