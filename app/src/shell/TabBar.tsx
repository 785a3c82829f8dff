import { router } from 'expo-router'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Plus from 'lucide-react-native/icons/plus'
import { memo, useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { OpenShortcutsContext } from '../shortcuts/OpenShortcutsContext'
import { Icon } from '../ui/Icon'
import { Text, type TextProps } from '../ui/Text'
import { createStyleHook, radii, spacing } from '../ui/theme'
import { Touchable } from '../ui/Touchable'
import { openTab } from './openTab'
import { scrollFocusedListToTop } from './scrollToTop'
import { TABS, type TabName } from './tabs'

interface TabBarProps {
  /** No tab is selected if this is the path of another screen. */
  selectedPath: string
  isRail?: boolean
}

/** The main navigation: a bar below the tab screens, or a rail beside every screen. */
export const TabBar = memo(function TabBar({
  selectedPath,
  isRail = false,
}: TabBarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const openShortcuts = useContext(OpenShortcutsContext)
  const itemStyle = [styles.item, isRail ? styles.railItem : styles.barItem]

  function openCapture(): void {
    // Navigating to the open Capture would clear its parameters, such as `draftId`.
    if (selectedPath !== '/capture') router.navigate('/capture')
  }

  function renderTab(tabName: TabName): ReactElement {
    const { path, icon, labelKey } = TABS[tabName]
    const isSelected = path === selectedPath
    const color = isSelected ? 'accent' : 'muted'
    return (
      <Touchable
        accessibilityState={{ selected: isSelected }}
        aria-current={isSelected ? 'page' : undefined}
        style={itemStyle}
        onPress={() => (isSelected ? scrollFocusedListToTop() : openTab(tabName))}
      >
        <Icon icon={icon} color={color} size={24} />
        <TabLabel color={color}>{t(labelKey)}</TabLabel>
      </Touchable>
    )
  }

  const items = (
    <>
      {renderTab('index')}
      {renderTab('search')}
      <Touchable style={itemStyle} onPress={openCapture}>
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
    </>
  )

  if (!isRail) {
    const padding = {
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    }
    return (
      <View role="navigation" style={[styles.bar, padding]}>
        {items}
      </View>
    )
  }
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  }
  return (
    <View role="navigation" style={styles.rail}>
      {/* A phone in landscape can be shorter than the rail. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        scrollsToTop={false}
        contentContainerStyle={[styles.railContent, padding]}
      >
        {items}
      </ScrollView>
    </View>
  )
})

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
    backgroundColor: colors.surface,
    borderRightColor: colors.line,
    borderRightWidth: 1,
  },
  railContent: { flexGrow: 1, gap: spacing.sm },
  item: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  barItem: { flex: 1 },
  railItem: { minWidth: 96 },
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
