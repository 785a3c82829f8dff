import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Screen } from './Screen'
import { ScreenFooter } from './ScreenFooter'
import { columnStyle, createStyleHook, spacing } from './theme'

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode
  footer: ReactNode
}

/** A screen for a long form: the footer follows the keyboard, and the caret scrolls above both. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <Screen avoidsKeyboard={false}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={styles.footer}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  content: {
    ...columnStyle,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { backgroundColor: colors.background },
}))
