import { router } from 'expo-router'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import Bell from 'lucide-react-native/icons/bell'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { OpenShortcutsContext } from '../shortcuts/OpenShortcutsContext'
import { Icon } from '../ui/Icon'
import { Text, type TextProps } from '../ui/Text'
import { createStyleHook, radii, spacing } from '../ui/theme'
import { Touchable } from '../ui/Touchable'

const TABS = {
  index: { icon: House, labelKey: 'shell.home' },
  search: { icon: Search, labelKey: 'shell.search' },
  reminders: { icon: Bell, labelKey: 'shell.reminders' },
  collections: { icon: Folder, labelKey: 'shell.collections' },
} as const

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const openShortcuts = useContext(OpenShortcutsContext)
  const itemStyle = [styles.item, !isRail && styles.barItem]

  function renderTab(routeName: keyof typeof TABS): ReactElement {
    const route = state.routes.find(({ name }) => name === routeName)
    const isSelected = route === state.routes[state.index]
    const color = isSelected ? 'accent' : 'muted'
    return (
      <Touchable
        accessibilityState={{ selected: isSelected }}
        aria-current={isSelected ? 'page' : undefined}
        style={itemStyle}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true })
          navigation.navigate(routeName)
        }}
      >
        <Icon icon={TABS[routeName].icon} color={color} size={24} />
        <TabLabel color={color}>{t(TABS[routeName].labelKey)}</TabLabel>
      </Touchable>
    )
  }

  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {renderTab('index')}
      {renderTab('search')}
      <Touchable style={itemStyle} onPress={() => router.navigate('/capture')}>
        <View style={[styles.captureCircle, !isRail && styles.raised]}>
          <Icon icon={Plus} color="onAccent" size={28} />
        </View>
        <TabLabel color="muted">{t('shell.capture')}</TabLabel>
      </Touchable>
      {renderTab('reminders')}
      {renderTab('collections')}
      {isRail && openShortcuts && (
        <Touchable style={[styles.item, styles.railFooter]} onPress={openShortcuts}>
          <Icon icon={Keyboard} color="muted" size={24} />
          <TabLabel color="muted">{t('web.shortcuts')}</TabLabel>
        </Touchable>
      )}
    </View>
  )
}

function TabLabel(props: TextProps): ReactElement {
  // Five labels share a phone's width, so they keep their size, as in the system's tab bars.
  return <Text variant="tab" allowFontScaling={false} numberOfLines={1} {...props} />
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
  rail: {
    minWidth: 96,
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderRightColor: colors.line,
    borderRightWidth: 1,
  },
  item: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  barItem: { flex: 1 },
  railFooter: { marginTop: 'auto', marginBottom: spacing.lg },
  captureCircle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  raised: { marginTop: -spacing.xl },
}))
