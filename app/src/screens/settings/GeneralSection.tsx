import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LanguageRow } from './LanguageRow'
import { SettingsSection } from './SettingsSection'

export function GeneralSection(): ReactElement {
  const { t } = useTranslation()
  return (
    <SettingsSection title={t('settings.general')}>
      <LanguageRow />
    </SettingsSection>
  )
}
