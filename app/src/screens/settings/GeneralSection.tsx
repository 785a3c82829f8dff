import { router } from 'expo-router'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Trash from 'lucide-react-native/icons/trash-2'
import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../data/libraryQueries'
import { OpenShortcutsContext } from '../../shortcuts/OpenShortcutsContext'
import { CardSection } from '../../ui/CardSection'
import { DisclosureRow } from '../../ui/DisclosureRow'
import { AiConsentRow } from './AiConsentRow'
import { LanguageRow } from './LanguageRow'

export function GeneralSection(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount().data
  const openShortcuts = useContext(OpenShortcutsContext)
  return (
    <CardSection title={t('settings.general')}>
      <LanguageRow />
      {account && <AiConsentRow account={account} />}
      <DisclosureRow
        icon={Trash}
        label={t('recentlyDeleted.title')}
        onPress={() => router.navigate('/recently-deleted')}
      />
      {openShortcuts && (
        <DisclosureRow icon={Keyboard} label={t('web.shortcutsTitle')} onPress={openShortcuts} />
      )}
    </CardSection>
  )
}
