import type { ImportStatus } from '@memory-companion/domain/import'
import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpgradeAvailability } from '../../billing/useUpgradeAvailability'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import { SkippedList } from './SkippedList'
import { SummaryCard } from './SummaryCard'

interface ImportPreviewProps {
  status: ImportStatus
  isStarting: boolean
  onStart: () => void
  onDiscard: () => void
}

export function ImportPreview({
  status,
  isStarting,
  onStart,
  onDiscard,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation()
  const canUpgrade = useUpgradeAvailability() !== 'none'
  const { summary } = status
  const { memoryCount } = summary
  const importableCount = Math.min(memoryCount, status.freeCapacity ?? Infinity)
  const exceedsPlan = importableCount < memoryCount
  const otherRecordCount = summary.collectionCount + summary.reminderCount + summary.questionCount
  const hasNewRecords = memoryCount + otherRecordCount > 0
  return (
    <>
      <ScreenBody isTextOnly>
        <Text role="heading" variant="quote">
          {t(hasNewRecords ? 'import.previewTitle' : 'import.nothingNew')}
        </Text>
        {memoryCount > 0 && !exceedsPlan && <Text color="muted">{t('import.planHasRoom')}</Text>}
        {exceedsPlan && (
          <Notice
            variant="warning"
            icon={TriangleAlert}
            title={t('import.planLimitTitle', { importableCount, memoryCount })}
            message={t('import.planLimitMessage')}
          />
        )}
        {exceedsPlan && canUpgrade && (
          <Button
            variant="secondary"
            label={t('plan.upgrade')}
            onPress={() => router.navigate('/plan')}
          />
        )}
        <SummaryCard summary={summary} />
        <SkippedList title={t('import.willSkip')} groups={summary.skipped} />
      </ScreenBody>
      <ScreenFooter>
        {importableCount + otherRecordCount > 0 && (
          <Button
            label={
              importableCount > 0
                ? t('import.start', { count: importableCount })
                : t('import.title')
            }
            isLoading={isStarting}
            onPress={onStart}
          />
        )}
        <Button variant="outline" label={t('import.chooseOtherFiles')} onPress={onDiscard} />
      </ScreenFooter>
    </>
  )
}
