import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import AppWindow from 'lucide-react-native/icons/app-window'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ClientContext } from '../data/contexts'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ErrorState } from '../ui/ErrorState'
import { fonts } from '../ui/fonts'
import { LoadingState } from '../ui/LoadingState'
import { useClientStartup } from './useClientStartup'

/** Renders `children` once the fonts and the client are ready. */
export function ClientProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation()
  const [hasLoadedFonts, fontError] = useFonts(fonts)
  const { state, restart } = useClientStartup()
  const isStarting = state.status === 'starting' || !(hasLoadedFonts || fontError)

  useEffect(() => {
    if (!isStarting) hideSplashScreen()
  }, [isStarting])

  if (isStarting) return <LoadingState />
  if (state.status === 'ready')
    return <ClientContext value={state.client}>{children}</ClientContext>
  if (state.status === 'failed') return <ErrorState error={state.error} onRetry={restart} />
  return (
    <EmptyState
      icon={AppWindow}
      title={t('shell.otherTabTitle')}
      message={t('shell.otherTabMessage')}
    >
      <Button label={t('shell.useHere')} onPress={restart} />
    </EmptyState>
  )
}
