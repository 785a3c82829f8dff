import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useIsWideLayout } from '../ui/useIsWideLayout'
import { ScreenFocusScope } from './ScreenFocusScope'
import { TabBar } from './TabBar'
import { TABS, type TabName } from './tabs'

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusScope>{children}</ScreenFocusScope>}
      tabBar={(props) => <BottomBar {...props} />}
    />
  )
}

/** In a wide window `RailLayout` shows the tabs instead. */
function BottomBar({ state }: BottomTabBarProps): ReactElement | null {
  if (useIsWideLayout()) return null
  const tabName = state.routeNames[state.index] as TabName
  return <TabBar selectedPath={TABS[tabName].path} />
}
