import CircleAlert from 'lucide-react-native/icons/circle-alert'
import MoveRight from 'lucide-react-native/icons/move-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getDraftStatus } from '../../memories/getDraftStatus'
import { Notice } from '../../ui/Notice'
import type { InitialCapture } from './loadInitialCapture'

/** Explains why the screen opened with content: a rejected save, or "Moved it". */
export function CaptureNotices({
  rejectionCode,
  replacesId,
}: Pick<InitialCapture, 'rejectionCode' | 'replacesId'>): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {rejectionCode !== null && (
        <Notice
          variant="warning"
          icon={CircleAlert}
          title={t('capture.rejectedTitle')}
          message={getDraftStatus(rejectionCode)}
        />
      )}
      {replacesId !== null && (
        <Notice
          icon={MoveRight}
          title={t('capture.movedTitle')}
          message={t('capture.movedMessage')}
        />
      )}
    </>
  )
}
