import type { Account } from '@memory-companion/domain/account'
import { canUseAi } from '@memory-companion/domain/aiConsent'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AiConsentDialog } from '../../aiConsent/AiConsentDialog'
import { DisclosureRow } from '../../ui/DisclosureRow'
import { ListRow } from '../../ui/ListRow'

export function AiConsentRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const providerName = account.externalAiName
  const rowProps = { icon: Sparkles, label: t('aiConsent.label') }
  if (providerName === null) return <ListRow {...rowProps} description={t('aiConsent.ownServer')} />
  return (
    <>
      <DisclosureRow
        {...rowProps}
        description={t(canUseAi(account) ? 'aiConsent.on' : 'aiConsent.off', { providerName })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AiConsentDialog providerName={providerName} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  )
}
