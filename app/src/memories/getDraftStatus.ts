import type { ErrorCode } from '@memory-companion/domain/appError'
import { i18n } from '../locales/i18n'

/** Returns the sentence that says why a draft is not a memory yet. */
export function getDraftStatus(rejectionCode: ErrorCode | null): string {
  switch (rejectionCode) {
    case null:
      return i18n.t('capture.draftStatus.unfinished')
    case 'memory_limit_reached':
      return i18n.t('capture.draftStatus.limitReached')
    case 'memory_deleted':
      return i18n.t('capture.draftStatus.memoryDeleted')
    default:
      return i18n.t('capture.draftStatus.rejected')
  }
}
