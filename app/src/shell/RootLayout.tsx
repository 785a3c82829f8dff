import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { useDevice } from '../data/contexts'
import { QueryProvider } from '../data/QueryProvider'
import { i18n } from '../locales/i18n'
import { useServiceWorker } from '../pwa/useServiceWorker'
import { useTheme } from '../ui/theme'
import { ToastHost } from '../ui/toast'
import { useWidgetLanguage } from '../widgets/useWidgetLanguage'
import { ClientProvider } from './ClientProvider'
import { DocumentMetadata } from './DocumentMetadata'

export function RootLayout(): ReactElement {
  const { platform } = useDevice()
  const { isDark, colors } = useTheme()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  }

  useEffect(() => {
    void i18n.changeLanguage(platform.getLanguage())
  }, [platform])
  useWidgetLanguage()
  useServiceWorker()

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <QueryProvider>
            <ClientProvider>
              <Stack screenOptions={{ headerShown: false }} />
            </ClientProvider>
          </QueryProvider>
        </ThemeProvider>
        <ToastHost />
        <StatusBar style="auto" />
        <DocumentMetadata />
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
