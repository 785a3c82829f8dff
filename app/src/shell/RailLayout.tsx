import { usePathname } from 'expo-router'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsWideLayout } from '../ui/useIsWideLayout'
import { TabBar } from './TabBar'

const FULL_SCREEN_PATH = '/browse'

/** In a wide window, shows the rail beside `children`. It then consumes the left safe-area inset. */
export function RailLayout({ children }: PropsWithChildren): ReactElement {
  const pathname = usePathname()
  const insets = useSafeAreaInsets()
  const hasRail = useIsWideLayout() && pathname !== FULL_SCREEN_PATH
  const contentInsets = useMemo(
    () => (hasRail ? { ...insets, left: 0 } : insets),
    [hasRail, insets],
  )
  return (
    <View style={styles.layout}>
      {hasRail && <TabBar isRail selectedPath={pathname} />}
      <View style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
})
