import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AiConsentDialog } from '../../aiConsent/AiConsentDialog'
import { useAiConsent } from '../../aiConsent/useAiConsent'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { LabeledCard } from './LabeledCard'

/** Explains a missing summary. Renders nothing unless the provider lacks the user's consent. */
export function MissingConsentCard(): ReactElement | null {
  const { t } = useTranslation()
  const consent = useAiConsent()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  if (!consent || consent.status === 'granted') return null
  const { providerName } = consent
  return (
    <>
      <LabeledCard
        icon={Sparkles}
        label={t('aiConsent.noSummary')}
        color="muted"
        action={<Chip label={t('aiConsent.review')} onPress={() => setIsDialogOpen(true)} />}
      >
        <Text color="muted">{t('aiConsent.nothingSent', { providerName })}</Text>
      </LabeledCard>
      {isDialogOpen && (
        <AiConsentDialog providerName={providerName} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  )
}
