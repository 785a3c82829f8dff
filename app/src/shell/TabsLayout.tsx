import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { WIDE_LAYOUT_MIN_WIDTH } from '../ui/theme'
import { TabBar } from './TabBar'

export function TabsLayout(): ReactElement {
  const isRail = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    />
  )
}
