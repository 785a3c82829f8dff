import { getTitleText, type MemoryPreview } from '@memory-companion/domain/memoryPreview'
import { i18n } from '../locales/i18n'

export function getMemoryTitle(memory: MemoryPreview): string {
  return getTitleText(memory) ?? i18n.t('memoryLabel.kind.photo')
}
