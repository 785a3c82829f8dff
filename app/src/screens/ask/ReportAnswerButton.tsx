import { REPORT_REASONS, type Question, type ReportReason } from '@memory-companion/domain/question'
import { useMutation } from '@tanstack/react-query'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { IconButton } from '../../ui/IconButton'
import { OptionSheet } from '../../ui/OptionSheet'
import { Text } from '../../ui/Text'
import { showToast } from '../../ui/toast'

export function ReportAnswerButton({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation()
  const { ask } = useLibrary()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const report = useMutation({
    mutationFn: (reason: ReportReason) => ask.reportAnswer(question, reason),
    onSuccess: () => showToast(t('answerReport.thanks')),
  })
  const isReported = Boolean(question.reportReason)
  return (
    <>
      <IconButton
        variant="plain"
        icon={Flag}
        color={isReported ? 'danger' : 'muted'}
        label={t(isReported ? 'answerReport.reported' : 'answerReport.report')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('answerReport.report')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`answerReport.reason.${value}`),
          }))}
          selectedValue={question.reportReason}
          onSelect={(reason) => reason && report.mutate(reason)}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text variant="caption" color="muted">
            {t('answerReport.disclosure')}
          </Text>
        </OptionSheet>
      )}
    </>
  )
}
