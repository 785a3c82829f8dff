import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../ui/Notice'
import { MAX_CONTENT_WIDTH, spacing } from '../ui/theme'
import { AiConsentDialog } from './AiConsentDialog'
import { useAiConsent } from './useAiConsent'

/** Asks for consent until the user has answered. It is inline, so it never delays a capture. */
export function AiConsentNotice(): ReactElement | null {
  const { t } = useTranslation()
  const consent = useAiConsent()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  if (consent?.status !== 'undetermined') return null
  const { providerName } = consent
  return (
    <View style={styles.notice}>
      <Notice
        icon={Sparkles}
        title={t('aiConsent.title')}
        message={t('aiConsent.nothingSent', { providerName })}
        action={{ label: t('aiConsent.review'), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <AiConsentDialog providerName={providerName} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { maxWidth: MAX_CONTENT_WIDTH, marginHorizontal: spacing.lg },
})
