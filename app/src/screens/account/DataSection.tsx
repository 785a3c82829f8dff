import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Upload from 'lucide-react-native/icons/upload'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../ui/Icon'
import { ListRow } from '../../ui/ListRow'
import { SettingsSection } from '../settings/SettingsSection'
import { DELETE_ACCOUNT_PATH } from './deleteAccountPath'
import { ExportRow } from './ExportRow'

export function DataSection(): ReactElement {
  const { t } = useTranslation()
  return (
    <SettingsSection title={t('export.sectionTitle')}>
      <ListRow
        icon={Upload}
        label={t('import.title')}
        description={t('import.description')}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => router.navigate('/import')}
      />
      <ExportRow />
      <ListRow
        isDestructive
        icon={UserX}
        label={t('accountDeletion.title')}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => router.navigate(DELETE_ACCOUNT_PATH)}
      />
    </SettingsSection>
  )
}
