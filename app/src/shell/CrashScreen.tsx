import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { useDevice } from '../data/contexts'
import { ErrorState } from '../ui/ErrorState'
import { useTheme } from '../ui/theme'

/** The root error boundary. It renders outside the providers of `RootLayout`. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { platform } = useDevice()
  const { colors } = useTheme()

  useEffect(() => platform.reportError(error), [platform, error])

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState error={error} onRetry={() => void retry()} />
    </View>
  )
}
