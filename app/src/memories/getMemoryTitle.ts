import type { Memory } from '@memory-companion/domain/memory'
import { i18n } from '../locales/i18n'

/** Returns the user's text. A photo without a caption falls back to its summary or context. */
export function getMemoryTitle(memory: Memory): string {
  return (
    memory.text ??
    memory.aiSummary ??
    memory.note ??
    memory.personName ??
    memory.placeName ??
    memory.detail ??
    i18n.t('memoryLabel.kind.photo')
  )
}
