import type { ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { Text } from './Text'
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from './theme'
import { Touchable } from './Touchable'

interface ToastAction {
  label: string
  onPress: () => void
}

// Clears the tab bar and its raised Capture button.
const BOTTOM_OFFSET = 96

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4000,
  })
  AccessibilityInfo.announceForAccessibility(message)
}

const toastConfig: ToastConfig = { message: (params) => <ToastMessage {...params} /> }

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={toastConfig}
      // Until the first message, the library would render its own empty, focusable toast.
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  )
}

function ToastMessage({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles()
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0))
  // The library keeps a hidden toast mounted, where it would stay focusable.
  if (!isVisible) return null
  return (
    <View role="status" style={[styles.toast, { marginBottom: keyboardHeight }]}>
      <Text variant="label" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide()
            action.onPress()
          }}
        >
          <Text variant="button" color="softAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}))
