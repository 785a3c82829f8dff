import { router } from 'expo-router'
import Upload from 'lucide-react-native/icons/upload'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CardSection } from '../../ui/CardSection'
import { DisclosureRow } from '../../ui/DisclosureRow'
import { DELETE_ACCOUNT_PATH } from './deleteAccountPath'
import { ExportRow } from './ExportRow'

export function DataSection(): ReactElement {
  const { t } = useTranslation()
  return (
    <CardSection title={t('export.sectionTitle')}>
      <DisclosureRow
        icon={Upload}
        label={t('import.title')}
        description={t('import.description')}
        onPress={() => router.navigate('/import')}
      />
      <ExportRow />
      <DisclosureRow
        isDestructive
        icon={UserX}
        label={t('accountDeletion.title')}
        onPress={() => router.navigate(DELETE_ACCOUNT_PATH)}
      />
    </CardSection>
  )
}
