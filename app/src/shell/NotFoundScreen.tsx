import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
      >
        <Button label={t('shell.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  )
}
