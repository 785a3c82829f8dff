import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { StackHeader } from '../../ui/StackHeader'
import { DataSection } from '../account/DataSection'
import { PlanSection } from '../plan/PlanSection'
import { GeneralSection } from './GeneralSection'
import { PermissionsSection } from './PermissionsSection'
import { SignOutSection } from './SignOutSection'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('home.settings')} />
      <ScreenBody>
        <PlanSection />
        <GeneralSection />
        <PermissionsSection />
        <SignOutSection />
        <DataSection />
      </ScreenBody>
    </Screen>
  )
}
