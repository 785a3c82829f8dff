import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyleHook } from './theme'

interface ScreenProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset of a tab screen. */
  hasTabBar?: boolean
  /** Set to false if the content handles the keyboard itself. */
  avoidsKeyboard?: boolean
}

/** The root of a screen. It keeps its content inside the safe area and above the keyboard. */
export function Screen({
  hasTabBar = false,
  avoidsKeyboard = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const paddingBottom = hasTabBar ? 0 : insets.bottom
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  }
  return (
    <KeyboardAvoidingView
      automaticOffset
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.content, safeAreaPadding]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}))
