import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../data/libraryQueries'
import { ShortcutsRow } from '../../shortcuts/ShortcutsRow'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { AiConsentRow } from './AiConsentRow'
import { LanguageRow } from './LanguageRow'
import { SettingsSection } from './SettingsSection'

export function GeneralSection(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount().data
  return (
    <SettingsSection title={t('settings.general')}>
      <LanguageRow />
      {account && <AiConsentRow account={account} />}
      <ListRow
        icon={Trash}
        label={t('recentlyDeleted.title')}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => router.navigate('/recently-deleted')}
      />
      <ShortcutsRow />
    </SettingsSection>
  )
}
