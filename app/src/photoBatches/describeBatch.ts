import type { PhotoBatch } from '@memory-companion/client/photoBatches/photoBatch'
import { i18n } from '../locales/i18n'

export function countUnsavedPhotos({ totalCount, savedCount, skippedCount }: PhotoBatch): number {
  return totalCount - savedCount - skippedCount
}

export function describeBatch(batch: PhotoBatch): { title: string; message: string | null } {
  const { status, totalCount, savedCount, skippedCount } = batch
  switch (status) {
    case 'draft':
      return {
        title: i18n.t('photoBatch.photoCount', { count: totalCount }),
        message: i18n.t('capture.draftStatus.unfinished'),
      }
    case 'saving':
      return {
        title: i18n.t('photoBatch.saving'),
        message: i18n.t('photoBatch.progress', {
          doneCount: savedCount + skippedCount,
          totalCount,
        }),
      }
    case 'finished':
      return {
        title: i18n.t('photoBatch.saved', { count: savedCount }),
        message: skippedCount > 0 ? i18n.t('photoBatch.skipped', { count: skippedCount }) : null,
      }
    case 'limitReached':
    case 'storageFull':
      return {
        title: i18n.t(`photoBatch.${status}.title`),
        message: i18n.t('photoBatch.unsaved', { count: countUnsavedPhotos(batch) }),
      }
  }
}
