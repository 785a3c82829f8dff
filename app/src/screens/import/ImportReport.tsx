import type { ImportStatus } from '@memory-companion/domain/import'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../ui/Notice'
import { ScreenBody } from '../../ui/ScreenBody'
import { Text } from '../../ui/Text'
import { LIMIT_VALUES } from './limitValues'
import { SkippedList } from './SkippedList'
import { SummaryCard } from './SummaryCard'

/** What a finished or failed import has saved and skipped. */
export function ImportReport({ status }: { status: ImportStatus }): ReactElement {
  const { t } = useTranslation()
  const { failure, summary, processedItemCount } = status
  return (
    <ScreenBody>
      <Text role="heading" variant="quote">
        {t(failure ? 'import.failedTitle' : 'import.doneTitle')}
      </Text>
      {failure && (
        <Notice
          variant="warning"
          icon={TriangleAlert}
          title={t(`importReport.failure.${failure}`, LIMIT_VALUES)}
        />
      )}
      {/* After a failed scan, the summary is an incomplete preview. */}
      {processedItemCount > 0 && (
        <>
          <SummaryCard summary={summary} />
          <SkippedList title={t('import.skipped')} groups={summary.skipped} />
        </>
      )}
    </ScreenBody>
  )
}
