import type { Memory } from '@memory-companion/domain/memory'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AI_STATE_ICONS } from '../../memories/aiStateIcons'
import { FIELD_ICONS } from '../../memories/fieldIcons'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { LabeledCard } from './LabeledCard'
import { MissingConsentCard } from './MissingConsentCard'

interface SummaryCardProps {
  memory: Memory
  onRetry: () => void
}

/** The AI summary, or the reason why there is none. */
export function SummaryCard({ memory, onRetry }: SummaryCardProps): ReactElement {
  const { t } = useTranslation()
  const { aiState, aiSummary, keepFromAi } = memory

  if (keepFromAi && aiState !== 'failed') {
    return (
      <LabeledCard icon={FIELD_ICONS.keepFromAi} label={t('memory.keptFromAi')}>
        <Text color="muted">{t('memory.keptFromAiMessage')}</Text>
      </LabeledCard>
    )
  }
  if (aiState !== 'done') {
    return (
      <LabeledCard
        icon={AI_STATE_ICONS[aiState]}
        label={t(`memoryLabel.state.${aiState}`)}
        color={aiState === 'failed' ? 'danger' : 'muted'}
        action={
          aiState === 'failed' && (
            <Chip icon={RefreshCw} label={t('memory.retry')} onPress={onRetry} />
          )
        }
      >
        <Text color="muted">{t(`memory.stateMessage.${aiState}`)}</Text>
      </LabeledCard>
    )
  }
  if (!aiSummary) return <MissingConsentCard />
  return (
    <LabeledCard icon={AI_STATE_ICONS.done} label={t('memoryLabel.field.aiSummary')}>
      <Text selectable>{aiSummary}</Text>
    </LabeledCard>
  )
}
